import { distanceKm } from '@fee-guide/rules';
import { isStreetType } from './addresses.js';
import { COUNTRIES_WITH_STATES } from './areaNames.js';
import { readingsOf } from './readings.js';

/** How far a postcode, a district or an address can lie from the centre of its town. */
export const TOWN_REACH_KM = 50;

// By population, "Monaco" would be Munich, which Italians call that. "Roma" is still Rome.
const ALIAS_DISCOUNT = 50;
// The CA of "Richmond, CA" is likelier California than Canada.
const REGION_BONUS = 20;
const CITY_POPULATION = 100_000;

const weightOf = (town) => town.population / (town.isAlias ? ALIAS_DISCOUNT : 1);

const contains = (area, place) =>
  area.country === place.country && (area.region === '' || area.region === place.region);

const fitsAreas = (place, areas) =>
  areas.every((meanings) => meanings.some((area) => contains(area, place)));

const namesRegionOf = (place, areas) =>
  areas.flat().some((area) => area.region !== '' && contains(area, place));

const isNear = (a, b) => distanceKm(a, b) <= TOWN_REACH_KM;

/** Whether the lead ends in a street address, with no word left over that could be a town. */
function endsInStreet({ street, streetIsLast, lead }, { mayLackType }) {
  if (!streetIsLast) return false;
  return street.complete || (mayLackType && !lead.at(-1).slice(2).some(isStreetType));
}

/** The towns of a name inside the areas. An alias counts only if it outweighs the real names. */
function townsCalled(key, areas, gazetteer) {
  const towns = gazetteer.townsNamed(key).filter((town) => fitsAreas(town, areas));
  const heaviest = Math.max(0, ...towns.filter((town) => !town.isAlias).map(weightOf));
  return towns
    .filter((town) => !town.isAlias || weightOf(town) > heaviest)
    .sort((a, b) => weightOf(b) - weightOf(a));
}

/** "Texas" and "France" are not the villages of those names, though "New York" is the city. */
function outshinesArea(town, namesakes, key) {
  const within = namesakes.filter((area) => contains(area, town));
  if (town.population < CITY_POPULATION) return within.some((area) => area.region === '');
  const isInitials = key.length === 2;
  return !town.isAlias || isInitials || within.length > 0;
}

/** Whether the words before a town leave no doubt that it is the town, and not a street's name. */
function leadAllows(reading, { certain, alsoAnArea }) {
  const { lead, afterComma, street, streetIsLast, townKey, areas } = reading;
  const qualified = certain || (areas.length > 0 && !alsoAnArea);
  if (lead.length === 0) return true;
  if (afterComma) return qualified || streetIsLast || (Boolean(street) && !alsoAnArea);
  return endsInStreet(reading, { mayLackType: qualified }) && (qualified || !isStreetType(townKey));
}

/** "10115 Berlin" has a foreign postcode, but "1200 Valencia" and "12345 Ventura" are streets. */
function postcodeMayLead({ postcode, lead, areas }, likeliestTown) {
  const standsAlone = lead.length === 0 && areas.length === 0;
  return (
    likeliestTown.country !== 'US' && !(standsAlone && /^\d{4}$/.test(postcode.words.join('')))
  );
}

function placesOfTown(reading, gazetteer) {
  const { townKey, areas, postcode, lead, afterComma } = reading;
  const towns = townsCalled(townKey, areas, gazetteer);
  if (towns.length === 0) return [];
  const namesakes = gazetteer
    .areasNamed(townKey)
    .filter((area) => area.region === '' || COUNTRIES_WITH_STATES.includes(area.country));
  const alsoAnArea = namesakes.length > 0;

  const coded = postcode?.place;
  const codedTown = coded && fitsAreas(coded, areas) && towns.find((town) => isNear(town, coded));
  if (codedTown && leadAllows(reading, { certain: true })) {
    return [{ town: codedTown, postcode: coded, unread: 0 }];
  }
  if (postcode?.leading && !postcodeMayLead(reading, towns[0])) return [];

  const unread = postcode?.words.length ?? 0;
  const districts =
    afterComma && lead.length > 0 ? townsCalled(lead.at(-1).join(''), areas, gazetteer) : [];
  return towns.flatMap((town) => {
    const district = districts.find((found) => !found.isAlias && isNear(found, town));
    if (district) return [{ town: district, unread: unread - lead.at(-1).length }];

    const certain = namesRegionOf(town, areas);
    const isTheArea = alsoAnArea && areas.length === 0 && !outshinesArea(town, namesakes, townKey);
    if (isTheArea || (postcode?.leading && town.country === 'US')) return [];
    return leadAllows(reading, { certain, alsoAnArea }) ? [{ town, unread }] : [];
  });
}

/** A postcode alone. After an unknown town, it is believed only if the state agrees. */
function placesOfPostcode(reading) {
  const { postcode, areas, lead, street } = reading;
  const coded = postcode?.place;
  if (!coded || !fitsAreas(coded, areas)) return [];
  const afterHouse =
    /^\d/.test(lead.at(-1)?.[0]) && street && endsInStreet(reading, { mayLackType: true });
  const afterStreet = street?.streetType && !street.house && reading.streetIsLast;
  const believed = lead.length === 0 || afterHouse || afterStreet || namesRegionOf(coded, areas);
  return believed ? [{ postcode: coded, unread: 0 }] : [];
}

const likelihoodOf = ({ town }, { areas }) =>
  town ? weightOf(town) * (namesRegionOf(town, areas) ? REGION_BONUS : 1) : -1;

/**
 * The places that typed text can mean, likeliest first, as `{ town, postcode, street }` with at
 * least one of the first two. Of all readings, those win that leave the fewest words unexplained.
 */
export function locate(text, gazetteer) {
  const found = readingsOf(text, gazetteer).flatMap((reading) => {
    const places = reading.townKey ? placesOfTown(reading, gazetteer) : placesOfPostcode(reading);
    const leadLength = reading.lead.flat().length;
    return places.map((place) => ({
      ...place,
      street: reading.street,
      weight: likelihoodOf(place, reading),
      unread: place.unread + leadLength,
    }));
  });
  const fewest = Math.min(...found.map((place) => place.unread));
  return found.filter((place) => place.unread === fewest).sort((a, b) => b.weight - a.weight);
}
