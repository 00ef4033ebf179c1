// The two grids that the search indexes start with, and the part of each that a circle touches.

import { EARTH_RADIUS_KM, toRadians } from '@fee-guide/rules';

const BANDS_PER_DEGREE = 100;
const CELLS_PER_DEGREE = 4;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE + 1;

/** Keeps a point on the very edge of a circle inside its box, whatever the rounding. */
const MARGIN_DEGREES = 1e-7;

const toDegrees = (radians) => (radians * 180) / Math.PI;
const range = (first, last) => Array.from({ length: last - first + 1 }, (_, step) => first + step);

const rowOf = (lat) => Math.floor((lat + 90) * CELLS_PER_DEGREE);
const columnOf = (lng) => Math.floor((lng + 180) * CELLS_PER_DEGREE);

export const bandOf = (lat) => Math.floor((lat + 90) * BANDS_PER_DEGREE);

export const cellOf = ({ lat, lng }) => rowOf(lat) * CELLS_PER_ROW + columnOf(lng);

export const bandsIn = ({ south, north }) => range(bandOf(south), bandOf(north));

export const cellsIn = ({ south, north, west, east }) =>
  range(rowOf(south), rowOf(north)).flatMap((row) =>
    range(columnOf(west), columnOf(east)).map((column) => row * CELLS_PER_ROW + column),
  );

/** The boxes that hold a circle: one, or one on each side of the antimeridian. */
export function boxesAround({ lat, lng }, km) {
  const angle = km / EARTH_RADIUS_KM;
  const halfHeight = toDegrees(angle) + MARGIN_DEGREES;
  const south = Math.max(-90, lat - halfHeight);
  const north = Math.min(90, lat + halfHeight);
  const box = (west, east) => ({ south, north, west, east });
  if (south === -90 || north === 90) return [box(-180, 180)];

  const halfWidth =
    toDegrees(Math.asin(Math.sin(angle) / Math.cos(toRadians(lat)))) + MARGIN_DEGREES;
  const [west, east] = [lng - halfWidth, lng + halfWidth];
  if (west <= -180) return [box(west + 360, 180), box(-180, east)];
  if (east >= 180) return [box(west, 180), box(-180, east - 360)];
  return [box(west, east)];
}
