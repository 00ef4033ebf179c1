import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync, statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';
import { describe, it } from 'node:test';
import { sqliteFile } from '../database/connection.js';
import { PASSWORD, suiteApi } from './support/api.js';
import { describeOnEachEngine } from './support/engines.js';
import { storageFor } from './support/faults.js';
import { runCli } from './support/serverProcess.js';

function assertFailsInOneLine({ code, stdout, stderr }, pattern) {
  assert.deepEqual([code, stdout], [1, '']);
  assert.match(stderr, /^error: .+\n$/);
  assert.match(stderr, pattern);
}

describeOnEachEngine('commands beside a running API', (engine) => {
  // A command reads the real clock, so the API's must not be ahead of it.
  const api = suiteApi(engine, { start: '2020-01-01T00:00:00Z' });

  it('grant-moderator gives the role to a user who is already signed in', async () => {
    const user = await api.signUp();
    const { code } = await runCli(['grant-moderator', user.email.toUpperCase()], api.env);
    assert.equal(code, 0);
    assert.equal((await api.ok(user, 'GET', '/me')).role, 'moderator');
  });

  it('reset-password prints a code that sets a new password', async () => {
    const { email } = await api.signUp();
    const { stdout: code } = await runCli(['reset-password', email], api.env);
    assert.match(code, /^\w{4}-\w{4}-\w{4}\n$/);

    const password = `new ${PASSWORD}`;
    await api.ok(null, 'POST', '/password-resets', { email, code, password });
    await api.ok(null, 'POST', '/sessions', { email, password });
  });

  it('reset-password fails for an unknown email', async () => {
    assertFailsInOneLine(
      await runCli(['reset-password', 'nobody@example.com'], api.env),
      /No account/,
    );
  });
});

describe('serve fails in one line', () => {
  const api = suiteApi('sqlite');

  it('on a wrong setting', async () => {
    assertFailsInOneLine(await runCli(['serve'], { ...api.env, PORT: 'eighty' }), /PORT must/);
  });

  it('on a port that is taken', async () => {
    const { port } = new URL(await api.app.listen({ port: 0, host: '127.0.0.1' }));
    assertFailsInOneLine(
      await runCli(['serve'], { ...api.env, HOST: '127.0.0.1', PORT: port }),
      /in use.*Set PORT/,
    );
  });

  it('on an address that cannot be bound', async () => {
    const env = { ...api.env, HOST: 'fe80::1', PORT: '0' };
    assertFailsInOneLine(await runCli(['serve'], env), /Cannot listen.*Check HOST/);
  });

  it('on a file that is no database', async (t) => {
    const env = await storageFor(t, 'sqlite');
    await writeFile(sqliteFile(env.DATA_DIR), 'These are not the pages of a database.');
    assertFailsInOneLine(await runCli(['serve'], env), /not a database.*Check DATA_DIR/);
  });

  it('on a password that breaks the URL, without showing it', async () => {
    const result = await runCli(['serve'], { DATABASE_URL: 'postgres://me:se#cret@127.0.0.1/db' });
    assertFailsInOneLine(result, /URL cannot be read/);
    assert.doesNotMatch(result.stderr, /cret/);
  });

  it('on a missing password that PostgreSQL still waits for', { timeout: 60_000 }, async (t) => {
    const asks = (step, text) => {
      const message = Buffer.concat([Buffer.from('R\0\0\0\0\0\0\0\0'), Buffer.from(text)]);
      message.writeInt32BE(message.length - 1, 1);
      message.writeInt32BE(step, 5);
      return message;
    };
    const replies = [asks(10, 'SCRAM-SHA-256\0\0'), asks(11, 'r=nonce,s=c2FsdA==,i=4096')];
    const postgres = createServer((socket) => {
      socket.on('data', () => socket.write(replies.shift() ?? '')).on('error', () => {});
      t.after(() => socket.destroy());
    });
    await once(postgres.listen(0, '127.0.0.1'), 'listening');
    t.after(() => postgres.close());

    const DATABASE_URL = `postgres://me@127.0.0.1:${postgres.address().port}/db`;
    const env = { DATABASE_URL, PGPASSWORD: '', PGPASSFILE: path.join(api.env.DATA_DIR, 'none') };
    assertFailsInOneLine(await runCli(['serve'], env), /wants a password/);
  });
});

describe('the embedded database', () => {
  const api = suiteApi('sqlite');

  it('is not made by an account command that runs in the wrong folder', async () => {
    const env = { ...api.env, DATA_DIR: path.join(api.env.DATA_DIR, 'elsewhere') };
    const result = await runCli(['grant-moderator', 'diner1@example.com'], env);
    assertFailsInOneLine(result, /no database at .*elsewhere.*Check DATA_DIR/);
    assert.equal(existsSync(env.DATA_DIR), false);
  });

  it('can be read only by its owner', { skip: process.platform === 'win32' }, () => {
    const file = sqliteFile(api.env.DATA_DIR);
    for (const part of [file, `${file}-wal`]) assert.equal(statSync(part).mode & 0o777, 0o600);
  });
});
