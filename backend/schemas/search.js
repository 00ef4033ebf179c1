import { latitude, LIMITS, longitude, optionalText, SEARCH, SHIELDS } from '@fee-guide/rules';
import { z } from 'zod';
import { cursorText, pageQuery } from './paging.js';

const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;

/** The sort key of a page's last row, for each sort. */
const CURSORS = {
  distance: z.tuple([z.number().min(0).max(4), cursorText]),
  score: z.tuple([z.int32(), cursorText, cursorText]),
  name: z.tuple([cursorText, cursorText]),
};

const number = z
  .string('required')
  .trim()
  .min(1, 'required')
  .regex(DECIMAL, 'not_a_number')
  .transform((typed) => Number(typed.replace(',', '.')));

const word = z.string().trim().toLowerCase();

const switchedOn = word
  .pipe(z.enum(['true', 'false']))
  .transform((value) => value === 'true')
  .optional();

const shields = word
  .transform((list) => list.match(/[^\s,]+/g) ?? undefined)
  .pipe(z.array(z.enum(SHIELDS)).optional());

export const searchQuery = z
  .object({
    lat: number.pipe(latitude),
    lng: number.pipe(longitude),
    radiusKm: number
      .pipe(z.literal(SEARCH.radiiKm, 'out_of_range'))
      .default(SEARCH.defaultRadiusKm)
      .describe(`${SEARCH.radiiKm.join(', ')}; ${SEARCH.defaultRadiusKm} when left out`),
    q: optionalText(LIMITS.name).describe('Any part of the name or cuisine'),
    sort: word
      .pipe(z.enum(SEARCH.sorts))
      .default('distance')
      .describe('distance (the default), score or name'),
    shields: shields.optional().describe(`Any of ${SHIELDS.join(',')}`),
    noServiceCharge: switchedOn.describe('true keeps those verified at 0'),
    noCardSurcharge: switchedOn.describe('true keeps those verified at 0'),
    openAt: z.iso
      .datetime({ local: true, precision: -1, error: 'invalid_time' })
      .length('2027-01-09T23:30'.length, 'invalid_time')
      .optional()
      .describe("The device's wall clock, such as 2027-01-09T23:30"),
    ...pageQuery(z.union(Object.values(CURSORS))),
  })
  .refine(({ sort, cursor }) => !cursor || CURSORS[sort]?.safeParse(cursor).success, {
    path: ['cursor'],
    message: 'invalid',
  });
