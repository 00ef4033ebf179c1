import { toApiError } from '../../frontend/api/ApiError.js';
import { createReportQueue } from '../../frontend/queue/reportQueue.js';
import { createLock } from '../../frontend/storage/lock.js';

const NEVER = new Promise(() => {});

/**
 * The app's real queue on a phone whose storage, network and clock are in a test's hands. Requests
 * wait in `outgoing` until the test answers them. `writeFails()` is asked at every write.
 */
export function createSimulatedPhone({ writeFails }) {
  const disk = new Map();
  const timers = new Set();
  const outgoing = [];
  let time = 0;
  let app;

  const clock = {
    now: () => time,
    setTimeout(task, delay) {
      const timer = { task, at: time + delay };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),
  };

  /** One run of the app. Once it is killed, nothing that it began ever finishes. */
  function launch() {
    const run = { tabs: [], writesLeft: Infinity };
    const read = (action) => async (key) => (run.writesLeft < 0 ? NEVER : action(key));
    const write = (action) => async (key, value) => {
      run.writesLeft -= 1;
      if (run.writesLeft < 0) return NEVER;
      if (writeFails()) throw new Error('The disk is full');
      action(key, value);
    };
    const storage = {
      getAllKeys: read(() => [...disk.keys()]),
      getItem: read((key) => disk.get(key) ?? null),
      multiGet: read((keys) => keys.map((key) => [key, disk.get(key) ?? null])),
      setItem: write((key, value) => disk.set(key, value)),
      removeItem: write((key) => disk.delete(key)),
    };
    return Object.assign(run, { device: { storage, lock: createLock() } });
  }

  const requestAs = (user) => (config) =>
    new Promise((resolve, reject) => {
      outgoing.push({
        ...config,
        user,
        sentAt: time,
        fail: (code) => reject(toApiError({ code })),
        answer({ status, body: data, headers }) {
          if (status < 300) resolve({ status, data });
          else reject(toApiError({ response: { status, data, headers } }));
        },
      });
    });

  app = launch();

  return {
    disk,
    outgoing,
    now: clock.now,
    tabs: () => app.tabs,

    /** Ends any earlier sign-in, and opens `tabCount` tabs on the one storage. */
    signIn(user, tabCount) {
      app.tabs.forEach((queue) => queue.pause());
      const parts = { userId: user.id, device: app.device, request: requestAs(user), clock };
      app.tabs = Array.from({ length: tabCount }, () => createReportQueue(parts));
    },

    dieAfterWrites: (count) => void (app.writesLeft = count),

    restart() {
      app.writesLeft = -1;
      timers.clear();
      app = launch();
    },

    advance(ms) {
      time += ms;
      const due = [...timers].filter(({ at }) => at <= time);
      due.forEach((timer) => timers.delete(timer));
      due.forEach(({ task }) => task());
    },
  };
}
