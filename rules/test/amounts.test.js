import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { likelySlips, parseAmount, percentOfSubtotal, sumAmounts } from '../index.js';

describe('typed amounts', () => {
  const cases = {
    percentage: [
      ['3,5', 3.5],
      ['3.5 %', 3.5],
      ['.5', 0.5],
      [',5', 0.5],
      ['18.', 18],
      ['%18', 18],
      ['3.500', 3.5],
      ['３．５％', 3.5],
      ['4 Percent', 4],
      [' ', null],
      ['3.125', 'too_many_decimals'],
      ['-3', 'negative'],
      ['$3', 'percent_expected'],
      ['3 5', 'not_a_number'],
      ['3-5', 'not_a_number'],
      ['1e2', 'not_a_number'],
      ['3..5', 'not_a_number'],
      ['%', 'not_a_number'],
      ['three', 'not_a_number'],
    ],
    USD: [
      ['100', 100],
      ['$1,250.00', 1250],
      ['1,250', 1250],
      ['US$ 2,5', 2.5],
      ['$.50', 0.5],
      ['2 usd', 2],
      ['1,234,567', 1234567],
      ['1.250', 'ambiguous_separator'],
      ['0,125', 'too_many_decimals'],
      ['3%', 'money_expected'],
      ['2 eur', 'not_a_number'],
      ['50¢', 'not_a_number'],
      ['1,25,0', 'not_a_number'],
      ['$-2', 'negative'],
    ],
    EUR: [
      ['1.250,50 €', 1250.5],
      ['1\u202f250,5', 1250.5],
    ],
    CHF: [
      ["1'250.50", 1250.5],
      ['Fr. 12.50', 12.5],
    ],
    DKK: [['kr.50', 50]],
    INR: [['₹1,25,000', 125000]],
    JPY: [
      ['2000', 2000],
      ['¥2,000', 2000],
      ['2.000円', 2000],
    ],
    KWD: [['1,250', 'ambiguous_separator']],
  };
  for (const [unit, examples] of Object.entries(cases)) {
    const options = unit === 'percentage' ? {} : { currency: unit };
    for (const [typed, result] of examples) {
      it(`${unit}: "${typed}" is ${result}`, () => {
        const expected = typeof result === 'string' ? { error: result } : { value: result };
        assert.deepEqual(parseAmount(typed, options), expected);
      });
    }
  }
});

it('adds amounts without floating-point dust', () => {
  assert.equal(sumAmounts([0.1, 0.2]), 0.3);
  assert.equal(sumAmounts([18, 4]), 22);
});

it('works a percentage out from a receipt, with halves up', () => {
  assert.equal(percentOfSubtotal(3.4, 85), 4);
  assert.equal(percentOfSubtotal(1, 32), 3.13);
  assert.equal(percentOfSubtotal(0.5, 0.5), 100);
  assert.equal(percentOfSubtotal(1, 0), null);
});

it('asks about unusual percentages, and never about None or off', () => {
  assert.deepEqual(likelySlips({ cardSurchargePct: 30, serviceChargePct: 0.18, tipLowPct: 20 }), [
    'serviceChargePct',
    'cardSurchargePct',
  ]);
  assert.deepEqual(
    likelySlips({ serviceChargePct: 25, cardSurchargePct: 0.5, tipLowPct: 0, tipHighPct: null }),
    [],
  );
});
