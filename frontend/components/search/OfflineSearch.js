import { distanceKm } from '@fee-guide/rules';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSavedRestaurants } from '../../api/restaurants';
import { useConnection } from '../../providers/ConnectionProvider';
import AppText from '../kit/AppText';
import Page from '../kit/Page';
import PillButton from '../kit/PillButton';
import StateMessage from '../kit/StateMessage';
import QueryField from './QueryField';
import RestaurantList from './RestaurantList';

const nearestFirst = (restaurants, place) =>
  restaurants
    .map((restaurant) => ({ ...restaurant, distanceKm: distanceKm(place, restaurant) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);

/** Search is off, and the restaurants saved on the device take the place of its results. */
export default function OfflineSearch({ place, text }) {
  const { t } = useTranslation('search');
  const { recheck } = useConnection();
  const saved = useSavedRestaurants();
  const restaurants = useMemo(() => (place ? nearestFirst(saved, place) : saved), [saved, place]);

  const disabledSearch = (
    <View className="mx-4 mb-3 gap-2 rounded-panel bg-band p-2.5">
      <QueryField disabled text={text} />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="small" tone="brand" className="shrink pl-1">
          {t('offline.disabled')}
        </AppText>
        <PillButton compact label={t('common:retry')} onPress={recheck} />
      </View>
    </View>
  );

  const header = (
    <>
      {disabledSearch}
      <AppText variant="label" level={2} className="px-5 pb-2">
        {t('offline.saved')}
      </AppText>
    </>
  );

  return (
    <Page tab scroll={false} updatedAt={Math.max(0, ...saved.map(({ fetchedAt }) => fetchedAt))}>
      {restaurants.length > 0 ? (
        <RestaurantList restaurants={restaurants} ListHeaderComponent={header} />
      ) : (
        <ScrollView contentContainerClassName="grow">
          {disabledSearch}
          <StateMessage
            icon="cloud-offline"
            title={t('offline.emptyTitle')}
            hint={t('offline.emptyHint')}
          />
        </ScrollView>
      )}
    </Page>
  );
}
