import { LIVE_DAYS } from '@fee-guide/rules';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isStored } from '../../queue/entry';
import { formatDay } from '../../utils/format';
import ReportAmounts from '../fees/ReportAmounts';
import AppText from '../kit/AppText';
import Panel from '../kit/Panel';
import PillButton from '../kit/PillButton';
import Tag from '../kit/Tag';
import Tappable from '../kit/Tappable';
import { refusalText } from '../report/refusalWords';
import { reportHref, restaurantHref } from '../report/reportHref';
import { isEditable, removalOf } from './activityRows';

const STANDING_TAGS = {
  refused: { icon: 'alert', variant: 'error' },
  waiting: { icon: 'clock' },
  counting: { icon: 'check', variant: 'band' },
  expired: { icon: 'hourglass' },
  hidden: { icon: 'eye-closed' },
  own_listing: { icon: 'organization' },
};

export default function ActivityRow({ row, onRemove }) {
  const { t } = useTranslation('activity');
  const { report, standing, entry, hasLaterVisit } = row;
  const { restaurant } = report;
  const isRefused = standing === 'refused';
  const about = { name: restaurant.name, day: formatDay(report.visitDate) };

  const explanation = isRefused
    ? refusalText(entry.refusal, isStored(entry))
    : t(`explanation.${hasLaterVisit ? 'laterVisit' : standing}`, {
        days: LIVE_DAYS,
        defaultValue: '',
      });

  const action = (name, props) => (
    <PillButton
      compact
      label={t(`action.${name}`)}
      aria-label={t('actionOn', { action: t(`action.${name}`), ...about })}
      {...props}
    />
  );

  return (
    <Panel flush>
      <View role="group" aria-label={t('rowName', about)} className="gap-2 px-3.5 pb-3 pt-2.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Tappable
            role="link"
            className="max-w-full justify-center"
            onPress={() => router.push(restaurantHref(restaurant))}
          >
            <AppText variant="heading">{restaurant.name}</AppText>
            <AppText variant="small" tone="muted">
              {t('visited', about)}
            </AppText>
          </Tappable>
          <View className="max-w-full">
            <Tag label={t(`standing.${standing}`)} {...STANDING_TAGS[standing]} />
          </View>
        </View>

        <ReportAmounts report={report} currency={restaurant.currency} />
        {report.note && <AppText variant="small">{report.note}</AppText>}
        {explanation !== '' && (
          <AppText variant="small" tone={isRefused ? 'error' : 'muted'}>
            {explanation}
          </AppText>
        )}

        <View className="flex-row flex-wrap gap-x-1 gap-y-1">
          {isEditable(row) &&
            action('edit', {
              icon: 'pencil',
              variant: 'secondary',
              onPress: () => router.push(reportHref(report)),
            })}
          {action(removalOf(row), { icon: 'trash', variant: 'quiet', onPress: onRemove })}
        </View>
      </View>
    </Panel>
  );
}
