import { setTimeout as pause } from 'node:timers/promises';
import { utcDate } from '@fee-guide/rules';
import { findLongestStale } from '../database/search/stale.js';
import { refreshStale } from './recompute.js';

const BATCH_SIZE = 25;
const IDLE_MS = 30_000;

/**
 * Brings stored scores up to date with the calendar in the background. Answers never depend on it,
 * since a request refreshes what it reads: it only spares them that work.
 */
export function startSweeper({ db, now, log, idleMs = IDLE_MS }) {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function sweepBatch() {
    const instant = now();
    const ids = await findLongestStale(db, utcDate(instant), BATCH_SIZE);
    await refreshStale(db, ids, instant);
    return ids.length;
  }

  async function sweep() {
    while (!signal.aborted) {
      const started = performance.now();
      const swept = await sweepBatch().catch((error) => {
        log.error({ err: error }, 'Could not refresh outdated scores');
        return 0;
      });
      // Resting as long as it worked leaves requests and other processes half of the write lock.
      const restMs = swept > 0 ? performance.now() - started : idleMs;
      await pause(restMs, null, { signal }).catch(() => {});
    }
  }

  const sweeping = sweep();
  return {
    stop() {
      stopping.abort();
      return sweeping;
    },
  };
}
