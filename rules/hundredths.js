// Amounts are compared and added as whole hundredths: in floating point 4.4 - 3.9 exceeds 0.5.

export const toHundredths = (amount) => Math.round(amount * 100);

export const fromHundredths = (hundredths) => hundredths / 100;

export const hasAtMostTwoDecimals = (amount) => fromHundredths(toHundredths(amount)) === amount;

/** Divides two whole numbers and rounds halves up. */
export const divideRounded = (dividend, divisor) =>
  Math.floor((2 * dividend + divisor) / (2 * divisor));

export const sumAmounts = (amounts) =>
  fromHundredths(amounts.reduce((sum, amount) => sum + toHundredths(amount), 0));

/** How far apart two amounts are, in hundredths. */
export const gapBetween = (a, b) => Math.abs(toHundredths(a) - toHundredths(b));

/** The percentage that a charge is of a subtotal, or null where there is none. */
export function percentOfSubtotal(charge, subtotal) {
  if (!(subtotal > 0)) return null;
  return fromHundredths(divideRounded(toHundredths(charge) * 10_000, toHundredths(subtotal)));
}
