import { FEE_TYPES } from '@fee-guide/rules';

// The same for every restaurant: amounts taken from other diners would make agreement hollow.
const COMMON_AMOUNTS = {
  serviceChargePct: [3, 4, 5, 18, 20],
  cardSurchargePct: [3, 3.5, 4],
  tipLowPct: [15, 18, 20, 22],
  tipHighPct: [20, 22, 25, 30],
  largePartyPct: [18, 20, 22],
};

export const FEE_ROWS = Object.fromEntries(
  FEE_TYPES.map((fee) => [fee.field, { ...fee, common: COMMON_AMOUNTS[fee.field] ?? [] }]),
);

/**
 * A row is off, or holds the texts of the `parts` that add up to its amount. With a `subtotal`
 * the parts are sums of money from the receipt; `typed` says that they show as fields, not a chip.
 */
export const OFF_ROW = { on: false, typed: true, parts: [''], subtotal: null, paidCash: false };

export const MAX_PARTS = 5;

export const chosenRow = (amount) => ({
  ...OFF_ROW,
  on: true,
  typed: false,
  parts: [String(amount)],
});

export const isChosen = (row, amount) => row.on && !row.typed && row.parts[0] === String(amount);

export function rowFor(field, amount) {
  if (amount === null) return OFF_ROW;
  const hasChip = [0, ...FEE_ROWS[field].common].includes(amount);
  return { ...chosenRow(amount), typed: !hasChip };
}

/** The other tip preset after one has changed: None is said of the whole prompt, so of both. */
export function otherPresetAfter(before, after, other) {
  if (isChosen(after, 0)) return chosenRow(0);
  return isChosen(before, 0) && isChosen(other, 0) ? OFF_ROW : other;
}
