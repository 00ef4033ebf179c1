import { readdirSync } from 'node:fs';
import path from 'node:path';

import { findPostgres, startPostgres } from '../backend/test/support/postgres.js';
import { buildGazetteer, buildWebApp, install } from './prepare.js';
import { findChromium } from './support/chromium.js';
import { exitWithError, ROOT, runNode, runNpm, runTool } from './support/run.js';

// The queue run imports the app's modules, which share a package with CommonJS config files.
const NODE_TEST = [
  '--disable-warning=MODULE_TYPELESS_PACKAGE_JSON',
  '--test',
  '--test-reporter=spec',
];

const skipped = [];

function runNodeTests(folder, env) {
  const files = readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join(folder, file));
  return runNode([...NODE_TEST, ...files], { env });
}

const PARTS = {
  lint: () => runNpm(['run', 'lint']),

  rules: () => runNodeTests('rules/test'),

  async api() {
    await buildGazetteer();
    const postgres = findPostgres() && (await startPostgres());
    if (!postgres) skipped.push('the API tests on PostgreSQL, whose server is not installed');
    const env = { TEST_POSTGRES_URL: postgres?.url ?? '' };
    await runNodeTests('backend/test', env).finally(() => postgres?.stop());
  },

  screens: () => runTool(['jest'], { cwd: path.join(ROOT, 'frontend') }),

  async queue() {
    await buildGazetteer();
    await runNodeTests('e2e');
  },

  async browser() {
    if (!findChromium()) return skipped.push('the browser tests: install Chromium or set CHROMIUM');
    await buildGazetteer();
    await buildWebApp();
    await runTool(['playwright', 'test']);
  },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PARTS);
if (!chosen.every((name) => Object.hasOwn(PARTS, name))) {
  exitWithError(new Error(`The parts are: ${Object.keys(PARTS).join(', ')}.`));
}

await install().catch(exitWithError);
const failed = [];
for (const name of chosen) {
  console.log(`\n=== ${name} ===`);
  await PARTS[name]().catch((error) => {
    console.error(error.message);
    failed.push(name);
  });
}

console.log(
  `\nPassed: ${chosen.filter((name) => !failed.includes(name)).join(', ') || 'nothing'}.`,
);
if (failed.length > 0) console.error(`Failed: ${failed.join(', ')}.`);
for (const what of skipped) console.warn(`Skipped ${what}.`);

const skippedInCi = skipped.length > 0 && process.env.CI === 'true';
if (skippedInCi) console.error('With CI=true, a skip is a failure.');
process.exitCode = failed.length > 0 || skippedInCi ? 1 : 0;
