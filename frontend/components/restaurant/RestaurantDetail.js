import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRestaurant } from '../../api/restaurants';
import { useCompareSet } from '../../providers/CompareSetProvider';
import WaitingReportNotice from '../activity/WaitingReportNotice';
import Page from '../kit/Page';
import PillButton from '../kit/PillButton';
import AboutPanel from './AboutPanel';
import FeesPanel from './FeesPanel';
import HoursPanel from './HoursPanel';
import ListingNotices from './ListingNotices';
import RestaurantState from './RestaurantState';
import ScorePanel from './ScorePanel';
import WorthKnowing from './WorthKnowing';

const HALF_ROW = 'max-w-full grow basis-[9.5rem]';

function PlanningActions({ restaurant }) {
  const { t } = useTranslation('restaurant');
  const compareSet = useCompareSet();

  return (
    <View className="flex-row flex-wrap gap-2">
      <PillButton
        variant="secondary"
        label={t('actions.estimate')}
        className={HALF_ROW}
        onPress={() => router.push(`/restaurant/${restaurant.id}/estimate`)}
      />
      <PillButton
        variant="secondary"
        label={t(compareSet.has(restaurant.id) ? 'actions.uncompare' : 'actions.compare')}
        className={HALF_ROW}
        onPress={() => compareSet.toggle(restaurant)}
      />
    </View>
  );
}

export default function RestaurantDetail() {
  const { t } = useTranslation('restaurant');
  const { id } = useLocalSearchParams();
  const query = useRestaurant(id);

  const reportButton = (
    <PillButton
      label={t('actions.report')}
      onPress={() => router.push(`/restaurant/${id}/report`)}
    />
  );

  return (
    <Page
      title={query.data?.name ?? t('title')}
      updatedAt={query.dataUpdatedAt}
      footer={query.data && reportButton}
    >
      <RestaurantState query={query}>
        {(restaurant) => (
          <>
            <ListingNotices query={query} />
            <WaitingReportNotice restaurantId={id} />
            <ScorePanel restaurant={restaurant} />
            <FeesPanel restaurant={restaurant} />
            <PlanningActions restaurant={restaurant} />
            <WorthKnowing restaurant={restaurant} />
            <HoursPanel hours={restaurant.hours} />
            <AboutPanel restaurant={restaurant} />
          </>
        )}
      </RestaurantState>
    </Page>
  );
}
