import { sql } from 'kysely';
import { isPostgres } from './connection.js';
import { withinKm } from './search/area.js';

/** Two listings of one name are the same restaurant when they are this close. */
export const SAME_SPOT_KM = 0.05;

/** Whether the address has `digits` as a number of its own, and not inside its postcode. */
function hasNumber(db, digits) {
  const [matches, any] = isPostgres(db) ? ['similar to', '%'] : ['glob', '*'];
  return sql`(' ' || address || ' ') ${sql.raw(matches)} ${`${any}[^1-9]${digits}[^0-9]${any}`}`;
}

/** The listed restaurants within `km`; with `addressDigits`, only those at such a number. */
export const listedAround = (db, centre, km, { addressDigits } = {}) =>
  db
    .selectFrom('restaurants')
    .select(['id', 'name', 'address', 'lat', 'lng'])
    .where(withinKm(centre, km))
    .where('listed', '=', 1)
    .$if(Boolean(addressDigits), (query) => query.where(hasNumber(db, addressDigits)))
    .execute();
