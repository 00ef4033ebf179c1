// The columns that search filters and sorts on. Whoever writes a listing, its assessment or its
// hours writes the matching keys in the same statement.

import { foldText, minuteOfWeek, openSpans } from '@fee-guide/rules';
import { unitVector } from './area.js';
import { bandOf, cellOf } from './grid.js';

/** The bits of the `traits` column. Every restaurant has exactly one shield's. */
export const TRAITS = {
  none: 1,
  gold: 2,
  green: 4,
  yellow: 8,
  red: 16,
  noServiceCharge: 32,
  noCardSurcharge: 64,
};

const UNSCORED_RANK = 101;

// Folding can turn one ligature into 18 letters, and PostgreSQL limits the size of an index entry.
const LONGEST_KEY = 250;

const textKey = (text) => [...foldText(text)].slice(0, LONGEST_KEY).join('');

export const searchKeys = ({ name, cuisine, lat, lng }) => ({
  band: bandOf(lat),
  cell: cellOf({ lat, lng }),
  ...unitVector({ lat, lng }),
  nameKey: textKey(name),
  cuisineKey: textKey(cuisine),
});

export const scoreKeys = ({ score, shield, noServiceCharge, noCardSurcharge }) => ({
  scoreRank: score === null ? UNSCORED_RANK : 100 - score,
  traits:
    TRAITS[shield] +
    (noServiceCharge ? TRAITS.noServiceCharge : 0) +
    (noCardSurcharge ? TRAITS.noCardSurcharge : 0),
});

/** One column for each weekday, with a bit for each hour of which any minute is open. */
export function hoursKeys(hours) {
  const keys = { open0: 0, open1: 0, open2: 0, open3: 0, open4: 0, open5: 0, open6: 0 };
  for (const [from, to] of openSpans(hours)) {
    for (let minute = from - (from % 60); minute < to; minute += 60) {
      const { weekday, hourBit } = hourOf(minute);
      keys[`open${weekday}`] |= hourBit;
    }
  }
  return keys;
}

/** Where `hoursKeys` keeps the hour of a wall clock. */
export const hourAt = (clock) => hourOf(minuteOfWeek(clock));

function hourOf(minute) {
  const hour = Math.floor(minute / 60);
  return { weekday: Math.floor(hour / 24), hourBit: 1 << (hour % 24) };
}
