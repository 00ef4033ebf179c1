import { distanceKm, foldText } from '@fee-guide/rules';
import Fuse from 'fuse.js';
import { listedAround, SAME_SPOT_KM } from '../database/neighbours.js';
import { findStreetAddress, sameStreetAddress } from '../gazetteer/addresses.js';

// A pin that came from a postcode can be this far from the building.
const SAME_ADDRESS_KM = 5;
const MOST_CANDIDATES = 5;
const FUZZY = { threshold: 0.3, ignoreLocation: true };

const comparable = (name) => foldText(name).replace(/[\p{P}\s]/gu, '') || name;

/** True when either name is found in the other, give or take a few letters. */
function namesAreSimilar(first, second) {
  const [a, b] = [comparable(first), comparable(second)];
  const isFoundIn = (pattern, text) => new Fuse([text], FUZZY).search(pattern).length > 0;
  return isFoundIn(a, b) || isFoundIn(b, a);
}

/** Ids of the listed restaurants that `listing` may be a double of, nearest first. */
export async function possibleDuplicateIds(db, listing) {
  const nearby = [
    ...(await listedAround(db, listing, SAME_SPOT_KM)),
    ...(await atSameAddress(db, listing)),
  ];
  const ids = nearby
    .filter((other) => namesAreSimilar(listing.name, other.name))
    .sort((a, b) => distanceKm(listing, a) - distanceKm(listing, b))
    .map((other) => other.id);
  return [...new Set(ids)].slice(0, MOST_CANDIDATES);
}

async function atSameAddress(db, listing) {
  const house = findStreetAddress(listing.address)?.house;
  if (!house) return [];
  // Sifting by house number first spares parsing every address in a city centre.
  const [addressDigits] = (listing.address.match(/[1-9]\d*/g) ?? [])
    .filter((digits) => house.startsWith(digits))
    .sort((a, b) => b.length - a.length);
  const around = await listedAround(db, listing, SAME_ADDRESS_KM, { addressDigits });
  return around.filter((other) => sameStreetAddress(listing.address, other.address));
}
