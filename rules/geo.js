export const EARTH_RADIUS_KM = 6371.0088;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** The great-circle distance between two `{ lat, lng }` points. */
export function distanceKm(a, b) {
  const haversine = (degrees) => Math.sin(toRadians(degrees) / 2) ** 2;
  const eastWestScale = Math.cos(toRadians(a.lat)) * Math.cos(toRadians(b.lat));
  const halfChordSquared = haversine(b.lat - a.lat) + eastWestScale * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(halfChordSquared)));
}
