import { afterAnswer, ask } from './answers.js';
import { isCreation } from './entry.js';

export const BACKOFF = { firstMs: 2_000, longestMs: 5 * 60_000 };

/**
 * Sends one account's entries, oldest first and one request at a time. `exclusively` keeps a
 * second tab or a later sign-in from sending at the same moment.
 */
export function createSender({ entries, request, exclusively, clock, onAnswer }) {
  const recheckTimes = new Map();
  let running = false;
  let tokenRefused = false;
  let throttledUntil = 0;
  let failedRounds = 0;
  let nextRound = null;
  let timer;

  const maySend = () => running && !tokenRefused && clock.now() >= throttledUntil;

  /** A report refused because another held its day gets a new try once that one has moved. */
  async function releaseDayHeldBy(id, visitDate) {
    const isFreed = (entry) =>
      entry?.refusal?.report?.id === id && entry.fields.visitDate !== visitDate;

    for (const freed of (await entries.list()).filter(isFreed)) {
      await entries.update(freed.id, (entry) =>
        isFreed(entry) ? { ...entry, refusal: null } : entry,
      );
    }
  }

  async function send(id) {
    const sentAt = clock.now();
    let sent;
    // Marked before it leaves, since the app may be closed before any answer comes.
    await entries.update(id, (entry) => {
      sent = entry;
      return entry && isCreation(entry) ? { ...entry, unansweredAt: sentAt } : entry;
    });
    if (!sent) return { kind: 'withdrawn' };

    recheckTimes.delete(id);
    const answer = await ask(request, sent, sentAt);

    if (answer.kind === 'signedOut') tokenRefused = true;
    if (answer.kind === 'throttled') throttledUntil = clock.now() + answer.waitMs;
    if (answer.kind === 'notYetStored') recheckTimes.set(id, answer.recheckAt);
    if (answer.kind === 'refused') recheckTimes.delete(answer.refusal.report?.id);
    if (answer.kind === 'deleted') await releaseDayHeldBy(id, null);
    const held = answer.reply?.report ?? answer.report;
    if (held) await releaseDayHeldBy(id, held.status === 'deleted' ? null : held.visitDate);

    await entries.update(id, (current) => {
      const next = current && afterAnswer(current, sent, answer);
      // Told first, so that no screen is for a moment without both the entry and the report.
      if (current) onAnswer(answer, sent, next);
      return next;
    });
    return answer;
  }

  /** Resolves to whether anything failed in a way that a later try may mend. */
  async function sendAllDue() {
    const faulted = new Set();
    const isDue = ({ id, refusal }) =>
      !refusal && !faulted.has(id) && clock.now() >= (recheckTimes.get(id) ?? 0);

    for (;;) {
      const entry = (await entries.list()).find(isDue);
      if (!entry || !maySend()) return faulted.size > 0;

      const { kind } = await send(entry.id);
      if (kind === 'unanswered' || kind === 'throttled') return true;
      // A fault may be this report's alone, so the others still get their turn.
      if (kind === 'serverFault') faulted.add(entry.id);
    }
  }

  function scheduleNextRound(startedAt) {
    const wakeTimes = [throttledUntil, ...recheckTimes.values()].filter((at) => at > startedAt);
    if (failedRounds > 0) {
      const waitMs = Math.min(BACKOFF.firstMs * 2 ** (failedRounds - 1), BACKOFF.longestMs);
      wakeTimes.push(clock.now() + waitMs);
    }
    if (!running || wakeTimes.length === 0) return;

    const wakeAt = Math.max(throttledUntil, Math.min(...wakeTimes));
    timer = clock.setTimeout(drain, wakeAt - clock.now());
  }

  async function round() {
    nextRound = null;
    clock.clearTimeout(timer);
    const startedAt = clock.now();
    const failed = await sendAllDue().catch(() => true);
    failedRounds = failed ? failedRounds + 1 : 0;
    scheduleNextRound(startedAt);
  }

  /** Resolves after a round that began after the call. Calls made meanwhile share that round. */
  function drain() {
    nextRound ??= exclusively(round);
    return nextRound;
  }

  function resume() {
    running = true;
    return drain();
  }

  function pause() {
    running = false;
    clock.clearTimeout(timer);
  }

  return { drain, resume, pause, isTokenRefused: () => tokenRefused };
}
