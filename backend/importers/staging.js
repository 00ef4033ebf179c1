import Database from 'better-sqlite3';
import { slicesOf } from '../database/slices.js';

const inFileOrder = (batch) =>
  batch.sort((a, b) => a.rowid - b.rowid).map(({ json }) => JSON.parse(json));

/**
 * Holds a file's rows on disk between reading and writing, and gives them back sorted. So a faulty
 * file changes nothing, memory stays flat, and neighbours go into the database's indexes together.
 */
export function openStaging() {
  // SQLite removes a database without a name, even if the process is killed.
  const db = new Database('');
  db.exec(`
    pragma cache_size = -8000;
    pragma journal_mode = off;
    create table records (kind text, sortKey text, json text);
    create table skips (line integer, cause text);
    begin`);
  const insertRecord = db.prepare('insert into records values (?, ?, ?)');
  const insertSkip = db.prepare('insert into skips values (?, ?)');

  return {
    keep: (kind, sortKey, record) => insertRecord.run(kind, sortKey, JSON.stringify(record)),
    count: (kind) => db.prepare('select count(*) from records where kind = ?').pluck().get(kind),
    skip: (line, cause) => insertSkip.run(line, cause),
    skips: () => db.prepare('select line, cause from skips').iterate(),

    /** Batches of neighbouring records. Within one, they keep the file's order. */
    *batches(kind, size) {
      const sorted = db.prepare(
        'select rowid, json from records where kind = ? order by sortKey, rowid',
      );
      for (const batch of slicesOf(sorted.iterate(kind), size)) yield inFileOrder(batch);
    },

    close: () => db.close(),
  };
}
