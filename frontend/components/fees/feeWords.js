import { CHARGE_TYPES, SCORING } from '@fee-guide/rules';
import i18n from '../../locales';
import { formatDay, formatMoney, formatNumber, formatPercent } from '../../utils/format';

const t = i18n.getFixedT(null, 'fees');

export const dotted = (...phrases) => phrases.filter(Boolean).join(' · ');

/** Takes a fee type, or 'tip_prompt' for the two presets together. */
export const feeName = (type) => t(`name.${type}`);

const figure = ({ mode, value }, currency, options) =>
  mode === 'percent' ? formatPercent(value) : formatMoney(value, currency, options);

/** "4%", "$2.00" or "None". With `short`, "$2". */
export const feeAmount = (fee, currency, options) =>
  fee.value === 0 ? t('none') : figure(fee, currency, options);

/** "20–25%", for the `low` and `high` presets. */
export function tipRangeAmount({ low, high }) {
  if (low.value === high.value) return feeAmount(low);
  return t('range', { low: formatNumber(low.value), high: formatPercent(high.value) });
}

/** "Service 4%", "$2 fee" or "Card 0%". */
export const briefFigure = (fee, currency) =>
  t(`brief.${fee.type}`, { amount: figure(fee, currency, { short: true }) });

/** The same, but 0 reads as "No card surcharge". */
export const briefFee = (fee, currency) =>
  fee.value === 0 ? t(`briefNone.${fee.type}`) : briefFigure(fee, currency);

/** "Owner-verified" or "Diner-reported ×6". */
export const feeSource = (fee) => t(`source.${fee.source}`, { reports: fee.reportCount });

/** "Diner-reported ×6 · confirmed 2 Jan". */
export function feeProvenance(fee) {
  // Diners confirm by a visit, and its date is the same in every time zone.
  const confirmed = fee.source === 'owner' ? fee.confirmedAt : fee.confirmedAt.slice(0, 10);
  return t('confirmed', { source: feeSource(fee), day: formatDay(confirmed) });
}

/** What is known of a fee beyond its amount, one phrase each. */
export function feeDetails(fee, currency) {
  const { label, parts = [], partyMin, serviceKind, replacesTip, removable } = fee;
  const partText = (part) => dotted(part.label ?? feeName(part.type), feeAmount(part, currency));
  return [
    label,
    ...parts.map(partText),
    partyMin && t('partyMin', { guests: partyMin }),
    serviceKind && t(`serviceKind.${serviceKind}`),
    typeof replacesTip === 'boolean' && t(`replacesTip.${replacesTip}`),
    typeof removable === 'boolean' && t(`removable.${removable}`),
  ].filter(Boolean);
}

/** "Diners report 3%" where diners contradict an owner's fee, and otherwise null. */
export function dinersReportText({ mode, dinersReport: value }, currency) {
  if (value === null) return null;
  if (value === 0) return t('dinersReportNone');
  return t('dinersReport', { amount: feeAmount({ mode, value }, currency) });
}

/** "2 recent diners report 20%". */
export const recentDinersText = (recent, currency) =>
  t(recent.value === 0 ? 'recentDinersNone' : 'recentDiners', {
    diners: recent.reportCount,
    amount: feeAmount(recent, currency),
  });

/** "3 of 4 fees verified". With `short`, "3 of 4 verified". */
export const coverageText = ({ verifiedCount }, { short = false } = {}) =>
  t(short ? 'briefCoverage' : 'coverage', {
    verified: verifiedCount,
    scored: SCORING.scoredTypes.length,
  });

/** For each charge that nobody has verified, the newest report of an amount above 0. */
export const unverifiedCharges = (unverified) =>
  CHARGE_TYPES.flatMap(
    (type) => unverified.find((amount) => amount.type === type && amount.value > 0) ?? [],
  );
