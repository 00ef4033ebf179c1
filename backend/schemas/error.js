import { z } from 'zod';
import { instantText } from './parts.js';
import { storedReportSchema } from './report.js';
import { restaurantSchema } from './restaurant.js';

export const errorSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).describe('A code for each field at fault'),
      candidates: z.array(restaurantSchema.extend({ distanceKm: z.number() })).optional(),
      reportId: z.string().optional(),
      report: storedReportSchema.optional(),
      reapplyAt: instantText.optional(),
    }),
  })
  .meta({ id: 'Error' });
