import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useTextScale } from '../../utils/useTextScale';
import AppText from '../kit/AppText';
import Divider from '../kit/Divider';
import Panel from '../kit/Panel';
import ShieldBadge from '../kit/ShieldBadge';
import { coverageLine, disagreementLine, headline, lineLabel, linePoints } from './scoreWords';

const NARROWEST_FOR_TWO_COLUMNS = 360;

function Arithmetic({ lines, currency }) {
  const { t } = useTranslation('restaurant');
  return (
    <View role="list" aria-label={t('score.arithmetic')} className="gap-0.5">
      {lines.map((line) => (
        <View key={line.kind} accessible role="listitem" className="flex-row gap-3">
          <AppText variant="small" className="flex-1">
            {lineLabel(line, currency)}
          </AppText>
          <AppText variant="small">{linePoints(line)}</AppText>
        </View>
      ))}
    </View>
  );
}

function Workings({ restaurant: { score, arithmetic, currency } }) {
  const { t } = useTranslation('restaurant');
  const hasSum = arithmetic.lines.length > 1;
  return (
    <View className="gap-1.5">
      <Divider />
      {hasSum ? (
        <Arithmetic lines={arithmetic.lines} currency={currency} />
      ) : (
        <AppText variant="small">
          {t(score === null ? 'score.howToStart' : 'score.untouched', { score })}
        </AppText>
      )}
    </View>
  );
}

/** The shield, with the sum that gives its number. Other props go to the panel. */
export default function ScorePanel({ restaurant, ...props }) {
  const fitsBesideShield =
    useWindowDimensions().width / useTextScale() >= NARROWEST_FOR_TWO_COLUMNS;
  const disagreement = disagreementLine(restaurant);

  return (
    <Panel {...props}>
      <View className="flex-row flex-wrap items-center justify-center gap-2.5">
        <ShieldBadge score={restaurant.score} shield={restaurant.shield} size="large" />
        <View className="max-w-full grow basis-[9rem] gap-1.5">
          <View>
            <AppText variant="heading" level={2}>
              {headline(restaurant)}
            </AppText>
            <AppText variant="small" tone="muted">
              {coverageLine(restaurant)}
            </AppText>
            {disagreement && (
              <AppText variant="small" tone="muted">
                {disagreement}
              </AppText>
            )}
          </View>
          {fitsBesideShield && <Workings restaurant={restaurant} />}
        </View>
      </View>
      {!fitsBesideShield && <Workings restaurant={restaurant} />}
    </Panel>
  );
}
