import i18n from '../locales';

const LOCALE = 'en-US';

const upToTwoDecimals = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 2 });

// These name a month or a time that `Date` has already worked out, so they are kept out of the
// device's zone: a formatter holds on to the zone that it was made in, and Hermes's `Date` knows
// only a zone's present offset where its `Intl` knows the past ones.
const inUtc = (locale, parts) => new Intl.DateTimeFormat(locale, { ...parts, timeZone: 'UTC' });
const monthName = inUtc(LOCALE, { month: 'short' });
// The device's own locale decides between the 12-hour and the 24-hour clock.
const clock = inUtc(undefined, { hour: 'numeric', minute: '2-digit' });

const monthOf = (date) => monthName.format(Date.UTC(2000, date.getMonth()));
const timeOfDay = (hours, minutes) => clock.format(Date.UTC(2000, 0, 1, hours, minutes));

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

export const formatMonth = (value) => monthOf(toDate(value));

/** "2 Jan", with the year once the day is about a year away. */
export function formatDay(value, now = new Date()) {
  const date = toDate(value);
  const monthsAway =
    (now.getFullYear() - date.getFullYear()) * 12 + now.getMonth() - date.getMonth();
  const dayAndMonth = `${date.getDate()} ${monthOf(date)}`;
  return Math.abs(monthsAway) < 11 ? dayAndMonth : `${dayAndMonth} ${date.getFullYear()}`;
}

/** An 'HH:mm' time of day. */
export const formatClock = (time) => timeOfDay(...time.split(':').map(Number));

/** An instant, as "2 Jan, 7:05 PM". */
export function formatMoment(instant) {
  const moment = new Date(instant);
  return `${formatDay(instant)}, ${timeOfDay(moment.getHours(), moment.getMinutes())}`;
}

export const formatDistance = (km) => i18n.t('distance', { km: km.toFixed(km < 9.95 ? 1 : 0) });
