import { isCreation, isStored, sameFields, sameWish } from './entry.js';

/** How long after it was given up on a request is assumed able to reach the server. */
export const STRAGGLER_MS = 10 * 60_000;

function requestFor(entry) {
  const { id, restaurant, fields, revision } = entry;
  if (entry.intent === 'delete') return { method: 'delete', url: `/reports/${id}` };
  if (isCreation(entry)) {
    return {
      method: 'post',
      url: `/restaurants/${restaurant.id}/reports`,
      data: { id, ...fields },
    };
  }
  return { method: 'patch', url: `/reports/${id}`, data: { ...fields, revision } };
}

// A Wi-Fi sign-in page answers 200 to anything, so only the API's own reply counts as one.
function readReply(entry, { status, data }) {
  if (entry.intent === 'delete') return { kind: status === 204 ? 'deleted' : 'unanswered' };
  return data?.report?.id === entry.id ? { kind: 'stored', reply: data } : { kind: 'unanswered' };
}

function readFailure(entry, { status, details, retryAfter }, sentAt) {
  // A proxy's own 401 ends no sign-in, so nothing would ever release what it held.
  if (details?.code === 'not_signed_in') return { kind: 'signedOut' };
  if (status === 429) return { kind: 'throttled', waitMs: (retryAfter ?? 0) * 1000 };
  if (status >= 500) return { kind: 'serverFault' };
  if (!details?.code) return { kind: 'unanswered' };

  const { code, fields = {}, report } = details;
  if (entry.intent === 'delete' && ['not_found', 'forbidden'].includes(code)) {
    const recheckAt = entry.unansweredAt + STRAGGLER_MS;
    const mayYetArrive = !isStored(entry) && sentAt < recheckAt;
    return mayYetArrive ? { kind: 'notYetStored', recheckAt } : { kind: 'deleted' };
  }
  if (code === 'report_changed' && report.revision !== entry.revision) {
    return { kind: 'outdated', report };
  }
  return { kind: 'refused', refusal: { code, fields, report } };
}

/** Makes the one request that the entry calls for, and says what came of it. Never rejects. */
export const ask = (request, entry, sentAt) =>
  request(requestFor(entry)).then(
    (response) => readReply(entry, response),
    (error) => readFailure(entry, error, sentAt),
  );

function isFulfilled(current, sent, report) {
  if (current.intent === 'delete') return false;
  if (!isCreation(sent)) return sameWish(current, sent);
  // A repeated POST changes nothing, so an edit made since the first one needs a PATCH.
  return !current.edited || (report.status !== 'deleted' && sameFields(current.fields, report));
}

/**
 * The entry after an answer, or null when it is done. `sent` is the entry as it stood before the
 * request; the diner may have changed it into `current` while the request was on its way.
 */
export function afterAnswer(current, sent, answer) {
  const notStored = { ...current, unansweredAt: sent.unansweredAt };

  switch (answer.kind) {
    case 'stored': {
      const { report } = answer.reply;
      return isFulfilled(current, sent, report) ? null : { ...current, revision: report.revision };
    }
    case 'deleted':
      return current.intent === 'delete' ? null : current;
    case 'outdated':
      return { ...current, revision: answer.report.revision };
    case 'refused':
      return sameWish(current, sent) ? { ...notStored, refusal: answer.refusal } : notStored;
    case 'signedOut':
    case 'throttled':
      return notStored;
    default:
      return current;
  }
}
