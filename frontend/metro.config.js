const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const appConfig = require('./app.config');

const config = getDefaultConfig(__dirname);

// These settings are written into cached modules, so a change to one has to miss the cache.
config.cacheVersion = JSON.stringify([appConfig.extra, process.env.EXPO_PUBLIC_API_URL]);

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
