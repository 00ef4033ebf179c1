// Updating a row is the one lock that both engines have. To rule out deadlocks, every transaction
// locks its acting user first, then its restaurants in the order of their ids.

const lockRow = (table, unchangedColumn) => (trx, id) =>
  trx
    .updateTable(table)
    .set(unchangedColumn, (eb) => eb.ref(unchangedColumn))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

/** Locks the user until the transaction ends, and gives the row, or undefined. */
export const lockUser = lockRow('users', 'role');

/** Locks the restaurant with its reports, flags, claims and owner fees, and gives its row. */
export const lockRestaurant = lockRow('restaurants', 'currency');

export async function lockRestaurants(trx, ids) {
  const rows = [];
  for (const id of [...new Set(ids)].sort()) rows.push(await lockRestaurant(trx, id));
  return rows.filter(Boolean);
}
