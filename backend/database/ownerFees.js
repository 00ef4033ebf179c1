export const ownerFeesOf = (db, restaurantId) =>
  db
    .selectFrom('owner_fees')
    .select(['type', 'mode', 'value', 'partyMin', 'label', 'confirmedAt'])
    .where('restaurantId', '=', restaurantId)
    .orderBy('position')
    .execute();

export const deleteOwnerFees = (trx, restaurantId) =>
  trx.deleteFrom('owner_fees').where('restaurantId', '=', restaurantId).execute();

export async function replaceOwnerFees(trx, restaurantId, fees, instant) {
  await deleteOwnerFees(trx, restaurantId);
  if (fees.length === 0) return;

  const confirmedAt = instant.toISOString();
  const rows = fees.map((fee, position) => ({ ...fee, restaurantId, position, confirmedAt }));
  await trx.insertInto('owner_fees').values(rows).execute();
}
