/** Every code that a rule gives for a field. The app has words for each. */
export const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'too_long',
  'too_many',
  'invalid_characters',
  'not_a_number',
  'negative',
  'too_many_decimals',
  'ambiguous_separator',
  'percent_expected',
  'money_expected',
  'percent_range',
  'amount_range',
  'subtotal_range',
  'tip_range',
  'party_range',
  'party_size_range',
  'out_of_range',
  'tip_order',
  'no_amount',
  'invalid_date',
  'date_future',
  'date_too_old',
  'invalid_time',
  'closed_and_open',
  'repeated_fee',
  'wrong_mode',
  'invalid_email',
  'password_length',
  'invalid_phone',
  'invalid_currency',
];

/** A schema's refusal as `{ field: code }`, with the first problem of each field. */
export function fieldErrors({ issues }) {
  const fields = {};
  for (const { path, message } of issues) {
    fields[path.join('.') || 'body'] ??= FIELD_ERROR_CODES.includes(message) ? message : 'invalid';
  }
  return fields;
}
