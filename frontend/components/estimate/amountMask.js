const DIGIT = /\p{Nd}/u;
// The dot of a unit such as "Rs." does not start the number.
const NUMBER = /(?:(?<![a-z])[.,．，]|\p{Nd})[\p{Nd}.,．，'’\s]*/iu;

/**
 * Keeps the number as it was typed, and leaves out whatever surrounds it. The stock currency mask
 * fills from the right, which makes 100 into 1.00. Adding thousands marks would be no safer: one
 * backspace turns 1,250 into 1,25.
 */
export const amountMask = (text = '') =>
  [...(text.match(NUMBER)?.[0] ?? '')].map((character) =>
    DIGIT.test(character) ? DIGIT : new RegExp(`[${character}]`),
  );
