// A chunk of its own, outside the first load.
export const loadSentry = () => import('@sentry/react-native');
