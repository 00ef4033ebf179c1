import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../kit/AppText';
import PillButton from '../kit/PillButton';
import FetchFailure from './FetchFailure';
import { openAddRestaurant } from './links';

export default function ListEnd({ query, name }) {
  const { t } = useTranslation('search');

  if (query.isFetchNextPageError) {
    return <FetchFailure query={query} onRetry={query.fetchNextPage} />;
  }

  return (
    <View className="items-center gap-2 px-4 pb-6 pt-2">
      {query.hasNextPage ? (
        <PillButton
          compact
          variant="quiet"
          label={t('results.more')}
          busy={query.isFetching}
          onPress={() => query.fetchNextPage()}
        />
      ) : (
        <>
          <AppText variant="small" tone="muted">
            {t('results.missing')}
          </AppText>
          <PillButton
            compact
            variant="secondary"
            icon="plus"
            label={t('results.add')}
            onPress={() => openAddRestaurant(name)}
          />
        </>
      )}
    </View>
  );
}
