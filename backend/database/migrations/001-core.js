import { sql } from 'kysely';
import { keyText, NUMBER, required } from '../columnTypes.js';

// Dates and instants are ISO text and booleans are 0 or 1, so both engines give the same values.

const primaryKey = (column) => column.notNull().primaryKey();
const startingAt = (value) => (column) => column.notNull().defaultTo(value);
const belongsTo = (target) => (column) => column.notNull().references(target).onDelete('cascade');
const outlivesUser = (column) => column.references('users.id').onDelete('set null');

export async function up(db) {
  await createAccounts(db);
  await createRestaurants(db);
  await createReports(db);
  await createFlags(db);
  await createClaims(db);
  await createRateCounters(db);
}

const createIndex = (db, name, table, columns) =>
  db.schema.createIndex(name).on(table).columns(columns);

async function createAccounts(db) {
  const key = keyText(db);
  await db.schema
    .createTable('users')
    .addColumn('id', key, primaryKey)
    .addColumn('email', key, (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('passwordHash', 'text', required)
    .addColumn('role', 'text', startingAt('diner'))
    .addColumn('createdAt', key, required)
    .addColumn('resetCodeHash', 'text')
    .addColumn('resetCodeExpiresAt', key)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('tokenHash', key, primaryKey)
    .addColumn('userId', key, belongsTo('users.id'))
    .addColumn('lastUsedOn', key, required)
    .execute();
  await createIndex(db, 'sessions_by_user', 'sessions', ['userId']).execute();
}

async function createRestaurants(db) {
  const key = keyText(db);
  await db.schema
    .createTable('restaurants')
    .addColumn('id', key, primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('cuisine', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('lat', NUMBER, required)
    .addColumn('lng', NUMBER, required)
    .addColumn('placeId', key)
    .addColumn('currency', 'text', required)
    .addColumn('credit', 'text')
    .addColumn('listed', 'integer', startingAt(1))
    .addColumn('invented', 'integer', startingAt(0))
    .addColumn('createdAt', key, required)
    .addColumn('createdBy', key, outlivesUser)
    .addColumn('claimedBy', key, outlivesUser)
    .addColumn('hours', 'text', startingAt('[]'))
    .addColumn('hoursByOwner', 'integer', startingAt(0))
    // From here on, the last recompute. `assessment` and `evidence` are JSON, null before the first.
    .addColumn('score', 'integer')
    .addColumn('shield', 'text', startingAt('none'))
    .addColumn('contradicted', 'integer', startingAt(0))
    .addColumn('scoreUpdatedAt', key)
    .addColumn('staleOn', key)
    .addColumn('assessment', 'text')
    .addColumn('evidence', 'text')
    .execute();
  for (const [name, column] of [
    ['restaurants_by_creator', 'createdBy'],
    ['restaurants_by_owner', 'claimedBy'],
  ]) {
    await createIndex(db, name, 'restaurants', [column]).where(column, 'is not', null).execute();
  }
  await createIndex(db, 'restaurants_unlisted', 'restaurants', ['id'])
    .where(sql.ref('listed'), '=', 0)
    .execute();

  await db.schema
    .createTable('owner_fees')
    .addColumn('restaurantId', key, belongsTo('restaurants.id'))
    .addColumn('position', 'integer', required)
    .addColumn('type', 'text', required)
    .addColumn('mode', 'text', required)
    .addColumn('value', NUMBER, required)
    .addColumn('partyMin', 'integer')
    .addColumn('label', 'text')
    .addColumn('confirmedAt', key, required)
    .addPrimaryKeyConstraint('owner_fees_pkey', ['restaurantId', 'position'])
    .execute();
}

async function createReports(db) {
  const key = keyText(db);
  await db.schema
    .createTable('reports')
    .addColumn('id', key, primaryKey)
    .addColumn('restaurantId', key, belongsTo('restaurants.id'))
    .addColumn('userId', key, belongsTo('users.id'))
    .addColumn('visitDate', key, required)
    .addColumn('serviceChargePct', NUMBER)
    .addColumn('serviceKind', 'text')
    .addColumn('replacesTip', 'integer')
    .addColumn('removable', 'integer')
    .addColumn('cardSurchargePct', NUMBER)
    .addColumn('tipLowPct', NUMBER)
    .addColumn('tipHighPct', NUMBER)
    .addColumn('otherLabel', 'text')
    .addColumn('otherAmount', NUMBER)
    .addColumn('largePartyPct', NUMBER)
    .addColumn('largePartyMin', 'integer')
    .addColumn('corkageAmount', NUMBER)
    .addColumn('note', 'text')
    .addColumn('status', 'text', startingAt('active'))
    .addColumn('revision', 'integer', startingAt(1))
    // Stays set when a hidden report is deleted, so that deleting does not undo the ruling.
    .addColumn('hiddenAt', key)
    .addColumn('restoredAt', key)
    .addColumn('createdAt', key, required)
    .addColumn('updatedAt', key, required)
    .execute();
  await createIndex(db, 'reports_one_a_day', 'reports', ['userId', 'restaurantId', 'visitDate'])
    .unique()
    .where(sql`status <> 'deleted' or "hiddenAt" is not null`)
    .execute();
  await createIndex(db, 'reports_by_restaurant', 'reports', [
    'restaurantId',
    'visitDate',
    'id',
  ]).execute();
  await createIndex(db, 'reports_by_user', 'reports', ['userId', 'visitDate', 'id']).execute();
  await createIndex(db, 'reports_hidden', 'reports', ['id'])
    .where(sql.ref('status'), '=', 'hidden')
    .execute();
}

async function createFlags(db) {
  const key = keyText(db);
  await db.schema
    .createTable('flags')
    .addColumn('id', key, primaryKey)
    .addColumn('reportId', key, belongsTo('reports.id'))
    // Null on the flags that the system raises.
    .addColumn('userId', key, (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('reason', 'text', required)
    .addColumn('createdAt', key, required)
    .addColumn('clearedAt', key)
    .execute();
  await createIndex(db, 'flags_one_per_user', 'flags', ['reportId', 'userId']).unique().execute();
  await createIndex(db, 'flags_one_per_system_reason', 'flags', ['reportId', 'reason'])
    .unique()
    .where(sql.ref('userId'), 'is', null)
    .execute();
  await createIndex(db, 'flags_by_user', 'flags', ['userId']).execute();
  await createIndex(db, 'flags_open', 'flags', ['reportId'])
    .where(sql.ref('clearedAt'), 'is', null)
    .execute();
}

async function createClaims(db) {
  const key = keyText(db);
  await db.schema
    .createTable('claims')
    .addColumn('id', key, primaryKey)
    .addColumn('restaurantId', key, belongsTo('restaurants.id'))
    .addColumn('userId', key, belongsTo('users.id'))
    .addColumn('roleTitle', 'text', required)
    .addColumn('contactPhone', 'text', required)
    .addColumn('proofNote', 'text', required)
    .addColumn('status', 'text', startingAt('pending'))
    .addColumn('createdAt', key, required)
    .addColumn('reviewedBy', key, outlivesUser)
    .addColumn('reviewedAt', key)
    .execute();
  await createIndex(db, 'claims_one_approved', 'claims', ['restaurantId'])
    .unique()
    .where(sql.ref('status'), '=', 'approved')
    .execute();
  await createIndex(db, 'claims_one_pending', 'claims', ['restaurantId', 'userId'])
    .unique()
    .where(sql.ref('status'), '=', 'pending')
    .execute();
  await createIndex(db, 'claims_by_user', 'claims', ['userId', 'restaurantId']).execute();
  await createIndex(db, 'claims_by_status', 'claims', ['status', 'createdAt', 'id']).execute();
}

async function createRateCounters(db) {
  const key = keyText(db);
  await db.schema
    .createTable('rate_counters')
    .addColumn('keyHash', key, primaryKey)
    .addColumn('hits', 'integer', required)
    .addColumn('resetsAt', key, required)
    .execute();
}
