// Imported address points: which of them lie in the place that someone typed.

import { distanceKm } from '@fee-guide/rules';
import { postalLabel } from './labels.js';
import { TOWN_REACH_KM } from './locate.js';
import { placeKey } from './words.js';

// People often give the postcode next door.
const POSTCODE_SLACK_KM = 1.5;
const POSTCODE_RADIUS_KM = 3;

/** Roughly the built-up centre: 1.5 km for 100,000 people, 14 km for 8 million. */
const centreRadiusKm = (town) => Math.sqrt(town.population) / 200;

/** Adds the point's town, region and country, from its ZIP code or else from the nearest town. */
export function withSurroundings(point, gazetteer) {
  const known = gazetteer.postcode(point.postcode.slice(0, 5));
  const coded = known && distanceKm(known, point) <= TOWN_REACH_KM ? known : null;
  const nearest = gazetteer.nearestTown(point);
  const { region, country } = coded ?? nearest;
  return {
    ...point,
    townNames: [point.town, coded?.town].filter(Boolean),
    nearest,
    region,
    country,
  };
}

function isInPostcode(point, postcode) {
  const km = distanceKm(point, postcode);
  if (!point.postcode) return km <= POSTCODE_RADIUS_KM;
  return point.postcode.toLowerCase().startsWith(postcode.code) || km <= POSTCODE_SLACK_KM;
}

const namesTown = (point, town, gazetteer) =>
  point.townNames.some((name) =>
    gazetteer.townsNamed(placeKey(name)).some(({ id }) => id === town.id),
  );

/** A point that names another town is in this one only at its centre, as in "Manhattan, NY". */
function liesInTown(point, town) {
  const km = distanceKm(point, town);
  if (point.country !== town.country) return false;
  if (point.townNames.length > 0) return point.region === town.region && km <= centreRadiusKm(town);
  return point.nearest.id === town.id || km <= 2 * centreRadiusKm(town);
}

/** The next town often has a street of the same name, so being near is not enough. */
export function pointsInPlace(points, { town, postcode }, gazetteer) {
  const coded = postcode ? points.filter((point) => isInPostcode(point, postcode)) : [];
  if (coded.length > 0 || !town) return coded;

  // A point with another postcode than the typed one is another building.
  const candidates = postcode ? points.filter((point) => !point.postcode) : points;
  const named = candidates.filter((point) => namesTown(point, town, gazetteer));
  return named.length > 0 ? named : candidates.filter((point) => liesInTown(point, town));
}

export function pointLabel(point, street, typedTown) {
  const town = point.townNames[0] ?? typedTown?.name ?? point.nearest.name;
  return postalLabel({ ...point, street, town });
}
