import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../kit/AppText';
import Glyph from '../kit/Glyph';
import Tappable from '../kit/Tappable';
import QueryField from './QueryField';

/** "Philadelphia, Pennsylvania" without its country, for which there is no room. */
const shortened = (label) => label.split(',', 2).join();

export default function QueryPanel({
  text,
  place,
  radiusKm,
  onChangeText,
  onChangePlace,
  children,
}) {
  const { t } = useTranslation('search');
  const area = place.label
    ? t('place.around', { place: shortened(place.label), km: radiusKm })
    : t('place.nearYou', { km: radiusKm });

  return (
    <View className="mx-4 mt-3 gap-2 rounded-panel bg-band p-2.5">
      <QueryField text={text} onChangeText={onChangeText} />
      <View className="flex-row items-center gap-2">
        <Tappable
          aria-label={`${area}. ${t('place.change')}`}
          onPress={onChangePlace}
          className="flex-1 flex-row items-center gap-1.5 pl-1"
        >
          <Glyph name="location" size={16} tone="brand" />
          <AppText variant="small" tone="brand" numberOfLines={2} className="shrink">
            {area}
          </AppText>
          <Glyph name="chevron-down" size={14} tone="brand" />
        </Tappable>
        {children}
      </View>
    </View>
  );
}
