import { feeOf } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney, formatPercent } from '../../utils/format';
import DinersReport from '../fees/DinersReport';
import { feeName } from '../fees/feeWords';
import AppText from '../kit/AppText';
import Divider from '../kit/Divider';
import BillLine from './BillLine';

const DINERS_OWN = ['subtotal', 'tip'];

export default function BillBreakdown({ restaurant: { fees, currency }, estimate }) {
  const { t } = useTranslation('estimate');
  const kinds = [...new Set(estimate.lines.map((line) => line.kind))];

  function nameOf({ kind, label, rate }) {
    const name = label ?? (DINERS_OWN.includes(kind) ? t(kind) : feeName(kind));
    return rate === null ? name : t('withRate', { name, rate: formatPercent(rate) });
  }

  return (
    <>
      {kinds.map((kind) => (
        // An owner's several other fees are one kind, and diners report on their sum.
        <View key={kind} className="gap-1">
          {estimate.lines
            .filter((line) => line.kind === kind)
            .map((line, index) => (
              <BillLine
                key={index}
                name={nameOf(line)}
                amount={formatMoney(line.amount, currency)}
              />
            ))}
          {feeOf(fees, kind)?.replacesTip && (
            <AppText variant="small" tone="muted">
              {t('fees:replacesTip.true')}
            </AppText>
          )}
          <DinersReport fee={feeOf(fees, kind)} currency={currency} />
        </View>
      ))}
      <Divider />
      <BillLine
        variant="figure"
        name={t('total')}
        amount={formatMoney(estimate.total, currency)}
        aria-live="polite"
      />
      <AppText variant="small" tone="muted">
        {t('basis')}
      </AppText>
    </>
  );
}
