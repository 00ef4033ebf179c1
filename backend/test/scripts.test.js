import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';

const SCRATCH = new URL('../../scripts/support/scratch.js', import.meta.url);
const RUN = new URL('../../scripts/support/run.js', import.meta.url);

for (const [ending, code, status] of [
  ['a crash', 'throw new Error()', 1],
  ['Ctrl-C', "setInterval(() => {}, 1000); process.kill(process.pid, 'SIGINT')", 130],
]) {
  test(`a temporary folder is gone after ${ending}`, () => {
    const program = `import { makeScratch } from '${SCRATCH}';
      console.log(makeScratch('ending').folder); ${code}`;
    const child = spawnSync(process.execPath, ['--input-type=module', '--eval', program]);
    const folder = String(child.stdout).trim();
    assert.match(folder, /fee-guide-ending-/);
    assert.deepEqual([child.status, existsSync(folder)], [status, false]);
  });
}

test(
  "a script gets the SIGTERM that ends npm's shell",
  { skip: process.platform === 'win32' },
  async () => {
    const program = `import { endWithNpm } from '${RUN}';
    const serving = setTimeout(() => {}, 60_000);
    process.on('SIGTERM', () => { console.log('stopped'); clearTimeout(serving); });
    endWithNpm(); console.error('serving');`;
    const shell = spawn(
      'sh',
      ['-c', '"$0" --input-type=module --eval "$1"; true', process.execPath, program],
      { env: { npm_lifecycle_event: 'start' } },
    );
    const output = text(shell.stdout);
    await once(shell.stderr, 'data');
    shell.kill();
    assert.equal(await output, 'stopped\n');
  },
);
