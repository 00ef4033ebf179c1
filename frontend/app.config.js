const { version } = require('./package.json');
const { PALETTES } = require('./theme/palette');

const { light, dark } = PALETTES;

const APP_ID = process.env.APP_ID || 'com.example.feeguide';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY ?? '';
const GOOGLE_MAPS_IOS_KEY = process.env.GOOGLE_MAPS_IOS_KEY ?? '';
const LINK_HOST = process.env.LINK_HOST ?? '';
const SENTRY_DSN = process.env.SENTRY_DSN ?? '';

// Only these paths leave the browser for the app: https://LINK_HOST/restaurant/ID.
const restaurantLinks = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: [{ scheme: 'https', host: LINK_HOST, pathPrefix: '/restaurant/' }],
};

module.exports = {
  name: 'Fee Guide',
  slug: 'fee-guide',
  description: 'The fees a restaurant adds to a bill, reported and verified by diners.',
  version,
  scheme: 'feeguide',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  backgroundColor: light.page,
  primaryColor: light.brand,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    associatedDomains: LINK_HOST ? [`applinks:${LINK_HOST}`] : undefined,
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    // A restored backup would put one person's unsent reports on another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: light.brand,
    },
    // Expo's template and file modules ask for these; the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: LINK_HOST ? [restaurantLinks] : undefined,
  },
  web: {
    output: 'single',
    name: 'Restaurant Fee Guide',
    favicon: './assets/favicon.png',
    themeColor: light.brand,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-system-ui',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position is used to list restaurants near you and to place one that you add.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: light.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: dark.page },
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
  ],
  // What the running app reads through expo-constants.
  extra: {
    sentryDsn: SENTRY_DSN,
    hasMapsKey: { ios: Boolean(GOOGLE_MAPS_IOS_KEY), android: Boolean(GOOGLE_MAPS_ANDROID_KEY) },
  },
};
