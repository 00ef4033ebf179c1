import { distanceKm } from '@fee-guide/rules';
import { pointsOfHouse, pointsOfStreet } from '../database/addressPoints.js';
import { addressParts, readStreetAddress } from '../gazetteer/addresses.js';
import { postalLabel, townLabel } from '../gazetteer/labels.js';
import { locate, TOWN_REACH_KM } from '../gazetteer/locate.js';
import { pointLabel, pointsInPlace, withSurroundings } from '../gazetteer/points.js';

const MOST_PLACES = 10;
const PRECISIONS = ['address', 'street', 'postcode', 'city'];
const SAME_BUILDING_KM = 0.25;

const HOUSE_IN_LINE = /^\d\S*(?: \d\/\d)?,? |,? \d\S*$/;

const place = (label, { lat, lng, country }, precision) => ({
  label,
  lat,
  lng,
  country,
  precision,
});

function centreOf({ town, postcode }) {
  if (!postcode) return place(townLabel(town), town, 'city');
  const label = postalLabel({ ...postcode, postcode: postcode.code.toUpperCase() });
  return place(label, postcode, 'postcode');
}

/** One place for each building: a listing and an address file may both have given it. */
const buildings = (points, town) =>
  points
    .filter((point, index) => points.findIndex((other) => isSameBuilding(point, other)) === index)
    .map((point) => place(pointLabel(point, point.streetLine, town), point, 'address'));

const isSameBuilding = (a, b) => distanceKm(a, b) <= SAME_BUILDING_KM;

/** The typed building if it was imported, else its street, else the postcode or the town. */
async function mostPrecise({ db, gazetteer }, located) {
  const { street, town, postcode } = located;
  if (!street) return [centreOf(located)];

  async function lookUp(query) {
    const rows = await query(db, street, { centre: postcode ?? town, km: TOWN_REACH_KM });
    const points = rows.map((row) => withSurroundings(row, gazetteer));
    return pointsInPlace(points, located, gazetteer);
  }

  const houses = await lookUp(pointsOfHouse);
  if (houses.length > 0) return buildings(houses, town);

  const [neighbour] = await lookUp(pointsOfStreet);
  if (!neighbour) return [centreOf(located)];
  const streetName = neighbour.streetLine.replace(HOUSE_IN_LINE, '');
  return [place(pointLabel(neighbour, streetName, town), neighbour, 'street')];
}

/** A street address with no town at all can still name an imported building. */
async function buildingsAnywhere({ db, gazetteer }, text) {
  const parts = addressParts(text);
  const street = parts.length === 1 && readStreetAddress(parts[0]);
  if (!street?.house) return [];
  const rows = await pointsOfHouse(db, street);
  return buildings(rows.map((row) => withSurroundings(row, gazetteer)));
}

/** What typed text can mean, best first. Text that names no known place gives none. */
export async function findPlaces(context, text) {
  const located = locate(text, context.gazetteer).slice(0, 2 * MOST_PLACES);
  if (located.length === 0) return (await buildingsAnywhere(context, text)).slice(0, MOST_PLACES);

  const places = [];
  for (const meaning of located) places.push(...(await mostPrecise(context, meaning)));
  // Once the street is found in one San Francisco, the others are not meant.
  const onStreet = places.filter(({ precision }) => ['address', 'street'].includes(precision));
  const best = onStreet.length > 0 ? onStreet : places;
  return best
    .filter(({ label }, index) => best.findIndex((other) => other.label === label) === index)
    .sort((a, b) => PRECISIONS.indexOf(a.precision) - PRECISIONS.indexOf(b.precision))
    .slice(0, MOST_PLACES);
}
