import streetTypes from 'street-types';
import { wordsOf } from './words.js';

const STREET_TYPES = new Map(
  streetTypes.flatMap(({ suffix, abbrs, standardAbbr }) =>
    [suffix, standardAbbr, ...abbrs].map((spelling) => [
      spelling.trim().toLowerCase(),
      standardAbbr.trim().toLowerCase(),
    ]),
  ),
).set('strasse', 'st');

const DIRECTIONS = new Map(
  Object.entries({
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
    ne: 'northeast',
    nw: 'northwest',
    se: 'southeast',
    sw: 'southwest',
  }).flatMap(([short, long]) => [
    [short, short],
    [long, short],
  ]),
);

const ORDINALS = new Map(
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'
    .split(' ')
    .map((word, index) => [word, String(index + 1)]),
);

const NUMBERED_STREET = /^0*(\d+)(?:st|nd|rd|th)?$/;
const JOINED_STRASSE = /^(.{3,}?)(?:strasse|str)$/;
const HOUSE_NUMBER = /^\d{1,6}(?:[-/]\d{1,6})?[a-z]?$/;
const FRACTION = /^\d\/\d$/;

const UNIT_NAME = 'apartment|apt|bldg|building|floor|flr?|level|rm|room|space|ste|suite|unit';
// Three digits at most after "fl", which before five is Florida.
const UNIT = new RegExp(
  String.raw`(?:\b(?:${UNIT_NAME})\b\.? ?#?|#) ?(?!(?<=fl\.? ?)\d{4})(?:[a-z]?-?\d[\w-]*|[a-z])(?![\p{L}\d'’])` +
    String.raw`|\b(?:\d{1,3}(?:st|nd|rd|th)|ground|first|second|third) (?:floor|flr?)\b`,
  'giu',
);

const BARE_UNIT = /^(?:[a-z]{0,2} ?\d{1,4} ?[a-z]?|[a-z]|basement|rear)$/;
const TOWN_STREET_TYPES = new Set(['ave', 'blvd', 'ct', 'dr', 'ln', 'pl', 'plz', 'st', 'way']);

const isHouseNumber = (word) => HOUSE_NUMBER.test(word);
const isLoneNumber = (words) => words.length === 1 && isHouseNumber(words[0]);

export const isStreetType = (word) => STREET_TYPES.has(word);

export const withoutUnit = (text) => text.replace(/\s+/g, ' ').replace(UNIT, ' ').trim();

/** The comma-separated parts of an address as lists of words, without its flat, suite or floor. */
export function addressParts(text) {
  const parts = [];
  for (const part of text.split(/[,;\n()]| - /)) {
    const words = wordsOf(withoutUnit(part));
    if (words.length === 0) continue;
    // "20, rue Cler" and "Calle Mayor, 5" are one street address each.
    const joins = parts.length > 0 && (isLoneNumber(words) || isLoneNumber(parts.at(-1)));
    if (joins) parts.at(-1).push(...words);
    else parts.push(words);
  }
  return parts;
}

const standardWord = (word) =>
  ORDINALS.get(word) ??
  DIRECTIONS.get(word) ??
  STREET_TYPES.get(word) ??
  word.replace(NUMBERED_STREET, '$1');

/** An address in one spelling. The street's type stands apart, because people often leave it out. */
function standardAddress(houseWords, streetWords) {
  const words = [];
  for (const word of streetWords) {
    const beforeStrasse = JOINED_STRASSE.exec(word)?.[1];
    if (beforeStrasse) words.push(beforeStrasse, 'st');
    else words.push(standardWord(word));
  }
  const typeAt = words.length - (DIRECTIONS.has(words.at(-1)) ? 2 : 1);
  const [streetType = ''] =
    typeAt > 0 && isStreetType(words[typeAt]) ? words.splice(typeAt, 1) : [];
  const house = houseWords.join('').replace(/^0+(?=\d)/, '');
  return { house, streetKey: words.join(' '), streetType };
}

/** `{ house, streetKey, streetType }` from a house number and a street that are already apart. */
export const streetAddressOf = (house, street) => standardAddress(wordsOf(house), wordsOf(street));

/** Drops the 4B of "Main St 4B". "County Road 12" and "West Avenue J" are names. */
function withoutBareUnit(street) {
  const end = 1 + street.findLastIndex((word) => TOWN_STREET_TYPES.has(STREET_TYPES.get(word)));
  const isNamed = street.slice(0, Math.max(0, end - 1)).some((word) => !DIRECTIONS.has(word));
  const rest = street.slice(end).join(' ');
  return isNamed && BARE_UNIT.test(rest) && !DIRECTIONS.has(rest) ? street.slice(0, end) : street;
}

/**
 * Reads words as a street address, with the house number first, last or missing (''). Null when
 * they are not one. `complete` says that the last word shows where the street's name ends.
 */
export function readStreetAddress(words) {
  const read = (house, street, complete) => {
    const address = standardAddress(house, street);
    return { ...address, complete: complete || address.streetType !== '' };
  };
  if (words.length < 2) return null;
  if (isHouseNumber(words[0])) {
    const streetAt = FRACTION.test(words[1]) && words.length > 2 ? 2 : 1;
    const street = withoutBareUnit(words.slice(streetAt));
    return read(words.slice(0, streetAt), street, street.at(-1) === 'broadway');
  }
  if (isHouseNumber(words.at(-1))) return read(words.slice(-1), words.slice(0, -1), true);
  const street = read([], words, false);
  return street.complete ? street : null;
}

const sameStreetType = (a, b) => a === b || a === '' || b === '';

const hasHouseNumber = (words) => words.length > 1 && [words[0], words.at(-1)].some(isHouseNumber);

const streetWordsOf = (text) => addressParts(text).find(hasHouseNumber) ?? [];

const mayContinueStreet = (word) =>
  isStreetType(word) || DIRECTIONS.has(word) || BARE_UNIT.test(word);

/** The addresses that words may start with: without a comma, the town follows the street. */
const leadingAddresses = (words) =>
  words.flatMap((_, last) => {
    const address = readStreetAddress(words.slice(0, last + 1));
    const next = words[last + 1];
    const mayEndHere = !next || (address?.complete && !mayContinueStreet(next));
    return address?.house && mayEndHere ? [address] : [];
  });

/** The house number and street of a full address, or undefined. */
export function findStreetAddress(text) {
  const words = streetWordsOf(text);
  const whole = readStreetAddress(words);
  return whole?.complete ? whole : leadingAddresses(words)[0];
}

/** Whether two typed addresses name one house number on one street, however each is spelled. */
export function sameStreetAddress(first, second) {
  const others = leadingAddresses(streetWordsOf(second));
  return leadingAddresses(streetWordsOf(first)).some((a) =>
    others.some(
      (b) =>
        a.house === b.house &&
        a.streetKey === b.streetKey &&
        sameStreetType(a.streetType, b.streetType),
    ),
  );
}
