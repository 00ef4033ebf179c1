import { randomUUID } from 'node:crypto';
import { describe } from 'node:test';
import pg from 'pg';
import { makeScratch } from '../../../scripts/support/scratch.js';
import { openDatabase } from '../../database/connection.js';
import { migrate } from '../../database/migrate.js';
import { readSettings } from '../../settings.js';

const POSTGRES_URL = process.env.TEST_POSTGRES_URL;

export const skipWithoutPostgres = POSTGRES_URL ? false : 'TEST_POSTGRES_URL is not set';

/** Declares `suite(engine)` twice, with 'sqlite' and with 'postgres'. */
export function describeOnEachEngine(name, suite) {
  describe(`${name}, on SQLite`, () => suite('sqlite'));
  describe(`${name}, on PostgreSQL`, { skip: skipWithoutPostgres }, () => suite('postgres'));
}

/** An empty database without tables: the `env` that names it, and `remove()`. */
export async function createStorage(engine, postgresOptions = '') {
  if (engine === 'sqlite') {
    const { folder, remove } = makeScratch('test');
    return { env: { DATA_DIR: folder, DATABASE_URL: '' }, remove };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} ${postgresOptions}`);
  return {
    env: { DATABASE_URL: new URL(name, POSTGRES_URL).href },
    remove: () => administer(`drop database ${name} with (force)`),
  };
}

/** A migrated, empty database: `db`, the `env` and `settings` that name it, and `close()`. */
export async function createTestDatabase(engine, extraEnv = {}) {
  const storage = await createStorage(engine);
  const env = { RATE_LIMITS: 'off', LOG_LEVEL: 'error', ...storage.env, ...extraEnv };
  const settings = readSettings(env);
  const db = openDatabase(settings);
  await migrate(db);
  return {
    db,
    env,
    settings,
    async close() {
      await db.destroy();
      await storage.remove();
    },
  };
}

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
