import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_API_PORT = 3000;

function findServer() {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  if (Platform.OS === 'web') return '';

  // In development the API runs on the computer that serves the bundle.
  const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${devHost}:${process.env.EXPO_PUBLIC_API_PORT ?? DEVELOPMENT_API_PORT}`;
}

export const API_URL = `${findServer().replace(/(\/api)?\/*$/, '')}/api`;

export const HAS_MAP_KEY = Boolean(Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS]);
