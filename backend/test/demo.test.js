import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { CITY, FEATURED } from '../../scripts/demo/restaurants.js';
import { startDemo } from '../../scripts/demo/server.js';
import { testGazetteer } from './support/gazetteer.js';

describe('the demo', () => {
  const realFolder = path.join(tmpdir(), `fee-guide-untouched-${process.pid}`);
  let demo;

  before(async () => {
    testGazetteer();
    const env = { PORT: '0', DATA_DIR: realFolder, DATABASE_URL: 'not even an address' };
    demo = await startDemo({ env, now: () => new Date('2030-06-15T00:30:00Z') });
  });
  after(() => demo.stop());

  async function get(route, role) {
    const headers = { 'content-type': 'application/json' };
    if (role) {
      const body = JSON.stringify(demo.accounts[role]);
      const session = await fetch(`${demo.url}/api/sessions`, { method: 'POST', headers, body });
      headers.authorization = `Bearer ${(await session.json()).token}`;
    }
    const reply = await fetch(`${demo.url}/api${route}`, { headers });
    assert.equal(reply.status, 200);
    return (await reply.json()).items;
  }

  test('ignores the settings of a real database', () => assert.ok(!existsSync(realFolder)));

  test('shows a few dozen invented restaurants with every shield', async () => {
    const rows = await get(`/restaurants?lat=${CITY.lat}&lng=${CITY.lng}&limit=100`);
    assert.ok(rows.length >= 30 && rows.every((row) => row.invented));
    assert.deepEqual(
      new Set(rows.map((row) => row.shield)),
      new Set(['gold', 'green', 'yellow', 'red', 'none']),
    );
    const [changed] = rows.find((row) => row.name === FEATURED.changedFee).fees;
    assert.deepEqual([changed.value, changed.reportCount], [8, 4]);
  });

  test('gives the diner reports of every standing, and the owner a listing', async () => {
    const reports = await get('/me/reports?limit=100', 'diner');
    assert.deepEqual(
      new Set(reports.map((report) => report.standing)),
      new Set(['counting', 'expired', 'hidden']),
    );
    const [claim] = await get('/me/claims', 'owner');
    assert.deepEqual(
      [claim.status, claim.restaurant.name],
      ['approved', FEATURED.contradictedOwner],
    );
  });

  test("fills each of the moderator's queues", async () => {
    const claimed = async (status) =>
      (await get(`/moderation/claims?status=${status}`, 'moderator')).map(
        (claim) => claim.restaurant.name,
      );
    assert.deepEqual(await claimed('pending'), [FEATURED.pendingClaim]);
    assert.deepEqual(await claimed('contradicted'), [FEATURED.contradictedOwner]);
    const reports = await get('/moderation/reports', 'moderator');
    const reasons = reports.flatMap((report) => report.reasons.map(({ reason }) => reason));
    assert.deepEqual(
      new Set(reasons),
      new Set(['changed_fee', 'wrong_amount', 'wrong_restaurant']),
    );
  });
});
