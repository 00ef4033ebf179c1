import { useTranslation } from 'react-i18next';
import { useConnection } from '../../providers/ConnectionProvider';
import { formatMoment } from '../../utils/format';
import Notice from '../kit/Notice';
import RetryNotice from '../kit/RetryNotice';

/** What a reader should know before trusting the numbers below. */
export default function ListingNotices({ query }) {
  const { t } = useTranslation('restaurant');
  const { online } = useConnection();
  const { invented, listed } = query.data;

  return (
    <>
      {online && query.isError && (
        <RetryNotice
          icon="history"
          text={t('outdated', { when: formatMoment(query.dataUpdatedAt) })}
          busy={query.isFetching}
          onRetry={query.refetch}
        />
      )}
      {invented && <Notice icon="beaker" text={t('invented')} />}
      {!listed && <Notice icon="eye-closed" text={t('unlisted')} />}
    </>
  );
}
