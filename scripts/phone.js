import path from 'node:path';

import { buildGazetteer, install } from './prepare.js';
import { EXPO_ENV, exitWithError, ROOT, runTool } from './support/run.js';

async function servePhones() {
  await install();
  await buildGazetteer();

  const { readSettings } = await import('../backend/settings.js');
  const { startServer } = await import('../backend/server.js');
  // A phone reaches this computer over the local network, not over loopback.
  const settings = readSettings({ ...process.env, HOST: process.env.HOST || '0.0.0.0' });
  const server = await startServer({ settings });
  console.log(`The API listens on ${settings.host}, port ${server.port}.`);

  await runTool(['expo', 'start', ...process.argv.slice(2)], {
    cwd: path.join(ROOT, 'frontend'),
    env: { ...EXPO_ENV, EXPO_PUBLIC_API_PORT: String(server.port) },
  }).finally(() => server.stop());
}

await servePhones().catch(exitWithError);
