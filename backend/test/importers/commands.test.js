import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { describeOnEachEngine } from '../support/engines.js';
import { importingApi, lines } from '../support/imports.js';
import { runCli } from '../support/serverProcess.js';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

test('the command shows progress, then each skip, then the counts', async (t) => {
  const api = await importingApi(t);
  const file = await api.fileOf(lines('name,lat,lng', 'A,39.95,-75.16', 'a,39.95,-75.16', 'B,,'));
  const { code, stdout, stderr } = await runCli(
    ['import-restaurants', file, '--credit', 'Sample City'],
    api.env,
  );
  assert.equal(code, 0);
  assert.match(stderr, /Writing listings: row 2 of 2/);
  assert.equal(
    stdout,
    lines('Skipped line 4: it has no coordinates', '1 added, 0 updated, 1 unchanged, 1 skipped.'),
  );
});

test('a file that cannot be imported ends each command with one line', async (t) => {
  const api = await importingApi(t);
  const file = await api.fileOf(lines('lat,lon,street', '1,2,A'));
  for (const [args, message] of [
    [
      ['import-restaurants', 'missing.csv'],
      /^error: Cannot read missing\.csv: there is no such file\.\n$/,
    ],
    [['import-addresses', file], /^error: Missing column: number\..*\n$/],
  ]) {
    const { code, stderr } = await runCli(args, api.env);
    assert.equal(code, 1);
    assert.match(stderr, message);
  }
});

describeOnEachEngine('an import that is killed', (engine) => {
  test(
    'leaves no lock behind, and is completed by a second run',
    { timeout: 180_000 },
    async (t) => {
      const api = await importingApi(t, engine);
      const total = 6000;
      const rows = Array.from(
        { length: total },
        (_, index) => `Place ${index},${39.9 + index / 1e5},-75.16`,
      );
      const content = lines('name,lat,lng', ...rows);
      const stored = async () =>
        (await api.db.selectFrom('restaurants').select('id').execute()).length;

      const child = spawn(
        process.execPath,
        [CLI, 'import-restaurants', await api.fileOf(content)],
        {
          env: { ...process.env, ...api.env },
          stdio: 'ignore',
        },
      );
      const closed = once(child, 'close');
      while (child.exitCode === null && (await stored()) === 0) await pause(5);
      child.kill('SIGKILL');
      await closed;

      await api.signUp();
      const { added, unchanged } = await api.importRestaurants(content);
      assert.ok(unchanged > 0);
      assert.deepEqual([added + unchanged, await stored()], [total, total]);
    },
  );
});
