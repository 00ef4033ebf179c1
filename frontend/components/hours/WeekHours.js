import { weekdayOf } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../kit/AppText';
import { dayHoursLines, WEEK_FROM_MONDAY, weekdayName } from './hoursWords';
import { useWallClock } from './useWallClock';

export default function WeekHours({ hours }) {
  const { t } = useTranslation('restaurant');
  const today = weekdayOf(useWallClock());

  return (
    <View role="list" className="gap-1.5">
      {WEEK_FROM_MONDAY.map((weekday) => {
        const isToday = weekday === today;
        const day = weekdayName(weekday);
        return (
          <View key={weekday} accessible role="listitem" className="flex-row flex-wrap gap-x-3">
            <AppText variant="small" strong={isToday}>
              {isToday ? t('hours.today', { day }) : day}
            </AppText>
            <AppText variant="small" strong={isToday} className="max-w-full grow text-right">
              {dayHoursLines(hours, weekday).join('\n')}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
