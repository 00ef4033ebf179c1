const RADIANS = Math.PI / 180;

/** A position on the unit sphere, where the antimeridian and the poles are no special case. */
export function unitVector({ lat, lng }) {
  const ring = Math.cos(lat * RADIANS);
  return {
    x: ring * Math.cos(lng * RADIANS),
    y: ring * Math.sin(lng * RADIANS),
    z: Math.sin(lat * RADIANS),
  };
}
