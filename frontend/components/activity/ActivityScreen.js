import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportQueue } from '../../providers/ReportQueueProvider';
import { holdsEntries } from '../../queue/reportQueue';
import { device } from '../../storage';
import Notice from '../kit/Notice';
import Page from '../kit/Page';
import StateMessage from '../kit/StateMessage';
import ActivityList from './ActivityList';

function GuestActivity() {
  const { t } = useTranslation('activity');
  const [holdsReports, setHoldsReports] = useState(false);
  useFocusEffect(useCallback(() => void holdsEntries(device).then(setHoldsReports, () => {}), []));

  const signIn = () => router.push({ pathname: '/sign-in', params: { next: '/activity' } });
  return (
    <Page tab title={t('common:tabs.activity')}>
      {holdsReports && <Notice icon="clock" text={t('guest.held')} />}
      <StateMessage
        icon="history"
        title={t('guest.title')}
        hint={t('guest.hint')}
        action={{ label: t('guest.action'), onPress: signIn }}
      />
    </Page>
  );
}

export default function ActivityScreen() {
  const queue = useReportQueue();
  return queue ? <ActivityList key={queue.userId} queue={queue} /> : <GuestActivity />;
}
