import { weekdayOf } from './dates.js';

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;
const TYPED_TIME = /^(\d{1,2})(?:[:.,h ]?(\d{2})|h)? ?(?:([ap])\.? ?m?\.?)?$/i;

const minuteOfDay = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** Minutes since Sunday 00:00 of a wall clock such as '2027-01-09T23:30'. */
export const minuteOfWeek = (clock) =>
  weekdayOf(clock) * DAY_MINUTES + minuteOfDay(clock.slice(11));

/** When a restaurant is open, as `[from, to)` in minutes of the week. */
export function openSpans(hours) {
  return hours
    .filter((row) => !row.closed)
    .flatMap(({ weekday, opens, closes }) => {
      // Closing at or before the opening time means the next day.
      const length = (minuteOfDay(closes) - minuteOfDay(opens) + DAY_MINUTES) % DAY_MINUTES;
      const from = weekday * DAY_MINUTES + minuteOfDay(opens);
      const to = from + (length || DAY_MINUTES);
      if (to <= WEEK_MINUTES) return [[from, to]];
      return [
        [from, WEEK_MINUTES],
        [0, to - WEEK_MINUTES],
      ];
    });
}

/** A weekday's rows, earliest first. None means that the day is unknown. */
export const hoursOn = (hours, weekday) =>
  hours
    .filter((row) => row.weekday === weekday)
    .sort((a, b) => minuteOfDay(a.opens ?? '') - minuteOfDay(b.opens ?? ''));

export function openStatus(hours, clock) {
  const minute = minuteOfWeek(clock);
  if (openSpans(hours).some(([from, to]) => from <= minute && minute < to)) return 'open';
  return hoursOn(hours, weekdayOf(clock)).length > 0 ? 'closed' : 'unknown';
}

/** Reads `9`, `930`, `9:30 pm` or `21.30` as 'HH:mm'; null where it is no time of day. */
export function parseClockTime(typed) {
  const match = TYPED_TIME.exec(typed.replace(/\s+/g, ' ').trim());
  if (!match) return null;
  const [, hourText, minutes = '00', half] = match;
  const hour = Number(hourText);
  const hourFits = half ? hour >= 1 && hour <= 12 : hour < 24 || `${hour}${minutes}` === '2400';
  if (!hourFits || Number(minutes) > 59) return null;

  const hourOfDay = half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour % 24;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}
