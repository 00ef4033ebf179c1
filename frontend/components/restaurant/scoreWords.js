import { feeOf, percentOfSubtotal, SCORING, sumAmounts } from '@fee-guide/rules';
import i18n from '../../locales';
import { formatMoney, formatNumber, formatPercent } from '../../utils/format';
import { coverageText, unverifiedCharges } from '../fees/feeWords';

const t = i18n.getFixedT(null, 'restaurant', 'score');

const shortMoney = (value, currency) => formatMoney(value, currency, { short: true });

export function headline({ score, arithmetic, fees, currency }) {
  if (score === null) return i18n.t('shield.none');
  if (arithmetic.noAddedFees) return i18n.t('fees:noAddedFees');

  // A flat fee is a percentage only of some bill, so the headline then names that bill.
  return t(feeOf(fees, 'other')?.value > 0 ? 'addedTo' : 'added', {
    percent: formatPercent(arithmetic.addedPct),
    subtotal: shortMoney(SCORING.referenceSubtotal, currency),
  });
}

/** How much of the score is verified, and how many charges wait outside it. */
export function coverageLine({ score, arithmetic, unverified }) {
  const coverage = coverageText(arithmetic);
  const count = unverifiedCharges(unverified).length;
  if (count === 0) return coverage;
  return t(score === null ? 'chargesReported' : 'moreReported', { coverage, count });
}

export function disagreementLine({ fees }) {
  const count = fees.filter(
    (fee) => SCORING.scoredTypes.includes(fee.type) && fee.dinersReport !== null,
  ).length;
  return count > 0 ? t('contradicted', { count }) : null;
}

export function lineLabel({ kind, value }, currency) {
  if (value === null) return t(`line.${kind}`);
  return t(`line.${kind}`, {
    ...SCORING,
    percent: formatPercent(value),
    money: shortMoney(value, currency),
    share: formatPercent(percentOfSubtotal(value, SCORING.referenceSubtotal)),
    subtotal: shortMoney(SCORING.referenceSubtotal, currency),
    over: formatNumber(sumAmounts([value, -SCORING.tipThreshold])),
  });
}

export function linePoints({ kind, points }) {
  if (kind === 'start') return formatNumber(points);
  return `${points < 0 ? '−' : '+'}${formatNumber(Math.abs(points))}`;
}
