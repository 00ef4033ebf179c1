import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../kit/AppText';
import { shieldLabel } from '../kit/ShieldBadge';
import ShieldMark from '../kit/ShieldMark';
import Tappable from '../kit/Tappable';
import { PIN_SIZE } from './viewport';

/** One restaurant's shield, or the count of several that lie too close to draw apart. */
export default function ClusterPin({ cluster: { x, y, members }, selected, onPress }) {
  const { t } = useTranslation('search');
  const [first] = members;
  const alone = members.length === 1;

  return (
    <Tappable
      aria-label={
        alone
          ? `${first.name}. ${shieldLabel(t, first)}`
          : t('map.cluster', { count: members.length })
      }
      onPress={onPress}
      className={`absolute items-center justify-center rounded-full border-2 ${selected ? 'border-brand bg-band' : 'border-transparent'}`}
      style={{ left: x - PIN_SIZE / 2, top: y - PIN_SIZE / 2 }}
    >
      {alone ? (
        <ShieldMark score={first.score} shield={first.shield} size={38} />
      ) : (
        <View className="min-h-9 min-w-9 items-center justify-center rounded-full border-2 border-brand bg-band">
          <AppText strong variant="small" tone="brand" maxFontSizeMultiplier={1.2}>
            {members.length}
          </AppText>
        </View>
      )}
    </Tappable>
  );
}
