import { distanceKm } from '@fee-guide/rules';
import { placeKey } from '../gazetteer/words.js';
import { quoted, RowProblem } from './problems.js';

const NUMBER = String.raw`\d+(?:[.,]\d*)?|[.,]\d+`;
const DECIMAL = new RegExp(`^(?<degrees>(?:${NUMBER})(?:e[+-]?\\d+)?) ?[°º]?$`);
const SEXAGESIMAL = new RegExp(
  `^(?<degrees>\\d+) ?[°º] ?(?<minutes>${NUMBER}) ?['′’] ?(?:(?<seconds>${NUMBER}) ?(?:["″”]|''))?$`,
);
const SIGNED = /^'?(?<before>[+\-−–(nsew])? ?(?<size>.*?) ?(?<after>[-)nsew])?$/;
const FULL_WIDTH = /[！-～]/g;

const WKT_POINT = /^point ?\( ?(?<lng>\S+) (?<lat>[^\s)]+) ?\)$/i;
const PAIR = /^\(? ?(?<lat>-?\d+[.,]\d+) ?[,; ] ?(?<lng>-?\d+[.,]\d+) ?\)?$/;

// A restaurant is nearly always close to some town. Its mirror image rarely is.
const IN_A_TOWN_KM = 5;
const OUT_OF_TOWN_KM = 12;
const FAR_FROM_ANY_TOWN_KM = 150;
const NAMED_TOWN_KM = 50;

const toNumber = (text = '0') => Number(text.replace(',', '.'));

/** Reads `-75.16`, `-75,16`, `(75.16)`, `75.16 W` or `75°9'36"W`. */
function readDegrees(text, axis, hemispheres) {
  const plain = text.replace(FULL_WIDTH, (sign) => sign.normalize('NFKC')).toLowerCase();
  const { before = '', size, after = '' } = SIGNED.exec(plain).groups;
  const parts = (DECIMAL.exec(size) ?? SEXAGESIMAL.exec(size))?.groups;
  if (!parts || (before === '(') !== (after === ')'))
    throw new RowProblem(`the ${axis} ${quoted(text)} is not a number of degrees`);

  const sign = before + after;
  const hemisphere = /[nsew]/.exec(sign)?.[0];
  if (hemisphere && !hemispheres.includes(hemisphere)) {
    throw new RowProblem(`the ${axis} is ${quoted(text)}: latitude and longitude look swapped`);
  }
  const degrees =
    toNumber(parts.degrees) + toNumber(parts.minutes) / 60 + toNumber(parts.seconds) / 3600;
  return /[-−–sw]|\(\)/.test(sign) ? -degrees : degrees;
}

function positionText({ lat, lng, position = '' }) {
  if (lat && lng) return { lat, lng };
  if (lat || lng) throw new RowProblem(`it has no ${lat ? 'longitude' : 'latitude'}`);
  const pair = (WKT_POINT.exec(position) ?? PAIR.exec(position))?.groups;
  if (pair) return pair;
  throw new RowProblem(
    position ? `${quoted(position)} is not a latitude and a longitude` : 'it has no coordinates',
  );
}

/** 'certainly', 'possibly' or null: whether the row is in a town only when read the other way. */
function swapLikelihood(position, town, townName, gazetteer) {
  const mirrored = { lat: position.lng, lng: position.lat };
  if (Math.abs(mirrored.lat) > 90) return null;
  const kmOut = distanceKm(position, town);
  if (kmOut <= IN_A_TOWN_KM) return null;

  const namesakes = townName ? gazetteer.townsNamed(placeKey(townName)) : [];
  const hasNamesake = (point) =>
    namesakes.some((other) => distanceKm(other, point) <= NAMED_TOWN_KM);
  if (hasNamesake(position)) return null;
  if (hasNamesake(mirrored)) return 'certainly';

  if (kmOut <= OUT_OF_TOWN_KM) return null;
  if (distanceKm(mirrored, gazetteer.nearestTown(mirrored)) > IN_A_TOWN_KM) return null;
  return kmOut > FAR_FROM_ANY_TOWN_KM ? 'certainly' : 'possibly';
}

export const POSITION_COLUMNS = 'latitude and longitude';

export class SwappedPosition extends RowProblem {
  constructor({ lat, lng }) {
    super(`latitude ${lat} and longitude ${lng} look swapped`);
  }
}

/** A row's `{ lat, lng }` with its nearest town's `country`, and the columns in `doubt`, if any. */
export function readPosition(fields, gazetteer) {
  const text = positionText(fields);
  const lat = readDegrees(text.lat, 'latitude', 'ns');
  const lng = readDegrees(text.lng, 'longitude', 'ew');
  if (lat === 0 && lng === 0) throw new RowProblem('it has no coordinates (0, 0)');
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) {
    if (Math.abs(lng) <= 90 && Math.abs(lat) <= 180) throw new SwappedPosition({ lat, lng });
    throw new RowProblem(`${quoted(text.lat)}, ${quoted(text.lng)} is out of range for degrees`);
  }

  const town = gazetteer.nearestTown({ lat, lng });
  const swapped = swapLikelihood({ lat, lng }, town, fields.town, gazetteer);
  if (swapped === 'certainly') throw new SwappedPosition({ lat, lng });
  return { lat, lng, country: town.country, doubt: swapped && POSITION_COLUMNS };
}
