import assert from 'node:assert/strict';
import { afterEach, beforeEach, it } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { openDatabase, sqliteFile } from '../database/connection.js';
import { loadMigrations, migrate } from '../database/migrate.js';
import { readSettings } from '../settings.js';
import { readContents } from './support/contents.js';
import { createStorage, describeOnEachEngine, skipWithoutPostgres } from './support/engines.js';
import { runCli } from './support/serverProcess.js';

const RELEASED = await loadMigrations();

const addsTable = { name: '900-table', up: (db) => sql`create table extra (id text)`.execute(db) };
const failsHalfway = {
  name: '901-broken',
  async up(db) {
    await sql`delete from users`.execute(db);
    await sql`select * from missing_table`.execute(db);
  },
};

describeOnEachEngine('migrations', (engine) => {
  let storage, db;

  beforeEach(async () => {
    storage = await createStorage(engine);
    db = openDatabase(readSettings(storage.env));
  });
  afterEach(async () => {
    await db.destroy();
    await storage.remove();
  });

  const applied = async () =>
    (await db.selectFrom('migrations').select('name').orderBy('name').execute()).map(
      (row) => row.name,
    );
  const namesOf = (migrations) => migrations.map((migration) => migration.name);

  it('apply once each, and later only the new ones', async () => {
    await migrate(db);
    await migrate(db);
    await migrate(db, [...RELEASED, addsTable]);
    assert.deepEqual(await applied(), namesOf([...RELEASED, addsTable]));
  });

  it('change nothing when one fails, not even those before it', async () => {
    await migrate(db);
    await db
      .insertInto('users')
      .values({
        id: '1',
        email: 'diner1@example.com',
        displayName: 'Diner 1',
        passwordHash: '',
        createdAt: '',
      })
      .execute();
    const before = await readContents(db);

    await assert.rejects(migrate(db, [...RELEASED, addsTable, failsHalfway]), /missing_table/);
    assert.deepEqual(await readContents(db), before);
  });

  it('leave a new database empty when one fails', async () => {
    await assert.rejects(migrate(db, [...RELEASED, failsHalfway]), /missing_table/);
    assert.deepEqual(await readContents(db), {});
  });

  it('refuse a database from a newer release, so that the server does not start', async () => {
    await migrate(db, [...RELEASED, addsTable]);
    const before = await readContents(db);

    const { code, stderr } = await runCli(['serve'], { ...storage.env, PORT: '0' });
    assert.equal(code, 1);
    assert.match(stderr, /^error: The database is from a newer release .*900-table.*\n$/);
    assert.deepEqual(await readContents(db), before);
  });
});

it('a new SQLite file that another process is setting up is waited for', async (t) => {
  const storage = await createStorage('sqlite');
  const other = new Database(sqliteFile(storage.env.DATA_DIR)).exec('begin immediate');
  const db = openDatabase(readSettings(storage.env));
  t.after(() => db.destroy().then(storage.remove));

  await Promise.all([migrate(db, RELEASED), nextTurn().then(() => other.close())]);
  assert.deepEqual((await sql`pragma journal_mode`.execute(db)).rows, [{ journal_mode: 'wal' }]);
});

it(
  'LATIN1 is refused for a new database, but not for one in use',
  { skip: skipWithoutPostgres },
  async (t) => {
    const storage = await createStorage('postgres', "encoding 'LATIN1' template template0");
    const db = openDatabase(readSettings(storage.env));
    t.after(() => db.destroy().then(storage.remove));
    await assert.rejects(migrate(db), /LATIN1.*UTF8/);
    assert.deepEqual(await readContents(db), {});

    const [first] = RELEASED;
    await first.up(db);
    await sql`create table migrations as select cast(${first.name} as text) as name`.execute(db);
    await migrate(db);
    assert.equal((await readContents(db)).migrations.length, RELEASED.length);
  },
);
