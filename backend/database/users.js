/** False when the email already has an account. */
export async function insertUser(db, user) {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows > 0;
}

export const findUserByEmail = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const updateUser = (db, id, changes) =>
  db.updateTable('users').set(changes).where('id', '=', id).execute();

/** Takes the user's sessions, reports, flags and claims with it. */
export const deleteUser = (db, id) => db.deleteFrom('users').where('id', '=', id).execute();

/** Every restaurant that has a row which deleting this user would remove or change. */
export async function restaurantIdsTouchedBy(db, userId) {
  const rows = await db
    .selectFrom('reports')
    .select('restaurantId')
    .where('userId', '=', userId)
    .union(
      db
        .selectFrom('flags')
        .innerJoin('reports', 'reports.id', 'flags.reportId')
        .select('restaurantId')
        .where('flags.userId', '=', userId),
    )
    .union(
      db
        .selectFrom('claims')
        .select('restaurantId')
        .where((eb) => eb.or({ userId, reviewedBy: userId })),
    )
    .union(
      db.selectFrom('restaurants').select('id as restaurantId').where('createdBy', '=', userId),
    )
    .execute();
  return rows.map((row) => row.restaurantId);
}
