export const insertCredit = (db, credit) =>
  db
    .insertInto('credits')
    .values(credit)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const allCredits = (db) =>
  db.selectFrom('credits').select(['source', 'text']).orderBy('source').orderBy('text').execute();
