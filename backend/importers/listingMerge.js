import { distanceKm } from '@fee-guide/rules';
import { insertListings, possibleMatches, updateImported } from '../database/imports.js';
import { SAME_SPOT_KM } from '../database/neighbours.js';
import { hoursColumns } from '../database/restaurants.js';

const SAME_CITY_KM = 25;
const NO_HOURS = '[]';

export const isOpenStreetMapId = (placeId) => /^(node|way|relation)\/\d+$/.test(placeId);

/** Only OpenStreetMap's ids are unique in the world. Every city's register has a number 19. */
function idIsProof(listing, row) {
  if (isOpenStreetMapId(row.placeId)) return true;
  const isSerialNumber = /^\D?\d{1,6}$/.test(row.placeId);
  const needsSameSpot = isSerialNumber && listing.nameKey !== row.nameKey;
  return distanceKm(listing, row) <= (needsSameSpot ? SAME_SPOT_KM : SAME_CITY_KM);
}

/** The listings that a batch may match, looked up by the keys that prove a match. */
class KnownListings {
  #byKey = new Map();

  add(listing) {
    for (const column of ['placeId', 'importKey', 'nameKey']) {
      if (listing[column] === null) continue;
      this.#byKey.set(`${column} ${listing[column]}`, [...this.#sharing(column, listing), listing]);
    }
  }

  #sharing(column, row) {
    return row[column] === null ? [] : (this.#byKey.get(`${column} ${row[column]}`) ?? []);
  }

  matchOf(row) {
    return (
      this.#sharing('placeId', row).find((listing) => idIsProof(listing, row)) ??
      this.#sharing('importKey', row)[0] ??
      this.#sharing('nameKey', row).find((listing) => distanceKm(listing, row) <= SAME_SPOT_KM)
    );
  }
}

/** A file fills in what a listing lacks, and keeps current the hours that the same source gave. */
function changesFor(listing, row, { isDouble }) {
  const changes = {};
  for (const column of ['placeId', 'credit', 'address', 'cuisine', 'importKey']) {
    if (!listing[column] && row[column]) changes[column] = row[column];
  }
  if (changes.cuisine) changes.cuisineKey = row.cuisineKey;

  const isSameSource = row.placeId
    ? row.placeId === listing.placeId
    : !listing.placeId && row.importKey === listing.importKey;
  const mayWriteHours =
    !listing.hoursByOwner && (listing.hours === NO_HOURS || (isSameSource && !isDouble));
  if (mayWriteHours && row.hours !== NO_HOURS && row.hours !== listing.hours) {
    Object.assign(changes, hoursColumns(JSON.parse(row.hours)));
  }
  return changes;
}

/** Adds the listings that are new and completes those that are known. Gives the counts. */
export async function mergeListings(trx, rows) {
  const known = new KnownListings();
  for (const listing of await possibleMatches(trx, rows, SAME_SPOT_KM)) known.add(listing);

  const added = new Set();
  const seen = new Set();
  let updated = 0;
  for (const row of rows) {
    const match = known.matchOf(row);
    const isDouble = seen.has(match);
    seen.add(match ?? row);
    if (!match) {
      added.add(row);
      known.add(row);
      continue;
    }
    const changes = changesFor(match, row, { isDouble });
    Object.assign(match, changes);
    if (added.has(match) || Object.keys(changes).length === 0) continue;
    await updateImported(trx, match.id, changes);
    if (Object.keys(changes).some((column) => column !== 'importKey')) updated += 1;
  }

  await insertListings(trx, [...added]);
  return { added: added.size, updated, unchanged: rows.length - added.size - updated };
}
