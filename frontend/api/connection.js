import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { client, onRequestFailure, onServerAnswer } from './client';

const PROBE_INTERVAL_MS = 5000;

/** Asks the API for a sign of life. `watchConnection` hears the outcome. */
export function probeServer() {
  return client.get('/health', { token: null }).catch(() => {});
}

/** Keeps react-query's online state true while the device has a network and the API answers. */
export function watchConnection() {
  let probeTimer = null;
  let deviceConnected = true;

  function setOnline(online) {
    onlineManager.setOnline(online);
    if (online) {
      clearInterval(probeTimer);
      probeTimer = null;
    } else {
      probeTimer ??= setInterval(probeServer, PROBE_INTERVAL_MS);
    }
  }

  // NetInfo's own check would poll a third party. What matters here is whether the API answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  setOnline(true);

  const subscriptions = [
    onServerAnswer(() => setOnline(true)),
    onRequestFailure((error) => error.unreachable && setOnline(false)),
    NetInfo.addEventListener(({ isConnected }) => {
      // `isConnected` is null until the device knows.
      const connected = isConnected !== false;
      if (connected !== deviceConnected) setOnline(connected);
      deviceConnected = connected;
    }),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearInterval(probeTimer);
  };
}
