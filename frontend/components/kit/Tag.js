import { View } from 'react-native';
import AppText from './AppText';
import Glyph from './Glyph';

const VARIANTS = {
  plain: { box: 'border-divider bg-page', tone: 'ink' },
  band: { box: 'border-band bg-band', tone: 'brand' },
  error: { box: 'border-error bg-panel', tone: 'error' },
};

export default function Tag({ label, icon, variant = 'plain' }) {
  const { box, tone } = VARIANTS[variant];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-[11px] border px-2 py-0.5 ${box}`}
    >
      {icon && <Glyph name={icon} size={12} tone={tone} />}
      <AppText variant="caption" tone={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
