import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { RATE_LIMITS, REQUESTS_A_MINUTE } from '../http/rateLimits.js';
import { startHousekeeping } from '../services/housekeeping.js';
import { assertRefused, PASSWORD, startTestApi, suiteApi } from './support/api.js';
import { readContents } from './support/contents.js';
import { describeOnEachEngine } from './support/engines.js';
import { createScene, pathOf, validRequest } from './support/routeTable.js';

const LIMITED = { env: { RATE_LIMITS: 'on' } };
const GUESS = { email: 'diner1@example.com', password: 'a guess' };

const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;

describeOnEachEngine('rate limits', (engine) => {
  const api = suiteApi(engine, LIMITED);
  beforeEach(() => api.clock.advance({ days: 1 }));

  const signIn = (body, remoteAddress) =>
    api.request(null, 'POST', '/sessions', body, { remoteAddress });

  it('stop guesses at a password until the window ends, and say when that is', async () => {
    const { email } = await api.signUp();
    await times(10, () => signIn({ ...GUESS, email }));
    api.clock.advance({ minutes: 5 });

    const refused = await signIn({ email: email.toUpperCase(), password: PASSWORD });
    assertRefused(refused, 429, 'rate_limited');
    assert.equal(refused.headers['retry-after'], '600');
    api.clock.advance({ minutes: 10 });
    assert.equal((await signIn({ email, password: PASSWORD })).status, 201);
  });

  it('do not let one address lock a user out', async () => {
    const { email } = await api.signUp();
    await times(120, () => signIn({ ...GUESS, email }, '203.0.113.1'));
    assert.equal((await signIn({ email, password: PASSWORD }, '203.0.113.2')).status, 201);
  });

  it('stop guesses at one email from many addresses', async () => {
    assert.equal(countOf(await times(102, (index) => signIn(GUESS, `203.0.113.${index}`)), 429), 2);
  });

  it('count an IPv6 network as one address', async () => {
    assert.equal(countOf(await times(12, (index) => signIn(GUESS, `2001:db8::${index}`)), 429), 2);
  });

  it('leave room for a table of twenty on one Wi-Fi', async () => {
    const diners = await api.signUpMany(20);
    const restaurant = await api.addRestaurant(diners[0]);
    for (const diner of diners) {
      await api.ok(null, 'POST', '/sessions', { email: diner.email, password: PASSWORD });
      await api.report(diner, restaurant, { serviceChargePct: 18 });
    }
    assert.equal((await api.detail(restaurant)).fees[0].reportCount, 20);
  });

  it('keep no email or address, and forget a counter once it has lapsed', async () => {
    await signIn(GUESS, '203.0.113.1');
    const counters = async () => (await readContents(api.db)).rate_counters;
    assert.doesNotMatch((await counters()).join(), /example\.com|203\.0\.113/);

    api.clock.advance({ minutes: 15 });
    await startHousekeeping({ db: api.db, now: api.clock.now }).stop();
    assert.equal((await counters()).length, 2);
  });
});

describe('the rate limit of', () => {
  const api = suiteApi('sqlite', LIMITED);

  for (const [route, name, role] of [
    ['POST /accounts', 'signUp'],
    ['POST /password-resets', 'passwordReset'],
    ['PUT /me/password', 'passwordChange', 'diner'],
    ['POST /restaurants/:id/reports', 'report', 'diner'],
    ['PATCH /reports/:id', 'report', 'author'],
    ['POST /reports/:id/flags', 'flag', 'diner'],
    ['POST /restaurants/:id/claims', 'claim', 'diner'],
    ['POST /restaurants', 'listing', 'diner'],
    ['PUT /restaurants/:id/owner-details', 'ownerDetails', 'owner'],
  ]) {
    it(route, async () => {
      api.clock.advance({ days: 1 });
      const scene = await createScene(api);
      api.clock.advance({ days: 1 });

      const request = validRequest(route, scene);
      const most = Math.min(...RATE_LIMITS[name].map(([, max]) => max));
      const replies = await times(most + 1, () =>
        api.request(scene.users[role], request.method, pathOf(request), request.body),
      );
      assert.equal(countOf(replies, 429), 1);
    });
  }
});

describe('a flood from one address', () => {
  const api = suiteApi('sqlite', LIMITED);
  const get = (url, remoteAddress = '203.0.113.1') => api.app.inject({ url, remoteAddress });

  it('is refused for a minute, but for the health check, and writes nothing', async (t) => {
    t.mock.timers.enable({ apis: ['Date'] });
    const before = await readContents(api.db);
    const replies = await times(REQUESTS_A_MINUTE, () => get('/api/credits'));
    assert.ok(replies.every((reply) => reply.statusCode === 200));

    for (const url of ['/api/restaurants?lat=40&lng=-75', '/api/me', '/', '/restaurant/1']) {
      const { statusCode, headers } = await get(url);
      assert.deepEqual([url, statusCode, headers['retry-after']], [url, 429, '60']);
    }
    assert.equal((await get('/api/health')).statusCode, 204);
    assert.equal((await get('/api/credits', '203.0.113.2')).statusCode, 200);
    assert.deepEqual(await readContents(api.db), before);

    t.mock.timers.tick(60_000);
    assert.equal((await get('/api/credits')).statusCode, 200);
  });
});

describe('a forwarded address', () => {
  async function refusedOfTwelve(t, env, remoteAddress) {
    const api = await startTestApi('sqlite', { env: { ...LIMITED.env, ...env } });
    t.after(api.close);
    const replies = await times(12, (index) =>
      api.request(null, 'POST', '/sessions', GUESS, {
        remoteAddress,
        headers: { 'x-forwarded-for': `203.0.113.${index}` },
      }),
    );
    return countOf(replies, 429);
  }

  it('is ignored by default', async (t) => {
    assert.equal(await refusedOfTwelve(t, {}, '127.0.0.1'), 2);
  });

  it('counts only when it comes from a proxy in TRUST_PROXY', async (t) => {
    const env = { TRUST_PROXY: '192.0.2.0/24, loopback' };
    assert.equal(await refusedOfTwelve(t, env, '192.0.2.7'), 0);
    assert.equal(await refusedOfTwelve(t, env, '198.51.100.7'), 2);
  });
});
