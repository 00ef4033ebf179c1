import { readSettings } from '../settings.js';

/** Runs `work(db, settings)` on the migrated database, and closes it afterwards. */
export async function withDatabase(work) {
  const settings = readSettings();
  const { openDatabase } = await import('../database/connection.js');
  const { migrate } = await import('../database/migrate.js');

  const db = openDatabase(settings);
  try {
    await migrate(db);
    return await work(db, settings);
  } finally {
    await db.destroy();
  }
}
