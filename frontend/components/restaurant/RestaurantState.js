import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import QueryState from '../kit/QueryState';
import StateMessage from '../kit/StateMessage';

/** A `QueryState` for a restaurant: one that doesn't exist gets a way out, as Retry can't help. */
export default function RestaurantState({ query, children }) {
  const { t } = useTranslation('restaurant');
  if (query.error?.code !== 'not_found') return <QueryState query={query}>{children}</QueryState>;

  return (
    <StateMessage
      icon="search"
      title={t('missing.title')}
      hint={t('missing.hint')}
      action={{ label: t('missing.action'), onPress: () => router.dismissTo('/') }}
    />
  );
}
