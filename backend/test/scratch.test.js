import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { test } from 'node:test';

const SCRATCH = new URL('../../scripts/support/scratch.js', import.meta.url);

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
