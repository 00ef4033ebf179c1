import { estimateBill } from '@fee-guide/rules';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRestaurant } from '../../api/restaurants';
import AppText from '../kit/AppText';
import Page from '../kit/Page';
import Panel from '../kit/Panel';
import RestaurantState from '../restaurant/RestaurantState';
import BillBreakdown from './BillBreakdown';
import BillFields from './BillFields';
import NotIncluded from './NotIncluded';
import { useBillForm, useTypedBill } from './useBillForm';

function Calculator({ restaurant }) {
  const { t } = useTranslation('estimate');
  const { name, fees, currency } = restaurant;
  const form = useBillForm(currency);
  const { bill, invalid } = useTypedBill(form);
  const estimate = bill && estimateBill({ fees, currency, ...bill });

  return (
    <>
      <AppText variant="label">{name}</AppText>
      <Panel icon="pencil" title={t('bill')}>
        <BillFields control={form.control} currency={currency} />
      </Panel>
      <Panel icon="log" title={t('estimate')}>
        {estimate ? (
          <BillBreakdown restaurant={restaurant} estimate={estimate} />
        ) : (
          <AppText tone="muted">{t(invalid ? 'checkEntries' : 'noTotal')}</AppText>
        )}
      </Panel>
      {estimate && <NotIncluded restaurant={restaurant} estimate={estimate} />}
    </>
  );
}

export default function EstimatePage() {
  const { t } = useTranslation('estimate');
  const { id } = useLocalSearchParams();
  const query = useRestaurant(id);

  return (
    <Page title={t('title')} backTo={`/restaurant/${id}`} updatedAt={query.dataUpdatedAt}>
      <RestaurantState query={query}>
        {(restaurant) => <Calculator restaurant={restaurant} />}
      </RestaurantState>
    </Page>
  );
}
