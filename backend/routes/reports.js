import { flagSchema, newReportSchema, reportChangesSchema } from '@fee-guide/rules';
import { z } from 'zod';
import { listOf, textKeyedPage } from '../schemas/paging.js';
import { idParams, NO_CONTENT } from '../schemas/parts.js';
import {
  ownReportSchema,
  publicReportSchema,
  raisedFlagSchema,
  reportOutcomeSchema,
} from '../schemas/report.js';
import { listOwnReports, listPublicReports } from '../services/reportLists.js';
import { deleteReport, editReport, fileReport, flagReport } from '../services/reports.js';

const editSchema = reportChangesSchema.extend({
  revision: z.int().optional().describe('Refuse the edit unless the report is at this revision'),
});

export default async function reportRoutes(app, context) {
  app.get('/restaurants/:id/reports', {
    config: { public: true },
    schema: {
      summary: 'Active reports without their authors, newest visit first',
      params: idParams,
      querystring: textKeyedPage(2),
      response: { 200: listOf(publicReportSchema) },
    },
    handler: ({ params, query }) => listPublicReports(context, params.id, query),
  });

  app.post('/restaurants/:id/reports', {
    config: { limit: 'report' },
    schema: {
      summary: 'Report fees; the same `id` again gives 200 and changes nothing',
      params: idParams,
      body: newReportSchema,
      response: { 200: reportOutcomeSchema, 201: reportOutcomeSchema },
    },
    async handler({ user, params, body }, reply) {
      const { created, ...outcome } = await fileReport(context, user, params.id, body);
      return reply.code(created ? 201 : 200).send(outcome);
    },
  });

  app.patch('/reports/:id', {
    config: { limit: 'report' },
    schema: {
      summary: 'Edit your report; null turns a field off',
      params: idParams,
      body: editSchema,
      response: { 200: reportOutcomeSchema },
    },
    handler: ({ user, params, body }) => editReport(context, user, params.id, body),
  });

  app.delete('/reports/:id', {
    schema: { summary: 'Delete your report', params: idParams, response: NO_CONTENT },
    handler: ({ user, params }) => deleteReport(context, user, params.id),
  });

  app.post('/reports/:id/flags', {
    config: { limit: 'flag' },
    schema: {
      summary: "Flag another diner's report for the moderators",
      params: idParams,
      body: flagSchema,
      response: { 201: raisedFlagSchema },
    },
    handler: ({ user, params, body }) => flagReport(context, user, params.id, body),
  });

  app.get('/me/reports', {
    schema: {
      summary: 'Your reports, newest visit first',
      querystring: textKeyedPage(2),
      response: { 200: listOf(ownReportSchema) },
    },
    handler: ({ user, query }) => listOwnReports(context, user, query),
  });
}
