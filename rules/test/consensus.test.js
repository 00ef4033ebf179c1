import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { assess, daysAgo, outcome, range, report, service, TODAY } from './support.js';

const onOneDay = (...values) => values.map((value) => service(value));
const each = (value, ages, fields) => ages.map((age) => service(value, age, fields));
const tenOfFive = () => each(5, range(20, 29));

describe('worked examples', () => {
  const examples = [
    ['a single vote', onOneDay(20), 'none'],
    ['votes exactly half a point apart', onOneDay(3.9, 4.4), '4.15 ×2'],
    ['votes just over half a point apart', onOneDay(3, 3.51), 'none'],
    ['a median that ends in a half', onOneDay(3, 3.25), '3.13 ×2'],
    ['the largest of overlapping groups', onOneDay(1, 3, 3.4, 3.6, 3.7), '3.6 ×3'],
    ['an outlier', onOneDay(3, 3, 30), '3 ×2'],
    ['a chain of near votes', onOneDay(3, 3.5, 4), '3.25 ×2'],
    ['a tie on one day', onOneDay(3, 3, 0, 0), '0 ×2'],
    ['a tie with a newer visit', [...each(3, [30, 20]), ...each(5, [9, 1])], '5 ×2'],
    ['a visit 180 days ago', each(5, [180, 0]), '5 ×2'],
    ['a visit 181 days ago', each(5, [181, 0]), 'none'],
    ['three newcomers', [...tenOfFive(), ...each(20, range(1, 3))], '5 ×10'],
    ['four newcomers', [...tenOfFive(), ...each(20, range(1, 4))], '20 ×4'],
    [
      'four newcomers, and the old amount seen since',
      [...tenOfFive(), ...each(20, range(1, 4)), service(5)],
      '5 ×11',
    ],
    [
      'four accounts made today',
      [...tenOfFive(), ...each(20, [0, 0, 0, 0], { accountCreatedOn: TODAY })],
      '5 ×10',
    ],
    [
      'a fee that changed twice',
      [...each(5, Array(10).fill(100)), ...each(10, Array(5).fill(60)), ...each(20, [3, 3, 3, 3])],
      '20 ×4',
    ],
  ];
  for (const [name, reports, expected] of examples) {
    it(`${name} gives ${expected}`, () => assert.equal(outcome(reports), expected));
  }

  it('flat fees agree within one currency unit', () => {
    const other = (...amounts) => amounts.map((otherAmount) => report({ otherAmount }));
    assert.equal(outcome(other(2, 3), { type: 'other' }), '2.5 ×2');
    assert.equal(outcome(other(2, 3.01), { type: 'other' }), 'none');
  });
});

describe('who votes', () => {
  it("takes a diner's latest visit that gives the fee", () => {
    const regular = { userId: 'regular' };
    const visits = [service(9, 20, regular), service(4, 10, regular), service(null, 1, regular)];
    assert.equal(outcome([...visits, service(4)]), '4 ×2');
    assert.equal(outcome([...visits, service(9)]), 'none');
  });

  it('never reads a row that is off as 0', () => {
    assert.equal(outcome(onOneDay(null, null, 0)), 'none');
  });

  it("leaves out hidden and deleted reports, and the owner's", () => {
    const pair = (fields) => [service(4), service(4, 0, fields)];
    assert.equal(outcome(pair({ status: 'hidden' })), 'none');
    assert.equal(outcome(pair({ status: 'deleted' })), 'none');
    assert.equal(outcome(pair({ userId: 'owner' }), { ownerId: 'owner' }), 'none');
  });

  it('counts a new account at once, and a visit that is tomorrow in UTC', () => {
    assert.equal(outcome(each(4, [0, -1], { accountCreatedOn: TODAY })), '4 ×2');
  });

  it("dates a fee by its winner's newest visit", () => {
    const [fee] = assess([...each(4, [9, 3]), service(18)]).fees;
    assert.equal(fee.confirmedAt, `${daysAgo(3)}T00:00:00.000Z`);
    assert.equal(fee.source, 'diner_consensus');
  });
});

describe('a changed fee', () => {
  const challenge = (fields) => [...tenOfFive(), ...each(20, [1, 2, 3]), service(20, 4, fields)];

  it('needs accounts that are 7 days old', () => {
    assert.equal(outcome(challenge({ accountCreatedOn: daysAgo(7) })), '20 ×4');
    assert.equal(outcome(challenge({ accountCreatedOn: daysAgo(6) })), '5 ×10');
  });

  for (const [status, age] of [
    ['deleted', 25],
    ['hidden', 25],
    ['active', 300],
  ]) {
    it(`does not count a diner with a ${status} report of ${age} days ago as a newcomer`, () => {
      const earlier = service(5, age, { userId: 'regular', status });
      assert.equal(outcome([...challenge({ userId: 'regular' }), earlier]), '5 ×10');
    });
  }

  it('does not make a diner newer when their visit date is edited forward', () => {
    assert.equal(outcome(challenge({ filedOn: daysAgo(25) })), '5 ×10');
  });

  it("counts a sighting of the old amount on the first newcomer's own day", () => {
    assert.equal(outcome([...challenge(), service(5, 4)]), '5 ×11');
    assert.equal(outcome([...challenge(), service(5, 5)]), '20 ×4');
  });

  it('lets five newcomers outweigh one sighting', () => {
    assert.equal(outcome([...tenOfFive(), ...each(20, range(1, 5)), service(5)]), '20 ×5');
  });

  it('ends where two groups would each displace the other', () => {
    const changedAndBack = [
      ...each(5, Array(30).fill(100)),
      ...each(20, Array(17).fill(50)),
      ...each(5, range(1, 4)),
    ];
    assert.equal(outcome(changedAndBack), '20 ×17');
    assert.equal(outcome([...changedAndBack, service(5)]), '5 ×35');
  });

  it("names the new group's reports for a moderator, and none after a plain win", () => {
    const newcomers = each(20, range(1, 4));
    assert.deepEqual(
      assess([...tenOfFive(), ...newcomers]).changedFeeReportIds,
      newcomers.map(({ id }) => id).sort(),
    );
    assert.deepEqual(assess(newcomers).changedFeeReportIds, []);
  });
});

describe('agreed details', () => {
  const feeFrom = (base, field, answers) =>
    assess(answers.map((answer) => report({ ...base, [field]: answer }))).fees[0];
  const removable = (...answers) =>
    feeFrom({ serviceChargePct: 4 }, 'removable', answers).removable;
  const label = (...answers) => feeFrom({ otherAmount: 2 }, 'otherLabel', answers).label;

  it('need two votes, and more than any alternative', () => {
    assert.equal(removable(true, null), null);
    assert.equal(removable(true, true, null, null, null), true);
    assert.equal(removable(true, true, false, false), null);
    assert.equal(removable(true, false, false), false);
  });

  it('belong to any charge above 0, and to no other', () => {
    const kindOf = (...values) =>
      assess(values.map((value) => service(value, 0, { serviceKind: 'health' }))).fees[0]
        .serviceKind;
    assert.equal(kindOf(0.01, 0.01), 'health');
    assert.equal(kindOf(0, 0, 0, 0.5, 0.5), null);
  });

  it('come from the winner alone', () => {
    const outliers = each(18, [0, 0], { serviceKind: 'health' });
    assert.equal(assess([...each(4, [0, 0, 0]), ...outliers]).fees[0].serviceKind, null);
  });

  it('match labels whatever their case and spacing', () => {
    assert.equal(label('Bag fee', 'bag  FEE', 'Bag fee', 'Bread', 'Bread'), 'Bag fee');
    assert.equal(label('Take out', 'takeout'), 'Take out');
    assert.equal(label('Bag fee', 'Bread'), null);
  });

  it('take the commonest party size, the lower on a tie', () => {
    const size = (...sizes) => feeFrom({ largePartyPct: 18 }, 'largePartyMin', sizes).partyMin;
    assert.equal(size(8, 6, 8), 8);
    assert.equal(size(10, 8), 8);
  });
});
