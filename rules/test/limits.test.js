import assert from 'node:assert/strict';
import { it } from 'node:test';

import {
  claimSchema,
  estimateSchema,
  likelySlips,
  listingChangesSchema,
  newRestaurantSchema,
  ownerDetailsSchema,
  passwordResetSchema,
  reapplyTimeOf,
  reportSchema,
  signInSchema,
  signUpSchema,
} from '../index.js';

const letters = (count) => 'x'.repeat(count);
const emailOf = (length) => `${letters(length - 12)}@example.com`;
const span = (weekday) => ({ weekday, opens: '11:00', closes: '14:00' });
const fee = (type, value) => ({ type, value });

// For each schema: a valid input, then [field, last value accepted, first value refused].
const EDGES = [
  [
    reportSchema,
    { visitDate: '2027-01-06', otherAmount: 1 },
    [
      ['otherLabel', letters(40), letters(41)],
      ['largePartyMin', 2, 1],
      ['largePartyMin', 50, 51],
      ['largePartyPct', 0, 0.01],
    ],
  ],
  [
    signUpSchema,
    { email: emailOf(20), password: letters(8), displayName: 'D' },
    [
      ['displayName', letters(60), letters(61)],
      ['email', emailOf(254), emailOf(255)],
    ],
  ],
  [signInSchema, { email: emailOf(20) }, [['password', 'x', '']]],
  [
    passwordResetSchema,
    { email: emailOf(20), password: letters(8) },
    [['code', letters(64), letters(65)]],
  ],
  [
    newRestaurantSchema,
    { name: 'N', address: 'A', cuisine: 'C', lat: 0, lng: 0 },
    [
      ['name', letters(120), letters(121)],
      ['cuisine', letters(60), letters(61)],
      ['address', letters(200), letters(201)],
      ['lat', -90, -90.01],
      ['lng', 180, 180.01],
      ['country', 'us', 'usa'],
    ],
  ],
  [listingChangesSchema, {}, [['currency', 'eur', 'euro']]],
  [
    claimSchema,
    { roleTitle: 'R', contactPhone: '5550100', proofNote: 'P' },
    [
      ['roleTitle', letters(60), letters(61)],
      ['proofNote', letters(500), letters(501)],
      ['contactPhone', '5'.repeat(40), '5'.repeat(41)],
    ],
  ],
  [
    estimateSchema,
    { subtotal: 1, partySize: 1, tipPct: 0, byCard: true },
    [
      ['subtotal', 100_000_000, 100_000_000.01],
      ['tipPct', 100, 100.01],
      ['partySize', 1, 0],
    ],
  ],
  [
    ownerDetailsSchema,
    {},
    [
      ['hours', [span(6)], [span(7)]],
      ['hours', Array(6).fill(span(0)), Array(7).fill(span(0))],
      ['fees', Array(10).fill(fee('other', 1)), Array(11).fill(fee('other', 1))],
      ['fees', [fee('large_party_gratuity', 0)], [fee('large_party_gratuity', 0.01)]],
      [
        'fees',
        ...[20, 19.99].map((high) => [fee('tip_prompt_low', 20), fee('tip_prompt_high', high)]),
      ],
    ],
  ],
];

for (const [schema, valid, edges] of EDGES) {
  for (const [field, accepted, refused] of edges) {
    it(`${field} stops at ${JSON.stringify(accepted).slice(0, 50)}`, () => {
      const passes = (value) => schema.safeParse({ ...valid, [field]: value }).success;
      assert.deepEqual([passes(accepted), passes(refused)], [true, false]);
    });
  }
}

for (const [field, from, to] of [
  ['serviceChargePct', 0.5, 25],
  ['cardSurchargePct', 0.5, 6],
  ['tipLowPct', 5, 30],
  ['tipHighPct', 5, 40],
  ['largePartyPct', 5, 30],
]) {
  it(`${field} is a likely slip outside ${from} to ${to}`, () => {
    const asks = (value) => likelySlips({ [field]: value }).includes(field);
    assert.deepEqual([from - 0.01, from, to, to + 0.01].map(asks), [true, false, false, true]);
  });
}

it('only a rejected claim has a wait, of 7 days', () => {
  const reviewedAt = '2027-01-06T10:30:00.000Z';
  assert.equal(reapplyTimeOf({ status: 'rejected', reviewedAt }), '2027-01-13T10:30:00.000Z');
  assert.equal(reapplyTimeOf({ status: 'approved', reviewedAt }), null);
});
