import { currencyDecimals } from './amounts.js';
import { feeOf } from './fees.js';
import { divideRounded, toHundredths } from './hundredths.js';

const BILLED_TYPES = ['service_charge', 'card_surcharge', 'large_party_gratuity', 'other'];

/**
 * A bill from verified fees. Every percentage applies to the subtotal, each line is rounded to the
 * currency's smallest unit, and the total is the sum of the lines.
 */
export function estimateBill({ fees, currency, subtotal, partySize = 1, tipPct = 0, byCard }) {
  const unitsPerWhole = 10 ** currencyDecimals(currency);
  const unitsOf = (amount) => divideRounded(toHundredths(amount) * unitsPerWhole, 100);
  const shareOf = (percent) => divideRounded(unitsOf(subtotal) * toHundredths(percent), 10_000);

  const couldApply = (type) => type !== 'card_surcharge' || byCard;
  const charged = BILLED_TYPES.filter(couldApply).flatMap((type) =>
    fees.filter((fee) => fee.type === type && partySize >= (fee.partyMin ?? 1)),
  );
  const lines = [
    { kind: 'subtotal', units: unitsOf(subtotal) },
    // A fee of 0 gets a line only to carry what diners report instead.
    ...charged
      .filter((fee) => fee.value > 0 || fee.dinersReport !== null)
      .map(({ type, mode, value, label, dinersReport }) => ({
        kind: type,
        label,
        dinersReport,
        ...(mode === 'percent'
          ? { rate: value, units: shareOf(value) }
          : { units: unitsOf(value) }),
      })),
    { kind: 'tip', rate: tipPct, units: shareOf(tipPct) },
  ];

  const unknown = BILLED_TYPES.filter((type) => couldApply(type) && !feeOf(fees, type))
    .filter((type) => type !== 'large_party_gratuity' || partySize > 1)
    .map((type) => ({ type, reason: 'unknown', value: null, dinersReport: null }));

  return {
    lines: lines.map(({ kind, units, rate = null, label = null, dinersReport = null }) => {
      return { kind, rate, label, dinersReport, amount: units / unitsPerWhole };
    }),
    total: lines.reduce((sum, line) => sum + line.units, 0) / unitsPerWhole,
    notIncluded: [...unknown, ...corkageLeftOut(fees)],
  };
}

function corkageLeftOut(fees) {
  const { value = null, dinersReport = null } = feeOf(fees, 'corkage') ?? {};
  if (value === 0 && dinersReport === null) return [];
  return [
    { type: 'corkage', reason: value === null ? 'unknown' : 'optional', value, dinersReport },
  ];
}
