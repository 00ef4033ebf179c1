import { hasAtMostTwoDecimals } from './hundredths.js';

const UNIT_DIGITS_UNIT = /^(\D*?) ?((?:(?<![a-z])[.,])?\d[\d.,'’ ]*?) ?([^\d.,'’ ]\D*)?$/;
const PERCENT_UNIT = /^(%|pct|per ?cent)$/;
const MONEY_UNIT = /^([a-z]{0,3}[$£¥฿₠-₿円元원]|kr\.?|rs\.?|fr\.?|zł|kč)$/;
const PLAIN_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

/** The number of decimals in a currency's smallest unit: 2 for USD, 0 for JPY. */
export const currencyDecimals = (currency) =>
  new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
    .maximumFractionDigits;

/**
 * Reads an amount as people type it: `3,5`, `3.5 %`, `.5`, `$1,250.00`. Without a currency it is a
 * percentage. Gives `{ value }`, null for blank text, or `{ error }` with a field error code.
 */
export function parseAmount(typed, { currency } = {}) {
  const text = String(typed ?? '')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
  if (text === '') return { value: null };
  if (/^\D*[-−–]\D*\d/.test(text)) return { error: 'negative' };

  const [, before, digits = 'none', after] = UNIT_DIGITS_UNIT.exec(text) ?? [];
  const error = unitProblem(before, currency) ?? unitProblem(after, currency);
  if (error) return { error };

  const plain = PLAIN_NUMBER.exec(digits);
  const grouped = GROUPED_NUMBER.exec(digits);
  if (!plain && !grouped) return { error: 'not_a_number' };

  const mark = plain && grouped ? loneMarkMeaning(grouped[2], currency) : null;
  if (mark === 'either') return { error: 'ambiguous_separator' };

  const [whole, fraction] =
    plain && mark !== 'thousands'
      ? [plain[1], plain[2]]
      : [grouped[1].replace(/\D/g, ''), grouped[3]];
  const value = Number(`${whole || 0}.${fraction || 0}`);
  return hasAtMostTwoDecimals(value) ? { value } : { error: 'too_many_decimals' };
}

/** `$3` in a percentage field is not 3%, so a unit has to be the field's own. */
function unitProblem(unit, currency) {
  if (!unit) return null;
  if (PERCENT_UNIT.test(unit)) return currency ? 'money_expected' : null;
  if (MONEY_UNIT.test(unit)) return currency ? null : 'percent_expected';
  return unit === currency?.toLowerCase() ? null : 'not_a_number';
}

/** What the only mark in `1,250` or `1.250` stands for. */
function loneMarkMeaning(mark, currency) {
  if (!currency) return 'decimals';
  const decimals = currencyDecimals(currency);
  return decimals === 0 || (decimals === 2 && mark === ',') ? 'thousands' : 'either';
}
