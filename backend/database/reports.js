import { REPORT_FIELDS } from '@fee-guide/rules';
import { sql } from 'kysely';
import { readPage } from './keyset.js';

const YES_NO_FIELDS = ['replacesTip', 'removable'];

function convertYesNo(record, convert) {
  const converted = { ...record };
  for (const field of YES_NO_FIELDS) {
    if (record[field] !== null && record[field] !== undefined)
      converted[field] = convert(record[field]);
  }
  return converted;
}

const toRow = (report) => convertYesNo(report, Number);
const toReport = (row) => row && convertYesNo(row, Boolean);

function withRestaurant({ restaurantName, currency, claimedBy, ...row }) {
  return {
    ...toReport(row),
    restaurant: { id: row.restaurantId, name: restaurantName, currency, claimedBy },
  };
}

const reportsWithRestaurant = (db) =>
  db
    .selectFrom('reports')
    .innerJoin('restaurants', 'restaurants.id', 'reports.restaurantId')
    .selectAll('reports')
    .select(['restaurants.name as restaurantName', 'currency', 'claimedBy']);

export const findReport = async (db, id) =>
  toReport(await db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst());

/** Gives undefined when the id is taken. */
export const insertReport = async (trx, report) =>
  toReport(
    await trx
      .insertInto('reports')
      .values(toRow(report))
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst(),
  );

export const updateReport = async (trx, id, changes) =>
  toReport(
    await trx
      .updateTable('reports')
      .set(toRow(changes))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(),
  );

/** A diner's reports of one restaurant that hold their day: all but the plainly deleted. */
export async function reportsHoldingADay(db, userId, restaurantId) {
  const rows = await db
    .selectFrom('reports')
    .selectAll()
    .where('userId', '=', userId)
    .where('restaurantId', '=', restaurantId)
    .where(sql`(status <> 'deleted' or "hiddenAt" is not null)`)
    .execute();
  return rows.map(toReport);
}

/** All of a restaurant's reports, of any status or age, as the consensus takes them. */
export async function reportsToAssess(db, restaurantId) {
  const dateOf = (instant) => sql`substr(${sql.ref(instant)}, 1, 10)`;
  const rows = await db
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.userId')
    .select([
      'reports.id',
      'userId',
      'status',
      ...REPORT_FIELDS.filter((field) => field !== 'note'),
    ])
    .select([
      dateOf('reports.createdAt').as('filedOn'),
      dateOf('users.createdAt').as('accountCreatedOn'),
    ])
    .where('restaurantId', '=', restaurantId)
    .execute();
  return rows.map(toReport);
}

export async function pageOfPublicReports(db, restaurantId, page) {
  const query = db
    .selectFrom('reports')
    .select(['id', ...REPORT_FIELDS])
    .where('restaurantId', '=', restaurantId)
    .where('status', '=', 'active');
  return (await readPage(query, ['visitDate', 'id'], 'desc', page)).map(toReport);
}

export async function pageOfReportsBy(db, userId, page) {
  const query = reportsWithRestaurant(db)
    .where('userId', '=', userId)
    .where('status', '<>', 'deleted');
  return (await readPage(query, ['visitDate', 'reports.id'], 'desc', page)).map(withRestaurant);
}

/** Flagged reports, oldest first, and then the hidden ones. */
export async function pageOfReportsToModerate(db, page) {
  const flaggedOrHidden = db
    .selectFrom('flags')
    .select('reportId as id')
    .where('clearedAt', 'is', null)
    .union(db.selectFrom('reports').select('id').where('status', '=', sql.lit('hidden')));
  const query = reportsWithRestaurant(db)
    .innerJoin('users', 'users.id', 'reports.userId')
    .select('users.createdAt as authorCreatedAt')
    .where('reports.id', 'in', flaggedOrHidden)
    .where('status', '<>', 'deleted');
  const rows = await readPage(query, ['status', 'reports.createdAt', 'reports.id'], 'asc', page);
  return rows.map(withRestaurant);
}
