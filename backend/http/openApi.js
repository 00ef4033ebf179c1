import { createRequire } from 'node:module';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';

const { version } = createRequire(import.meta.url)('../../package.json');

function describeRoute(document) {
  const { schema, url } = jsonSchemaTransform(document);
  const security = document.route.config?.public ? [] : [{ token: [] }];
  return { url, schema: { ...schema, security } };
}

/** Makes `app.swagger()` describe the routes that are registered afterwards. */
export const describeApi = (app) =>
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Restaurant Fee Guide', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
    transformObject: jsonSchemaTransformObject,
  });
