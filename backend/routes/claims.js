import { claimSchema, ownerDetailsSchema } from '@fee-guide/rules';
import { userSchema } from '../schemas/account.js';
import { ownClaimSchema, storedClaimSchema } from '../schemas/claim.js';
import { listOf, textKeyedPage } from '../schemas/paging.js';
import { idParams } from '../schemas/parts.js';
import { restaurantSchema } from '../schemas/restaurant.js';
import { claimListing, listOwnClaims, publishOwnerDetails } from '../services/claims.js';

export default async function claimRoutes(app, context) {
  app.post('/restaurants/:id/claims', {
    config: { limit: 'claim' },
    schema: {
      summary: 'Claim a listing',
      params: idParams,
      body: claimSchema,
      response: { 201: storedClaimSchema },
    },
    handler: ({ user, params, body }) => claimListing(context, user, params.id, body),
  });

  app.get('/me/claims', {
    schema: {
      summary: 'Your claims, newest first, and your user',
      querystring: textKeyedPage(2),
      response: { 200: listOf(ownClaimSchema).extend({ user: userSchema }) },
    },
    handler: async ({ user, query }) => ({ ...(await listOwnClaims(context, user, query)), user }),
  });

  app.put('/restaurants/:id/owner-details', {
    config: { limit: 'ownerDetails' },
    schema: {
      summary: 'Publish fees and hours as the approved owner',
      params: idParams,
      body: ownerDetailsSchema,
      response: { 200: restaurantSchema },
    },
    handler: ({ user, params, body }) => publishOwnerDetails(context, user, params.id, body),
  });
}
