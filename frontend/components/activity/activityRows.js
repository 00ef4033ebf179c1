import { isStored, reportOf } from '../../queue/entry';

const STATE_ORDER = ['refused', 'waiting'];

const rank = ({ entry }) => (entry ? STATE_ORDER.indexOf(entry.state) : STATE_ORDER.length);

/** Of rows that come latest first, marks the counting ones whose restaurant has a later one. */
function withLaterVisits(rows) {
  const visited = new Set();
  return rows.map((row) => {
    if (row.standing !== 'counting') return row;
    const hasLaterVisit = visited.has(row.report.restaurant.id);
    visited.add(row.report.restaurant.id);
    return { ...row, hasLaterVisit };
  });
}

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

  const rows = [...queued, ...stored].sort(
    (a, b) => rank(a) - rank(b) || b.report.visitDate.localeCompare(a.report.visitDate),
  );
  return withLaterVisits(rows);
}

/** What removing a row means. Of a refused change to a stored report, only the change goes. */
export function removalOf({ standing, entry }) {
  if (standing !== 'refused') return 'delete';
  return isStored(entry) ? 'abandon' : 'discard';
}

export function isEditable({ standing, entry }) {
  const { code, fields } = entry?.refusal ?? {};
  const isHidden = standing === 'hidden' || (code === 'report_hidden' && !fields.visitDate);
  return !isHidden && entry?.intent !== 'delete';
}
