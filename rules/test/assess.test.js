import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { addDays, feeOf, reportEffects, reportStanding, tipRange } from '../index.js';
import { assess, daysAgo, ownerFee, range, report, service, TODAY } from './support.js';

const twice = (fields) => [report(fields), report(fields)];

describe('owner values', () => {
  const published = (value, dinerValue, details) =>
    assess(twice({ serviceChargePct: dinerValue, ...details }), {
      ownerFees: [ownerFee('service_charge', value)],
    });

  it('override the diners, who show beside them when over 1 point away', () => {
    assert.equal(published(3, 4).fees[0].dinersReport, null);
    const { fees, score } = published(3, 4.01);
    assert.deepEqual([fees[0].source, fees[0].value, fees[0].dinersReport], ['owner', 3, 4.01]);
    assert.equal(score, 85);
  });

  it('pass the no-charge filter at 0 unless diners contradict them', () => {
    assert.equal(published(0, 1).noServiceCharge, true);
    assert.equal(published(0, 3).noServiceCharge, false);
    assert.equal(published(0, 0).noCardSurcharge, false);
  });

  it("keep the diners' details of the same charge only", () => {
    assert.equal(published(4, 4, { removable: true }).fees[0].removable, true);
    assert.equal(published(10, 4, { removable: true }).fees[0].removable, null);
    assert.equal(published(0, 1, { removable: true }).fees[0].removable, null);
  });

  it('leave a blank type to the diners', () => {
    const ownerFees = [ownerFee('service_charge', 0)];
    const { fees } = assess(twice({ cardSurchargePct: 3 }), { ownerFees });
    assert.deepEqual(
      fees.map((fee) => fee.source),
      ['owner', 'diner_consensus'],
    );
  });

  it('score and compare several other fees as their sum', () => {
    const ownerFees = [ownerFee('other', 1.1, { label: 'Bag' }), ownerFee('other', 2.2)];
    const agreeing = assess(twice({ otherAmount: 3 }), { ownerFees });
    const { value, dinersReport, parts } = feeOf(agreeing.fees, 'other');
    assert.deepEqual([agreeing.score, value, dinersReport, parts.length], [67, 3.3, null, 2]);
    const differing = assess(twice({ otherAmount: 1.1 }), { ownerFees });
    assert.equal(feeOf(differing.fees, 'other').dinersReport, 1.1);
  });

  it('make a tip range only in order', () => {
    const rangeWithLow = (value) =>
      tipRange(
        assess(twice({ tipHighPct: 20 }), { ownerFees: [ownerFee('tip_prompt_low', value)] }).fees,
      );
    assert.equal(rangeWithLow(20).high.value, 20);
    assert.equal(rangeWithLow(22), null);
  });
});

describe('evidence', () => {
  it('keeps unverified amounts outside the score, newest first', () => {
    const { unverified, score } = assess([20, 0, 9, 14].map((value, age) => service(value, age)));
    assert.deepEqual([unverified.map(({ value }) => value), score], [[20, 0, 9], null]);
  });

  it('counts an unverified amount as one report, and an owner value as none', () => {
    const { fees, unverified } = assess([service(4)], { ownerFees: [ownerFee('corkage', 9)] });
    assert.deepEqual([unverified[0].reportCount, fees[0].reportCount], [1, 0]);
  });

  it('gives a party size with an unverified gratuity only', () => {
    const { unverified } = assess([service(4, 0, { largePartyPct: 18, largePartyMin: 6 })]);
    assert.deepEqual(
      unverified.map(({ partyMin }) => partyMin),
      [null, 6],
    );
  });

  it('goes stale when dissent stops being recent', () => {
    const votes = [...range(1, 3).map(() => service(5)), service(20), service(20, 30)];
    assert.equal(assess(votes).staleOn, addDays(TODAY, 1));
  });

  it('has no unverified amount for a verified type', () => {
    assert.deepEqual(assess([service(4), service(4), service(20)]).unverified, []);
    assert.deepEqual(
      assess([service(20)], { ownerFees: [ownerFee('service_charge', 4)] }).unverified,
      [],
    );
  });

  it('shows diners of the last 30 days who agree on another amount', () => {
    const recent = (age) =>
      assess([...range(1, 3).map(() => service(5)), service(20, 1), service(20, age)]).evidence
        .recent;
    assert.deepEqual(recent(30), [
      { type: 'service_charge', mode: 'percent', value: 20, reportCount: 2 },
    ]);
    assert.deepEqual(recent(31), []);
  });

  it("does not call votes within the tolerance of the winner's amount dissent", () => {
    const votes = [3, 3, 3, 3.1, 3.1, 3.1, 3.1, 3.6, 3.6].map((value) => service(value));
    assert.deepEqual(assess(votes).evidence.recent, []);
  });

  it('counts the votes of each day, apart by whether they count', () => {
    const { votes } = assess([service(4), service(9), service(4, 40), service(4, 181)]).evidence;
    assert.deepEqual(votes, {
      service_charge: [
        { date: daysAgo(40), counted: 1, uncounted: 0 },
        { date: TODAY, counted: 1, uncounted: 1 },
      ],
    });
  });

  it('goes stale when a vote expires or an account comes of age', () => {
    assert.equal(assess([]).staleOn, null);
    assert.equal(assess([service(5, 180), service(5)]).staleOn, addDays(TODAY, 1));
    assert.equal(assess([service(5, 0, { accountCreatedOn: TODAY })]).staleOn, addDays(TODAY, 7));
  });
});

it('a report that does not count gives one reason: its status, then ownership, then age', () => {
  const standing = (status, ownListing, age) =>
    reportStanding({ status, visitDate: daysAgo(age) }, { ownListing, today: TODAY });
  assert.equal(standing('hidden', true, 181), 'hidden');
  assert.equal(standing('active', true, 181), 'own_listing');
  assert.equal(standing('active', false, 181), 'expired');
  assert.equal(standing('active', false, 180), 'counting');
});

describe('what a report did', () => {
  const mine = { userId: 'me' };
  const newcomers = range(1, 3).map((age) => service(20, age));
  const oldGuard = range(20, 29).map((age) => service(5, age));
  const ownerFees = [ownerFee('service_charge', 4)];

  for (const [effect, own, others, rest] of [
    ['needs_one_more', service(4), []],
    ['needs_one_more', service(4, 0, mine), [service(4, 3, mine)]],
    ['verified', service(4), [service(4.5)]],
    ['verified', service(20), [...oldGuard, ...newcomers]],
    ['confirmed', service(4), [service(4), service(4)]],
    ['confirmed', service(4, 0, mine), [service(4, 3, mine), service(4)]],
    ['confirmed', service(4.5), [service(4), service(4)]],
    ['confirmed', service(5), [service(3.5, 3), service(4, 2), service(4.5, 1)]],
    ['confirmed', service(5), [], { ownerFees }],
    ['differs', service(9), [service(4), service(4)]],
    ['differs', service(9), [service(9)], { ownerFees }],
    ['superseded', service(4, 3, mine), [service(4, 0, mine)]],
    ['expired', service(4, 181), [service(4)]],
    ['needs_one_more', service(4, 180), []],
    ['own_listing', service(4, 0, mine), [service(4)], { ownerId: 'me' }],
    ['inactive', service(4, 0, { status: 'deleted' }), []],
  ]) {
    it(`${effect}, beside ${others.length} others`, () => {
      const input = { reports: [...others, own], today: TODAY, ...rest };
      assert.deepEqual(reportEffects(input, own.id), [{ type: 'service_charge', effect }]);
    });
  }
});
