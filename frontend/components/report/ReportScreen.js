import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyReports } from '../../api/myReports';
import { useRestaurant } from '../../api/restaurants';
import { useQueueContents, useReportQueue } from '../../providers/ReportQueueProvider';
import { reportOf } from '../../queue/entry';
import Page from '../kit/Page';
import QueryState from '../kit/QueryState';
import Spinner from '../kit/Spinner';
import StateMessage from '../kit/StateMessage';
import RequireAccount from '../navigation/RequireAccount';
import RestaurantState from '../restaurant/RestaurantState';
import FormLoader from './FormLoader';
import { restaurantHref } from './reportHref';

function NewReport({ restaurantId, ...props }) {
  const { t } = useTranslation('report');
  const query = useRestaurant(restaurantId);

  return (
    <FormLoader
      {...props}
      target={query.data && { restaurant: query.data }}
      updatedAt={query.dataUpdatedAt}
    >
      <Page title={t('title')} leave="close" backTo={restaurantHref({ id: restaurantId })}>
        <RestaurantState query={query}>{() => <Spinner />}</RestaurantState>
      </Page>
    </FormLoader>
  );
}

function ExistingReport({ reportId, ...props }) {
  const { t } = useTranslation('report');
  const { entries, loaded } = useQueueContents(props.queue);
  const mine = useMyReports(props.queue.userId, { enabled: !props.signedOut });

  const entry = entries.find(({ id }) => id === reportId);
  const settled = loaded && !mine.isFetching;
  const stored = settled ? mine.data?.find(({ id }) => id === reportId) : undefined;
  const report = entry ? entry.intent === 'save' && reportOf(entry) : stored;

  const mayBeOnNextPage = settled && !entry && !stored && mine.hasNextPage && !mine.isError;
  const { fetchNextPage } = mine;
  useEffect(() => {
    if (mayBeOnNextPage) fetchNextPage();
  }, [mayBeOnNextPage, fetchNextPage]);

  const missing = (
    <StateMessage
      icon="question"
      title={t('missing.title')}
      hint={t('missing.hint')}
      action={{ label: t('missing.action'), onPress: () => router.dismissTo('/activity') }}
    />
  );

  return (
    <FormLoader {...props} target={report && { report, restaurant: report.restaurant }}>
      <Page title={t('editTitle')} leave="close" backTo="/activity">
        <QueryState query={mine}>
          {() => (report || !settled || mayBeOnNextPage ? <Spinner /> : missing)}
        </QueryState>
      </Page>
    </FormLoader>
  );
}

export default function ReportScreen() {
  const { id, reportId } = useLocalSearchParams();
  const currentQueue = useReportQueue();
  // A sign-in that ends while the form is open does not close it.
  const [queue, setQueue] = useState(currentQueue);
  if (currentQueue && currentQueue !== queue) setQueue(currentQueue);
  if (!queue) return <RequireAccount />;

  const key = `${queue.userId} ${reportId ?? id}`;
  const shared = { queue, signedOut: !currentQueue };
  return reportId ? (
    <ExistingReport key={key} reportId={reportId} {...shared} />
  ) : (
    <NewReport key={key} restaurantId={id} {...shared} />
  );
}
