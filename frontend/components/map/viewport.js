import { boundsOf, offsetFrom, pointAt } from './projection';

// A viewport is `{ middle, kmPerPoint }`, drawn on a panel of `{ width, height }` points.

export const PIN_SIZE = 44;
const CLOSEST_KM_PER_POINT = 0.0003;
const FARTHEST_KM_PER_POINT = 0.3;
const SMALLEST_SPAN_KM = 0.4;
const MARGIN = PIN_SIZE / 2 + 4;
const CONTROLS_HEIGHT = 50;
const LONGEST_SCALE_BAR = 110;

export const zoomed = ({ middle, kmPerPoint }, factor) => ({
  middle,
  kmPerPoint: Math.max(CLOSEST_KM_PER_POINT, Math.min(FARTHEST_KM_PER_POINT, kmPerPoint / factor)),
});

/** The closest view that has every point's pin whole, and clear of the controls at the bottom. */
export function fitting(points, { width, height }, smallestSpanKm = SMALLEST_SPAN_KM) {
  const { middle, widthKm, heightKm } = boundsOf(points);
  const scaleFor = (km, length) =>
    Math.max(km, smallestSpanKm) / Math.max(length - 2 * MARGIN, MARGIN);
  const kmPerPoint = Math.max(
    scaleFor(widthKm, width),
    scaleFor(heightKm, height - CONTROLS_HEIGHT),
  );
  const centred = zoomed({ middle, kmPerPoint }, 1);

  const roomBelow = (height - heightKm / centred.kmPerPoint) / 2;
  return dragged(centred, { dx: 0, dy: Math.min(0, roomBelow - MARGIN - CONTROLS_HEIGHT) });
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
