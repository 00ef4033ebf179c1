import Ionicons from '@expo/vector-icons/Ionicons';
import { Text, View } from 'react-native';
import { usePalette } from '../../providers/AppearanceProvider';
import { SHIELD_COLORS } from '../../theme/palette';

const LAYER = 'absolute inset-0 items-center justify-center';

/** The outlined shield with its number. `ShieldBadge` adds the band's name. */
export default function ShieldMark({ score, shield, size }) {
  const palette = usePalette();
  const { fill, text } = SHIELD_COLORS[shield] ?? { fill: palette.panel, text: palette.muted };
  const edge = shield in SHIELD_COLORS ? palette['shield-edge'] : palette.idle;
  const fontSize = Math.round(size * (score === 100 ? 0.31 : 0.36));

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View className={LAYER}>
        <Ionicons name="shield" size={size} color={edge} />
      </View>
      <View className={LAYER} style={{ paddingBottom: 1 }}>
        <Ionicons name="shield" size={size - 4} color={fill} />
      </View>
      <View className={LAYER} style={{ paddingBottom: size * 0.1 }}>
        <Text
          allowFontScaling={false}
          className="font-strong"
          style={{ color: text, backgroundColor: fill, fontSize, lineHeight: fontSize * 1.2 }}
        >
          {score ?? '–'}
        </Text>
      </View>
    </View>
  );
}
