import { listOf } from '../schemas/paging.js';
import { nearbyRestaurantSchema } from '../schemas/restaurant.js';
import { searchQuery } from '../schemas/search.js';
import { searchRestaurants } from '../services/search.js';

export default async function searchRoutes(app, context) {
  app.get('/restaurants', {
    config: { public: true },
    schema: {
      summary: 'The restaurants around a position, sorted and filtered',
      querystring: searchQuery,
      response: { 200: listOf(nearbyRestaurantSchema) },
    },
    handler: ({ query }) => searchRestaurants(context, query),
  });
}
