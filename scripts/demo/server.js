import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { withMigratedDatabase } from '../../backend/database/migrate.js';
import { startServer } from '../../backend/server.js';
import { readSettings } from '../../backend/settings.js';
import { CITY } from './restaurants.js';
import { seedDemo } from './seed.js';

/**
 * Serves the demo from a new temporary database, whatever `env` says of databases. Gives `url`,
 * `accounts`, `restaurantIds`, and `stop()`, which deletes the database.
 */
export async function startDemo({ env = process.env, now = () => new Date() } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'fee-guide-demo-'));
  const removeFolder = () => rm(folder, { recursive: true, force: true });
  try {
    const settings = readSettings({ ...env, DATA_DIR: folder, DATABASE_URL: '' });
    const seeded = await withMigratedDatabase(settings, (db) => seedDemo(db, now()));
    const server = await startServer({ settings, startPlace: CITY, now });
    return { ...seeded, url: server.url, stop: () => server.stop().finally(removeFolder) };
  } catch (error) {
    await removeFolder();
    throw error;
  }
}
