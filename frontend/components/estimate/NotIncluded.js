import { feeOf } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DinersReport from '../fees/DinersReport';
import { feeAmount, feeName } from '../fees/feeWords';
import Panel from '../kit/Panel';
import BillLine from './BillLine';
import { unverifiedOf } from './unverifiedOf';

/** The fees that an estimate leaves out, each with what is known of it. */
export default function NotIncluded({ restaurant, estimate }) {
  const { t } = useTranslation('estimate');
  const { fees, currency } = restaurant;
  if (estimate.notIncluded.length === 0) return null;

  function whatIsKnown(type) {
    const verified = feeOf(fees, type);
    const reported = unverifiedOf(restaurant, type);
    if (verified?.value > 0) return t('ifYouBring', { amount: feeAmount(verified, currency) });
    if (verified) return feeAmount(verified, currency);
    if (reported) return t('unverified', { amount: feeAmount(reported, currency) });
    return t('fees:notReported');
  }

  return (
    <Panel icon="info" title={t('notIncluded')}>
      {estimate.notIncluded.map(({ type }) => (
        <View key={type} className="gap-1">
          <BillLine name={feeName(type)} amount={whatIsKnown(type)} tone="muted" />
          <DinersReport fee={feeOf(fees, type)} currency={currency} />
        </View>
      ))}
    </Panel>
  );
}
