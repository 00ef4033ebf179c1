import assert from 'node:assert/strict';
import { it } from 'node:test';

import fc from 'fast-check';

import { findWinner } from '../consensus.js';
import { addDays, FEE_TYPES, scoreFees, sumAmounts } from '../index.js';
import { liveReports, votesFor } from '../votes.js';
import { assess, daysAgo, TODAY } from './support.js';

fc.configureGlobal({ seed: 20270106, numRuns: 300 });

const amount = fc.option(fc.constantFrom(0, 0.5, 3, 3.25, 3.5, 3.51, 3.9, 4.4, 5, 18, 20));

const reportsBy = (diners) =>
  fc
    .uniqueArray(
      fc.record({
        diner: fc.integer({ min: 1, max: diners }),
        age: fc.oneof(fc.nat(8), fc.nat(200)),
        status: fc.constantFrom('active', 'active', 'active', 'active', 'hidden', 'deleted'),
        serviceChargePct: amount,
        otherAmount: amount,
        otherLabel: fc.constantFrom(null, 'Bag', 'bag', 'Bread'),
        removable: fc.constantFrom(null, true, false),
      }),
      { selector: ({ diner, age }) => `${diner}/${age}`, maxLength: 50, size: 'max' },
    )
    .map((reports) =>
      reports.map(({ diner, age, ...fields }) => ({
        ...fields,
        id: `${diner}/${age}`,
        userId: `diner-${diner}`,
        visitDate: daysAgo(age),
        filedOn: daysAgo(age),
        accountCreatedOn: daysAgo(diner % 5 === 0 ? diner / 5 : 400),
      })),
    );

it('gives the same result whatever the order of the reports', () => {
  const twoOrders = reportsBy(40).chain((reports) =>
    fc.tuple(fc.constant(reports), fc.shuffledSubarray(reports, { minLength: reports.length })),
  );
  fc.assert(fc.property(twoOrders, ([a, b]) => assert.deepEqual(assess(a), assess(b))));
});

it('picks winners whose members are different diners who all agree', () => {
  let winners = 0;
  fc.assert(
    fc.property(reportsBy(40), (reports) => {
      const live = liveReports({ reports, today: TODAY });
      for (const [field, mode, tolerance] of [
        ['serviceChargePct', 'percent', 0.5],
        ['otherAmount', 'flat', 1],
      ]) {
        const winner = findWinner(votesFor(live, field), mode);
        if (!winner) continue;
        winners += 1;
        const members = winner.votes.map((vote) => vote.report);
        const [low, high] = [Math.min, Math.max].map((end) => end(...members.map((r) => r[field])));
        assert.ok(sumAmounts([high, -low]) <= tolerance);
        assert.ok(low <= winner.value && winner.value <= high);
        assert.equal(new Set(members.map((r) => r.userId)).size, members.length);
        assert.ok(members.length >= 2);
      }
    }),
  );
  assert.ok(winners > 100);
});

it('never lets one diner verify anything', () => {
  fc.assert(
    fc.property(reportsBy(1), (reports) => {
      const { fees, score, shield } = assess(reports);
      assert.deepEqual({ fees, score, shield }, { fees: [], score: null, shield: 'none' });
    }),
  );
});

it('changes nothing on any day before staleOn', () => {
  const on = (reports, today) => {
    const { evidence, ...rest } = assess(reports, { today });
    return { ...rest, evidence: { ...evidence, asOf: null } };
  };
  fc.assert(
    fc.property(reportsBy(25), fc.nat(190), (reports, days) => {
      const from = addDays(TODAY, days % 2 === 0 ? 0 : days);
      const first = on(reports, from);
      const lastDay = first.staleOn ? addDays(first.staleOn, -1) : addDays(from, 400);
      assert.ok(lastDay >= from);
      assert.deepEqual(on(reports, lastDay), first);
    }),
  );
});

it('gives arithmetic that adds up to the score', () => {
  const fee = fc.record({
    type: fc.constantFrom(...FEE_TYPES.map(({ type }) => type)),
    value: fc.oneof(fc.nat(600), fc.nat(5000)).map((hundredths) => hundredths / 100),
  });
  fc.assert(
    fc.property(fc.uniqueArray(fee, { selector: ({ type }) => type }), (fees) => {
      const { score, arithmetic } = scoreFees(fees);
      assert.equal(sumAmounts(arithmetic.lines.map((line) => line.points)), score ?? 0);
      assert.ok(score === null || (Number.isInteger(score) && score >= 0 && score <= 100));
    }),
  );
});
