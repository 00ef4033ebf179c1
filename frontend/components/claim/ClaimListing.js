import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMyClaims } from '../../api/claims';
import { useRestaurant } from '../../api/restaurants';
import { formatMoment } from '../../utils/format';
import Page from '../kit/Page';
import QueryState from '../kit/QueryState';
import StateMessage from '../kit/StateMessage';
import RestaurantState from '../restaurant/RestaurantState';
import ClaimForm from './ClaimForm';

const ICONS = { pending: 'clock', approved: 'check', taken: 'key', waiting: 'calendar' };

/** Why there is no form to fill in, or null when there is one. */
function obstacle(restaurant, claim) {
  if (claim && claim.status !== 'rejected') return claim.status;
  if (restaurant.claimed) return 'taken';
  return claim && Date.parse(claim.reapplyAt) > Date.now() ? 'waiting' : null;
}

function ClaimStep({ restaurant, claims }) {
  const { t } = useTranslation('claim');
  const claim = claims.find(({ restaurantId }) => restaurantId === restaurant.id);
  const state = obstacle(restaurant, claim);
  if (!state) return <ClaimForm restaurant={restaurant} />;

  const detail = `/restaurant/${restaurant.id}`;
  return (
    <StateMessage
      icon={ICONS[state]}
      title={t(`state.${state}.title`)}
      hint={t(`state.${state}.hint`, {
        name: restaurant.name,
        when: claim?.reapplyAt && formatMoment(claim.reapplyAt),
      })}
      action={
        state === 'approved'
          ? { label: t('toDashboard'), onPress: () => router.replace(`${detail}/owner`) }
          : { label: t('toRestaurant'), onPress: () => router.dismissTo(detail) }
      }
    />
  );
}

export default function ClaimListing() {
  const { t } = useTranslation('claim');
  const { id } = useLocalSearchParams();
  const restaurantQuery = useRestaurant(id);
  // A moderator may have ruled since the last look.
  const claimsQuery = useMyClaims({ staleTime: 0 });

  return (
    <Page title={t('title')} backTo={`/restaurant/${id}`}>
      <RestaurantState query={restaurantQuery}>
        {(restaurant) => (
          <QueryState query={claimsQuery}>
            {(claims) => <ClaimStep restaurant={restaurant} claims={claims} />}
          </QueryState>
        )}
      </RestaurantState>
    </Page>
  );
}
