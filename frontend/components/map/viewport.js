import { boundsOf, offsetFrom, pointAt } from './projection';

// A viewport is `{ middle, kmPerPoint }`, drawn on a panel of `{ width, height }` points.

export const PIN_SIZE = 44;
const CLOSEST_KM_PER_POINT = 0.0003;
const FARTHEST_KM_PER_POINT = 0.3;
const SMALLEST_SPAN_KM = 0.4;
const MARGIN = 56;
const LONGEST_SCALE_BAR = 110;

export const zoomed = ({ middle, kmPerPoint }, factor) => ({
  middle,
  kmPerPoint: Math.max(CLOSEST_KM_PER_POINT, Math.min(FARTHEST_KM_PER_POINT, kmPerPoint / factor)),
});

export function fitting(points, { width, height }, smallestSpanKm = SMALLEST_SPAN_KM) {
  const { middle, widthKm, heightKm } = boundsOf(points);
  const scaleFor = (km, length) =>
    Math.max(km, smallestSpanKm) / Math.max(length - 2 * MARGIN, MARGIN);
  return zoomed(
    { middle, kmPerPoint: Math.max(scaleFor(widthKm, width), scaleFor(heightKm, height)) },
    1,
  );
}

export function toPanel(point, { middle, kmPerPoint }, { width, height }) {
  const { east, north } = offsetFrom(middle, point);
  return { x: width / 2 + east / kmPerPoint, y: height / 2 - north / kmPerPoint };
}

export const fromPanel = ({ x, y }, { middle, kmPerPoint }, { width, height }) =>
  pointAt(middle, { east: (x - width / 2) * kmPerPoint, north: (height / 2 - y) * kmPerPoint });

export const dragged = ({ middle, kmPerPoint }, { dx, dy }) => ({
  middle: pointAt(middle, { east: -dx * kmPerPoint, north: dy * kmPerPoint }),
  kmPerPoint,
});

/** Gathers pins that would overlap at the first one's spot, and leaves out those off the panel. */
export function clusterPins(restaurants, viewport, size) {
  const clusters = [];
  for (const restaurant of restaurants) {
    const { x, y } = toPanel(restaurant, viewport, size);
    const near = clusters.find((at) => Math.max(Math.abs(at.x - x), Math.abs(at.y - y)) < PIN_SIZE);
    if (near) near.members.push(restaurant);
    else clusters.push({ x, y, members: [restaurant] });
  }
  return clusters.filter(({ x, y }) => x >= 0 && x <= size.width && y >= 0 && y <= size.height);
}

/** The longest round distance (1, 2 or 5 times a power of ten) that fits the scale bar. */
export function scaleBar({ kmPerPoint }) {
  const longestMetres = kmPerPoint * LONGEST_SCALE_BAR * 1000;
  const power = 10 ** Math.floor(Math.log10(longestMetres));
  const metres = [5, 2, 1].find((step) => step * power <= longestMetres) * power;
  return { metres, width: metres / 1000 / kmPerPoint };
}
