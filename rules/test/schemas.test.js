import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import {
  claimSchema,
  fieldErrors,
  ownerDetailsSchema,
  reportChangesSchema,
  reportSchema,
  signUpSchema,
} from '../index.js';

function problems(schema, input) {
  const { error } = schema.safeParse(input);
  return error ? fieldErrors(error) : {};
}

function checkEach(schema, base, cases) {
  for (const [fields, expected] of cases) {
    it(`${JSON.stringify(fields).slice(0, 90)} gives ${JSON.stringify(expected)}`, () => {
      assert.deepEqual(problems(schema, { ...base, ...fields }), expected);
    });
  }
}

describe('a report', () => {
  const visit = { visitDate: '2027-01-06' };
  checkEach(reportSchema, visit, [
    [{ serviceChargePct: 0 }, {}],
    [{ serviceChargePct: 50, otherAmount: 100_000 }, {}],
    [{ tipLowPct: 25 }, {}],
    [{ tipLowPct: 25, tipHighPct: null }, {}],
    [{ tipLowPct: 20, tipHighPct: 20 }, {}],
    [{ tipLowPct: 25, tipHighPct: 20 }, { tipLowPct: 'tip_order' }],
    [{ note: 'Hello', otherLabel: 'Bag' }, { fees: 'no_amount' }],
    [{ serviceChargePct: 50.01 }, { serviceChargePct: 'percent_range' }],
    [{ cardSurchargePct: -1 }, { cardSurchargePct: 'percent_range' }],
    [{ cardSurchargePct: 3.125 }, { cardSurchargePct: 'too_many_decimals' }],
    [{ cardSurchargePct: '3' }, { cardSurchargePct: 'not_a_number' }],
    [{ otherAmount: 100_000.01 }, { otherAmount: 'amount_range' }],
    [{ largePartyPct: 0 }, {}],
    [{ largePartyPct: 18 }, { largePartyMin: 'required' }],
    [{ largePartyPct: 18, largePartyMin: 1 }, { largePartyMin: 'party_range' }],
    [{ largePartyPct: 18, largePartyMin: 51 }, { largePartyMin: 'party_range' }],
    [{ corkageAmount: 1, note: 'x'.repeat(280) }, {}],
    [{ corkageAmount: 1, note: 'x'.repeat(281) }, { note: 'too_long' }],
    [{ corkageAmount: 1, note: 'Two\nlines 🍜' }, {}],
    [{ corkageAmount: 1, note: 'a\0' }, { note: 'invalid_characters' }],
    [{ corkageAmount: 1, note: '\ud83c' }, { note: 'invalid_characters' }],
    [{ corkageAmount: 1, visitDate: '2027-02-29' }, { visitDate: 'invalid_date' }],
    [{ corkageAmount: 1, visitDate: null }, { visitDate: 'required' }],
  ]);

  it('drops the details of a charge that is not there', () => {
    const details = { ...visit, removable: true, largePartyMin: 6, note: '  ' };
    const kept = ({ removable, largePartyMin, note }) => [removable, largePartyMin, note];
    const withCharges = (pct) =>
      reportSchema.parse({ ...details, serviceChargePct: pct, largePartyPct: pct });
    assert.deepEqual(kept(withCharges(0)), [null, null, null]);
    assert.deepEqual(kept(withCharges(0.01)), [true, 6, null]);
  });

  it('is edited in the named fields alone', () => {
    assert.deepEqual(reportChangesSchema.parse({ tipLowPct: null, status: 'active' }), {
      tipLowPct: null,
    });
  });
});

describe('an account', () => {
  const account = { email: 'diner@example.com', password: '12345678', displayName: 'Diner' };
  checkEach(signUpSchema, account, [
    [{ password: '1234567' }, { password: 'password_length' }],
    [{ password: 'x'.repeat(128) }, {}],
    [{ password: 'x'.repeat(129) }, { password: 'password_length' }],
    [{ email: 'diner@example' }, { email: 'invalid_email' }],
    [
      { email: '', displayName: ' ' },
      { email: 'required', displayName: 'required' },
    ],
  ]);

  it('has an email without case or padding', () => {
    assert.equal(
      signUpSchema.parse({ ...account, email: ' Diner@Example.COM ' }).email,
      account.email,
    );
  });
});

describe('a claim', () => {
  checkEach(claimSchema, { roleTitle: 'Owner', proofNote: 'Call the front desk' }, [
    [{ contactPhone: '+1 (215) 555-0100 ext. 2' }, {}],
    [{ contactPhone: '555.0100' }, {}],
    [{ contactPhone: '555-010' }, { contactPhone: 'invalid_phone' }],
  ]);
});

describe("an owner's details", () => {
  const fee = (type, value, rest) => ({ type, value, ...rest });
  const monday = { weekday: 1, opens: '11:00', closes: '24:00' };
  checkEach(ownerDetailsSchema, {}, [
    [{ fees: [fee('other', 60), fee('other', 1), fee('large_party_gratuity', 0)] }, {}],
    [{ fees: [fee('service_charge', 60)] }, { 'fees.0.value': 'percent_range' }],
    [{ fees: [fee('corkage', 5, { mode: 'percent' })] }, { 'fees.0.mode': 'wrong_mode' }],
    [{ fees: [fee('corkage', 5), fee('corkage', 6)] }, { 'fees.1.type': 'repeated_fee' }],
    [{ fees: [fee('large_party_gratuity', 18)] }, { 'fees.0.partyMin': 'required' }],
    [
      { fees: [fee('tip_prompt_high', 20), fee('tip_prompt_low', 25)] },
      { 'fees.1.value': 'tip_order' },
    ],
    [{ fees: Array(11).fill(fee('other', 1)) }, { fees: 'too_many' }],
    [{ hours: Array(7).fill(monday) }, { hours: 'too_many' }],
    [{ hours: [{ ...monday, opens: '24:00' }] }, { 'hours.0.opens': 'invalid_time' }],
    [{ hours: [{ ...monday, closes: null }] }, { 'hours.0.closes': 'required' }],
    [{ hours: [monday, { weekday: 1, closed: true }] }, { 'hours.1.closed': 'closed_and_open' }],
  ]);

  it('stores midnight as 00:00, and a closed day without times', () => {
    assert.deepEqual(
      ownerDetailsSchema.parse({ hours: [monday, { ...monday, weekday: 2, closed: true }] }),
      {
        hours: [
          { weekday: 1, opens: '11:00', closes: '00:00', closed: false },
          { weekday: 2, opens: null, closes: null, closed: true },
        ],
      },
    );
  });
});
