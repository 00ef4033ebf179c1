import { z } from 'zod';

import { hasAtMostTwoDecimals } from '../hundredths.js';
import { LIMITS } from '../limits.js';

// Databases refuse or garble NUL and lone surrogates; the other controls only disturb a page.
const UNSTORABLE = /[\0-\x08\v\f\x0e-\x1f\x7f\ud800-\udfff]/u;

/** Options that give `required` for a missing value, and `code` for any other. */
export const orRequired = (code) => ({
  error: ({ input }) => ((input ?? '') === '' ? 'required' : code),
});

const storableText = (max) =>
  z
    .string(orRequired('invalid'))
    .trim()
    .max(max, 'too_long')
    .refine((value) => !UNSTORABLE.test(value), 'invalid_characters');

export const text = (max) => storableText(max).min(1, 'required');

/** Blank text is null. */
export const optionalText = (max) =>
  storableText(max)
    .transform((value) => value || null)
    .nullish();

export const amount = (max, rangeCode) =>
  z
    .number(orRequired('not_a_number'))
    .min(0, rangeCode)
    .max(max, rangeCode)
    .refine(hasAtMostTwoDecimals, 'too_many_decimals');

export const wholeNumber = (min, max, rangeCode) =>
  z.int(orRequired(rangeCode)).min(min, rangeCode).max(max, rangeCode);

export const percent = amount(LIMITS.percent, 'percent_range');
export const flatAmount = amount(LIMITS.flatAmount, 'amount_range');
export const largePartyMin = wholeNumber(
  LIMITS.smallestLargeParty,
  LIMITS.partySize,
  'party_range',
);

const degrees = (limit) =>
  z.number(orRequired('not_a_number')).min(-limit, 'out_of_range').max(limit, 'out_of_range');

export const latitude = degrees(90);
export const longitude = degrees(180);

/** Adds a field's error code from inside `superRefine`. */
export const refuse = (context, path, code) =>
  context.addIssue({ code: 'custom', path, message: code });
