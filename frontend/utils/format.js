import i18n from '../locales';

const LOCALE = 'en-US';

const upToTwoDecimals = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 2 });
const monthName = new Intl.DateTimeFormat(LOCALE, { month: 'short' });
// The device's own locale decides between the 12-hour and the 24-hour clock.
const clock = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

/** A 'YYYY-MM-DD' date is the same day in every time zone; an instant is read in the device's. */
function toDate(value) {
  if (!/^\d{4}-\d\d-\d\d$/.test(value)) return new Date(value);
  const [year, month, day] = value.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export const formatNumber = (value) => upToTwoDecimals.format(value);

export const formatPercent = (value) => `${formatNumber(value)}%`;

/** "$2.00", or with `short` "$2" for a whole amount. */
export function formatMoney(value, currency, { short = false } = {}) {
  const digits = short &&
    Number.isInteger(value) && { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  return value.toLocaleString(LOCALE, { style: 'currency', currency, ...digits });
}

export const formatMonth = (value) => monthName.format(toDate(value));

/** "2 Jan", with the year once the day is about a year away. */
export function formatDay(value, now = new Date()) {
  const date = toDate(value);
  const monthsAway =
    (now.getFullYear() - date.getFullYear()) * 12 + now.getMonth() - date.getMonth();
  const dayAndMonth = `${date.getDate()} ${monthName.format(date)}`;
  return Math.abs(monthsAway) < 11 ? dayAndMonth : `${dayAndMonth} ${date.getFullYear()}`;
}

/** An 'HH:mm' time of day. */
export function formatClock(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return clock.format(new Date(2000, 0, 1, hours, minutes));
}

/** An instant, as "2 Jan, 7:05 PM". */
export const formatMoment = (instant) =>
  `${formatDay(instant)}, ${clock.format(new Date(instant))}`;

export const formatDistance = (km) => i18n.t('distance', { km: km.toFixed(km < 10 ? 1 : 0) });
