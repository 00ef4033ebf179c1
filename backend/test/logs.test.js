import assert from 'node:assert/strict';
import { it } from 'node:test';
import { sql } from 'kysely';
import { CLAIM, PASSWORD } from './support/api.js';
import { createTestDatabase, describeOnEachEngine } from './support/engines.js';
import { spawnServer } from './support/serverProcess.js';

const ACCOUNT = { email: 'diner1@example.com', password: PASSWORD, displayName: 'Diner 1' };
const POSITION = { lat: 39.9512345678, lng: -75.1687654321 };
const NOTE = 'A private note';

describeOnEachEngine('the log', (engine) => {
  it('names routes and faults, and holds nothing that a user sent', async (t) => {
    const database = await createTestDatabase(engine, { LOG_LEVEL: 'info' });
    const server = await spawnServer(database.env);
    t.after(() => server.stop().then(database.close));

    async function send(path, body, token) {
      const reply = await fetch(`${server.url}/api${path}`, {
        method: body ? 'POST' : 'GET',
        headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
        body: typeof body === 'object' ? JSON.stringify(body) : body,
      });
      return reply.json();
    }

    const { token } = await send('/accounts', ACCOUNT);
    await send('/sessions', JSON.stringify(ACCOUNT).slice(0, -1));
    for (const path of ['/restaurants', '/missing', '/restaurants/%E0']) {
      await send(`${path}?${new URLSearchParams(POSITION)}`);
    }
    await send(`/places?q=${POSITION.lat}`);
    const { id } = await send(
      '/restaurants',
      { name: 'Test Kitchen', address: '1 Test St', cuisine: 'Thai', ...POSITION },
      token,
    );
    await send(`/restaurants/${id}/reports`, { note: NOTE }, token);

    // PostgreSQL quotes the whole row when a constraint refuses it.
    await sql`alter table claims add column broken integer check (broken is not null)`.execute(
      database.db,
    );
    const { error } = await send(`/restaurants/${id}/claims`, CLAIM, token);
    assert.deepEqual(error, {
      code: 'server_error',
      message: 'Something went wrong on the server.',
      fields: {},
    });

    await server.stop();
    const log = server.output();
    assert.match(log, /"route":"\/api\/restaurants\/:id\/claims".*broken/);
    const secrets = [token, NOTE, ...[ACCOUNT, POSITION, CLAIM].flatMap(Object.values)];
    assert.deepEqual(
      secrets.filter((secret) => log.includes(secret)),
      [],
    );
  });
});
