// Positions are compared as points on a unit sphere. The squared chord between two of them grows
// with their distance, and takes no trigonometry in SQL.

import { EARTH_RADIUS_KM, toRadians } from '@fee-guide/rules';
import { sql } from 'kysely';
import { bandsIn, boxesAround } from './grid.js';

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

export const kmToChord = (km) => (2 * Math.sin(km / EARTH_RADIUS_KM / 2)) ** 2;

export const chordToKm = (chord) => 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(chord) / 2);

/** A restaurant's squared chord from `center`. */
export function chordFrom(center) {
  const { x, y, z } = unitVector(center);
  return sql`((x - ${x}) * (x - ${x}) + (y - ${y}) * (y - ${y}) + (z - ${z}) * (z - ${z}))`;
}

export const inCircle = (center, km) => sql`${chordFrom(center)} <= ${kmToChord(km)}`;

/** A condition that the band index answers. */
export const inBox = (box) =>
  sql`band in (${sql.raw(bandsIn(box).join())}) and lng between ${box.west} and ${box.east}`;

/** The restaurants, listed or not, at most `km` from `center`. */
export const withinKm = (center, km) =>
  sql`((${sql.join(boxesAround(center, km).map(inBox), sql` or `)}) and ${inCircle(center, km)})`;
