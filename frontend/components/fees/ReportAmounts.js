import { FEE_TYPES } from '@fee-guide/rules';
import i18n from '../../locales';
import { briefFee, dotted, feeDetails, tipRangeAmount } from './feeWords';
import TagList from './TagList';

const t = i18n.getFixedT(null, 'fees');

function presetsText(low, high) {
  if (high.value === 0) return t('briefNone.tip_prompt');
  return t('briefTipRange', { amount: tipRangeAmount({ low, high }) });
}

/** What one report says, a phrase for each fee and detail. */
export function reportPhrases(report, currency) {
  const given = FEE_TYPES.map(({ type, mode, field }) => ({
    type,
    mode,
    value: report[field] ?? null,
  })).filter(({ value }) => value !== null);
  const [low, high] = given.filter(({ type }) => type.startsWith('tip_prompt'));

  const qualified = (fee, details) =>
    dotted(briefFee(fee, currency), ...(fee.value > 0 ? feeDetails(details) : []));

  return given.flatMap((fee) => {
    if (high && fee === low) return presetsText(low, high);
    if (fee === high) return [];
    switch (fee.type) {
      case 'service_charge':
        return [briefFee(fee, currency), ...feeDetails(report)];
      case 'other':
        return qualified(fee, { label: report.otherLabel });
      case 'large_party_gratuity':
        return qualified(fee, { partyMin: report.largePartyMin });
      default:
        return briefFee(fee, currency);
    }
  });
}

export default function ReportAmounts({ report, currency }) {
  return <TagList tags={reportPhrases(report, currency)} />;
}
