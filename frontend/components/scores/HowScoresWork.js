import {
  LIVE_DAYS,
  NEWCOMERS_TO_CHANGE,
  OWNER_TOLERANCE,
  SCORING,
  SHIELD_BANDS,
  SMALLEST_GROUP,
  TOLERANCE,
} from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../kit/AppText';
import Notice from '../kit/Notice';
import Page from '../kit/Page';
import Panel from '../kit/Panel';
import ShieldBadge from '../kit/ShieldBadge';

const FIGURES = {
  ...SCORING,
  liveDays: LIVE_DAYS,
  newcomers: NEWCOMERS_TO_CHANGE,
  smallestGroup: SMALLEST_GROUP,
  // The rules count in hundredths.
  percentTolerance: TOLERANCE.percent / 100,
  flatTolerance: TOLERANCE.flat / 100,
  ownerTolerance: OWNER_TOLERANCE / 100,
};

function Topic({ name, icon }) {
  const { t } = useTranslation('scores', { keyPrefix: name });
  return (
    <Panel title={t('title')} icon={icon}>
      {t('points', { ...FIGURES, returnObjects: true }).map((point) => (
        <AppText key={point}>{point}</AppText>
      ))}
    </Panel>
  );
}

function Shields() {
  const { t } = useTranslation('scores');
  return (
    <Panel title={t('shields.title')} icon="shield-check">
      <View className="flex-row flex-wrap justify-around gap-2">
        {SHIELD_BANDS.map(({ shield, from, to }) => (
          <View key={shield} className="items-center">
            <ShieldBadge score={to} shield={shield} />
            <AppText variant="small" tone="muted">
              {t('shields.range', { from, to })}
            </AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

export default function HowScoresWork() {
  const { t } = useTranslation('scores');
  return (
    <Page title={t('title')}>
      <AppText>{t('intro')}</AppText>
      <Notice text={t('neutral')} />
      <Shields />
      <Topic name="sum" icon="number" />
      <Topic name="verifying" icon="people" />
    </Page>
  );
}
