import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useComparison } from '../../api/comparison';
import { useCompareSet } from '../../providers/CompareSetProvider';
import Notice from '../kit/Notice';
import Page from '../kit/Page';
import QueryState from '../kit/QueryState';
import RetryNotice from '../kit/RetryNotice';
import { CompareTable } from './deferredTable';
import TooFewSelected from './TooFewSelected';

export default function ComparePage() {
  const { t } = useTranslation('compare');
  const { ids, remove } = useCompareSet();
  const { query, restaurants, goneIds } = useComparison(ids, { enabled: useIsFocused() });
  const updatedAt = restaurants[0] && Math.min(...restaurants.map((copy) => copy.fetchedAt));

  const [goneId] = goneIds;
  useEffect(() => {
    if (goneId) remove(goneId);
  }, [goneId, remove]);

  if (restaurants.length < 2) {
    const tooFew = <TooFewSelected restaurant={restaurants[0]} />;
    return (
      <Page tab title={t('title')} updatedAt={updatedAt}>
        {ids.length < 2 ? tooFew : <QueryState query={query}>{() => tooFew}</QueryState>}
      </Page>
    );
  }

  return (
    <Page tab scroll={false} title={t('title')} updatedAt={updatedAt}>
      <CompareTable restaurants={restaurants}>
        {restaurants.length < ids.length && !query.isFetching && <Notice text={t('missing')} />}
        {query.isError && !query.error.unreachable && (
          <RetryNotice text={t('notRefreshed')} busy={query.isFetching} onRetry={query.refetch} />
        )}
      </CompareTable>
    </Page>
  );
}
