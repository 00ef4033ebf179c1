import { currencyDecimals } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BillFields from '../estimate/BillFields';
import { useBillForm } from '../estimate/useBillForm';
import AppText from '../kit/AppText';
import Panel from '../kit/Panel';
import CompareRow from './CompareRow';
import { totalFacts } from './rowFacts';

const mostDecimalsFirst = (a, b) => currencyDecimals(b) - currencyDecimals(a);

export default function SharedEstimate({ columns }) {
  const { t } = useTranslation('compare');
  const currencies = [...new Set(columns.map(({ restaurant }) => restaurant.currency))];
  const mixed = currencies.length > 1;
  // The subtotal is read once, so that it is the same number in every column.
  const [currency] = currencies.sort(mostDecimalsFirst);
  const { control, bill, invalid } = useBillForm(currency);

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
