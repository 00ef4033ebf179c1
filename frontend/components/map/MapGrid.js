import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../kit/AppText';
import { scaleBar } from './viewport';

function lines(through, length, step) {
  const first = ((through % step) + step) % step;
  return Array.from({ length: Math.ceil(length / step) }, (_, index) => first + index * step);
}

/** Squares of a round size through the panel's `origin`, with the scale bar that names the size. */
export default function MapGrid({ viewport, size, origin }) {
  const { t } = useTranslation('search');
  const { metres, width: step } = scaleBar(viewport);

  return (
    <View className="pointer-events-none absolute inset-0">
      {lines(origin.x, size.width, step).map((left, index) => (
        <View key={index} className="absolute inset-y-0 w-px bg-divider" style={{ left }} />
      ))}
      {lines(origin.y, size.height, step).map((top, index) => (
        <View key={index} className="absolute inset-x-0 h-px bg-divider" style={{ top }} />
      ))}
      <View
        className="absolute h-4 w-4 rounded-full border-[3px] border-band bg-brand"
        style={{ left: origin.x - 8, top: origin.y - 8 }}
      />
      <View className="absolute bottom-2.5 left-3">
        <AppText variant="caption" tone="muted">
          {metres < 1000
            ? t('map.metres', { metres })
            : t('common:distance', { km: metres / 1000 })}
        </AppText>
        <View className="h-1.5 border-x-2 border-b-2 border-muted" style={{ width: step }} />
      </View>
    </View>
  );
}
