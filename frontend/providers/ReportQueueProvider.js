import { createContext, useContext, useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { client, onRequestFailure } from '../api/client';
import { dropSavedReports } from '../api/myReports';
import { createReportQueue, EMPTY_SNAPSHOT } from '../queue/reportQueue';
import { device, onChangeElsewhere } from '../storage';
import { useAccount } from './AccountProvider';
import { useConnection } from './ConnectionProvider';
import { showQueueAnswer, tellOfHeldReports } from './showQueueAnswer';

const clock = {
  now: () => Date.now(),
  setTimeout: (task, delay) => setTimeout(task, delay),
  clearTimeout: (timer) => clearTimeout(timer),
};

const NO_QUEUE = { subscribe: () => () => {}, getSnapshot: () => EMPTY_SNAPSHOT };

const ReportQueueContext = createContext(null);

/** The signed-in user's queue, or null for a guest. */
export const useReportQueue = () => useContext(ReportQueueContext);

/** `{ loaded, entries, unreadable }` of a queue, kept current. */
export function useQueueContents(queue) {
  const { subscribe, getSnapshot } = queue ?? NO_QUEUE;
  return useSyncExternalStore(subscribe, getSnapshot);
}

export default function ReportQueueProvider({ children }) {
  const { user, token } = useAccount();
  const { online } = useConnection();
  const userId = user?.id;

  const queue = useMemo(() => {
    const request = (config) => client.request({ ...config, token });
    return userId ? createReportQueue({ userId, device, request, clock }) : null;
  }, [userId, token]);

  useEffect(() => {
    if (!queue) return;
    queue.refresh();

    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') queue.drain();
    });
    const stops = [
      queue.onAnswer(showQueueAnswer),
      onRequestFailure((error, request) => {
        if (error.code === 'not_signed_in' && request.token === token) tellOfHeldReports(queue);
      }),
      onChangeElsewhere(queue.refresh),
      () => appState.remove(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [queue, token]);

  useEffect(() => {
    if (!queue || !online) return;
    queue.resume();
    return queue.pause;
  }, [queue, online]);

  // Only what the server lacks outlasts a sign-in: the queue and the drafts.
  const lastUserId = useRef(userId);
  useEffect(() => {
    if (lastUserId.current && lastUserId.current !== userId) dropSavedReports(lastUserId.current);
    lastUserId.current = userId;
  }, [userId]);

  return <ReportQueueContext value={queue}>{children}</ReportQueueContext>;
}
