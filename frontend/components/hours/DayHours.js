import { weekdayOf } from '@fee-guide/rules';
import AppText from '../kit/AppText';
import { dayHoursLines } from './hoursWords';
import { useWallClock } from './useWallClock';

/** The hours of a `weekday`, or of today. Other props go to the text. */
export default function DayHours({ hours, weekday, ...props }) {
  const today = weekdayOf(useWallClock());
  return (
    <AppText variant="small" {...props}>
      {dayHoursLines(hours, weekday ?? today).join('\n')}
    </AppText>
  );
}
