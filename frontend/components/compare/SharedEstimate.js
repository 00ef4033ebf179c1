import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BillFields from '../estimate/BillFields';
import { useTypedBill } from '../estimate/useBillForm';
import AppText from '../kit/AppText';
import Panel from '../kit/Panel';
import CompareRow from './CompareRow';
import { totalFacts } from './rowFacts';

export default function SharedEstimate({ columns, billForm }) {
  const { t } = useTranslation('compare');
  const { control, currency } = billForm;
  const { bill, invalid } = useTypedBill(billForm);
  const mixed = columns.some(({ restaurant }) => restaurant.currency !== currency);

  return (
    <Panel flush icon="log" title={t('estimate')}>
      <View className="gap-3 p-3.5">
        <BillFields control={control} currency={mixed ? undefined : currency} />
        {mixed && (
          <AppText variant="small" tone="muted">
            {t('mixedCurrencies')}
          </AppText>
        )}
        {!bill && (
          <AppText tone="muted">{t(invalid ? 'estimate:checkEntries' : 'noTotal')}</AppText>
        )}
      </View>
      {bill && (
        <CompareRow
          columns={columns}
          title={t('total')}
          factsOf={(restaurant) => totalFacts(restaurant, bill)}
        />
      )}
    </Panel>
  );
}
