import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../kit/AppText';
import Divider from '../kit/Divider';
import Panel from '../kit/Panel';
import ShieldBadge from '../kit/ShieldBadge';
import { coverageLine, disagreementLine, headline, lineLabel, linePoints } from './scoreWords';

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

/** The shield, with the sum that gives its number. Other props go to the panel. */
export default function ScorePanel({ restaurant, ...props }) {
  const { t } = useTranslation('restaurant');
  const { score, shield, arithmetic, currency } = restaurant;
  const disagreement = disagreementLine(restaurant);

  return (
    <Panel {...props}>
      <View className="flex-row items-center gap-2.5">
        <ShieldBadge score={score} shield={shield} size="large" />
        <View className="flex-1">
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
          <Divider className="my-1.5" />
          {score === null ? (
            <AppText variant="small">{t('score.howToStart')}</AppText>
          ) : (
            <Arithmetic lines={arithmetic.lines} currency={currency} />
          )}
        </View>
      </View>
    </Panel>
  );
}
