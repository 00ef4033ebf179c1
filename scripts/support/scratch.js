import { mkdtempSync, rmSync } from 'node:fs';
import { constants, tmpdir } from 'node:os';
import path from 'node:path';

const pending = new Set();

process.on('exit', () => [...pending].reverse().forEach((cleanUp) => cleanUp()));

// Left to itself, a signal ends the process without an exit event.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.once(signal, () => {
    if (process.listenerCount(signal) === 0) process.exit(128 + constants.signals[signal]);
  });
}

/** Gives a function that calls `undo` once. If nobody does, a crash, Ctrl-C or the exit will. */
export function atLatestOnExit(undo) {
  function cleanUp() {
    if (pending.delete(cleanUp)) undo();
  }
  pending.add(cleanUp);
  return cleanUp;
}

/** A temporary `folder`, and `remove()`. It does not outlast the process. */
export function makeScratch(purpose) {
  const folder = mkdtempSync(path.join(tmpdir(), `fee-guide-${purpose}-`));
  return { folder, remove: atLatestOnExit(() => rmSync(folder, { recursive: true, force: true })) };
}
