// Reads the plain weekly part of OpenStreetMap's opening_hours, and the same as people type it:
// "Mo-Fr 11:00-22:00; Su off", "Mon to Fri 11am - 10pm". Anything else leaves the hours unknown.

import { hoursSchema, parseClockTime } from '@fee-guide/rules';

const DAY_NAMES = ['su', 'mo', 'tu', 'we', 'th', 'fr', 'sa'];
const EVERY_DAY = [...DAY_NAMES.keys()];
const LONGEST_TEXT = 500;

const DAY = String.raw`(?:su|mo|tu|we|th|fr|sa|sun|mon|tues?|wed|thu|thurs?|fri|sat|(?:sun|mon|tues|wednes|thurs|fri|satur)day)\b\.?`;
const TIME = String.raw`\d{1,2}(?:[:.h]\d\d)?(?: ?[ap]m?\b)?`;
const listOf = (item) => `${item}(?:,${item})*`;
const RULE = new RegExp(
  `(?:(?<days>${listOf(`(?:ph|${DAY}(?:-${DAY})?)`)}):? ?)?(?<spans>${listOf(`${TIME}-${TIME}`)}|off|closed)(?<separator>[;, ]|$)`,
  'gy',
);

const tidy = (text) =>
  text
    .toLowerCase()
    .replace(/\b([ap])\.m\.?/g, '$1m')
    .replace(/24\/7|(?:open )?24 hours/g, '00:00-24:00')
    .replace(/\b(?:daily|every day)\b/g, 'mo-su')
    .replace(/ ?(?:[-–—]|\bto\b) ?/g, '-')
    .replace(/ ?(?:[,&]|\band\b) ?/g, ',')
    .replace(/ ?; ?/g, ';');

function readDays(list) {
  const weekday = (name) => DAY_NAMES.indexOf(name.slice(0, 2));
  // Public holidays are exceptions to a week, and do not change it.
  const ranges = list.split(',').filter((range) => range !== 'ph');
  return ranges.flatMap((range) => {
    const [first, last = first] = range.split('-').map(weekday);
    const length = ((last - first + 7) % 7) + 1;
    return Array.from({ length }, (_, step) => (first + step) % 7);
  });
}

/** Whether neither end can be the other half of the day, as in "5-10pm" or "11:30-10:00". */
function isUnambiguous(ends, opens, closes) {
  const hasHalf = (time) => /[ap]/.test(time);
  const isOn24HourClock = (time) =>
    !hasHalf(time) && !(parseInt(time) >= 1 && parseInt(time) <= 12);
  if (ends.some(hasHalf)) return ends.every((time) => hasHalf(time) || isOn24HourClock(time));
  if (ends.some(isOn24HourClock)) return true;
  const closesNextMorning = closes < opens && closes > '06:00';
  return ends.every((time) => time.length === 5) && !closesNextMorning;
}

function readSpan(span) {
  const ends = span.split('-');
  const [opens, closes] = ends.map(parseClockTime);
  return opens && closes && isUnambiguous(ends, opens, closes) ? { opens, closes } : null;
}

/** Each weekday's spans, or null. After ";" a rule replaces its days, and after "," it adds. */
function readWeek(text) {
  const rules = [...text.matchAll(RULE)];
  if (rules.map(([rule]) => rule).join('') !== text) return null;

  const week = EVERY_DAY.map(() => []);
  for (const [index, { groups }] of rules.entries()) {
    const spans = /^\d/.test(groups.spans) ? groups.spans.split(',').map(readSpan) : [];
    if (spans.includes(null) || (!groups.days && index > 0)) return null;
    const adds = rules[index - 1]?.groups.separator !== ';' && spans.length > 0;
    for (const day of groups.days ? readDays(groups.days) : EVERY_DAY) {
      week[day] = adds ? [...week[day], ...spans] : spans;
    }
  }
  return week;
}

/** Weekly hours, in which a day that is not named is closed; or none, where there is any doubt. */
export function readHours(text = '') {
  const week = text && text.length <= LONGEST_TEXT && readWeek(tidy(text));
  // "Mo off" alone says nothing of the other days.
  if (!week || week.flat().length === 0) return [];
  const rows = week.flatMap((spans, weekday) =>
    spans.length > 0 ? spans.map((span) => ({ weekday, ...span })) : { weekday, closed: true },
  );
  return hoursSchema.safeParse(rows).data ?? [];
}
