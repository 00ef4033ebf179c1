import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { addDays, utcDate } from '@fee-guide/rules';
import { buildApp } from '../../app.js';
import { grantModerator } from '../../services/accounts.js';
import { createTestDatabase } from './engines.js';
import { testGazetteer } from './gazetteer.js';

export const PASSWORD = 'a long test password';
export const PHILADELPHIA = { lat: 39.95, lng: -75.16 };
export const CLAIM = {
  roleTitle: 'Manager',
  contactPhone: '+1 215 555 0142',
  proofNote: 'Named on the food licence',
};

function createClock(start) {
  let time = Date.parse(start);
  const now = () => new Date(time);
  return {
    now,
    today: () => utcDate(now()),
    daysAgo: (days) => addDays(utcDate(now()), -days),
    set: (instant) => (time = Date.parse(instant)),
    advance: ({ days = 0, minutes = 0 }) => (time += (days * 1440 + minutes) * 60_000),
  };
}

/**
 * The real app on a new database, with a clock that moves only when told to. `env` adds settings.
 * A user is what `signUp` gives; pass null for a guest.
 */
export async function startTestApi(
  engine,
  { env, startPlace, start = '2030-06-15T12:00:00Z' } = {},
) {
  const database = await createTestDatabase(engine, env);
  const { db, settings } = database;
  const clock = createClock(start);
  const app = buildApp({ db, settings, now: clock.now, gazetteer: testGazetteer(), startPlace });

  const routes = [];
  app.addHook('onRoute', ({ method, url }) => {
    if (url.startsWith('/api/') && method !== 'HEAD') routes.push(`${method} ${url.slice(4)}`);
  });
  await app.ready();

  /** Gives `{ status, body, headers }`. `path` is without /api. */
  async function request(user, method, path, payload, options = {}) {
    const headers = { ...(user && { authorization: `Bearer ${user.token}` }), ...options.headers };
    const reply = await app.inject({ ...options, method, url: `/api${path}`, payload, headers });
    return { status: reply.statusCode, body: reply.body && reply.json(), headers: reply.headers };
  }

  return {
    ...database,
    ...actions({ request, db, clock }),
    app,
    clock,
    routes,
    request,
    async close() {
      await app.close();
      await database.close();
    },
  };
}

/** One test API for the enclosing suite. Its members are there once the tests run. */
export function suiteApi(engine, options) {
  const api = {};
  before(async () => Object.assign(api, await startTestApi(engine, options)));
  after(() => api.close());
  return api;
}

/** The usual steps of a test. Each asserts that it worked, and gives the reply's body. */
function actions({ request, db, clock }) {
  let users = 0;
  let restaurants = 0;

  async function ok(...args) {
    const { status, body } = await request(...args);
    assert.ok(status < 300, `${args[1]} ${args[2]} gave ${status} ${JSON.stringify(body)}`);
    return body;
  }

  async function signUp() {
    users += 1;
    const account = { email: `diner${users}@example.com`, displayName: `Diner ${users}` };
    const { token, user } = await ok(null, 'POST', '/accounts', { ...account, password: PASSWORD });
    return { ...user, token };
  }

  async function signUpModerator() {
    const user = await signUp();
    await grantModerator({ db }, user.email);
    return user;
  }

  function addRestaurant(user, listing) {
    restaurants += 1;
    return ok(user, 'POST', '/restaurants', {
      name: `Test Kitchen ${restaurants}`,
      address: `${restaurants} Test St`,
      cuisine: 'Thai',
      ...PHILADELPHIA,
      confirmNew: true,
      ...listing,
    });
  }

  const claim = (user, { id }) => ok(user, 'POST', `/restaurants/${id}/claims`, CLAIM);

  return {
    ok,
    signUp,
    signUpMany: (count) => Promise.all(Array.from({ length: count }, signUp)),
    signUpModerator,
    addRestaurant,
    claim,
    detail: ({ id }) => ok(null, 'GET', `/restaurants/${id}`),
    report: (user, { id }, fields) =>
      ok(user, 'POST', `/restaurants/${id}/reports`, { visitDate: clock.today(), ...fields }),
    publish: (owner, { id }, details) =>
      ok(owner, 'PUT', `/restaurants/${id}/owner-details`, details),
    async makeOwner(user, restaurant, moderator) {
      const { id } = await claim(user, restaurant);
      return ok(moderator, 'POST', `/moderation/claims/${id}/approve`);
    },
    /** Every item of a list, read `limit` at a time. */
    async readAll(user, path, limit = 2) {
      const items = [];
      let cursor = null;
      do {
        const query = new URLSearchParams({ limit, ...(cursor && { cursor }) });
        const page = await ok(user, 'GET', `${path}${path.includes('?') ? '&' : '?'}${query}`);
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
  };
}

export function assertRefused({ status, body }, expectedStatus, code, fields) {
  assert.deepEqual([status, body.error?.code], [expectedStatus, code]);
  if (fields) assert.deepEqual(body.error.fields, fields);
}
