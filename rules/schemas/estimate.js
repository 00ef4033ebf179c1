import { z } from 'zod';

import { LIMITS } from '../limits.js';
import { amount, wholeNumber } from './parts.js';

export const estimateSchema = z.object({
  subtotal: amount(LIMITS.subtotal, 'subtotal_range'),
  partySize: wholeNumber(1, LIMITS.partySize, 'party_size_range'),
  tipPct: amount(LIMITS.tipPct, 'tip_range'),
  byCard: z.boolean('invalid'),
});
