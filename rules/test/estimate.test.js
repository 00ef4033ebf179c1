import assert from 'node:assert/strict';
import { it } from 'node:test';

import { estimateBill, mergeFees } from '../index.js';
import { ownerFee } from './support.js';

const bill = (ownerFees, options, dinerFees = []) =>
  estimateBill({
    fees: mergeFees(ownerFees, dinerFees),
    currency: 'USD',
    subtotal: 100,
    ...options,
  });

const partyAndCard = [
  ownerFee('large_party_gratuity', 18, { partyMin: 6 }),
  ownerFee('card_surcharge', 3),
];

it('adds the gratuity from its party size, and the surcharge by card', () => {
  assert.equal(bill(partyAndCard, { partySize: 6, byCard: true }).total, 121);
  assert.equal(bill(partyAndCard, { partySize: 5, byCard: true }).total, 103);
  assert.equal(bill(partyAndCard, { partySize: 6, byCard: false }).total, 118);
});

it("rounds each line to the currency's smallest unit, and adds the lines", () => {
  const four = [ownerFee('service_charge', 4)];
  assert.equal(bill(four, { subtotal: 47.5 }).total, 49.4);
  assert.equal(bill([ownerFee('service_charge', 5)], { subtotal: 10.1, tipPct: 5 }).total, 11.12);
  assert.equal(bill(four, { subtotal: 2013, currency: 'JPY' }).total, 2094);
  assert.equal(bill(four, { subtotal: 1.01, currency: 'KWD' }).total, 1.05);
  assert.equal(bill([], { subtotal: 2000, currency: 'JPY' }).total, 2000);
});

it('counts each flat fee once, whatever the party size', () => {
  const flat = [ownerFee('other', 2, { label: 'Bread' }), ownerFee('other', 0.5)];
  assert.deepEqual(
    bill(flat, { partySize: 4 }).lines.map(({ kind, amount }) => [kind, amount]),
    [
      ['subtotal', 100],
      ['other', 2],
      ['other', 0.5],
      ['tip', 0],
    ],
  );
});

it('lists corkage, and the unknown fees that could apply, as not included', () => {
  const leftOut = (fees, options) =>
    bill(fees, options).notIncluded.map(({ type, reason }) => `${type} ${reason}`);
  const known = [ownerFee('service_charge', 0), ownerFee('other', 0)];
  assert.deepEqual(leftOut([...known, ownerFee('corkage', 0)]), []);
  assert.deepEqual(leftOut([...known, ownerFee('corkage', 25)], { byCard: true, partySize: 2 }), [
    'card_surcharge unknown',
    'large_party_gratuity unknown',
    'corkage optional',
  ]);
});

it("keeps a line for an owner's 0 only where diners contradict it", () => {
  const zero = [ownerFee('service_charge', 0)];
  assert.equal(bill(zero).lines.length, 2);
  const { lines, total } = bill(zero, {}, [{ type: 'service_charge', value: 3 }]);
  assert.deepEqual([lines[1].dinersReport, lines[1].amount, total], [3, 0, 100]);
});
