import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import fc from 'fast-check';
import { assertRefused, PHILADELPHIA, suiteApi } from './support/api.js';
import { spoil } from './support/badRequests.js';
import { readContents } from './support/contents.js';
import { describeOnEachEngine } from './support/engines.js';
import { createScene, ROLES, ROUTE_TABLE, validRequest } from './support/routeTable.js';

describeOnEachEngine('bad requests', (engine) => {
  const api = suiteApi(engine);
  let scene;
  before(async () => (scene = await createScene(api)));

  // Each is sent by a user who may use the route, so that it gets as far as it can.
  function badRequestsTo(route) {
    const [statuses] = ROUTE_TABLE[route];
    const user = scene.users[ROLES.find((role) => statuses[role] < 300)];
    const request = validRequest(route, scene);
    return spoil(request, { needsToken: statuses.guest === 401 }).map((bad) => ({
      ...bad,
      user,
      method: request.method,
    }));
  }

  it('10,000 of them, across all routes, give no 5xx and change no data', async () => {
    const untouched = await readContents(api.db);
    const requests = fc.sample(fc.oneof(...api.routes.map(badRequestsTo)), {
      seed: 422,
      numRuns: 10_000,
    });

    const statuses = new Set();
    for (const { user, method, path, payload, headers } of requests) {
      const { status, body } = await api.request(user, method, path, payload, { headers });
      const what = `${method} ${path.slice(0, 300)} ${String(payload).slice(0, 300)} gave ${status}`;
      assert.ok(status < 500 && (status >= 400 || method === 'GET'), what);
      if (status >= 400) {
        assert.deepEqual(Object.keys(body.error), ['code', 'message', 'fields'], what);
        statuses.add(status);
      }
    }

    assert.deepEqual([...statuses].sort(), [400, 401, 404, 413, 415, 422]);
    assert.deepEqual(await readContents(api.db), untouched);
  });

  it('are told apart: unreadable, too large, not JSON, invalid', async () => {
    const post = (payload, type = 'application/json') =>
      api.request(null, 'POST', '/sessions', payload, { headers: { 'content-type': type } });
    const padded = (bytes) => '{}'.padEnd(bytes);
    assertRefused(await post('{"email":'), 400, 'unreadable');
    assertRefused(await post(padded(32_769)), 413, 'too_large');
    assertRefused(await post('{}', 'text/plain'), 415, 'not_json');
    assertRefused(await post(padded(32_768)), 422, 'invalid_input', {
      email: 'required',
      password: 'required',
    });

    const list = (query) => api.request(scene.users.author, 'GET', `/me/reports?${query}`);
    assertRefused(await list('limit=101'), 422, 'invalid_input', { limit: 'out_of_range' });
    assertRefused(await list('limit='), 422, 'invalid_input', { limit: 'not_a_number' });
    assertRefused(await list('cursor=abc'), 422, 'invalid_input', { cursor: 'invalid' });
  });

  it('do not include an empty body under any content type', async () => {
    const { report, users } = scene;
    for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
      await api.ok(users.moderator, 'POST', `/moderation/reports/${report.id}/restore`, '', {
        headers: { 'content-type': type },
      });
    }
  });

  it('do not include odd text and extreme positions, which are stored as they are', async () => {
    const text = fc.string({ unit: 'grapheme', maxLength: 8 }).map((middle) => `a${middle}%_\\'z`);
    const degrees = (limit) =>
      fc.double({ min: -limit, max: limit, noNaN: true }).map((value) => value + 0);
    const listings = fc.sample(
      fc.record({ name: text, address: text, lat: degrees(90), lng: degrees(180) }),
      { seed: 1, numRuns: 60 },
    );
    listings.push({ name: '\ufdfa'.repeat(120), address: '1'.repeat(200), ...PHILADELPHIA });

    for (const listing of listings) {
      const { status, body } = await api.request(scene.users.diner, 'POST', '/restaurants', {
        ...listing,
        cuisine: 'Thai',
      });
      if (status === 409) continue;
      const { name, address, lat, lng } = body;
      assert.deepEqual({ name, address, lat, lng }, { ...listing });
    }
  });
});
