// Runs before any package is installed, so it may import only Node's own modules.
import path from 'node:path';

import { makeIfStale } from './support/freshness.js';
import { EXPO_ENV, ROOT, runNode, runNpm, runTool } from './support/run.js';

const LOCK_FILE = 'package-lock.json';

export const install = () =>
  makeIfStale({
    title: 'Installing packages',
    output: 'node_modules',
    stamp: 'node_modules/.stamp',
    sources: [LOCK_FILE],
    make: () => runNpm(['install', '--no-save', '--include=dev', '--no-audit', '--no-fund']),
  });

export const buildGazetteer = () =>
  makeIfStale({
    title: 'Building the gazetteer',
    output: 'build/gazetteer.sqlite',
    stamp: 'build/gazetteer.stamp',
    sources: [LOCK_FILE, 'backend/gazetteer', 'rules/text.js'],
    make: () => runNode(['backend/gazetteer/build.js']),
  });

export const buildWebApp = () =>
  makeIfStale({
    title: 'Building the web app',
    output: 'build/web/index.html',
    stamp: 'build/web.stamp',
    sources: [LOCK_FILE, 'frontend', 'rules'],
    settings: [process.env.EXPO_PUBLIC_API_URL, process.env.SENTRY_DSN],
    make: () =>
      runTool(['expo', 'export', '--platform', 'web', '--output-dir', '../build/web'], {
        cwd: path.join(ROOT, 'frontend'),
        env: EXPO_ENV,
      }),
  });

export async function build() {
  await buildGazetteer();
  await buildWebApp();
}

/** Installs and builds whatever is missing or stale. */
export async function prepare() {
  await install();
  await build();
}
