import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useAccount } from '../../providers/AccountProvider';
import { useAppearance, usePalette } from '../../providers/AppearanceProvider';
import { FONTS } from '../../theme/fonts';
import CrashBoundary from '../crash/CrashBoundary';
import PaletteScope from '../kit/PaletteScope';
import ToastHost from '../kit/ToastHost';

preventAutoHideAsync();

// Off by default on the web, where the tabs behind the open one would then keep their tab stops.
if (Platform.OS === 'web') enableScreens();

const guardScreen = ({ children }) => <CrashBoundary insideNavigator>{children}</CrashBoundary>;

/** Holds the splash screen until the fonts, the appearance and the sign-in are known. */
export default function AppFrame() {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const appearance = useAppearance();
  const account = useAccount();
  const { page } = usePalette();
  const ready = (fontsLoaded || Boolean(fontError)) && appearance.ready && account.ready;

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  if (!ready) return null;

  return (
    <PaletteScope>
      <StatusBar style={appearance.scheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenLayout={guardScreen}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}
      />
      <ToastHost />
    </PaletteScope>
  );
}
