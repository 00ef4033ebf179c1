import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_API_PORT = 3000;

function findServer() {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  if (Platform.OS === 'web') return '';

  // In development the API runs on the computer that serves the bundle. Only Expo Go is told
  // `hostUri`; a build of your own finds that computer in the `location` that Expo provides.
  const devHost =
    Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ??
    globalThis.location?.hostname ??
    'localhost';
  return `http://${devHost}:${process.env.EXPO_PUBLIC_API_PORT ?? DEVELOPMENT_API_PORT}`;
}

export const API_URL = `${findServer().replace(/(\/api)?\/*$/, '')}/api`;

const hasMapsKey = Boolean(Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS]);

// Expo Go for iOS is built without Google Maps.
const lacksGoogleMaps = Platform.OS === 'ios' && Constants.executionEnvironment === 'storeClient';

export const CAN_SHOW_GOOGLE_MAP = hasMapsKey && !lacksGoogleMaps;
