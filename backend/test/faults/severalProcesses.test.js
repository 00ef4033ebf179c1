import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadMigrations } from '../../database/migrate.js';
import { findLongestStale } from '../../database/search/stale.js';
import { RATE_LIMITS } from '../../http/rateLimits.js';
import { addDiners, addRestaurantsAround, searchPath } from '../search/world.js';
import { PASSWORD, PHILADELPHIA, startTestApi } from '../support/api.js';
import { describeOnEachEngine } from '../support/engines.js';
import { seededDraws } from '../support/random.js';
import {
  assertScoresInStep,
  call,
  daysAgo,
  eventually,
  populate,
  serverFor,
  storageFor,
  withConnection,
} from '../support/faults.js';

async function serversFor(t, env, count) {
  const starts = Array.from({ length: count }, () => serverFor(t, env));
  await Promise.allSettled(starts);
  return Promise.all(starts);
}

const countOf = (replies, status) => replies.filter((reply) => reply.status === status).length;

describeOnEachEngine('several server processes', (engine) => {
  test('started at once on an empty database, all serve and each migration runs once', async (t) => {
    const env = await storageFor(t, engine);
    const servers = await serversFor(t, env, 4);

    for (const server of servers) {
      assert.deepEqual((await call(server, null, 'GET', searchPath(PHILADELPHIA))).body.items, []);
    }
    const applied = await withConnection(env, (db) =>
      db.selectFrom('migrations').select('name').orderBy('name').execute(),
    );
    assert.deepEqual(
      applied,
      (await loadMigrations()).map(({ name }) => ({ name })),
    );
  });

  test('taking 200 reports at once on one restaurant end with the right consensus', async (t) => {
    const env = await storageFor(t, engine);
    const servers = await serversFor(t, env, 2);
    const { diners, restaurants } = await withConnection(env, (db) =>
      populate(db, { diners: 200, restaurants: 1 }),
    );
    const path = `/restaurants/${restaurants[0].id}`;
    const visitDate = daysAgo(1);

    const replies = await Promise.all(
      diners.map((diner, index) => {
        const serviceChargePct = index % 5 === 0 ? 18 : 4;
        return call(servers[index % 2], diner, 'POST', `${path}/reports`, {
          visitDate,
          serviceChargePct,
          cardSurchargePct: 3,
        });
      }),
    );

    assert.equal(countOf(replies, 201), 200);
    // Each reply counts its own report and all before it, so no two see the same number.
    const countsSeen = replies.map(
      ({ body }) => body.restaurant.fees.find((fee) => fee.type === 'card_surcharge')?.reportCount,
    );
    assert.equal(new Set(countsSeen).size, 200);
    for (const server of servers) {
      const { score, fees } = (await call(server, null, 'GET', path)).body;
      assert.equal(score, 65);
      assert.deepEqual(
        fees.map((fee) => [fee.type, fee.value, fee.reportCount]),
        [
          ['service_charge', 4, 160],
          ['card_surcharge', 3, 200],
        ],
      );
    }
    await withConnection(env, assertScoresInStep);
  });

  test('store a report once when its retry reaches another process at the same time', async (t) => {
    const env = await storageFor(t, engine);
    const servers = await serversFor(t, env, 2);
    const { diners, restaurants } = await withConnection(env, (db) =>
      populate(db, { diners: 20, restaurants: 1 }),
    );
    const draws = seededDraws('retries');

    const replies = await Promise.all(
      diners.flatMap((diner) => {
        const report = { id: draws.uuid(), visitDate: daysAgo(1), serviceChargePct: 4 };
        return servers.map((server) =>
          call(server, diner, 'POST', `/restaurants/${restaurants[0].id}/reports`, report),
        );
      }),
    );

    assert.deepEqual([countOf(replies, 201), countOf(replies, 200)], [20, 20]);
    await withConnection(env, assertScoresInStep);
  });

  test('after a year off show no outdated score, and sweep the rest between them', async (t) => {
    const past = await startTestApi(engine, { start: daysAgo(365) });
    await addDiners(past.db);
    await addRestaurantsAround(past, seededDraws('here'), PHILADELPHIA, 90);
    await addRestaurantsAround(past, seededDraws('far away'), { lat: 0, lng: 0 }, 90);
    const scored = () =>
      past.db.selectFrom('restaurants').select('id').where('score', 'is not', null).execute();
    assert.ok((await scored()).length > 50);

    const servers = await serversFor(t, past.env, 2);
    t.after(past.close);
    const search = searchPath({ ...PHILADELPHIA, radiusKm: 25, sort: 'score', limit: 100 });
    const replies = await Promise.all(
      [...servers, ...servers].map((server) => call(server, null, 'GET', search)),
    );

    for (const { body } of replies) {
      assert.deepEqual(new Set(body.items.map((item) => item.shield)), new Set(['none']));
    }
    await eventually(
      async () => (await findLongestStale(past.db, daysAgo(0), 1)).length === 0,
      'all is swept',
    );
    assert.deepEqual(await scored(), []);
    await assertScoresInStep(past.db);
    for (const server of servers) assert.doesNotMatch(server.output(), /"level":50/);
  });

  test('share their rate limits', async (t) => {
    const env = { ...(await storageFor(t, engine)), RATE_LIMITS: 'on' };
    const servers = await serversFor(t, env, 2);
    const allowed = Math.min(...RATE_LIMITS.signIn.map(([, most]) => most));

    const replies = await Promise.all(
      Array.from({ length: 2 * allowed }, (_, index) =>
        call(servers[index % 2], null, 'POST', '/sessions', {
          email: 'diner1@example.com',
          password: PASSWORD,
        }),
      ),
    );

    assert.deepEqual([countOf(replies, 401), countOf(replies, 429)], [allowed, allowed]);
  });
});
