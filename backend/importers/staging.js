import Database from 'better-sqlite3';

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
    create table rows (sortKey text, json text);
    create table skips (line integer, cause text);
    begin`);
  const insertRow = db.prepare('insert into rows values (?, ?)');
  const insertSkip = db.prepare('insert into skips values (?, ?)');

  return {
    keep: (sortKey, row) => insertRow.run(sortKey, JSON.stringify(row)),
    skip: (line, cause) => insertSkip.run(line, cause),
    skips: () => db.prepare('select line, cause from skips').iterate(),

    /** Batches of neighbouring rows. Within one, the rows keep the file's order. */
    *batches(size) {
      const inFileOrder = (rows) =>
        rows.sort((a, b) => a.rowid - b.rowid).map(({ json }) => JSON.parse(json));
      let batch = [];
      for (const row of db.prepare('select rowid, json from rows order by sortKey').iterate()) {
        if (batch.push(row) < size) continue;
        yield inFileOrder(batch);
        batch = [];
      }
      if (batch.length > 0) yield inFileOrder(batch);
    },

    close: () => db.close(),
  };
}
