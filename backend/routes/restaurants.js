import { LIMITS, newRestaurantSchema } from '@fee-guide/rules';
import { z } from 'zod';
import { listOf } from '../schemas/paging.js';
import { ID_PATTERN, idParams } from '../schemas/parts.js';
import { restaurantSchema } from '../schemas/restaurant.js';
import { wholeList } from '../services/paging.js';
import { addRestaurant, currentRestaurant, currentRestaurants } from '../services/restaurants.js';

const comparisonQuery = z.object({
  ids: z
    .string('required')
    .toLowerCase()
    .transform((list) => [...new Set(list.match(/[^\s,]+/g))])
    .refine((ids) => ids.length <= LIMITS.compared, 'too_many')
    .refine((ids) => ids.every((id) => ID_PATTERN.test(id)), 'invalid')
    .describe(`Up to ${LIMITS.compared} ids, with commas between them`),
});

export default async function restaurantRoutes(app, context) {
  app.post('/restaurants', {
    config: { limit: 'listing' },
    schema: {
      summary: 'Add a restaurant, unless it seems to be listed already',
      body: newRestaurantSchema,
      response: { 201: restaurantSchema },
    },
    handler: ({ user, body }) => addRestaurant(context, user, body),
  });

  app.get('/restaurants/:id', {
    config: { public: true },
    schema: {
      summary: 'A restaurant with its fees, score and evidence',
      params: idParams,
      response: { 200: restaurantSchema },
    },
    handler: ({ params }) => currentRestaurant(context, params.id),
  });

  app.get('/comparison', {
    config: { public: true },
    schema: {
      summary: 'Several restaurants at once; unknown ids are left out',
      querystring: comparisonQuery,
      response: { 200: listOf(restaurantSchema) },
    },
    handler: async ({ query }) => wholeList(await currentRestaurants(context, query.ids)),
  });
}
