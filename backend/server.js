import { isIPv6 } from 'node:net';
import { buildApp } from './app.js';
import { openDatabase } from './database/connection.js';
import { migrate } from './database/migrate.js';
import { openGazetteer } from './gazetteer/index.js';
import { startHousekeeping } from './services/housekeeping.js';
import { startSweeper } from './services/sweeper.js';

/** Migrates, listens and starts the background jobs. `stop()` lets requests in flight finish. */
export async function startServer({ settings, startPlace, now = () => new Date() }) {
  const gazetteer = openGazetteer();
  const db = openDatabase(settings);
  const app = buildApp({ db, settings, gazetteer, startPlace, now });
  const jobs = [];

  async function stop() {
    await Promise.all([app.close(), ...jobs.map((job) => job.stop())]);
    await db.destroy();
    gazetteer.close();
  }

  try {
    await migrate(db);
    await app.listen({ port: settings.port, host: settings.host });
  } catch (error) {
    await stop();
    throw error;
  }
  jobs.push(startSweeper({ db, now, log: app.log }), startHousekeeping({ db, now, log: app.log }));
  return { url: urlOf(app.server.address()), stop };
}

function urlOf({ address, port }) {
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`;
  return `http://${isIPv6(address) ? `[${address}]` : address}:${port}`;
}
