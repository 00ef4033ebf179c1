import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { client, onRequestFailure, onServerAnswer } from './client';

const HEALTH = '/health';
const PROBE_INTERVAL_MS = 5000;

let openProbes = new AbortController();

const probe = (options) =>
  client.get(HEALTH, { token: null, signal: openProbes.signal, ...options }).catch(() => {});

/** Asks the API for a sign of life. `watchConnection` hears the outcome. */
export const probeServer = () => probe();

/** Once the API has answered, a probe that is still waiting would only bring old news. */
function dropProbes() {
  openProbes.abort();
  openProbes = new AbortController();
}

/** Keeps react-query's online state true while the device has a network and the API answers. */
export function watchConnection() {
  let probeTimer = null;
  let deviceConnected = true;

  function setOnline(online) {
    onlineManager.setOnline(online);
    if (online) {
      dropProbes();
      clearInterval(probeTimer);
      probeTimer = null;
    } else {
      probeTimer ??= setInterval(probeServer, PROBE_INTERVAL_MS);
    }
  }

  // A dead link times out just as a slow search does. Only a probe tells the two apart.
  function judgeFailure(error, { url }) {
    if (error.answered) return;
    if (error.unreachable || url === HEALTH) setOnline(false);
    else if (onlineManager.isOnline()) probe({ timeout: PROBE_INTERVAL_MS });
  }

  // NetInfo's own check would poll a third party. What matters here is whether the API answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  setOnline(true);

  const subscriptions = [
    onServerAnswer(() => setOnline(true)),
    onRequestFailure(judgeFailure),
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
