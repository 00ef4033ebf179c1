import { readSettings } from '../settings.js';

/** Runs `work(db)` on the migrated database. A missing SQLite file is made only with `mayCreate`. */
export async function withDatabase(work, { mayCreate = false } = {}) {
  const settings = readSettings();
  const { existingSqliteFile } = await import('../database/embeddedFile.js');
  const { withMigratedDatabase } = await import('../database/migrate.js');

  if (!mayCreate && !settings.databaseUrl) existingSqliteFile(settings.dataDir);
  return withMigratedDatabase(settings, work);
}
