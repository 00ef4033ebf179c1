import { reportOf } from '../report/submission';

const STATE_ORDER = ['refused', 'waiting'];

const rank = ({ entry }) => (entry ? STATE_ORDER.indexOf(entry.state) : STATE_ORDER.length);

/**
 * The queue's entries laid over the server's reports: what needs attention, what is waiting, then
 * the rest, each by the latest visit. A report being deleted is gone, unless that was refused.
 */
export function activityRows(entries, reports) {
  const queuedIds = new Set(entries.map(({ id }) => id));
  const queued = entries
    .filter(({ intent, state }) => intent === 'save' || state === 'refused')
    .map((entry) => ({ report: reportOf(entry), standing: entry.state, entry }));
  const stored = reports
    .filter(({ id }) => !queuedIds.has(id))
    .map((report) => ({ report, standing: report.standing }));

  return [...queued, ...stored].sort(
    (a, b) => rank(a) - rank(b) || b.report.visitDate.localeCompare(a.report.visitDate),
  );
}

/** What removing a row means. Of a refused change to a stored report, only the change goes. */
export function removalOf({ standing, entry }) {
  if (standing !== 'refused') return 'delete';
  return entry.revision === null ? 'discard' : 'abandon';
}

export function isEditable({ standing, entry }) {
  const { code, fields } = entry?.refusal ?? {};
  const isHidden = standing === 'hidden' || (code === 'report_hidden' && !fields.visitDate);
  return !isHidden && entry?.intent !== 'delete';
}
