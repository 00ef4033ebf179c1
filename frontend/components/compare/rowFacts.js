// What a cell says: its `value` (`small` or `faint` where it is no verified figure, and drawn as
// `picture` where there is one), the `notes` under it, and any `dinersReport`.
import {
  CHARGE_TYPES,
  estimateBill,
  feeOf,
  hoursOn,
  openStatus,
  weekdayOf,
} from '@fee-guide/rules';
import i18n from '../../locales';
import { formatMoney } from '../../utils/format';
import { unverifiedOf } from '../estimate/unverifiedOf';
import {
  briefFee,
  coverageText,
  dinersReportText,
  dotted,
  feeAmount,
  feeDetails,
  feeName,
  feeSource,
  unverifiedCharges,
} from '../fees/feeWords';
import { dayHoursLines, openStatusText } from '../hours/hoursWords';
import ShieldBadge, { shieldLabel } from '../kit/ShieldBadge';

const t = i18n.getFixedT(null, 'compare');

export const scoreFacts = ({ score, shield, arithmetic, unverified, currency }) => ({
  picture: <ShieldBadge score={score} shield={shield} />,
  value: score !== null && shieldLabel(t, { score, shield }),
  notes: [
    score === null ? t('common:shield.none') : coverageText(arithmetic, { short: true }),
    ...unverifiedCharges(unverified).map((charge) =>
      t('fees:briefUnverified', { fee: briefFee(charge, currency) }),
    ),
  ],
});

export function feeFacts(restaurant, type) {
  const { fees, currency } = restaurant;
  const verified = feeOf(fees, type);
  if (verified) {
    return {
      value: feeAmount(verified, currency),
      notes: [feeSource(verified), ...feeDetails(verified, currency)],
      dinersReport: dinersReportText(verified, currency),
    };
  }

  const reported = unverifiedOf(restaurant, type);
  if (!reported) return { value: t('fees:notReported'), faint: true, small: true };
  return {
    value: feeAmount(reported, currency),
    faint: true,
    notes: [t('fees:unverified'), ...feeDetails(reported, currency)],
  };
}

const keepTimesWhole = (line) => line.replace(/(\d) /g, '$1\u00a0');

export function hoursFacts({ hours }, clock) {
  const status = openStatus(hours, clock);
  if (status === 'unknown')
    return { value: openStatusText(hours, clock), small: true, faint: true };

  const spans = hoursOn(hours, weekdayOf(clock)).filter((row) => !row.closed);
  return {
    value: t(status === 'closed' && spans.length === 0 ? 'now.closedToday' : `now.${status}`),
    small: true,
    notes: spans.length > 0 ? dayHoursLines(spans, weekdayOf(clock)).map(keepTimesWhole) : [],
  };
}

export function totalFacts({ fees, currency }, bill) {
  const { lines, total, notIncluded } = estimateBill({ fees, currency, ...bill });
  const leftOut = notIncluded.map(({ type }) => feeName(type).toLowerCase());
  const contradicted = lines
    .filter((line) => line.dinersReport !== null)
    .map(({ kind }) => dotted(feeName(kind), dinersReportText(feeOf(fees, kind), currency)));

  // With no charge verified the total must not pass for the lowest bill.
  const bare = !CHARGE_TYPES.some((type) => feeOf(fees, type));

  return {
    value: formatMoney(total, currency),
    faint: bare,
    notes: [
      bare && t('noChargeVerified'),
      leftOut.length > 0 && t('notIncluded', { fees: leftOut.join(', ') }),
    ].filter(Boolean),
    dinersReport: contradicted.join('\n'),
  };
}
