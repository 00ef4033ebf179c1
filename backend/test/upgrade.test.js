import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { makeScratch } from '../../scripts/support/scratch.js';
import { sqliteFile } from '../database/connection.js';
import { PASSWORD, suiteApi } from './support/api.js';

const DUMP = readFileSync(new URL('./support/release-0.1.0.sql', import.meta.url), 'utf8');
const SEARCH = '/restaurants?lat=39.95&lng=-75.16&q=cafe&shields=green&openAt=2030-06-17T12:00';

const schemaOf = async ({ db }) =>
  (await sql`select name, sql from sqlite_schema order by name`.execute(db)).rows;

describe('a database that release 0.1.0 wrote', () => {
  const { folder } = makeScratch('upgrade');
  new Database(sqliteFile(folder)).exec(DUMP).close();
  const api = suiteApi('sqlite', { env: { DATA_DIR: folder } });
  const fresh = suiteApi('sqlite');

  const itemsOf = async (user, path) => (await api.ok(user, 'GET', path)).items;
  const signIn = (number) =>
    api.ok(null, 'POST', '/sessions', { email: `diner${number}@example.com`, password: PASSWORD });

  it('migrates to the schema of a new one, so no released migration was edited', async () => {
    assert.deepEqual(await schemaOf(api), await schemaOf(fresh));
  });

  it('is found by search, with its score, hours and address', async () => {
    const [{ name, score, fees }] = await itemsOf(null, SEARCH);
    assert.deepEqual([name, score], ['Café Exemple', 75]);
    assert.deepEqual(
      fees.map(({ value, source }) => [value, source]),
      [
        [2, 'owner'],
        [3, 'diner_consensus'],
      ],
    );
    const [place] = await itemsOf(null, '/places?q=12 Sample Street, Philadelphia');
    assert.equal(place.precision, 'address');
  });

  it('keeps its passwords, reports, rulings and claims', async () => {
    const [own] = await itemsOf(await signIn(1), '/me/reports');
    assert.deepEqual([own.note, own.removable], ['On the last line', true]);
    const [claim] = await itemsOf(await signIn(3), '/me/claims');
    assert.equal(claim.status, 'approved');
    const [{ status, reasons }] = await itemsOf(await signIn(4), '/moderation/reports');
    assert.deepEqual([status, reasons], ['hidden', [{ reason: 'wrong_amount', count: 1 }]]);
  });

  it('keeps its sign-ins, and counts a new report with the old ones', async () => {
    const diner = { token: '0e8lKe8ocXSFb4uaW2vzXsX3k4vduof-2iNKOctEyig' };
    const [{ id }] = await itemsOf(null, SEARCH);
    await api.report(diner, { id }, { visitDate: api.clock.daysAgo(1), tipLowPct: 20 });
    const { restaurant } = await api.report(await signIn(4), { id }, { cardSurchargePct: 3 });
    assert.equal(restaurant.fees[1].reportCount, 3);
  });
});
