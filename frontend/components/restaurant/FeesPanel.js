import { SCORING } from '@fee-guide/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Divider from '../kit/Divider';
import Panel from '../kit/Panel';
import TextLink from '../kit/TextLink';
import { factsOf, hasPlot } from './feeFacts';
import FeeRow from './FeeRow';
import TipPromptRows from './TipPromptRows';
import { VotesLegend } from './VotesPlot';

export default function FeesPanel({ restaurant }) {
  const { t } = useTranslation('restaurant');
  const hasPlots = [...SCORING.scoredTypes, 'tip_prompt_high'].some((type) =>
    hasPlot(factsOf(restaurant, type)),
  );

  return (
    <Panel title={t('fees.title')} icon="note">
      <FeeRow facts={factsOf(restaurant, 'service_charge')} />
      <Divider />
      <FeeRow facts={factsOf(restaurant, 'card_surcharge')} />
      <Divider />
      <TipPromptRows restaurant={restaurant} />
      <Divider />
      <FeeRow facts={factsOf(restaurant, 'other')} />
      <Divider />
      {hasPlots && <VotesLegend />}
      <View className="-my-3 flex-row flex-wrap justify-between gap-x-4">
        <TextLink label={t('fees.reports')} href={`/restaurant/${restaurant.id}/reports`} />
        <TextLink label={t('fees.howScoresWork')} href="/how-scores-work" />
      </View>
    </Panel>
  );
}
