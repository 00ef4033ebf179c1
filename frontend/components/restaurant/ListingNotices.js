import { useTranslation } from 'react-i18next';
import { useConnection } from '../../providers/ConnectionProvider';
import { formatMoment } from '../../utils/format';
import Notice from '../kit/Notice';
import PillButton from '../kit/PillButton';

/** What a reader should know before trusting the numbers below. */
export default function ListingNotices({ query }) {
  const { t } = useTranslation('restaurant');
  const { online } = useConnection();
  const { invented, listed } = query.data;

  return (
    <>
      {online && query.isError && (
        <Notice icon="history" text={t('outdated', { when: formatMoment(query.dataUpdatedAt) })}>
          <PillButton
            compact
            label={t('common:retry')}
            busy={query.isFetching}
            className="self-start"
            onPress={() => query.refetch()}
          />
        </Notice>
      )}
      {invented && <Notice icon="beaker" text={t('invented')} />}
      {!listed && <Notice icon="eye-closed" text={t('unlisted')} />}
    </>
  );
}
