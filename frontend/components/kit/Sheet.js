import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from './AppText';
import GlyphButton from './GlyphButton';
import { KeyboardAvoidingView } from './keyboard';
import PaletteScope from './PaletteScope';

// Left to itself, a modal stays upright on an iPad that is held sideways.
const ANY_WAY_UP = ['portrait', 'portrait-upside-down', 'landscape'];

/** A panel that rises over the screen. Its children scroll, above a pinned `footer`. */
export default function Sheet({ visible, title, onClose, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={ANY_WAY_UP}
      aria-label={title}
      onRequestClose={onClose}
    >
      <PaletteScope>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View
            className="flex-1 justify-end bg-scrim sm:justify-center"
            style={{ paddingTop: insets.top + 24 }}
          >
            <View
              className="z-10 w-full max-w-page shrink self-center rounded-t-[24px] bg-page sm:mb-6 sm:max-w-[480px] sm:rounded-[24px]"
              style={{ paddingBottom: insets.bottom + 12 }}
              onAccessibilityEscape={onClose}
            >
              <View className="flex-row items-center py-2 pl-4 pr-2">
                <AppText variant="figure" level={2} maxFontSizeMultiplier={1.5} className="flex-1">
                  {title}
                </AppText>
                <GlyphButton icon="x" label={t('close')} size={22} onPress={onClose} />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                tabIndex={Platform.select({ web: 0 })}
              >
                <View className="gap-3 px-4 pb-2 pt-0.5">{children}</View>
              </ScrollView>
              {footer && <View className="gap-2 px-4 pt-2">{footer}</View>}
            </View>
            <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
          </View>
        </KeyboardAvoidingView>
      </PaletteScope>
    </Modal>
  );
}
