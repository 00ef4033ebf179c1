import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import AppText from '../kit/AppText';
import PillButton from '../kit/PillButton';
import PinMap from '../map/PinMap';
import FetchFailure from './FetchFailure';
import RestaurantRow from './RestaurantRow';

export default function ResultsMap({ centre, query }) {
  const { t } = useTranslation('search');
  const [selectedIds, setSelectedIds] = useState([]);
  const restaurants = query.data;
  const selected = restaurants.filter(({ id }) => selectedIds.includes(id));

  return (
    <View className="flex-1">
      <View className="mx-4 mb-2 flex-1">
        <PinMap
          centre={centre}
          restaurants={restaurants}
          selectedIds={selectedIds}
          onSelect={setSelectedIds}
        />
      </View>
      {selected.length > 0 && (
        <ScrollView
          className="max-h-[45%] grow-0"
          contentContainerClassName="gap-2 px-4 pb-2.5 pt-0.5"
        >
          {selected.map((restaurant) => (
            <RestaurantRow key={restaurant.id} restaurant={restaurant} />
          ))}
        </ScrollView>
      )}
      {query.isFetchNextPageError && <FetchFailure query={query} onRetry={query.fetchNextPage} />}
      {query.hasNextPage && !query.isFetchNextPageError && selected.length === 0 && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-5 pb-2">
          <AppText variant="small" tone="muted">
            {t('map.partial', { count: restaurants.length })}
          </AppText>
          <PillButton
            compact
            variant="secondary"
            label={t('results.more')}
            busy={query.isFetching}
            onPress={() => query.fetchNextPage()}
          />
        </View>
      )}
    </View>
  );
}
