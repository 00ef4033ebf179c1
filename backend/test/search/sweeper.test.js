import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { findLongestStale } from '../../database/search/stale.js';
import { refreshStale } from '../../services/recompute.js';
import { startSweeper } from '../../services/sweeper.js';
import { eventually } from '../support/faults.js';
import { PHILADELPHIA, suiteApi } from '../support/api.js';
import { describeOnEachEngine } from '../support/engines.js';
import { seededDraws } from '../support/random.js';
import { addDiners, addRestaurantsAround, assessedOn } from './world.js';

const scoresById = (restaurants) => new Map(restaurants.map(({ id, score }) => [id, score]));

describeOnEachEngine('the sweeper', (engine) => {
  const api = suiteApi(engine);

  test('outlasts a failure, and follows the calendar with no request', async (t) => {
    await addDiners(api.db);
    const restaurants = await addRestaurantsAround(api, seededDraws('sweep'), PHILADELPHIA, 120);
    const now = t.mock.fn(api.clock.now);
    now.mock.mockImplementationOnce(() => assert.fail('A passing fault'));
    const log = { error: t.mock.fn() };
    const sweeper = startSweeper({ db: api.db, now, log, idleMs: 5 });
    t.after(sweeper.stop);

    for (const days of [60, 365]) {
      api.clock.advance({ days });
      const today = api.clock.today();
      await eventually(
        async () => (await findLongestStale(api.db, today, 1)).length === 0,
        'all is swept',
      );

      const stored = await api.db.selectFrom('restaurants').select(['id', 'score']).execute();
      assert.deepEqual(scoresById(stored), scoresById(assessedOn(restaurants, today)));
    }
    assert.equal(log.error.mock.callCount(), 1);
  });
});

describeOnEachEngine('a long refresh', (engine) => {
  const api = suiteApi(engine);

  test('lets other work run before it ends', async () => {
    await addDiners(api.db);
    await addRestaurantsAround(api, seededDraws('long refresh'), PHILADELPHIA, 200);
    api.clock.advance({ days: 365 });
    const findStale = () => findLongestStale(api.db, api.clock.today(), 200);

    const refreshing = refreshStale(api.db, await findStale(), api.clock.now());
    await nextTurn();
    assert.notDeepEqual(await findStale(), []);
    await refreshing;
    assert.deepEqual(await findStale(), []);
  });
});
