import { FlashList } from '@shopify/flash-list';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refreshMyReportsIfStale, useMyReports } from '../../api/myReports';
import { useQueueContents } from '../../providers/ReportQueueProvider';
import { errorText } from '../../utils/errorText';
import Notice from '../kit/Notice';
import Page from '../kit/Page';
import QueryState from '../kit/QueryState';
import RetryNotice from '../kit/RetryNotice';
import Spinner from '../kit/Spinner';
import StateMessage from '../kit/StateMessage';
import ActivityRow from './ActivityRow';
import { activityRows } from './activityRows';
import RemoveDialog from './RemoveDialog';

const LIST_PADDING = { paddingHorizontal: 16, paddingTop: 2, paddingBottom: 16 };

export default function ActivityList({ queue }) {
  const { t } = useTranslation('activity');
  const { entries, unreadable } = useQueueContents(queue);
  const mine = useMyReports(queue.userId);
  const [removing, setRemoving] = useState(null);
  const [pulling, setPulling] = useState(false);
  const rows = useMemo(() => activityRows(entries, mine.data ?? []), [entries, mine.data]);

  useFocusEffect(useCallback(() => void refreshMyReportsIfStale(queue.userId), [queue]));

  async function pullToRefresh() {
    setPulling(true);
    queue.drain();
    await mine.refetch();
    setPulling(false);
  }

  const inset = rows.length > 0 ? 'mx-4 mb-3' : '';
  const notices = (
    <>
      {unreadable > 0 && <Notice className={inset} text={t('unreadable', { count: unreadable })} />}
      {mine.isError && !mine.isFetching && !mine.error.unreachable && mine.data && (
        <RetryNotice
          className={inset}
          tone="error"
          text={errorText(mine.error)}
          onRetry={mine.refetch}
        />
      )}
    </>
  );

  const empty = (
    <StateMessage
      icon="history"
      title={t('empty.title')}
      hint={t('empty.hint')}
      action={{ label: t('empty.action'), onPress: () => router.navigate('/') }}
    />
  );

  return (
    <Page
      tab
      title={t('common:tabs.activity')}
      scroll={rows.length === 0}
      updatedAt={mine.dataUpdatedAt}
    >
      {notices}
      {rows.length === 0 ? (
        <QueryState query={mine}>{() => empty}</QueryState>
      ) : (
        <FlashList
          data={rows}
          keyExtractor={({ report }) => report.id}
          renderItem={({ item }) => (
            <View className="pb-3">
              <ActivityRow row={item} onRemove={() => setRemoving(item)} />
            </View>
          )}
          contentContainerStyle={LIST_PADDING}
          maintainVisibleContentPosition={{ disabled: true }}
          ListFooterComponent={
            <QueryState query={mine}>{() => mine.isFetchingNextPage && <Spinner />}</QueryState>
          }
          onEndReached={() => mine.hasNextPage && !mine.isFetching && mine.fetchNextPage()}
          refreshing={pulling && mine.isFetching}
          onRefresh={pullToRefresh}
        />
      )}
      {removing && <RemoveDialog row={removing} queue={queue} onClose={() => setRemoving(null)} />}
    </Page>
  );
}
