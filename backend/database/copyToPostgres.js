import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { inTransaction } from './connection.js';
import { migrate } from './migrate.js';
import { slicesOf } from './slices.js';

const BATCH_ROWS = 2000;

/**
 * Copies one snapshot of `source`, an open SQLite file of this release, into the empty PostgreSQL
 * database `target`. It commits only once every table reads back the same.
 * `changedSince` tells whether anything has been written to the source after that snapshot.
 */
export async function copyToPostgres(source, target, onTable = () => {}) {
  await migrate(target);

  const dataVersion = () => source.pragma('data_version', { simple: true });
  const versionBefore = dataVersion();
  source.exec('begin');
  const tables = tablesOf(source);
  try {
    await inTransaction(target, async (trx) => {
      for (const table of tables) await claimEmptyTable(trx, table);
      for (const table of tables) onTable(table, await copyTable(source, trx, table));
    });
  } finally {
    source.exec('rollback');
  }

  // Search needs the statistics and the visibility map, which autovacuum would only make later.
  await sql`vacuum analyze ${sql.join(tables.map(sql.table))}`.execute(target);
  return { changedSince: dataVersion() !== versionBefore };
}

/** In the order in which they were made, which puts each after those it refers to. */
const tablesOf = (source) =>
  source
    .prepare(
      `select name from sqlite_schema
       where type = 'table' and name <> 'migrations' and name not glob 'sqlite_*' order by rowid`,
    )
    .pluck()
    .all();

async function claimEmptyTable(trx, table) {
  await sql`lock table ${sql.table(table)} in exclusive mode`.execute(trx);
  const { rows } = await sql`select 1 from ${sql.table(table)} limit 1`.execute(trx);
  if (rows.length > 0) {
    throw new Error(`The PostgreSQL database is not empty: ${table} has rows. Nothing was copied.`);
  }
}

async function copyTable(source, trx, table) {
  const select = source.prepare(`select * from "${table}"`);
  const columns = select.columns().map((column) => column.name);

  const sent = new Fingerprint(columns);
  for (const rows of slicesOf(select.iterate(), BATCH_ROWS)) {
    sent.add(rows);
    await insertRows(trx, table, rows);
  }

  const stored = new Fingerprint(columns);
  for await (const rows of readBack(trx, table)) stored.add(rows);
  if (!stored.equals(sent)) {
    throw new Error(`The copy of ${table} differs from the original. Nothing was copied.`);
  }
  return sent.rowCount;
}

const insertRows = (trx, table, rows) =>
  sql`insert into ${sql.table(table)}
      select * from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`.execute(
    trx,
  );

async function* readBack(trx, table) {
  await sql`declare copied no scroll cursor for select * from ${sql.table(table)}`.execute(trx);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(BATCH_ROWS)} from copied`.execute(trx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copied`.execute(trx);
}

/** A sum of the rows' hashes, so it is the same in whatever order they come. */
class Fingerprint {
  rowCount = 0;
  sum = 0n;

  constructor(columns) {
    this.columns = columns;
  }

  add(rows) {
    for (const row of rows) {
      const values = JSON.stringify(this.columns.map((column) => row[column]));
      this.sum += createHash('sha256').update(values).digest().readBigUInt64BE();
    }
    this.rowCount += rows.length;
  }

  equals(other) {
    return this.rowCount === other.rowCount && this.sum === other.sum;
  }
}
