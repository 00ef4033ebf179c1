import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useQueueContents, useReportQueue } from '../../providers/ReportQueueProvider';
import Notice from '../kit/Notice';
import PillButton from '../kit/PillButton';

/** On a restaurant's screen: why the diner's own report is not in its fees yet. */
export default function WaitingReportNotice({ restaurantId }) {
  const { t } = useTranslation('activity');
  const { entries } = useQueueContents(useReportQueue());
  const here = entries.filter(
    ({ restaurant, intent }) => restaurant.id === restaurantId && intent === 'save',
  );

  if (here.length === 0) return null;
  if (here.every(({ state }) => state === 'waiting')) {
    return <Notice icon="clock" text={t('here.waiting', { count: here.length })} />;
  }
  return (
    <Notice tone="error" text={t('here.refused')}>
      <PillButton
        compact
        variant="secondary"
        label={t('here.action')}
        onPress={() => router.dismissTo('/activity')}
      />
    </Notice>
  );
}
