const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  'nativewind',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: __dirname,
  testMatch: ['<rootDir>/test/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/support/emptyModule.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/react-native-worklets/plugin/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
