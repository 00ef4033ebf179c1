import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { z } from 'zod';
import { deviceRecord } from '../storage';
import { applyToPlatform } from '../theme/applyToPlatform';
import { PALETTES } from '../theme/palette';

export const APPEARANCES = ['system', 'light', 'dark'];

const savedPreference = deviceRecord({
  name: 'appearance',
  version: 1,
  schema: z.enum(APPEARANCES),
  fallback: 'system',
});

const AppearanceContext = createContext({ ready: true, preference: 'system', scheme: 'light' });

/** `{ ready, preference, scheme, setPreference }`, where `scheme` is 'light' or 'dark'. */
export const useAppearance = () => useContext(AppearanceContext);

/** The colours by role, for the props that take no class name. */
export const usePalette = () => PALETTES[useAppearance().scheme];

export default function AppearanceProvider({ children }) {
  const [preference, setPreference] = useState(null);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference in PALETTES ? preference : systemScheme;

  useEffect(() => {
    savedPreference.read().then(setPreference);
  }, []);

  useEffect(() => {
    if (preference) applyToPlatform(preference);
  }, [preference]);

  useEffect(() => {
    setBackgroundColorAsync(PALETTES[scheme].page);
  }, [scheme]);

  const appearance = useMemo(
    () => ({
      ready: preference !== null,
      preference,
      scheme,
      setPreference(choice) {
        setPreference(choice);
        return savedPreference.write(choice);
      },
    }),
    [preference, scheme],
  );

  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}
