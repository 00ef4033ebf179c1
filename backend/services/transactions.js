import { inTransaction } from '../database/connection.js';
import { lockRestaurant, lockUser } from '../database/locks.js';
import { notFound, notSignedIn } from '../errors.js';

/** One transaction for a user, whose account cannot be deleted meanwhile: `work(trx, userRow)`. */
export const actAs = (db, user, work) =>
  inTransaction(db, async (trx) => {
    const current = await lockUser(trx, user.id);
    if (!current) throw notSignedIn();
    return work(trx, current);
  });

export async function lockExistingRestaurant(trx, id) {
  const restaurant = await lockRestaurant(trx, id);
  if (!restaurant) throw notFound('restaurant');
  return restaurant;
}

/** Reads a report or a claim under its restaurant's lock, and gives both. */
export async function lockThroughRestaurant(trx, thing, find, id) {
  const glimpse = await find(trx, id);
  const restaurant = glimpse && (await lockRestaurant(trx, glimpse.restaurantId));
  // It may have changed or gone while we waited for the lock.
  const current = restaurant && (await find(trx, id));
  if (!current) throw notFound(thing);
  return [current, restaurant];
}
