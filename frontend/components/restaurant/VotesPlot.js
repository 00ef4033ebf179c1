import { addDays, daysBetween, LIVE_DAYS } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMonth } from '../../utils/format';
import { useWallClock } from '../hours/useWallClock';
import AppText from '../kit/AppText';
import Divider from '../kit/Divider';

const SMALLEST_DOT = 8;
const LARGEST_DOT = 14;

// The lanes differ in place and in fill, so that neither rests on colour.
const DOTS = { counted: 'bg-brand', uncounted: 'border border-muted bg-panel' };

function Dot({ lane, votes = 1 }) {
  const size = Math.min(SMALLEST_DOT + 2 * (votes - 1), LARGEST_DOT);
  return <View className={`rounded-full ${DOTS[lane]}`} style={{ width: size, height: size }} />;
}

/** A visit may lie just outside the axis: in another time zone, or on a copy saved days ago. */
const shareOfAxis = (start, date) => Math.min(Math.max(daysBetween(start, date) / LIVE_DAYS, 0), 1);

function Lane({ lane, days, start }) {
  return (
    <View className="h-3.5" style={{ marginRight: LARGEST_DOT }}>
      {days
        .filter((day) => day[lane] > 0)
        .map((day) => (
          <View
            key={day.date}
            testID={`${lane}-votes`}
            className="absolute size-3.5 items-center justify-center"
            style={{ left: `${shareOfAxis(start, day.date) * 100}%` }}
          >
            <Dot lane={lane} votes={day[lane]} />
          </View>
        ))}
    </View>
  );
}

/** Votes by visit day: on the bar where they agree, and off it where they don't. */
export default function VotesPlot({ days, summary }) {
  const { t } = useTranslation('restaurant');
  const start = addDays(useWallClock().slice(0, 10), -LIVE_DAYS);
  const hasVotes = (lane) => days.some((day) => day[lane] > 0);

  return (
    <View accessible role="img" aria-label={summary} className="gap-px pt-1">
      {hasVotes('counted') ? (
        <View className="rounded-full bg-band">
          <Lane lane="counted" days={days} start={start} />
        </View>
      ) : (
        <Divider className="absolute inset-x-0 top-[11px]" />
      )}
      {hasVotes('uncounted') && <Lane lane="uncounted" days={days} start={start} />}
      <View className="flex-row justify-between">
        <AppText variant="caption" tone="muted">
          {formatMonth(start)}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t('votes.today')}
        </AppText>
      </View>
    </View>
  );
}

export function VotesLegend() {
  const { t } = useTranslation('restaurant');
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4">
      {Object.keys(DOTS).map((lane) => (
        <View key={lane} className="max-w-full flex-row items-center gap-1.5">
          <Dot lane={lane} />
          <AppText variant="caption" tone="muted" className="shrink">
            {t(`votes.${lane}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
