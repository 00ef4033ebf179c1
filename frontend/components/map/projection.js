import { EARTH_RADIUS_KM, toRadians } from '@fee-guide/rules';

// A flat map around one origin, which is true to scale over the few kilometres of a search.
// An offset is `{ east, north }` in kilometres.

export const KM_PER_DEGREE = toRadians(EARTH_RADIUS_KM);

const wrapLongitude = (degrees) => ((((degrees + 180) % 360) + 360) % 360) - 180;
export const kmPerDegreeEast = ({ lat }) => KM_PER_DEGREE * Math.cos(toRadians(lat));

export const offsetFrom = (origin, point) => ({
  east: wrapLongitude(point.lng - origin.lng) * kmPerDegreeEast(origin),
  north: (point.lat - origin.lat) * KM_PER_DEGREE,
});

export const pointAt = (origin, { east, north }) => ({
  lat: Math.max(-90, Math.min(90, origin.lat + north / KM_PER_DEGREE)),
  lng: wrapLongitude(origin.lng + east / kmPerDegreeEast(origin)),
});

/** The middle of some points, and the kilometres that they span each way. */
export function boundsOf(points) {
  const offsets = points.map((point) => offsetFrom(points[0], point));
  const [east, north] = ['east', 'north'].map((axis) => {
    const values = offsets.map((offset) => offset[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return { middle: (least + most) / 2, span: most - least };
  });
  return {
    middle: pointAt(points[0], { east: east.middle, north: north.middle }),
    widthKm: east.span,
    heightKm: north.span,
  };
}
