// Positions are compared as points on a unit sphere. The squared chord between two of them grows
// with their distance, and takes no trigonometry in SQL.

import { EARTH_RADIUS_KM, toRadians } from '@fee-guide/rules';
import { withValues } from '../prepared.js';
import { bandsIn, boxesAround } from './grid.js';

export const CHORD = '((x - @x) * (x - @x) + (y - @y) * (y - @y) + (z - @z) * (z - @z))';
export const IN_CIRCLE = `${CHORD} <= @longestChord`;

// Rounds to a few nanometres. PostgreSQL raises an error where a tiny square underflows.
const snap = (value) => Math.round(value * 2 ** 50) / 2 ** 50;

export function unitVector({ lat, lng }) {
  const [phi, lambda] = [toRadians(lat), toRadians(lng)];
  return {
    x: snap(Math.cos(phi) * Math.cos(lambda)),
    y: snap(Math.cos(phi) * Math.sin(lambda)),
    z: snap(Math.sin(phi)),
  };
}

const kmToChord = (km) => (2 * Math.sin(km / EARTH_RADIUS_KM / 2)) ** 2;

export const chordToKm = (chord) => 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(chord) / 2);

/** The values that `CHORD` and `IN_CIRCLE` take. */
export const circleValues = (center, km) => ({
  ...unitVector(center),
  longestChord: kmToChord(km),
});

// A cover is the stretches of an index that hold a circle: their `conditions`, and `values`.

export function coverOfBoxes(boxes) {
  const bands = bandsIn(boxes[0]);
  // Repeating a band changes no result, and keeps the number of distinct statements small.
  const slots = Array.from({ length: 2 ** Math.ceil(Math.log2(bands.length)) }, (_, slot) => slot);
  const inBands = `band in (${slots.map((slot) => `@band${slot}`)})`;

  const values = {};
  for (const slot of slots) values[`band${slot}`] = bands[slot] ?? bands[0];
  const conditions = boxes.map(({ west, east }, index) => {
    values[`west${index}`] = west;
    values[`east${index}`] = east;
    return `${inBands} and lng between @west${index} and @east${index}`;
  });
  return { conditions, values };
}

export const coverOfCells = (cells) => ({
  conditions: cells.map((_, index) => `cell = @cell${index}`),
  values: Object.fromEntries(cells.map((cell, index) => [`cell${index}`, cell])),
});

/** A Kysely condition for the restaurants, listed or not, at most `km` from `center`. */
export function withinKm(center, km) {
  const { conditions, values } = coverOfBoxes(boxesAround(center, km));
  return withValues(`((${conditions.join(' or ')}) and ${IN_CIRCLE})`, {
    ...values,
    ...circleValues(center, km),
  });
}
