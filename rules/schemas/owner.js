import { z } from 'zod';

import { FEE_TYPES } from '../feeTypes.js';
import { LIMITS } from '../limits.js';
import {
  flatAmount,
  largePartyMin,
  optionalText,
  orRequired,
  percent,
  refuse,
  text,
  wholeNumber,
} from './parts.js';

const MODES = Object.fromEntries(FEE_TYPES.map(({ type, mode }) => [type, mode]));

// Any punctuation goes; a number that can be called has seven digits or more.
const isPhoneNumber = (value) =>
  /^[\d\s()+./‐-―-]+((x|ext\.?|#)\s*\d+)?$/i.test(value) && value.replace(/\D/g, '').length >= 7;

export const claimSchema = z.object({
  roleTitle: text(LIMITS.roleTitle),
  contactPhone: text(40).refine(isPhoneNumber, 'invalid_phone'),
  proofNote: text(LIMITS.proofNote),
});

const ownerFee = z
  .object({
    type: z.enum(Object.keys(MODES), orRequired('invalid')),
    mode: z.enum(['percent', 'flat'], 'invalid').optional(),
    value: z.number(orRequired('not_a_number')),
    partyMin: largePartyMin.nullish(),
    label: optionalText(LIMITS.label),
  })
  .superRefine((fee, context) => {
    const mode = MODES[fee.type];
    const { error } = (mode === 'percent' ? percent : flatAmount).safeParse(fee.value);
    if (error) refuse(context, ['value'], error.issues[0].message);
    if ((fee.mode ?? mode) !== mode) refuse(context, ['mode'], 'wrong_mode');
    if (needsPartyMin(fee) && !fee.partyMin) refuse(context, ['partyMin'], 'required');
  })
  .transform((fee) => ({
    type: fee.type,
    mode: MODES[fee.type],
    value: fee.value,
    partyMin: needsPartyMin(fee) ? fee.partyMin : null,
    label: fee.label ?? null,
  }));

const needsPartyMin = (fee) => fee.type === 'large_party_gratuity' && fee.value > 0;

const ownerFees = z.array(ownerFee, 'invalid').superRefine((fees, context) => {
  const seen = {};
  fees.forEach(({ type }, index) => {
    seen[type] = (seen[type] ?? 0) + 1;
    if (type !== 'other' && seen[type] > 1) refuse(context, [index, 'type'], 'repeated_fee');
  });
  if (seen.other > LIMITS.ownerOtherFees) refuse(context, [], 'too_many');

  const low = fees.findIndex((fee) => fee.type === 'tip_prompt_low');
  const high = fees.find((fee) => fee.type === 'tip_prompt_high');
  if (fees[low]?.value > high?.value) refuse(context, [low, 'value'], 'tip_order');
});

const clockTime = z
  .string('invalid_time')
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'invalid_time');

const hoursRow = z
  .object({
    weekday: wholeNumber(0, 6, 'out_of_range'),
    opens: clockTime.nullish(),
    closes: clockTime.nullish(),
    closed: z.boolean('invalid').default(false),
  })
  .superRefine((row, context) => {
    if (row.closed) return;
    if (row.opens === '24:00') refuse(context, ['opens'], 'invalid_time');
    for (const end of ['opens', 'closes']) if (!row[end]) refuse(context, [end], 'required');
  })
  .transform(({ weekday, opens, closes, closed }) =>
    closed
      ? { weekday, opens: null, closes: null, closed }
      : { weekday, opens, closes: closes === '24:00' ? '00:00' : closes, closed },
  );

export const hoursSchema = z.array(hoursRow, 'invalid').superRefine((rows, context) => {
  for (let weekday = 0; weekday < 7; weekday += 1) {
    const day = rows.filter((row) => row.weekday === weekday);
    if (day.length > LIMITS.spansPerDay) refuse(context, [], 'too_many');
    const closedRow = day.find((row) => row.closed);
    if (closedRow && day.some((row) => !row.closed)) {
      refuse(context, [rows.indexOf(closedRow), 'closed'], 'closed_and_open');
    }
  }
});

/** Each set replaces the earlier one; a set that is left out stays. */
export const ownerDetailsSchema = z.object({
  fees: ownerFees.optional(),
  hours: hoursSchema.optional(),
});
