import { feeOf, isVerifiedNone } from './fees.js';
import { CHARGE_TYPES, FEE_TYPES } from './feeTypes.js';
import { divideRounded, fromHundredths, toHundredths } from './hundredths.js';

export const SCORING = {
  start: 100,
  pointsPerPercent: 5,
  referenceSubtotal: 50,
  tipThreshold: 18,
  pointsPerTipPercent: 2,
  scoredTypes: FEE_TYPES.filter((fee) => fee.scored).map((fee) => fee.type),
};

export const SHIELD_BANDS = [
  { shield: 'gold', from: 90, to: 100 },
  { shield: 'green', from: 70, to: 89 },
  { shield: 'yellow', from: 40, to: 69 },
  { shield: 'red', from: 0, to: 39 },
];

export const SHIELDS = [...SHIELD_BANDS.map((band) => band.shield), 'none'];

export const shieldFor = (score) =>
  score === null ? 'none' : SHIELD_BANDS.find((band) => score >= band.from).shield;

/** The score of a set of verified fees. The `points` of its lines add up to it. */
export function scoreFees(fees) {
  const verifiedCount = SCORING.scoredTypes.filter((type) => feeOf(fees, type)).length;
  const valueOf = (type) => feeOf(fees, type)?.value ?? 0;
  const service = toHundredths(valueOf('service_charge'));
  const card = toHundredths(valueOf('card_surcharge'));
  const other = (toHundredths(valueOf('other')) * 100) / SCORING.referenceSubtotal;
  const tipOver = Math.max(0, toHundredths(valueOf('tip_prompt_low') - SCORING.tipThreshold));

  const terms = [
    ['start', toHundredths(SCORING.start)],
    ['service_charge', -service * SCORING.pointsPerPercent],
    ['card_surcharge', -card * SCORING.pointsPerPercent],
    ['other', -other * SCORING.pointsPerPercent],
    ['tip_prompt_low', -tipOver * SCORING.pointsPerTipPercent],
  ];
  const exact = terms.reduce((sum, [, hundredths]) => sum + hundredths, 0);
  const rounded = Math.max(0, divideRounded(exact, 100));
  const lines = [...terms, [exact < 0 ? 'floor' : 'rounding', toHundredths(rounded) - exact]]
    .filter(([, hundredths]) => hundredths !== 0)
    .map(([kind, hundredths]) => ({
      kind,
      value: feeOf(fees, kind)?.value ?? null,
      points: fromHundredths(hundredths),
    }));

  const score = verifiedCount > 0 ? rounded : null;
  return {
    score,
    shield: shieldFor(score),
    arithmetic: {
      verifiedCount,
      addedPct: fromHundredths(service + card + other),
      noAddedFees: CHARGE_TYPES.every((type) => isVerifiedNone(fees, type)),
      lines: score === null ? [] : lines,
    },
  };
}
