/** Counts one hit in a single statement, so that no process can lose another's. */
export function countHit(db, keyHash, instant, windowMs) {
  const fresh = { hits: 1, resetsAt: new Date(instant.getTime() + windowMs).toISOString() };
  const unlessLapsed = (eb, column, running) =>
    eb
      .case()
      .when('rate_counters.resetsAt', '>', instant.toISOString())
      .then(running)
      .else(eb.ref(`excluded.${column}`))
      .end();

  return db
    .insertInto('rate_counters')
    .values({ keyHash, ...fresh })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet((eb) => ({
        hits: unlessLapsed(eb, 'hits', eb('rate_counters.hits', '+', 1)),
        resetsAt: unlessLapsed(eb, 'resetsAt', eb.ref('rate_counters.resetsAt')),
      })),
    )
    .returning(['hits', 'resetsAt'])
    .executeTakeFirstOrThrow();
}

export const deleteLapsedCounters = (db, instant) =>
  db.deleteFrom('rate_counters').where('resetsAt', '<=', instant.toISOString()).execute();
