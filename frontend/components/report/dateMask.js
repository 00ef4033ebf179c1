const DIGIT = /\d/;
const ONE_DIGIT_MONTH = /^\D*\d{4}\D+\d\D/;

/** Year, month, day. It follows a month typed with one digit, so `2027/1/15` is 15 January. */
export function dateMask(typed = '') {
  const month = ONE_DIGIT_MONTH.test(typed) ? [DIGIT] : [DIGIT, DIGIT];
  return [DIGIT, DIGIT, DIGIT, DIGIT, '-', ...month, '-', DIGIT, DIGIT];
}
