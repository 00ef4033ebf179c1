import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCompareSet } from '../../providers/CompareSetProvider';
import { formatDistance } from '../../utils/format';
import { useIsCramped } from '../../utils/useIsCramped';
import FeeTags, { feeTagsText } from '../fees/FeeTags';
import { openStatusText } from '../hours/hoursWords';
import { useWallClock } from '../hours/useWallClock';
import AppText from '../kit/AppText';
import CheckBox from '../kit/CheckBox';
import Panel from '../kit/Panel';
import ShieldBadge, { shieldLabel } from '../kit/ShieldBadge';
import Tappable from '../kit/Tappable';

/** The list recycles its rows, so a row keeps no state: its tick lives in the compare set. */
export default function RestaurantRow({ restaurant }) {
  const { t } = useTranslation('search');
  const compareSet = useCompareSet();
  const cramped = useIsCramped();
  const { id, name, cuisine, distanceKm, score, shield } = restaurant;
  const facts = [
    openStatusText(restaurant.hours, useWallClock()),
    distanceKm !== undefined && formatDistance(distanceKm),
    cuisine,
    restaurant.invented && t('row.invented'),
  ]
    .filter(Boolean)
    .join(' · ');
  const spoken = [
    name,
    score !== null && shieldLabel(t, restaurant),
    facts,
    feeTagsText(restaurant),
  ];

  return (
    <Panel flush>
      <View className="flex-row">
        <Tappable
          role="link"
          aria-label={spoken.filter(Boolean).join('. ')}
          onPress={() => router.push(`/restaurant/${id}`)}
          className={`flex-1 py-3 ${cramped ? 'items-start px-3' : 'flex-row items-center gap-2.5 pl-2.5'}`}
        >
          <ShieldBadge score={score} shield={shield} />
          <View className={cramped ? 'w-full' : 'flex-1'}>
            <AppText variant="heading" numberOfLines={3}>
              {name}
            </AppText>
            <AppText variant="small" tone="muted" className="mb-1.5">
              {facts}
            </AppText>
            <FeeTags restaurant={restaurant} />
          </View>
        </Tappable>
        <CheckBox
          stacked
          label={t('row.compare')}
          aria-label={t('row.compareNamed', { name })}
          value={compareSet.has(id)}
          onValueChange={() => compareSet.toggle(restaurant)}
          className={`pl-1.5 pr-3 ${cramped ? 'absolute right-0 top-3' : ''}`}
        />
      </View>
    </Panel>
  );
}
