import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { inTransaction, isPostgres, openDatabase } from './connection.js';

const MIGRATIONS_FOLDER = new URL('./migrations/', import.meta.url);
const MIGRATION_LOCK = 461_053_901;

/** This release's migrations, as `{ name, up }` in the order of their file names. */
export async function loadMigrations() {
  const files = (await readdir(MIGRATIONS_FOLDER)).filter((file) => file.endsWith('.js')).sort();
  return Promise.all(
    files.map(async (file) => ({
      name: file.replace(/\.js$/, ''),
      up: (await import(new URL(file, MIGRATIONS_FOLDER))).up,
    })),
  );
}

/**
 * Applies every pending migration or none, one process at a time.
 * Kysely's own migrator is not used, because on SQLite it takes neither a transaction nor a lock.
 */
export async function migrate(db, migrations) {
  const known = migrations ?? (await loadMigrations());

  await inTransaction(db, async (trx) => {
    if (isPostgres(trx)) await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(trx);

    const applied = await appliedNames(trx);
    if (isPostgres(trx) && applied.length === 0) await checkEncoding(trx);
    const unknown = applied.find((name) => !known.some((migration) => migration.name === name));
    if (unknown) {
      throw new Error(
        `The database is from a newer release (it has migration ${unknown}). Upgrade fee-guide.`,
      );
    }

    for (const { name, up } of known.filter((migration) => !applied.includes(migration.name))) {
      await up(trx);
      await trx.insertInto('migrations').values({ name }).execute();
    }
  });
}

/** Runs `work(db)` on the migrated database that `settings` name, and closes it afterwards. */
export async function withMigratedDatabase(settings, work = () => {}) {
  const db = openDatabase(settings);
  try {
    await migrate(db);
    return await work(db);
  } finally {
    await db.destroy();
  }
}

// SQL_ASCII stores any bytes. Another encoding would fail on the first name that it cannot hold,
// so a new database is refused. One that is already in use still opens.
async function checkEncoding(trx) {
  const [{ server_encoding: encoding }] = (await sql`show server_encoding`.execute(trx)).rows;
  if (!['UTF8', 'SQL_ASCII'].includes(encoding)) {
    throw new Error(`The PostgreSQL database is in ${encoding}. Create one with --encoding=UTF8.`);
  }
}

async function appliedNames(trx) {
  await trx.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('name', 'text', (column) => column.primaryKey())
    .execute();
  const rows = await trx.selectFrom('migrations').select('name').execute();
  return rows.map((row) => row.name);
}
