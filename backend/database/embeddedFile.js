import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { sqliteFile } from './connection.js';

/** Opens the embedded database to read it beside a running server. Never makes an empty one. */
export function openEmbeddedReadOnly(dataDir) {
  const file = sqliteFile(dataDir);
  if (!existsSync(file)) throw new Error(`There is no database at ${file}. Check DATA_DIR.`);
  return new Database(file, { readonly: true });
}
