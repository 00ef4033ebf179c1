import { listOf } from '../schemas/paging.js';
import { creditSchema, placeQuery, placeSchema } from '../schemas/place.js';
import { listCredits } from '../services/credits.js';
import { wholeList } from '../services/paging.js';
import { findPlaces } from '../services/places.js';

export default async function placeRoutes(app, context) {
  app.get('/places', {
    config: { public: true },
    schema: {
      summary: 'The places that typed text can mean, best first',
      querystring: placeQuery,
      response: { 200: listOf(placeSchema) },
    },
    handler: async ({ query }) => wholeList(await findPlaces(context, query.q)),
  });

  app.get('/credits', {
    config: { public: true },
    schema: { summary: 'The sources of place data', response: { 200: listOf(creditSchema) } },
    handler: async () => wholeList(await listCredits(context)),
  });
}
