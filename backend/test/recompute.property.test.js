import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { findRestaurants, isStale, toRestaurant } from '../database/restaurants.js';
import { suiteApi } from './support/api.js';
import { describeOnEachEngine } from './support/engines.js';
import { createModelWorld, DINER_COUNT, RESTAURANT_COUNT } from './support/modelWorld.js';

const WEIGHTS = {
  create: 4,
  createMany: 4,
  passDays: 5,
  edit: 2,
  delete: 2,
  hide: 2,
  restore: 2,
  approve: 1,
  publish: 2,
  revoke: 1,
  deleteAccount: 1,
};

// Few amounts, and days on either side of each threshold, so that groups form, tie and lapse.
const step = fc.record({
  kind: fc.oneof(
    ...Object.entries(WEIGHTS).map(([kind, weight]) => ({ arbitrary: fc.constant(kind), weight })),
  ),
  place: fc.nat(RESTAURANT_COUNT - 1),
  pick: fc.nat(DINER_COUNT * 3),
  count: fc.constantFrom(2, 4, 6),
  days: fc.constantFrom(1, 1, 6, 7, 30, 89),
  daysAgo: fc.constantFrom(0, 0, 1, 30, 60, 174, 180, 181),
  fees: fc.record({
    serviceChargePct: fc.constantFrom(0, 5, 5.5, 20),
    cardSurchargePct: fc.constantFrom(null, 0, 3),
    tipLowPct: fc.constantFrom(null, 18, 22),
    otherAmount: fc.constantFrom(null, 2, 3),
  }),
  ownerFees: fc.subarray([
    { type: 'service_charge', value: 0 },
    { type: 'other', value: 1, label: 'Bread' },
    { type: 'other', value: 0.5, label: 'Water' },
    { type: 'corkage', value: 20 },
  ]),
});

// Chance alone seldom has four newcomers overturn a larger group, so some runs open with that.
const crowd = (pick, count, serviceChargePct, daysAgo) => ({
  kind: 'createMany',
  place: 0,
  pick,
  count,
  daysAgo,
  fees: { serviceChargePct },
});
const opening = fc.constantFrom(
  [],
  [crowd(0, 5, 5, 30), crowd(5, 4, 20, 0), { kind: 'passDays', days: 7 }],
);

const comparable = ({ score, shield, fees, unverified, arithmetic, evidence }) => ({
  score,
  shield,
  fees,
  unverified,
  arithmetic,
  evidence: { ...evidence, asOf: null },
});

describeOnEachEngine('any run of operations', (engine) => {
  const api = suiteApi(engine);

  it('leaves the stored fees and score equal to a recompute from nothing', async () => {
    const seen = new Set();

    async function check(world, place, { kind }) {
      const expected = world.assessFromNothing(place);
      const [row] = await findRestaurants(api.db, [place.id]);
      if (isStale(row, api.clock.now())) {
        assert.equal(kind, 'passDays');
        seen.add('stale');
      } else {
        assert.deepEqual(comparable(toRestaurant(row)), comparable(expected));
      }
      assert.deepEqual(comparable(await api.detail(place)), comparable(expected));

      if (expected.changedFeeReportIds.length > 0) seen.add('changed fee');
      if (expected.fees.some((fee) => fee.dinersReport !== null)) seen.add('contradicted');
    }

    const steps = fc.array(step, { minLength: 50, maxLength: 50 });
    const property = fc.asyncProperty(opening, steps, async (first, rest) => {
      const world = await createModelWorld(api);
      for (const next of [...first, ...rest]) {
        if (await world.apply(next)) seen.add(next.kind);
        for (const place of world.places) await check(world, place, next);
      }
    });
    await fc.assert(property, { seed: 180, numRuns: 8, endOnFailure: true, unbiased: true });

    const wanted = [...Object.keys(WEIGHTS), 'stale', 'changed fee', 'contradicted'];
    assert.deepEqual([...seen].sort(), wanted.sort());
  });
});
