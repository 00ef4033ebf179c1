import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { openEmbeddedReadOnly } from './embeddedFile.js';

/** Writes the embedded database, as of one instant, to a new `file`: whole and checked, or not at all. */
export async function writeBackup(dataDir, file) {
  if (existsSync(file)) throw new Error(`${file} already exists. Give the name of a new file.`);

  const source = openEmbeddedReadOnly(dataDir);
  const partial = `${file}.${randomUUID()}.partial`;
  try {
    await mkdir(path.dirname(file), { recursive: true });
    await writeSnapshot(source, partial);
    checkIntegrity(partial);
    await rename(partial, file);
  } catch (error) {
    if (existsSync(partial)) await rm(partial);
    throw error.syscall ? new Error(`Cannot write the file "${file}" (${error.code}).`) : error;
  } finally {
    source.close();
  }
}

// SQLite's step-wise backup starts again after every write by another process, so under load it
// may never end. VACUUM INTO reads one snapshot, and holds no writer up.
async function writeSnapshot(source, file) {
  const handle = await open(file, 'wx', 0o600);
  try {
    source.prepare('vacuum into ?').run(path.resolve(file));
    await handle.sync();
  } finally {
    await handle.close();
  }
}

function checkIntegrity(file) {
  const copy = new Database(file, { readonly: true });
  const verdict = copy.pragma('quick_check(1)', { simple: true });
  copy.close();
  if (verdict !== 'ok') throw new Error(`The backup failed its check: ${verdict}`);
}
