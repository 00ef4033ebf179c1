import { deleteLapsedCounters } from '../database/rateCounters.js';
import { eraseIdleSessions } from './sessions.js';

const EVERY_MS = 3_600_000;

/** Erases lapsed rate counters and sign-ins, now and then hourly. */
export function startHousekeeping({ db, now, log }) {
  const tidy = () =>
    deleteLapsedCounters(db, now())
      .then(() => eraseIdleSessions({ db, now }))
      .catch((err) => log.warn({ err }, 'Housekeeping failed'));

  let running = tidy();
  const timer = setInterval(() => (running = tidy()), EVERY_MS).unref();
  return {
    async stop() {
      clearInterval(timer);
      await running;
    },
  };
}
