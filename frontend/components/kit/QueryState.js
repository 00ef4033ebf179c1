import { useTranslation } from 'react-i18next';
import { useConnection } from '../../providers/ConnectionProvider';
import { errorText } from '../../utils/errorText';
import Spinner from './Spinner';
import StateMessage from './StateMessage';

/** Renders `children(data)` once a query has data, and its loading, offline or error state before. */
export default function QueryState({ query, children }) {
  const { t } = useTranslation();
  const { online, recheck } = useConnection();

  if (query.data !== undefined) return children(query.data);

  if (!online) {
    return (
      <StateMessage
        icon="cloud-offline"
        title={t('offline.title')}
        hint={t('offline.hint')}
        action={{ label: t('retry'), onPress: recheck }}
      />
    );
  }

  if (query.isError && !query.isFetching) {
    return (
      <StateMessage
        icon="alert"
        title={t('loadFailed')}
        hint={errorText(query.error)}
        action={{ label: t('retry'), onPress: () => query.refetch() }}
      />
    );
  }

  return <Spinner />;
}
