import { readPage } from './keyset.js';

const CLAIM_ORDER = ['claims.createdAt', 'claims.id'];

const claimsWithRestaurant = (db) =>
  db
    .selectFrom('claims')
    .innerJoin('restaurants', 'restaurants.id', 'claims.restaurantId')
    .selectAll('claims')
    .select(['name', 'address', 'currency']);

function toClaim({ name, address, currency, ...claim }) {
  return { ...claim, restaurant: { id: claim.restaurantId, name, address, currency } };
}

export const insertClaim = (trx, claim) => trx.insertInto('claims').values(claim).execute();

export async function findClaim(db, id) {
  const row = await claimsWithRestaurant(db).where('claims.id', '=', id).executeTakeFirst();
  return row && toClaim(row);
}

export const claimsOn = (db, restaurantId, userId) =>
  db
    .selectFrom('claims')
    .selectAll()
    .where('userId', '=', userId)
    .where('restaurantId', '=', restaurantId)
    .execute();

/** Records a ruling on every claim whose columns equal `match`. */
export const decideClaims = (trx, match, ruling) =>
  trx
    .updateTable('claims')
    .set(ruling)
    .where((eb) => eb.and(match))
    .execute();

export async function pageOfClaimsBy(db, userId, page) {
  const query = claimsWithRestaurant(db).where('userId', '=', userId);
  return (await readPage(query, CLAIM_ORDER, 'desc', page)).map(toClaim);
}

/** Oldest first. `contradicted` stands for the approved claims whose fees diners contradict. */
export async function pageOfClaimsToModerate(db, status, page) {
  const query = claimsWithRestaurant(db)
    .innerJoin('users', 'users.id', 'claims.userId')
    .select(['assessment', 'displayName', 'email', 'users.createdAt as joinedAt'])
    .where((eb) =>
      eb.and(status === 'contradicted' ? { status: 'approved', contradicted: 1 } : { status }),
    );

  const rows = await readPage(query, CLAIM_ORDER, 'asc', page);
  return rows.map(({ assessment, displayName, email, joinedAt, ...row }) => ({
    ...toClaim(row),
    claimant: { displayName, email, createdAt: joinedAt },
    listingFees: assessment ? JSON.parse(assessment).fees : [],
  }));
}
