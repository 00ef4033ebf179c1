import { appendFileSync, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import Database from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  PostgresAdapter,
  PostgresDialect,
  sql,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import pg from 'pg';

const SQLITE_LOCK_WAIT_MS = 15_000;
const SQLITE_STATEMENTS_KEPT = 200;
const POSTGRES_ABANDONED_MS = 60_000;
const POSTGRES_CONNECT_WAIT_MS = 15_000;

export const sqliteFile = (dataDir) => path.join(dataDir, 'fee-guide.sqlite');

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/**
 * PostgreSQL when `databaseUrl` is set, else the SQLite file in `dataDir`. Close with `destroy()`.
 * With `answerWithinMs`, a query that PostgreSQL leaves unanswered for so long fails as an outage.
 */
export function openDatabase({ databaseUrl, dataDir }, { answerWithinMs } = {}) {
  return new Kysely({
    dialect: databaseUrl ? postgresDialect(databaseUrl, answerWithinMs) : sqliteDialect(dataDir),
  });
}

/** Runs `work(trx)` as one write transaction. On SQLite, using `db` inside it waits for ever. */
export const inTransaction = (db, work) => db.transaction().execute(work);

export const ping = (db) => sql`select 1`.execute(db);

// A plain BEGIN takes the write lock late, and fails at once if another process got there first.
class ImmediateSqliteDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

function sqliteDialect(dataDir) {
  const config = { database: async () => keepingStatements(await openSqlite(dataDir)) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateSqliteDriver(config),
  });
}

async function openSqlite(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = sqliteFile(dataDir);
  // It holds emails and phone numbers, and SQLite would let every user of the machine read it.
  if (!existsSync(file)) appendFileSync(file, '', { mode: 0o600 });
  const database = new Database(file, { timeout: SQLITE_LOCK_WAIT_MS });
  await switchToWal(database);
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  return database;
}

// When two processes open a new file at once, SQLite refuses one of them instead of making it wait.
async function switchToWal(database) {
  const giveUpAt = performance.now() + SQLITE_LOCK_WAIT_MS;
  for (;;) {
    try {
      return database.pragma('journal_mode = WAL');
    } catch (error) {
      if (error.code !== 'SQLITE_BUSY' || performance.now() > giveUpAt) throw error;
      await pause(10);
    }
  }
}

// Kysely prepares every query anew, which often takes SQLite longer than to run it.
function keepingStatements(database) {
  const statements = new Map();
  return {
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
    prepare(text) {
      const statement = statements.get(text) ?? database.prepare(text);
      statements.delete(text);
      statements.set(text, statement);
      if (statements.size > SQLITE_STATEMENTS_KEPT)
        statements.delete(statements.keys().next().value);
      return statement;
    },
  };
}

function postgresDialect(connectionString, answerWithinMs) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  // Before a silent host is given up, a live one cancels its statement and an idle connection closes.
  const soonerMs = answerWithinMs && Math.round((answerWithinMs * 2) / 3);
  const pool = new pg.Pool({
    ...(soonerMs && { statement_timeout: soonerMs, idleTimeoutMillis: soonerMs }),
    connectionString,
    types,
    connectionTimeoutMillis: answerWithinMs ?? POSTGRES_CONNECT_WAIT_MS,
    keepAlive: true,
    // Frees the locks of a process that has frozen, or whose machine has gone without a word.
    idle_in_transaction_session_timeout: POSTGRES_ABANDONED_MS,
  });

  // A lost connection fails its query and is replaced by the pool. It also emits an error event,
  // which would end the process if nothing listened.
  const ignore = () => {};
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  if (answerWithinMs) pool.on('connect', (client) => dropWhenSilent(client, answerWithinMs));

  return new PostgresDialect({ pool });
}

// pg's own `query_timeout` would hand the connection on with its query or transaction still open.
function dropWhenSilent({ connection: { stream } }, silenceMs) {
  stream.setTimeout(silenceMs, () => stream.destroy());
}
