import { hoursOn, openStatus } from '@fee-guide/rules';
import i18n from '../../locales';
import { formatClock } from '../../utils/format';

const t = i18n.getFixedT(null, 'restaurant', 'hours');

export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export const weekdayName = (weekday) => t(`weekday.${weekday}`);

/** "Open", "Closed" or "Hours unknown". */
export const openStatusText = (hours, clock) => t(`status.${openStatus(hours, clock)}`);

function spanText({ opens, closes, closed }) {
  if (closed) return t('status.closed');
  if (opens !== closes)
    return t('span', { opens: formatClock(opens), closes: formatClock(closes) });
  return opens === '00:00' ? t('allDay') : t('fullDayFrom', { opens: formatClock(opens) });
}

/** A weekday's hours, one line for each span. */
export function dayHoursLines(hours, weekday) {
  const lines = hoursOn(hours, weekday).map(spanText);
  return lines.length > 0 ? [...new Set(lines)] : [t('status.unknown')];
}
