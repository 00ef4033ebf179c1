import assert from 'node:assert/strict';
import { it } from 'node:test';
import { issueResetCode } from '../services/passwords.js';
import { eraseIdleSessions } from '../services/sessions.js';
import { assertRefused, PASSWORD, suiteApi } from './support/api.js';
import { describeOnEachEngine } from './support/engines.js';

const NEW_PASSWORD = 'another long password';

describeOnEachEngine('accounts', (engine) => {
  const api = suiteApi(engine);
  const signIn = (email, password = PASSWORD) =>
    api.request(null, 'POST', '/sessions', { email, password });
  const isSignedIn = async (user) => (await api.request(user, 'GET', '/me')).status === 200;
  const codeFor = ({ email }) => issueResetCode({ db: api.db, now: api.clock.now }, email);
  const reset = ({ email }, code) =>
    api.request(null, 'POST', '/password-resets', { email, code, password: NEW_PASSWORD });

  it('signs up a diner, whatever role the request asks for', async () => {
    const { status, body } = await api.request(null, 'POST', '/accounts', {
      email: ' Mixed.Case@Example.com ',
      password: PASSWORD,
      displayName: 'Diner',
      role: 'moderator',
    });
    assert.equal(status, 201);
    assert.deepEqual(await api.ok(body, 'GET', '/me'), {
      id: body.user.id,
      email: 'mixed.case@example.com',
      displayName: 'Diner',
      role: 'diner',
      createdAt: api.clock.now().toISOString(),
    });
    assert.equal((await signIn('MIXED.CASE@example.com')).status, 201);
  });

  it('gives an email to one account, also when two ask at once', async () => {
    const signUp = (email) =>
      api.request(null, 'POST', '/accounts', { email, password: PASSWORD, displayName: 'Diner' });
    const replies = await Promise.all([signUp('twice@example.com'), signUp('TWICE@example.com')]);
    const [won, lost] = replies.sort((a, b) => a.status - b.status);
    assert.equal(won.status, 201);
    assertRefused(lost, 409, 'email_taken', { email: 'email_taken' });
  });

  it('names each field at fault', async () => {
    const reply = await api.request(null, 'POST', '/accounts', { email: 'x', password: 'seven77' });
    assertRefused(reply, 422, 'invalid_input', {
      email: 'invalid_email',
      password: 'password_length',
      displayName: 'required',
    });
  });

  it('answers an unknown email exactly as a wrong password', async () => {
    const { email } = await api.signUp();
    const wrong = await signIn(email, 'not the password');
    const unknown = await signIn('nobody@example.com');
    assertRefused(wrong, 401, 'wrong_credentials');
    assert.deepEqual([unknown.status, unknown.body], [wrong.status, wrong.body]);
  });

  it('takes an accented password however the keyboard encodes it', async () => {
    const account = { email: 'accent@example.com', displayName: 'Diner' };
    await api.ok(null, 'POST', '/accounts', {
      ...account,
      password: 'crème brûlée'.normalize('NFC'),
    });
    assert.equal((await signIn(account.email, 'crème brûlée'.normalize('NFD'))).status, 201);
  });

  it('stores neither the password, nor the token, nor a reset code', async () => {
    const user = await api.signUp();
    const code = await codeFor(user);
    const stored = await api.db
      .selectFrom('users')
      .innerJoin('sessions', 'userId', 'id')
      .selectAll()
      .where('id', '=', user.id)
      .executeTakeFirstOrThrow();
    assert.match(stored.passwordHash, /^\$argon2id\$/);
    for (const secret of [PASSWORD, user.token, code, code.replaceAll('-', '')]) {
      assert.ok(!JSON.stringify(stored).includes(secret));
    }
  });

  it('signs out one device and leaves the other', async () => {
    const phone = await api.signUp();
    const { body: laptop } = await signIn(phone.email);
    assert.equal((await api.request(phone, 'DELETE', '/sessions/current')).status, 204);
    assertRefused(await api.request(phone, 'GET', '/me'), 401, 'not_signed_in');
    assert.ok(await isSignedIn(laptop));
  });

  it('ends a sign-in after 90 idle days, counted from its last use', async () => {
    const [regular, absent] = await api.signUpMany(2);
    api.clock.advance({ days: 90 });
    assert.ok(await isSignedIn(regular));
    api.clock.advance({ days: 1 });
    assert.ok(!(await isSignedIn(absent)));

    await eraseIdleSessions({ db: api.db, now: api.clock.now });
    const left = await api.db.selectFrom('sessions').select('userId').execute();
    assert.deepEqual(left, [{ userId: regular.id }]);
  });

  it('changes the password, and ends only the other sign-ins', async () => {
    const phone = await api.signUp();
    const { body: laptop } = await signIn(phone.email);
    const change = (currentPassword) =>
      api.request(phone, 'PUT', '/me/password', { currentPassword, password: NEW_PASSWORD });

    assertRefused(await change('a guess'), 422, 'invalid_input', {
      currentPassword: 'wrong_password',
    });
    assert.equal((await change(PASSWORD)).status, 204);
    assert.deepEqual([await isSignedIn(phone), await isSignedIn(laptop)], [true, false]);
    assert.equal((await signIn(phone.email)).status, 401);
    assert.equal((await signIn(phone.email, NEW_PASSWORD)).status, 201);
  });

  it('resets the password with a code as people type it, and ends every sign-in', async () => {
    const user = await api.signUp();
    const code = await codeFor(user);
    assert.equal((await reset(user, code.toLowerCase().replaceAll('-', ' '))).status, 204);
    assert.ok(!(await isSignedIn(user)));
    assert.equal((await signIn(user.email, NEW_PASSWORD)).status, 201);
  });

  it('spends a code once, also when it arrives twice at once', async () => {
    const user = await api.signUp();
    const code = await codeFor(user);
    const replies = await Promise.all([reset(user, code), reset(user, code)]);
    assert.deepEqual(replies.map((reply) => reply.status).sort(), [204, 422]);
  });

  it("refuses alike a replaced code, an old one, another user's and an unknown email", async () => {
    const [user, other] = await api.signUpMany(2);
    const replaced = await codeFor(user);
    const code = await codeFor(user);
    const replies = [
      await reset(user, replaced),
      await reset(other, code),
      await reset({ email: 'nobody@example.com' }, code),
    ];
    api.clock.advance({ days: 1 });
    replies.push(await reset(user, code));

    for (const reply of replies)
      assertRefused(reply, 422, 'invalid_input', { code: 'invalid_code' });
    assert.ok(await isSignedIn(user));
  });
});
