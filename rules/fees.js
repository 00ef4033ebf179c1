import { FEE_TYPES, SERVICE_DETAILS } from './feeTypes.js';
import { gapBetween, sumAmounts } from './hundredths.js';

/** In hundredths: diners contradict an owner by more than one point or currency unit. */
export const OWNER_TOLERANCE = 100;

export const BLANK_FEE = {
  partyMin: null,
  label: null,
  reportCount: 0,
  confirmedAt: null,
  dinersReport: null,
  serviceKind: null,
  replacesTip: null,
  removable: null,
};

const totalOf = (fees) => sumAmounts(fees.map((fee) => fee.value));

export const contradicts = (ownerValue, dinerValue) =>
  gapBetween(ownerValue, dinerValue) > OWNER_TOLERANCE;

/** The verified fee of a type. An owner's several other fees come as their sum, with `parts`. */
export function feeOf(fees, type) {
  const parts = fees.filter((fee) => fee.type === type);
  if (parts.length <= 1) return parts[0];
  return { ...parts[0], value: totalOf(parts), label: null, parts };
}

/** Verified at 0, and not an owner's 0 that diners contradict. */
export function isVerifiedNone(fees, type) {
  const fee = feeOf(fees, type);
  return fee?.value === 0 && fee.dinersReport === null;
}

/** The presets are verified apart, so they make a range only when they are in order. */
export function tipRange(fees) {
  const low = feeOf(fees, 'tip_prompt_low');
  const high = feeOf(fees, 'tip_prompt_high');
  return low && high && low.value <= high.value ? { low, high } : null;
}

/** The verified fees: an owner's value where there is one, and else the diners'. */
export function mergeFees(ownerFees, dinerFees) {
  return FEE_TYPES.flatMap(({ type, mode }) => {
    const consensus = feeOf(dinerFees, type);
    const published = ownerFees
      .filter((fee) => fee.type === type)
      .map(({ value, partyMin = null, label = null, confirmedAt = null }) => {
        return { ...BLANK_FEE, type, mode, value, partyMin, label, confirmedAt, source: 'owner' };
      });
    if (published.length === 0) return consensus ?? [];

    const [first, ...others] = published;
    return [{ ...first, ...dinersSay(totalOf(published), consensus) }, ...others];
  });
}

/** What the diners add to an owner's value: their own amount, or details of the same charge. */
function dinersSay(ownerValue, consensus) {
  if (!consensus) return {};
  if (contradicts(ownerValue, consensus.value)) return { dinersReport: consensus.value };
  if (ownerValue === 0) return {};
  return Object.fromEntries(SERVICE_DETAILS.map((detail) => [detail, consensus[detail]]));
}
