import { withMigratedDatabase } from '../../backend/database/migrate.js';
import { startServer } from '../../backend/server.js';
import { readSettings } from '../../backend/settings.js';
import { makeScratch } from '../support/scratch.js';
import { CITY } from './restaurants.js';
import { seedDemo } from './seed.js';

/**
 * Serves the demo from a new temporary database, whatever `env` says of databases. Gives `url`,
 * `accounts`, `restaurantIds`, and `stop()`, which deletes the database.
 */
export async function startDemo({ env = process.env, now = () => new Date() } = {}) {
  const { folder, remove } = makeScratch('demo');
  const settings = readSettings({ ...env, DATA_DIR: folder, DATABASE_URL: '' });
  const seeded = await withMigratedDatabase(settings, (db) => seedDemo(db, now()));
  const server = await startServer({ settings, startPlace: CITY, now });
  return { ...seeded, url: server.url, stop: () => server.stop().finally(remove) };
}
