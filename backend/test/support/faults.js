import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { addDays, assessRestaurant, utcDate } from '@fee-guide/rules';
import { inTransaction, openDatabase } from '../../database/connection.js';
import { lockRestaurant } from '../../database/locks.js';
import { assessmentColumns, insertRestaurant, newListingRow } from '../../database/restaurants.js';
import { insertUser } from '../../database/users.js';
import { readFacts } from '../../services/recompute.js';
import { startSession } from '../../services/sessions.js';
import { readSettings } from '../../settings.js';
import { PHILADELPHIA } from './api.js';
import { createStorage } from './engines.js';
import { spawnServer } from './serverProcess.js';

const PATIENCE_MS = 120_000;

/** A server process reads the real clock. */
export const daysAgo = (days) => addDays(utcDate(new Date()), -days);

/** One request to a server process. Gives `{ status, body, headers }`; rejects without a reply. */
export async function call({ url }, user, method, path, payload) {
  const reply = await fetch(`${url}/api${path}`, {
    method,
    headers: {
      ...(user && { authorization: `Bearer ${user.token}` }),
      ...(payload && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(payload),
  });
  const text = await reply.text();
  return { status: reply.status, body: text && JSON.parse(text), headers: reply.headers };
}

export async function eventually(isTrue, what) {
  const deadline = Date.now() + PATIENCE_MS;
  while (!(await isTrue())) {
    assert.ok(Date.now() < deadline, `Gave up waiting until ${what}`);
    await pause(20);
  }
}

/** Signed-in diners and their restaurants, without the wait for password hashes. */
export const populate = (db, counts) =>
  inTransaction(db, async (trx) => {
    const instant = new Date();
    const diners = [];
    for (let number = 1; number <= counts.diners; number += 1) {
      const user = {
        id: `diner-${number}`,
        email: `diner${number}@example.com`,
        displayName: `Diner ${number}`,
      };
      await insertUser(trx, { ...user, passwordHash: '', createdAt: instant.toISOString() });
      diners.push({ ...user, token: (await startSession(trx, user, instant)).token });
    }
    const restaurants = [];
    for (let number = 1; number <= counts.restaurants; number += 1) {
      const listing = {
        name: `Test Kitchen ${number}`,
        cuisine: 'Thai',
        address: `${number} Test St`,
        currency: 'USD',
        ...PHILADELPHIA,
      };
      restaurants.push(await insertRestaurant(trx, newListingRow(listing, instant)));
    }
    return { diners, restaurants };
  });

/** Every stored score, with its fees and search keys, is what the stored reports give. */
export async function assertScoresInStep(db) {
  for (const { id } of await db.selectFrom('restaurants').select('id').execute()) {
    await inTransaction(db, async (trx) => {
      const row = await lockRestaurant(trx, id);
      const instant = new Date(row.scoreUpdatedAt);
      const facts = await readFacts(trx, row, instant);
      if (row.assessment === null && facts.reports.length === 0) return;
      assert.deepEqual(row, { ...row, ...assessmentColumns(assessRestaurant(facts), instant) });
    });
  }
}

/** A server process that is killed after the test `t`, however that ends. */
export async function serverFor(t, env) {
  const server = await spawnServer(env);
  t.after(() => server.stop('SIGKILL'));
  return server;
}

/** Runs `work(db)` on a connection of its own, so that none is open when a server dies. */
export async function withConnection(env, work) {
  const db = openDatabase(readSettings(env));
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** The `env` of an empty database that is removed after the test `t`. */
export async function storageFor(t, engine) {
  const storage = await createStorage(engine);
  t.after(storage.remove);
  return { RATE_LIMITS: 'off', ...storage.env };
}
