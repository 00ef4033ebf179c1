import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openDatabase } from '../../database/connection.js';
import { isOutage } from '../../database/errors.js';
import { startServer } from '../../server.js';
import { readSettings } from '../../settings.js';
import { skipWithoutPostgres as skip } from '../support/engines.js';
import {
  call,
  daysAgo,
  eventually,
  populate,
  storageFor,
  withConnection,
} from '../support/faults.js';

const answerWithinMs = 1500;

/** Stands before PostgreSQL. A connection that sends `relay.hangAt` goes silent, and stays open. */
async function startRelay(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const { port, hostname } = url;
  const relay = { hangAt: null };
  const server = createServer((client) => {
    const postgres = connect(port, hostname);
    client.on('data', (bytes) => {
      if (relay.hangAt?.test(bytes)) postgres.unpipe(client).destroy();
      if (postgres.writable) postgres.write(bytes);
    });
    postgres.pipe(client);
    for (const socket of [client, postgres]) socket.on('error', () => {});
    client.on('close', () => postgres.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  url.host = `127.0.0.1:${server.address().port}`;
  return Object.assign(relay, { url: url.href });
}

test('a PostgreSQL host that hangs gives 503, and leaves no half write', { skip }, async (t) => {
  const env = await storageFor(t, 'postgres');
  const relay = await startRelay(t, env.DATABASE_URL);
  const settings = readSettings({ DATABASE_URL: relay.url, PORT: '0', LOG_LEVEL: 'silent' });
  const server = await startServer({ settings, answerWithinMs });
  t.after(server.stop);
  const { diners, restaurants } = await withConnection(env, (db) =>
    populate(db, { diners: 1, restaurants: 1 }),
  );
  const path = `/restaurants/${restaurants[0].id}/reports`;
  const report = () =>
    call(server, diners[0], 'POST', path, { visitDate: daysAgo(1), cardSurchargePct: 3 });

  relay.hangAt = /commit/;
  assert.equal((await report()).status, 503);
  relay.hangAt = /^/;
  // More than the pool holds, so that some wait to connect and some for a free connection.
  const reads = await Promise.all(
    Array.from({ length: 12 }, () => call(server, null, 'GET', path)),
  );
  assert.deepEqual(new Set(reads.map((reply) => reply.status)), new Set([503]));

  relay.hangAt = null;
  assert.deepEqual(
    await withConnection(env, (db) => db.selectFrom('reports').select('id').execute()),
    [],
  );
  await eventually(
    async () => (await call(server, null, 'GET', path)).status === 200,
    'it recovers',
  );
});

test('a slow statement is an outage for a request, but not for a command', { skip }, async (t) => {
  const env = await storageFor(t, 'postgres');
  const forRequests = openDatabase(readSettings(env), { answerWithinMs });
  t.after(() => forRequests.destroy());
  const slow = (db) => sql`select pg_sleep(${answerWithinMs / 1000 + 0.1})`.execute(db);

  await Promise.all([assert.rejects(slow(forRequests), isOutage), withConnection(env, slow)]);
});
