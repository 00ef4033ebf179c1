import { openStatus } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { useWallClock } from '../hours/useWallClock';
import WeekHours from '../hours/WeekHours';
import AppText from '../kit/AppText';
import Panel from '../kit/Panel';

export default function HoursPanel({ hours }) {
  const { t } = useTranslation('restaurant');
  const status = openStatus(hours, useWallClock());

  return (
    <Panel title={t('hours.title')} icon="clock">
      <AppText variant="label" tone={status === 'unknown' ? 'muted' : 'ink'}>
        {t(`hours.now.${status}`)}
      </AppText>
      {hours.length > 0 && <WeekHours hours={hours} />}
    </Panel>
  );
}
