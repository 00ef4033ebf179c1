import { EARTH_RADIUS_KM, toRadians } from '@fee-guide/rules';
import seedrandom from 'seedrandom';

const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Draws that are the same on every run with the same `seed`. */
export function seededDraws(seed) {
  const fraction = seedrandom.alea(String(seed));
  const below = (limit) => Math.floor(fraction() * limit);
  const hex = (digits) =>
    below(16 ** digits)
      .toString(16)
      .padStart(digits, '0');
  return {
    fraction,
    below,
    chance: (share) => fraction() < share,
    pick: (list) => list[below(list.length)],
    uuid: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(6)}${hex(6)}`,
    pointAt: (center, km) => travel(center, km, fraction() * 360),
  };
}

/** The point `km` from `{ lat, lng }` along a compass bearing. */
export function travel({ lat, lng }, km, bearing) {
  const { sin, cos } = Math;
  const [start, angle, heading] = [toRadians(lat), km / EARTH_RADIUS_KM, toRadians(bearing)];
  const end = Math.asin(sin(start) * cos(angle) + cos(start) * sin(angle) * cos(heading));
  const east = Math.atan2(
    sin(heading) * sin(angle),
    cos(start) * cos(angle) - sin(start) * sin(angle) * cos(heading),
  );
  return { lat: toDegrees(end), lng: ((lng + toDegrees(east) + 540) % 360) - 180 };
}
