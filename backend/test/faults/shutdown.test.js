import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { describeOnEachEngine } from '../support/engines.js';
import {
  call,
  daysAgo,
  eventually,
  populate,
  serverFor,
  storageFor,
  withConnection,
} from '../support/faults.js';
import { addWriters, assertNothingLost, failuresIn, keepWriting } from '../support/writers.js';

const refusesConnections = (server) =>
  call(server, null, 'GET', '/health').then(
    () => false,
    (error) => error.cause?.code === 'ECONNREFUSED',
  );

describeOnEachEngine('SIGTERM', (engine) => {
  test('takes no new connection, finishes the request in flight and exits with 0', async (t) => {
    const env = await storageFor(t, engine);
    const server = await serverFor(t, env);
    const { diners, restaurants } = await withConnection(env, (db) =>
      populate(db, { diners: 1, restaurants: 1 }),
    );

    const inFlight = request(`${server.url}/api/restaurants/${restaurants[0].id}/reports`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${diners[0].token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(inFlight, 'continue');
    const exitCode = server.stop('SIGTERM');
    await eventually(() => refusesConnections(server), 'the server stops listening');

    inFlight.end(JSON.stringify({ visitDate: daysAgo(1), serviceChargePct: 4 }));
    const [reply] = await once(inFlight, 'response');
    const { report } = await json(reply);

    assert.equal(reply.statusCode, 201);
    assert.equal(await exitCode, 0);
    const stored = await withConnection(env, (db) =>
      db.selectFrom('reports').select('id').execute(),
    );
    assert.deepEqual(stored, [{ id: report.id }]);
  });

  test('under load, answers every write that it stores', async (t) => {
    const env = await storageFor(t, engine);
    const server = await serverFor(t, env);
    const writers = await withConnection(env, addWriters);

    const load = keepWriting(t, server, writers);
    await load.untilMoreAcknowledged(30);
    assert.equal(await server.stop('SIGTERM'), 0);
    await load.stop();

    failuresIn(load.statuses).forEach((failure) => assert.equal(failure, null));
    for (const writer of writers) writer.unanswered = null;
    await withConnection(env, (db) => assertNothingLost(db, writers));
  });
});
