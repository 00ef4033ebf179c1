import { isIPv6 } from 'node:net';
import { buildApp } from './app.js';
import { openDatabase } from './database/connection.js';
import { withMigratedDatabase } from './database/migrate.js';
import { openGazetteer } from './gazetteer/index.js';
import { startHousekeeping } from './services/housekeeping.js';
import { startSweeper } from './services/sweeper.js';

const DATABASE_WAIT_MS = 15_000;

/** Migrates, listens and starts the background jobs. `stop()` lets requests in flight finish. */
export async function startServer({
  settings,
  startPlace,
  now = () => new Date(),
  answerWithinMs = DATABASE_WAIT_MS,
}) {
  // On a connection of its own, since a migration may take much longer than a request.
  await withMigratedDatabase(settings);

  const gazetteer = openGazetteer();
  const db = openDatabase(settings, { answerWithinMs });
  const app = buildApp({ db, settings, gazetteer, startPlace, now });
  const jobs = [];

  async function stop() {
    await Promise.all([app.close(), ...jobs.map((job) => job.stop())]);
    await db.destroy();
    gazetteer.close();
  }

  try {
    await listen(app, settings);
  } catch (error) {
    await stop();
    throw error;
  }
  jobs.push(startSweeper({ db, now, log: app.log }), startHousekeeping({ db, now, log: app.log }));
  const address = app.server.address();
  return { url: urlOf(address), port: address.port, stop };
}

async function listen(app, { host, port }) {
  await app.listen({ host, port }).catch((error) => {
    if (error.code === 'EADDRINUSE')
      throw new Error(`Port ${port} is in use. Set PORT to another.`);
    if (!error.syscall) throw error;
    throw new Error(`Cannot listen on ${host}, port ${port} (${error.code}). Check HOST and PORT.`);
  });
}

function urlOf({ address, port }) {
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`;
  return `http://${isIPv6(address) ? `[${address}]` : address}:${port}`;
}
