import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { sqliteFile } from './connection.js';

/** A command that is run in the wrong folder must say so, and not make an empty database there. */
export function existingSqliteFile(dataDir) {
  const file = sqliteFile(dataDir);
  if (!existsSync(file)) throw new Error(`There is no database at ${file}. Check DATA_DIR.`);
  return file;
}

/** Opens the embedded database to read it beside a running server. */
export const openEmbeddedReadOnly = (dataDir) =>
  new Database(existingSqliteFile(dataDir), { readonly: true });
