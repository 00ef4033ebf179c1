import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { sql } from 'kysely';
import { migrate } from '../database/migrate.js';
import {
  assertScoresInStep,
  call,
  daysAgo,
  populate,
  serverFor,
  storageFor,
  withConnection,
} from './support/faults.js';
import { addWriters, failuresIn, keepWriting } from './support/writers.js';
import { addDiners, addRestaurantsAround, searchPath } from './search/world.js';
import { PASSWORD, PHILADELPHIA, suiteApi } from './support/api.js';
import { readContents } from './support/contents.js';
import { skipWithoutPostgres } from './support/engines.js';
import { seededDraws } from './support/random.js';
import { runCli } from './support/serverProcess.js';

const copy = (source, target) => runCli(['copy-to-postgres', target.DATABASE_URL], source);

describe('copy-to-postgres', { skip: skipWithoutPostgres }, () => {
  const api = suiteApi('sqlite', { start: daysAgo(0) });
  let diner;

  before(async () => {
    await addDiners(api.db);
    await addRestaurantsAround(api, seededDraws('copy'), PHILADELPHIA, 40);
    const moderator = await api.signUpModerator();
    diner = await api.signUp();
    const restaurant = await api.addRestaurant(diner, { name: 'O\'Fig "寿司" \\ 🍜' });
    const { report } = await api.report(diner, restaurant, {
      serviceChargePct: 4.15,
      note: "Two\nlines'); --",
    });
    await api.ok(moderator, 'POST', `/reports/${report.id}/flags`, { reason: 'other' });
    await api.makeOwner(diner, restaurant, moderator);
    await api.publish(diner, restaurant, {
      fees: [{ type: 'corkage', mode: 'flat', value: 12.5 }],
    });
  });

  test('moves every row, and sign-ins and passwords work there', async (t) => {
    const target = await storageFor(t, 'postgres');
    const { code, stdout, stderr } = await copy(api.env, target);

    assert.deepEqual([code, stderr], [0, '']);
    assert.match(stdout, /^restaurants: 41 rows$/m);
    assert.deepEqual(await withConnection(target, readContents), await readContents(api.db));

    const server = await serverFor(t, target);
    assert.equal((await call(server, diner, 'GET', '/me')).body.id, diner.id);
    const signIn = await call(server, null, 'POST', '/sessions', {
      email: diner.email,
      password: PASSWORD,
    });
    assert.equal(signIn.status, 201);
    const search = searchPath({ ...PHILADELPHIA, sort: 'name' });
    const idsOf = ({ body }) => body.items.map((item) => item.id);
    assert.deepEqual(
      idsOf(await call(server, null, 'GET', search)),
      idsOf(await api.request(null, 'GET', search)),
    );
  });

  test('refuses a database that holds data, and leaves it as it was', async (t) => {
    const target = await storageFor(t, 'postgres');
    const earlier = await withConnection(target, async (db) => {
      await migrate(db);
      await populate(db, { diners: 0, restaurants: 1 });
      return readContents(db);
    });

    const { code, stderr } = await copy(api.env, target);
    assert.equal(code, 1);
    assert.match(stderr, /^error: .*not empty: restaurants has rows.*\n$/);
    assert.deepEqual(await withConnection(target, readContents), earlier);
  });

  test('keeps nothing when the copy reads back differently', async (t) => {
    const target = await storageFor(t, 'postgres');
    const empty = await withConnection(target, async (db) => {
      await migrate(db);
      await sql`create function spoil() returns trigger language plpgsql as 'begin new.note = null; return new; end'`.execute(
        db,
      );
      await sql`create trigger spoil before insert on reports for each row execute function spoil()`.execute(
        db,
      );
      return readContents(db);
    });

    const { code, stderr } = await copy(api.env, target);
    assert.equal(code, 1);
    assert.match(stderr, /The copy of reports differs/);
    assert.deepEqual(await withConnection(target, readContents), empty);
  });

  test('under load copies one instant, and says that later writes are missing', async (t) => {
    const [source, target] = [await storageFor(t, 'sqlite'), await storageFor(t, 'postgres')];
    const server = await serverFor(t, source);
    const load = keepWriting(t, server, await withConnection(source, addWriters));
    await load.untilMoreAcknowledged(20);

    const { code, stderr } = await copy(source, target);
    await load.stop();

    assert.equal(code, 0);
    assert.match(stderr, /took writes during the copy/);
    assert.deepEqual(failuresIn(load.statuses), new Set());
    await withConnection(target, assertScoresInStep);
  });

  test('names the cause when the URL or the source is wrong', async (t) => {
    const [nothing, target] = [await storageFor(t, 'sqlite'), await storageFor(t, 'postgres')];

    assert.match(
      (await copy(api.env, { DATABASE_URL: 'feeguide' })).stderr,
      /must start with postgres:/,
    );
    assert.match((await copy(nothing, target)).stderr, /There is no database at/);
  });
});
