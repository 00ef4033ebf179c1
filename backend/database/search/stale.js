import { inCircle } from './area.js';

const staleRestaurants = (db, today) =>
  db.selectFrom('restaurants').select('id').where('staleOn', '<=', today).orderBy('staleOn');

const idsOf = async (query) => (await query.execute()).map((row) => row.id);

/** The restaurants of a search's circle whose stored assessment the calendar may have outdated. */
export const findStaleInArea = (db, search, today) =>
  idsOf(staleRestaurants(db, today).where(inCircle(search, search.radiusKm)));

export const findLongestStale = (db, today, count) =>
  idsOf(staleRestaurants(db, today).limit(count));
