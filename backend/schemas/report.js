import { FEE_TYPES, FLAG_REASONS, SERVICE_KINDS, REPORT_EFFECTS } from '@fee-guide/rules';
import { z } from 'zod';
import { dateText, instantText } from './parts.js';
import { feeType, restaurantSchema } from './restaurant.js';

export const publicReportSchema = z
  .object({
    id: z.string(),
    visitDate: dateText,
    ...Object.fromEntries(FEE_TYPES.map(({ field }) => [field, z.number().nullable()])),
    serviceKind: z.enum(SERVICE_KINDS).nullable(),
    replacesTip: z.boolean().nullable(),
    removable: z.boolean().nullable(),
    otherLabel: z.string().nullable(),
    largePartyMin: z.number().nullable(),
    note: z.string().nullable(),
  })
  .meta({ id: 'PublicReport' });

export const storedReportSchema = publicReportSchema
  .extend({
    restaurantId: z.string(),
    status: z.enum(['active', 'hidden', 'deleted']),
    revision: z.number().describe('1 when filed, and one more after each edit'),
    createdAt: instantText,
    updatedAt: instantText,
  })
  .meta({ id: 'Report' });

const effect = z.enum(REPORT_EFFECTS);

export const reportOutcomeSchema = z
  .object({
    report: storedReportSchema,
    restaurant: restaurantSchema,
    effects: z.array(z.object({ type: feeType, effect })),
  })
  .meta({ id: 'ReportOutcome' });

const listedReport = storedReportSchema.extend({
  restaurant: z.object({ id: z.string(), name: z.string(), currency: z.string() }),
});

export const ownReportSchema = listedReport.extend({
  standing: z.enum(['counting', 'expired', 'hidden', 'own_listing']),
});

const flagReason = z.enum([...FLAG_REASONS, 'changed_fee', 'hidden_before']);

export const queuedReportSchema = listedReport.extend({
  reasons: z.array(z.object({ reason: flagReason, count: z.number() })),
  authorAccountDays: z.number(),
  own: z.boolean(),
});

export const raisedFlagSchema = z.object({ reportId: z.string(), reason: flagReason });
