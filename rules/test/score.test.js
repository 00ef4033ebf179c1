import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { mergeFees, scoreFees, SHIELD_BANDS, shieldFor } from '../index.js';
import { ownerFee } from './support.js';

const scored = (values) =>
  scoreFees(
    mergeFees(
      Object.entries(values).map(([type, value]) => ownerFee(type, value)),
      [],
    ),
  );
const lines = (values) => scored(values).arithmetic.lines.map(({ kind, points }) => [kind, points]);

describe('the score', () => {
  for (const [values, score, shield] of [
    [{ service_charge: 20 }, 0, 'red'],
    [{ card_surcharge: 3, tip_prompt_low: 18 }, 85, 'green'],
    [{ card_surcharge: 0, tip_prompt_low: 18 }, 100, 'gold'],
    [{ service_charge: 7.2, card_surcharge: 4.9 }, 40, 'yellow'],
    [{ service_charge: 4, tip_prompt_low: 20, tip_prompt_high: 30 }, 76, 'green'],
    [{ tip_prompt_low: 10 }, 100, 'gold'],
    [{ other: 2 }, 80, 'green'],
    [{ service_charge: 0.1, card_surcharge: 0.1 }, 99, 'gold'],
    [{ corkage: 0, large_party_gratuity: 18, tip_prompt_high: 25 }, null, 'none'],
    [{}, null, 'none'],
  ]) {
    it(`of ${JSON.stringify(values)} is ${score}, ${shield}`, () => {
      const result = scored(values);
      assert.deepEqual([result.score, result.shield], [score, shield]);
    });
  }

  it('has bands that meet', () => {
    assert.deepEqual(
      SHIELD_BANDS.map(({ to }) => to),
      [100, 89, 69, 39],
    );
  });

  it('has a shield on each side of every boundary', () => {
    assert.deepEqual([100, 90, 89, 70, 69, 40, 39, 0].map(shieldFor), [
      ...['gold', 'gold', 'green', 'green'],
      ...['yellow', 'yellow', 'red', 'red'],
    ]);
  });
});

describe('the arithmetic', () => {
  it('lists what costs points, and the rounding', () => {
    assert.deepEqual(lines({ service_charge: 3.5, card_surcharge: 0, tip_prompt_low: 20 }), [
      ['start', 100],
      ['service_charge', -17.5],
      ['tip_prompt_low', -4],
      ['rounding', 0.5],
    ]);
  });

  it('shows the floor at 0', () => {
    assert.deepEqual(lines({ service_charge: 22 }), [
      ['start', 100],
      ['service_charge', -110],
      ['floor', 10],
    ]);
  });

  it('counts flat fees against a subtotal of 50, and only the four scored types', () => {
    const { arithmetic } = scored({ service_charge: 3, other: 1.5, corkage: 25 });
    assert.deepEqual([arithmetic.addedPct, arithmetic.verifiedCount], [6, 2]);
  });

  it('says "no added fees" only with all three charges verified at 0', () => {
    const none = { service_charge: 0, card_surcharge: 0 };
    assert.equal(scored(none).arithmetic.noAddedFees, false);
    assert.equal(scored({ ...none, other: 0 }).arithmetic.noAddedFees, true);
  });
});
