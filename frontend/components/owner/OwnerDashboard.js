import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMyClaims } from '../../api/claims';
import { useRestaurantToEdit } from '../../api/editing';
import Page from '../kit/Page';
import QueryState from '../kit/QueryState';
import StateMessage from '../kit/StateMessage';
import RestaurantState from '../restaurant/RestaurantState';
import OwnerEditor from './OwnerEditor';

export default function OwnerDashboard() {
  const { t } = useTranslation('owner');
  const { id } = useLocalSearchParams();
  const restaurant = useRestaurantToEdit(id);
  const claims = useMyClaims();
  const page = { title: t('title'), backTo: '/account' };

  const isOwner = claims.data?.some(
    ({ restaurantId, status }) => restaurantId === id && status === 'approved',
  );
  if (isOwner && restaurant.data) return <OwnerEditor restaurant={restaurant.data} {...page} />;

  const notOwner = () => (
    <StateMessage
      icon="key"
      title={t('notOwner.title')}
      hint={t('notOwner.hint')}
      action={{ label: t('notOwner.action'), onPress: () => router.dismissTo(`/restaurant/${id}`) }}
    />
  );

  return (
    <Page {...page}>
      <RestaurantState query={restaurant}>
        {() => <QueryState query={claims}>{notOwner}</QueryState>}
      </RestaurantState>
    </Page>
  );
}
