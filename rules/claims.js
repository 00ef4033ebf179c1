import { DAY_MS } from './dates.js';
import { LIMITS } from './limits.js';

/** The instant from which the author of a rejected claim may claim again; null for any other. */
export function reapplyTimeOf({ status, reviewedAt }) {
  if (status !== 'rejected') return null;
  return new Date(Date.parse(reviewedAt) + LIMITS.reapplyDays * DAY_MS).toISOString();
}
