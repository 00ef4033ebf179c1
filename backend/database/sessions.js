export const insertSession = (db, session) => db.insertInto('sessions').values(session).execute();

export const findSessionUser = (db, tokenHash, usedSince) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['tokenHash', 'lastUsedOn'])
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedOn', '>=', usedSince)
    .executeTakeFirst();

export const markSessionUsed = (db, tokenHash, today) =>
  db
    .updateTable('sessions')
    .set({ lastUsedOn: today })
    .where('tokenHash', '=', tokenHash)
    .execute();

export const deleteSession = (db, tokenHash) =>
  db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();

export const deleteSessionsOf = (db, userId, { except = '' } = {}) =>
  db.deleteFrom('sessions').where('userId', '=', userId).where('tokenHash', '<>', except).execute();

export const deleteSessionsUnusedSince = (db, date) =>
  db.deleteFrom('sessions').where('lastUsedOn', '<', date).execute();
