// Required on demand, so that a build without a DSN never runs Sentry's code.
export const loadSentry = async () => require('@sentry/react-native');
