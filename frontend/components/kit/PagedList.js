import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../../providers/ConnectionProvider';
import { errorText } from '../../utils/errorText';
import Notice from './Notice';
import PillButton from './PillButton';
import QueryState from './QueryState';

/** The items of a `usePagedList` query, each drawn by `children(item)`, or else `empty`. */
export default function PagedList({ query, empty, children }) {
  const { t } = useTranslation();
  const { online } = useConnection();

  const itemsAndMore = (items) => (
    <>
      {items.map((item) => (
        <Fragment key={item.id}>{children(item)}</Fragment>
      ))}
      {query.isError && <Notice tone="error" text={errorText(query.error)} />}
      {query.hasNextPage && (
        <PillButton
          variant="secondary"
          label={t('showMore')}
          busy={query.isFetchingNextPage}
          disabled={!online}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );

  return (
    <QueryState query={query}>
      {(items) => (items.length > 0 ? itemsAndMore(items) : empty)}
    </QueryState>
  );
}
