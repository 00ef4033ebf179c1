import { listingColumns, pageOfUnlisted, updateRestaurant } from '../../database/restaurants.js';
import { toPage } from '../paging.js';
import { currentRestaurant, currentRestaurants } from '../restaurants.js';
import { actAs, lockExistingRestaurant } from '../transactions.js';

export async function correctListing(context, moderator, id, changes) {
  await actAs(context.db, moderator, async (trx) => {
    const stored = await lockExistingRestaurant(trx, id);
    await updateRestaurant(trx, id, listingColumns({ ...stored, ...changes }));
  });
  return currentRestaurant(context, id);
}

export async function listUnlisted(context, page) {
  const rows = await pageOfUnlisted(context.db, page);
  const { items: ids, nextCursor } = toPage(
    rows,
    page.limit,
    ({ id }) => [id],
    ({ id }) => id,
  );
  return { items: await currentRestaurants(context, ids), nextCursor };
}
