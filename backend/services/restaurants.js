import { distanceKm } from '@fee-guide/rules';
import {
  findRestaurants,
  insertRestaurant,
  isStale,
  newListingRow,
  toRestaurant,
} from '../database/restaurants.js';
import { conflict, notFound } from '../errors.js';
import { possibleDuplicateIds } from './duplicates.js';
import { refreshStale } from './recompute.js';
import { actAs } from './transactions.js';

/** The restaurants as of today, in the order of `ids`. Unknown ids are left out. */
export async function currentRestaurants({ db, now }, ids) {
  const instant = now();
  let rows = await findRestaurants(db, ids);
  const staleIds = rows.filter((row) => isStale(row, instant)).map((row) => row.id);
  if (staleIds.length > 0) {
    await refreshStale(db, staleIds, instant);
    rows = await findRestaurants(db, ids);
  }
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)).map(toRestaurant);
}

export async function currentRestaurant(context, id) {
  const [restaurant] = await currentRestaurants(context, [id]);
  if (!restaurant) throw notFound('restaurant');
  return restaurant;
}

export async function addRestaurant(context, user, { confirmNew, country, ...listing }) {
  const { db, now, gazetteer } = context;
  const currency = gazetteer.currencyAt({ lat: listing.lat, lng: listing.lng, country });

  // Checked under the user's lock, so that a double tap adds one listing.
  const { row, duplicateIds } = await actAs(db, user, async (trx) => {
    const ids = confirmNew ? [] : await possibleDuplicateIds(trx, listing);
    if (ids.length > 0) return { duplicateIds: ids };
    const added = newListingRow({ ...listing, currency, createdBy: user.id }, now());
    return { row: await insertRestaurant(trx, added) };
  });
  if (row) return toRestaurant(row);

  const candidates = (await currentRestaurants(context, duplicateIds)).map((candidate) => ({
    ...candidate,
    distanceKm: distanceKm(listing, candidate),
  }));
  throw conflict('possible_duplicate', 'A similar restaurant is already listed.', { candidates });
}
