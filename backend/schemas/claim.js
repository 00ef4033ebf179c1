import { z } from 'zod';
import { userSchema } from './account.js';
import { instantText } from './parts.js';
import { feeSchema } from './restaurant.js';

export const CLAIM_STATUSES = ['pending', 'approved', 'rejected'];

export const storedClaimSchema = z
  .object({
    id: z.string(),
    restaurantId: z.string(),
    restaurant: z.object({
      id: z.string(),
      name: z.string(),
      address: z.string(),
      currency: z.string(),
    }),
    roleTitle: z.string(),
    contactPhone: z.string(),
    proofNote: z.string(),
    status: z.enum(CLAIM_STATUSES),
    createdAt: instantText,
    reviewedAt: instantText.nullable(),
  })
  .meta({ id: 'Claim' });

export const ownClaimSchema = storedClaimSchema.extend({ reapplyAt: instantText.nullable() });

export const queuedClaimSchema = storedClaimSchema.extend({
  claimant: userSchema.pick({ displayName: true, email: true, createdAt: true }),
  own: z.boolean(),
  contradictions: z.array(feeSchema),
});
