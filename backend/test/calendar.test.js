import assert from 'node:assert/strict';
import { afterEach, beforeEach, it } from 'node:test';
import { inTransaction } from '../database/connection.js';
import { recomputeRestaurant } from '../services/recompute.js';
import { PHILADELPHIA, startTestApi } from './support/api.js';
import { describeOnEachEngine } from './support/engines.js';

const LAST_MOMENT_OF_DAY_180 = '2030-06-30T23:59:59.999Z';
const FIRST_MOMENT_OF_DAY_181 = '2030-07-01T00:00:00.000Z';

describeOnEachEngine('the calendar, under a running server', (engine) => {
  let api, restaurant, origin;

  beforeEach(async () => {
    api = await startTestApi(engine, { start: '2030-01-01T12:00:00Z' });
    origin = await api.app.listen({ port: 0, host: '127.0.0.1' });
    const diners = await api.signUpMany(2);
    restaurant = await api.addRestaurant(diners[0]);
    for (const diner of diners) await api.report(diner, restaurant, { serviceChargePct: 4 });
  });
  afterEach(() => api.close());

  const get = async (path) => (await fetch(`${origin}/api${path}`)).json();
  const firstOf = async (path) => (await get(path)).items[0];

  // Each is the first reader after midnight, so none can lean on another's refresh.
  for (const [view, read] of Object.entries({
    detail: () => get(`/restaurants/${restaurant.id}`),
    search: () => firstOf(`/restaurants?${new URLSearchParams(PHILADELPHIA)}`),
    comparison: () => firstOf(`/comparison?ids=${restaurant.id}`),
  })) {
    it(`takes a fee out of the ${view} between day 180 and day 181, with no write`, async () => {
      const summary = async () => {
        const { score, shield, fees } = await read();
        return [score, shield, fees.length];
      };
      api.clock.set(LAST_MOMENT_OF_DAY_180);
      assert.deepEqual(await summary(), [80, 'green', 1]);
      api.clock.set(FIRST_MOMENT_OF_DAY_181);
      assert.deepEqual(await summary(), [null, 'none', 0]);
    });
  }

  const greenOnes = async () =>
    (await get(`/restaurants?${new URLSearchParams({ ...PHILADELPHIA, shields: 'green' })}`)).items;

  it('takes a restaurant out of a filter at midnight, after searches all day', async () => {
    api.clock.set(LAST_MOMENT_OF_DAY_180);
    for (let searches = 0; searches < 2; searches += 1) assert.equal((await greenOnes()).length, 1);
    api.clock.set(FIRST_MOMENT_OF_DAY_181);
    assert.deepEqual(await greenOnes(), []);
  });

  it("filters rightly when a write that read yesterday's date lands after midnight", async () => {
    api.clock.set(FIRST_MOMENT_OF_DAY_181);
    await greenOnes();
    assert.deepEqual(await greenOnes(), []);

    await inTransaction(api.db, (trx) =>
      recomputeRestaurant(trx, restaurant.id, new Date(LAST_MOMENT_OF_DAY_180)),
    );
    assert.deepEqual(await greenOnes(), []);
  });

  it('is right for ten readers at once after a year without a request', async () => {
    api.clock.advance({ days: 365 });
    const answers = await Promise.all(
      Array.from({ length: 10 }, () => get(`/restaurants/${restaurant.id}`)),
    );
    for (const { score, evidence } of answers)
      assert.deepEqual([score, evidence.votes], [null, {}]);
  });
});
