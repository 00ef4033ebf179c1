import { createCollection } from '../storage/collection.js';
import { userFolder } from '../storage/userKeys.js';
import { ENTRY_FORMAT, entryForStored, newEntry, withDeletion, withEdit } from './entry.js';
import { createSender } from './sender.js';

/** How long a form waits for the server before it leaves the report to the queue. */
export const PATIENCE_MS = 8_000;

export const EMPTY_SNAPSHOT = { loaded: false, entries: [], unreadable: 0 };

const queueName = (userId) => `${userFolder(userId)}queue`;

/** Whether any account has left an entry on the device. It reads nobody's report. */
export async function holdsEntries({ storage }) {
  const anyEntry = new RegExp(`${queueName('[^/]+')}/`);
  return (await storage.getAllKeys()).some((key) => anyEntry.test(key));
}

/** A clash with a report whose own change is still to be sent may yet clear by itself. */
function withState(entry, all) {
  const rival = all.find(({ id }) => id === entry.refusal?.report?.id);
  const needsAttention = entry.refusal && !(rival && !rival.refusal);
  return { ...entry, state: needsAttention ? 'refused' : 'waiting' };
}

/**
 * The reports of one sign-in that the server has not confirmed. `request` carries that sign-in's
 * token and the entries lie in that user's folder, so none can be sent as someone else.
 *
 * A `report` here is `{ id, restaurant, ...fields }`. Each change resolves once it is on the
 * device and rejects if it could not be written; `drain` then sends it.
 */
export function createReportQueue({ userId, device, request, clock }) {
  const name = queueName(userId);
  const stored = createCollection(device, { name, ...ENTRY_FORMAT });
  const watchers = new Set();
  const answerListeners = new Set();
  const waiters = new Map();
  let snapshot = EMPTY_SNAPSHOT;

  async function list() {
    const { items, unreadable } = await stored.list();
    items.sort((a, b) => a.queuedAt - b.queuedAt);
    snapshot = { loaded: true, entries: items.map((entry) => withState(entry, items)), unreadable };
    watchers.forEach((watcher) => watcher());
    return items;
  }

  // A read that fails leaves the last snapshot standing, and the sender tries again.
  const refresh = () => list().catch(() => {});

  async function update(id, change) {
    await stored.update(id, change);
    await refresh();
  }

  const sender = createSender({
    entries: { list, update },
    request,
    clock,
    exclusively: (task) => device.lock(`${name} sender`, task),
    onAnswer(answer, sent, remaining) {
      const waiter = waiters.get(sent.id);
      const news = { answer, sent, remaining, awaited: Boolean(waiter) };
      answerListeners.forEach((listener) => listener(news));
      if (!remaining) waiter?.({ state: 'sent', reply: answer.reply });
    },
  });

  const entryOf = (id) => snapshot.entries.find((entry) => entry.id === id);

  function outcomeSoFar(id) {
    const entry = entryOf(id);
    if (!entry) return { state: 'sent' };
    if (entry.state === 'refused') return { state: 'refused', refusal: entry.refusal };
    return { state: sender.isTokenRefused() ? 'held' : 'waiting' };
  }

  /** Drains, and says how one report stands: sent, refused, held for a sign-in, or waiting. */
  function sendAndWait(id) {
    let timer;
    return new Promise((resolve) => {
      const stopWaiting = () => resolve(outcomeSoFar(id));
      waiters.set(id, resolve);
      timer = clock.setTimeout(stopWaiting, PATIENCE_MS);
      sender.drain().then(stopWaiting);
    }).finally(() => {
      waiters.delete(id);
      clock.clearTimeout(timer);
    });
  }

  const rewrite = (report, change) =>
    update(report.id, (entry) => change(entry ?? entryForStored(report, userId, clock.now())));

  const listen = (listeners) => (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  return {
    userId,
    resume: sender.resume,
    pause: sender.pause,
    drain: sender.drain,
    sendAndWait,
    isAwaited: () => waiters.size > 0,
    refresh,
    entryOf,
    getSnapshot: () => snapshot,
    subscribe: listen(watchers),
    /** The listener gets `{ answer, sent, remaining, awaited }`; `remaining` is null when done. */
    onAnswer: listen(answerListeners),

    add: (report) =>
      update(report.id, (entry) =>
        entry ? withEdit(entry, report) : newEntry(report, userId, clock.now()),
      ),
    edit: (report) => rewrite(report, (entry) => withEdit(entry, report)),
    remove: (report) => rewrite(report, withDeletion),
    /** Gives up a refused change, leaving the report as the server has it. */
    abandon: (id) => update(id, (entry) => (entry?.refusal ? null : entry)),
  };
}
