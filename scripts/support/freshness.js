import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT } from './run.js';

const NOT_SOURCE = new Set(['node_modules', 'test', '.expo', 'android', 'ios']);
const PROGRESS_EVERY_MS = 20_000;

function filesUnder(source) {
  if (!statSync(source).isDirectory()) return [source];
  return readdirSync(source)
    .filter((name) => !NOT_SOURCE.has(name))
    .sort()
    .flatMap((name) => filesUnder(path.join(source, name)));
}

function fingerprint(sources, settings) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of sources.flatMap((source) => filesUnder(path.join(ROOT, source)))) {
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Calls `make` unless `output` was last made from these same `sources` and `settings`. */
export async function makeIfStale({ title, output, stamp, sources, settings = [], make }) {
  const stampFile = path.join(ROOT, stamp);
  const current = fingerprint(sources, settings);
  const isMade = existsSync(path.join(ROOT, output)) && existsSync(stampFile);
  if (isMade && readFileSync(stampFile, 'utf8') === current) return;

  rmSync(stampFile, { force: true });
  console.log(`${title}…`);
  const started = Date.now();
  const elapsed = () => `${Math.round((Date.now() - started) / 1000)} s`;
  const progress = setInterval(() => console.log(`${title}: ${elapsed()}`), PROGRESS_EVERY_MS);
  await make().finally(() => clearInterval(progress));
  writeFileSync(stampFile, current);
  console.log(`${title}: done in ${elapsed()}.`);
}
