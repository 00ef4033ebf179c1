import { randomUUID } from 'node:crypto';

/** A flag without `userId` is the system's. False when that flag was raised before. */
export async function insertFlag(trx, { reportId, userId = null, reason }, instant) {
  const { numInsertedOrUpdatedRows } = await trx
    .insertInto('flags')
    .values({ id: randomUUID(), reportId, userId, reason, createdAt: instant.toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows > 0;
}

/** Cleared flags are kept, so that each user still flags a report only once. */
export const clearFlags = (trx, reportId, instant) =>
  trx
    .updateTable('flags')
    .set({ clearedAt: instant.toISOString() })
    .where('reportId', '=', reportId)
    .where('clearedAt', 'is', null)
    .execute();

/** Ids of a restaurant's reports that were flagged for `reason` before, or that were restored. */
export async function reportIdsExemptFrom(db, restaurantId, reason) {
  const rows = await db
    .selectFrom('reports')
    .leftJoin('flags', (join) =>
      join.onRef('flags.reportId', '=', 'reports.id').on('reason', '=', reason),
    )
    .select('reports.id')
    .where('restaurantId', '=', restaurantId)
    .where((eb) => eb.or([eb('flags.id', 'is not', null), eb('restoredAt', 'is not', null)]))
    .execute();
  return new Set(rows.map((row) => row.id));
}

/** Open flags as `{ reportId, reason, count }`, commonest first. */
export async function countOpenFlags(db, reportIds) {
  if (reportIds.length === 0) return [];
  return db
    .selectFrom('flags')
    .select((eb) => ['reportId', 'reason', eb.fn.countAll().as('count')])
    .where('reportId', 'in', reportIds)
    .where('clearedAt', 'is', null)
    .groupBy(['reportId', 'reason'])
    .orderBy('count', 'desc')
    .orderBy('reason')
    .execute();
}
