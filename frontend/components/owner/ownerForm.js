import {
  FEE_TYPES,
  feeOf,
  fieldErrors,
  hoursOn,
  ownerDetailsSchema,
  parseAmount,
} from '@fee-guide/rules';
import { z } from 'zod';
import { readSpan, typedTime } from './openingTimes';

export const BLANK_SPAN = { opens: '', closes: '' };
export const BLANK_OTHER_FEE = { label: '', value: '' };

const SINGLE_FEES = FEE_TYPES.filter(({ type }) => type !== 'other');

function dayValues(rows) {
  if (rows.length === 0) return { state: 'unknown', spans: [BLANK_SPAN] };
  if (rows[0].closed) return { state: 'closed', spans: [BLANK_SPAN] };
  const spans = rows.map((row) => ({ opens: typedTime(row.opens), closes: typedTime(row.closes) }));
  return { state: 'open', spans };
}

/** The form holds text as it was typed. Only the owner's own fees fill it, never the diners'. */
export function ownerFormValues({ fees, hours }) {
  const own = fees.filter((fee) => fee.source === 'owner');
  const singleValues = (fee) => ({
    value: String(fee?.value ?? ''),
    partyMin: String(fee?.partyMin ?? ''),
  });
  const otherFees = own
    .filter((fee) => fee.type === 'other')
    .map(({ label, value }) => ({ label: label ?? '', value: String(value) }));

  return {
    fees: Object.fromEntries(SINGLE_FEES.map(({ type }) => [type, singleValues(feeOf(own, type))])),
    otherFees: otherFees.length > 0 ? otherFees : [BLANK_OTHER_FEE],
    days: Array.from({ length: 7 }, (_, weekday) => dayValues(hoursOn(hours, weekday))),
  };
}

const isBlank = (text = '') => text.trim() === '';

/** The `fees` that the form describes, or the `errors` by the path of their field. */
export function readFees(values, currency) {
  const rows = [
    ...SINGLE_FEES.map((fee) => ({ ...fee, ...values.fees[fee.type], path: `fees.${fee.type}` })),
    ...values.otherFees.map((typed, index) => ({
      ...typed,
      type: 'other',
      mode: 'flat',
      path: `otherFees.${index}`,
    })),
  ].filter(({ value, label, partyMin }) => ![value, label, partyMin].every(isBlank));

  const amounts = rows.map((row) =>
    parseAmount(row.value, row.mode === 'flat' ? { currency } : {}),
  );
  const { data, error } = ownerDetailsSchema.safeParse({
    fees: rows.map(({ type, label, partyMin }, index) => ({
      type,
      label,
      value: amounts[index].value,
      partyMin: isBlank(partyMin) ? null : Number(partyMin),
    })),
  });
  if (data) return { fees: data.fees, errors: {} };

  const errors = Object.entries(fieldErrors(error)).map(([path, code]) => {
    const [, index, field] = path.split('.');
    const unreadable = field === 'value' && amounts[index].error;
    return [`${rows[index].path}.${field}`, unreadable || code];
  });
  return { errors: Object.fromEntries(errors) };
}

/** The `hours` that the form's days describe, and any `errors` by the path of their field. */
export function readHours(days) {
  const errors = {};

  function readDay({ state, spans }, weekday) {
    if (state === 'unknown') return [];
    if (state === 'closed') return { weekday, closed: true };

    return spans.flatMap((span, index) => {
      if (index > 0 && isBlank(span.opens) && isBlank(span.closes)) return [];
      const ends = readSpan(span);
      for (const [end, { error }] of Object.entries(ends)) {
        if (error) errors[`days.${weekday}.spans.${index}.${end}`] = error;
      }
      return { weekday, opens: ends.opens.time, closes: ends.closes.time, closed: false };
    });
  }

  return { hours: days.flatMap(readDay), errors };
}

/** Turns the form's values into `{ fees, hours }`. */
export const ownerFormSchema = (currency) =>
  z.any().transform((values, context) => {
    const { fees, errors: feeErrors } = readFees(values, currency);
    const { hours, errors: hourErrors } = readHours(values.days);
    for (const [path, message] of Object.entries({ ...feeErrors, ...hourErrors })) {
      context.addIssue({ code: 'custom', path: path.split('.'), message });
    }
    return { fees, hours };
  });
