import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useReportQueue } from '../../providers/ReportQueueProvider';
import Page from '../kit/Page';
import StateMessage from '../kit/StateMessage';
import ActivityList from './ActivityList';

export default function ActivityScreen() {
  const { t } = useTranslation('activity');
  const queue = useReportQueue();
  if (queue) return <ActivityList key={queue.userId} queue={queue} />;

  const signIn = () => router.push({ pathname: '/sign-in', params: { next: '/activity' } });
  return (
    <Page tab title={t('common:tabs.activity')}>
      <StateMessage
        icon="history"
        title={t('guest.title')}
        hint={t('guest.hint')}
        action={{ label: t('guest.action'), onPress: signIn }}
      />
    </Page>
  );
}
