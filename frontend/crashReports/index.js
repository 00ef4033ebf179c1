import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { onRequestFailure } from '../api/client';
import { loadSentry } from './loadSentry';
import { failedRequestBreadcrumb, scrubBreadcrumb, scrubEvent } from './scrub';

let starting = null;

const withSentry = (action) => starting?.then(action).catch(() => {});

/** Sends unhandled errors to Sentry, in a build that has a DSN. */
export function startCrashReports() {
  const { extra, slug, version } = Constants.expoConfig ?? {};
  if (!extra?.sentryDsn) return;

  starting = loadSentry().then((sentry) => {
    sentry.init({
      dsn: extra.sentryDsn,
      release: `${slug}@${version}`,
      initialScope: { tags: { system: Platform.OS } },
      // The native SDKs send their own events past `beforeSend`, with request addresses (and so
      // coordinates) among their breadcrumbs, and keep unsent events on the phone.
      enableNative: false,
      enableNativeNagger: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      beforeBreadcrumb: scrubBreadcrumb,
      beforeSend: scrubEvent,
    });
    return sentry;
  });
  // A chunk that fails to load costs the reports and nothing else.
  starting.catch(() => {});

  onRequestFailure((error, request) =>
    withSentry((sentry) => sentry.addBreadcrumb(failedRequestBreadcrumb(error, request))),
  );
}

/** For an error that a boundary caught, which no global handler will see. */
export function reportCrash(error) {
  withSentry((sentry) =>
    sentry.captureException(error, { mechanism: { type: 'boundary', handled: false } }),
  );
}
