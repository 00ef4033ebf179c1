import { View } from 'react-native';
import AppText from './AppText';
import Glyph from './Glyph';
import PillButton from './PillButton';

/** A centred empty or error state. `action` holds the props of its one button. */
export default function StateMessage({ icon, title, hint, action, children }) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View className="mb-2 h-[72px] w-[72px] items-center justify-center rounded-full bg-band">
        <Glyph name={icon} size={32} tone="brand" />
      </View>
      <AppText variant="figure" level={2} className="text-center">
        {title}
      </AppText>
      {hint && (
        <AppText tone="muted" className="max-w-[340px] text-center">
          {hint}
        </AppText>
      )}
      {action && <PillButton className="mt-3 min-w-[200px] max-w-full" {...action} />}
      {children}
    </View>
  );
}
