import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PHILADELPHIA } from '../support/api.js';
import { skipWithoutPostgres } from '../support/engines.js';
import { findPostgres, startPostgres } from '../support/postgres.js';
import { call, serverFor, withConnection } from '../support/faults.js';
import { addWriters, assertNothingLost, failuresIn, keepWriting } from '../support/writers.js';

const RESTARTS = 3;
const SEARCH = `/restaurants?${new URLSearchParams(PHILADELPHIA)}`;

const skip = skipWithoutPostgres || (!findPostgres() && "PostgreSQL's programs are not installed");

test(
  'while PostgreSQL restarts requests get 503, and then the API recovers',
  { skip },
  async (t) => {
    const postgres = await startPostgres();
    t.after(postgres.stop);
    const env = { DATABASE_URL: postgres.url, RATE_LIMITS: 'off', LOG_LEVEL: 'silent' };
    const server = await serverFor(t, env);
    const writers = await withConnection(env, addWriters);
    const load = keepWriting(t, server, writers);

    for (let restart = 0; restart < RESTARTS; restart += 1) {
      await load.untilMoreAcknowledged(20);
      await postgres.restart(async () => {
        for (const [user, path] of [
          [null, SEARCH],
          [writers[0].diner, '/me'],
        ]) {
          const { status, body, headers } = await call(server, user, 'GET', path);
          assert.deepEqual([status, body.error.code], [503, 'unavailable']);
          assert.ok(headers.get('retry-after') > 0);
        }
      });
    }
    await load.untilMoreAcknowledged(20);
    await load.stop();

    assert.deepEqual(failuresIn(load.statuses), new Set([503]));
    assert.equal((await call(server, null, 'GET', SEARCH)).body.items.length, 3);
    await withConnection(env, (db) => assertNothingLost(db, writers));
  },
);
