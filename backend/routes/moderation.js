import { listingChangesSchema } from '@fee-guide/rules';
import { z } from 'zod';
import { CLAIM_STATUSES, queuedClaimSchema, storedClaimSchema } from '../schemas/claim.js';
import { listOf, textKeyedPage } from '../schemas/paging.js';
import { idParams } from '../schemas/parts.js';
import { queuedReportSchema, storedReportSchema } from '../schemas/report.js';
import { restaurantSchema } from '../schemas/restaurant.js';
import { approveClaim, listClaims, rejectClaim } from '../services/moderation/claims.js';
import { correctListing, listUnlisted } from '../services/moderation/listings.js';
import { hideReport, listQueuedReports, restoreReport } from '../services/moderation/reports.js';

const config = { moderatorsOnly: true };

const claimsQuery = textKeyedPage(2).extend({
  status: z.enum([...CLAIM_STATUSES, 'contradicted']).default('pending'),
});

export default async function moderationRoutes(app, context) {
  const queue = (path, summary, querystring, item, list) =>
    app.get(`/moderation/${path}`, {
      config,
      schema: { summary, querystring, response: { 200: listOf(item) } },
      handler: ({ user, query }) => list(context, query, user),
    });

  const ruling = (path, summary, result, rule) =>
    app.post(`/moderation/${path}`, {
      config,
      schema: { summary, params: idParams, response: { 200: result } },
      handler: ({ user, params }) => rule(context, user, params.id),
    });

  queue('claims', 'Claims, oldest first', claimsQuery, queuedClaimSchema, listClaims);
  ruling('claims/:id/approve', 'Approve, and reject its rivals', storedClaimSchema, approveClaim);
  ruling('claims/:id/reject', 'Reject or revoke a claim', storedClaimSchema, rejectClaim);

  queue('reports', 'Flagged, then hidden', textKeyedPage(3), queuedReportSchema, listQueuedReports);
  ruling('reports/:id/hide', 'Hide a report', storedReportSchema, hideReport);
  ruling('reports/:id/restore', 'Unhide, and clear the flags', storedReportSchema, restoreReport);

  queue('restaurants', 'Listings out of search', textKeyedPage(1), restaurantSchema, listUnlisted);
  app.patch('/moderation/restaurants/:id', {
    config,
    schema: {
      summary: 'Correct a listing, take it out of search or put it back',
      params: idParams,
      body: listingChangesSchema,
      response: { 200: restaurantSchema },
    },
    handler: ({ user, params, body }) => correctListing(context, user, params.id, body),
  });
}
