// A date is a 'YYYY-MM-DD' string, so dates order as text.

const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export const utcDate = (instant) => new Date(instant).toISOString().slice(0, 10);

export const addDays = (date, days) => utcDate(Date.parse(date) + days * DAY_MS);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Sunday is 0. Takes a date or a wall clock. */
export const weekdayOf = (date) => new Date(date.slice(0, 10)).getUTCDay();

/** An instant as the device's own clock shows it: '2027-01-09T23:30'. */
export function wallClock(instant) {
  const moment = new Date(instant);
  const shifted = new Date(moment.getTime() - moment.getTimezoneOffset() * 60_000);
  return shifted.toISOString().slice(0, 16);
}

export const localDate = (instant) => wallClock(instant).slice(0, 10);

function yearBefore(date) {
  const monthAndDay = date.slice(5) === '02-29' ? '02-28' : date.slice(5);
  return `${Number(date.slice(0, 4)) - 1}-${monthAndDay}`;
}

export const deviceVisitWindow = (today) => ({ earliest: yearBefore(today), latest: today });

/** The server does not know the diner's time zone, so it allows for all of them. */
export function apiVisitWindow(instant) {
  const dateAtOffset = (hours) => utcDate(new Date(instant).getTime() + hours * HOUR_MS);
  return { earliest: yearBefore(dateAtOffset(-12)), latest: dateAtOffset(14) };
}

export function visitDateProblem(date, { earliest, latest }) {
  if (date > latest) return 'date_future';
  return date < earliest ? 'date_too_old' : null;
}
