import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { PANEL_SHADOW } from '../../theme/shadow';
import AppText from './AppText';
import { KeyboardStickyView } from './keyboard';

const ABOVE_TABS_AND_FOOTERS = 84;
// On the web, the library's container hands taps back to its child, whatever lies above it says.
const TOAST_STYLE = { ...PANEL_SHADOW, pointerEvents: 'none' };

function renderToast({ isVisible, text1: title, text2: detail }) {
  if (!isVisible) return null;
  return (
    <View
      role="alert"
      className="mx-4 max-w-[420px] rounded-[20px] bg-brand px-5 py-3"
      style={TOAST_STYLE}
    >
      <AppText variant="label" tone="on-brand" className="text-center">
        {title}
      </AppText>
      {detail && (
        <AppText variant="small" tone="on-brand" className="text-center">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const TOAST_TYPES = { app: renderToast };

export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="pointer-events-none absolute inset-0">
      {/* The toast's own way round the keyboard is for iOS alone, and covers a page's footer. */}
      <KeyboardStickyView offset={{ opened: bottom }} style={{ flex: 1 }}>
        <Toast
          config={TOAST_TYPES}
          type="app"
          position="bottom"
          bottomOffset={bottom + ABOVE_TABS_AND_FOOTERS}
          avoidKeyboard={false}
          swipeable={false}
        />
      </KeyboardStickyView>
    </View>
  );
}
