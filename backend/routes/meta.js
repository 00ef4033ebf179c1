import { z } from 'zod';
import { NO_CONTENT } from '../schemas/parts.js';
import { checkHealth } from '../services/health.js';

export default async function metaRoutes(app, context) {
  app.get('/health', {
    config: { public: true, unlimited: true },
    schema: { summary: '204 while the database answers', response: NO_CONTENT },
    handler: () => checkHealth(context),
  });

  app.get('/openapi.json', {
    config: { public: true },
    schema: {
      summary: 'This description',
      response: { 200: z.looseObject({ openapi: z.string() }) },
    },
    handler: () => app.swagger(),
  });
}
