import { FEE_TYPES, SERVICE_KINDS, SHIELDS } from '@fee-guide/rules';
import { z } from 'zod';
import { dateText, instantText } from './parts.js';

export const feeType = z.enum(FEE_TYPES.map((fee) => fee.type));

const amount = z.object({
  type: feeType,
  mode: z.enum(['percent', 'flat']),
  value: z.number(),
  reportCount: z.number(),
});

const labelledAmount = amount.extend({
  partyMin: z.number().nullable(),
  label: z.string().nullable(),
});

export const feeSchema = labelledAmount
  .extend({
    source: z.enum(['owner', 'diner_consensus']),
    confirmedAt: instantText,
    dinersReport: z
      .number()
      .nullable()
      .describe("The consensus, where it contradicts the owner's value"),
    serviceKind: z.enum(SERVICE_KINDS).nullable(),
    replacesTip: z.boolean().nullable(),
    removable: z.boolean().nullable(),
  })
  .meta({ id: 'Fee' });

const arithmetic = z.object({
  verifiedCount: z.number(),
  addedPct: z.number(),
  noAddedFees: z.boolean(),
  lines: z
    .array(z.object({ kind: z.string(), value: z.number().nullable(), points: z.number() }))
    .describe('Their points add up to the score'),
});

const hoursRow = z.object({
  weekday: z.number().describe('0 is Sunday'),
  opens: z.string().nullable(),
  closes: z.string().nullable(),
  closed: z.boolean(),
});

const evidence = z.object({
  asOf: dateText,
  dinerFees: z.array(feeSchema).describe("The consensus, also where an owner's value overrides it"),
  recent: z.array(amount).describe('Recent diners who agree with each other but not with it'),
  votes: z.partialRecord(
    feeType,
    z.array(z.object({ date: dateText, counted: z.number(), uncounted: z.number() })),
  ),
});

const summary = z.object({
  id: z.string(),
  name: z.string(),
  cuisine: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  placeId: z.string().nullable(),
  currency: z.string(),
  credit: z.string().nullable().describe('The source of an imported listing'),
  listed: z.boolean().describe('False once a moderator has taken it out of search'),
  invented: z.boolean().describe("True for the demo's restaurants"),
  claimed: z.boolean(),
  score: z.number().nullable(),
  shield: z.enum(SHIELDS),
  scoreUpdatedAt: instantText,
  fees: z.array(feeSchema).describe('Verified fees only'),
  unverified: z.array(labelledAmount.extend({ visitDate: dateText })),
  arithmetic,
  hours: z.array(hoursRow),
});

export const nearbyRestaurantSchema = summary
  .extend({ distanceKm: z.number() })
  .meta({ id: 'NearbyRestaurant' });

export const restaurantSchema = summary.extend({ evidence }).meta({ id: 'Restaurant' });
