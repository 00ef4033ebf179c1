import { addressParts, readStreetAddress } from './addresses.js';
import { COUNTRIES_WITH_STATES } from './areaNames.js';

const LONGEST_NAME_IN_WORDS = 7;

// Matched against words joined by spaces. Only the first two can be looked up, by their `code`.
const POSTCODE_SHAPES = [
  /^(?<code>\d{5})(?:[- ]?\d{4})?$/,
  /^(?<code>[a-z]\d[a-z])(?: ?\d[a-z]\d)?$/,
  /^[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}$/,
  /^(?:\d{4,6}|\d{2,5}-\d{3,4}|\d{4} ?[a-z]{2})$/,
];

function readPostcode(words, gazetteer) {
  const typed = words.join(' ');
  const match = POSTCODE_SHAPES.map((shape) => shape.exec(typed)).find(Boolean);
  if (!match) return null;
  return { words, place: match.groups && gazetteer.postcode(match.groups.code) };
}

/** Each way to take words off the end of an address without crossing a comma. */
function* endings(parts) {
  const last = parts.at(-1) ?? [];
  for (let count = 1; count <= Math.min(last.length, LONGEST_NAME_IN_WORDS); count += 1) {
    const afterComma = count === last.length;
    const lead = afterComma ? parts.slice(0, -1) : parts.with(-1, last.slice(0, -count));
    yield { words: last.slice(-count), lead, afterComma };
  }
}

/** The MI of "Milano MI, Italy": the gazetteer has abbreviations for a few countries only. */
const isUnlistedProvince = (words, { areas }) =>
  /^[a-z]{2}$/.test(words.join(' ')) &&
  areas.length === 1 &&
  areas[0].every(({ country, region }) => !region && !COUNTRIES_WITH_STATES.includes(country));

/** Takes a region, a country and a postcode off the end, in any order and each optional. */
function* withQualifiers(reading, gazetteer) {
  yield reading;
  for (const { words, lead } of endings(reading.lead)) {
    const postcode = !reading.postcode && readPostcode(words, gazetteer);
    if (postcode) yield* withQualifiers({ ...reading, lead, postcode }, gazetteer);

    const area = reading.areas.length < 2 ? gazetteer.areasNamed(words.join('')) : [];
    const within = (meanings) => ({ ...reading, lead, areas: [...reading.areas, meanings] });
    if (area.length > 0) yield* withQualifiers(within(area), gazetteer);
    if (isUnlistedProvince(words, reading))
      yield* withQualifiers(within(reading.areas[0]), gazetteer);
  }
}

/** Takes the town off the end, and with it a postcode that stands first: "10115 Berlin". */
function* withTown(reading, gazetteer) {
  for (const { words, lead, afterComma } of endings(reading.lead)) {
    const townKey = words.join('');
    yield { ...reading, townKey, lead, afterComma };
    if (reading.postcode) continue;
    for (const before of endings(lead)) {
      const postcode = readPostcode(before.words, gazetteer);
      if (!postcode) continue;
      yield {
        ...reading,
        townKey,
        lead: before.lead,
        afterComma: true,
        postcode: { ...postcode, leading: true },
      };
    }
  }
}

/**
 * Every way to split typed text into `lead` (what stands before the town, in parts), `townKey`,
 * `postcode` and `areas`. People leave commas out, so only the gazetteer can tell which is meant.
 * `street` is the street address in the lead, and `streetIsLast` says that nothing follows it.
 */
export function readingsOf(text, gazetteer) {
  const whole = { lead: addressParts(text), townKey: null, postcode: null, areas: [] };
  return [...withQualifiers(whole, gazetteer)]
    .flatMap((reading) => [reading, ...withTown(reading, gazetteer)])
    .map((reading) => {
      const streets = reading.lead.map(readStreetAddress);
      const street = streets.findLast((found) => found?.house) ?? streets.findLast(Boolean);
      return { ...reading, street, streetIsLast: Boolean(streets.at(-1)) };
    });
}
