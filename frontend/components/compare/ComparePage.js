import { currencyDecimals } from '@fee-guide/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useComparison } from '../../api/comparison';
import { useCompareSet } from '../../providers/CompareSetProvider';
import { useBillForm } from '../estimate/useBillForm';
import Notice from '../kit/Notice';
import Page from '../kit/Page';
import QueryState from '../kit/QueryState';
import RetryNotice from '../kit/RetryNotice';
import { CompareTable } from './deferredTable';
import TooFewSelected from './TooFewSelected';

/** The subtotal is read once, in the finest currency, so that it is one number in every column. */
const finestCurrency = (restaurants) =>
  restaurants
    .map(({ currency }) => currency)
    .sort((a, b) => currencyDecimals(b) - currencyDecimals(a))[0];

export default function ComparePage() {
  const { t } = useTranslation('compare');
  const { ids, remove } = useCompareSet();
  const { query, restaurants, goneIds } = useComparison(ids, { enabled: useIsFocused() });
  const updatedAt = restaurants[0] && Math.min(...restaurants.map((copy) => copy.fetchedAt));
  // Held above the table, which goes while one of two restaurants is being swapped for another.
  const billForm = useBillForm(finestCurrency(restaurants));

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
      <CompareTable restaurants={restaurants} billForm={billForm}>
        {restaurants.length < ids.length && !query.isFetching && <Notice text={t('missing')} />}
        {query.isError && !query.error.unreachable && (
          <RetryNotice text={t('notRefreshed')} busy={query.isFetching} onRetry={query.refetch} />
        )}
      </CompareTable>
    </Page>
  );
}
