import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { PASSWORD, suiteApi } from './support/api.js';
import { describeOnEachEngine } from './support/engines.js';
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
});
