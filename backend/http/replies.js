import { errorSchema } from '../schemas/error.js';

/**
 * A reply passes through its route's response schema, which drops every field that it does not
 * name. Unless the handler chooses, its status is the first that the schema lists.
 */
export function shapeReplies(app) {
  app.setSerializerCompiler(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  );

  app.addHook('onRoute', (route) => {
    const { response } = route.schema;
    const status = Number(Object.keys(response)[0]);
    const { handler } = route;

    route.schema = {
      ...route.schema,
      response: { ...response, '4xx': errorSchema, '5xx': errorSchema },
    };
    route.handler = async (request, reply) => {
      const result = await handler(request, reply.code(status));
      return status === 204 ? reply.send() : result;
    };
  });

  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
}
