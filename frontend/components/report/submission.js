import { readKnownReports } from '../../api/myReports';
import { needsNewId, reportOf } from '../../queue/entry';
import { newReportId } from '../../queue/newReportId';

const waitingReports = (queue) =>
  queue
    .getSnapshot()
    .entries.filter(({ intent, state }) => intent === 'save' && state === 'waiting')
    .map(reportOf);

/** The diner's editable reports of a restaurant, as far as this device knows without asking. */
export async function reportsOfRestaurant(queue, restaurant) {
  const stored = (await readKnownReports(queue.userId)).filter(
    ({ id, status }) => status === 'active' && !queue.entryOf(id),
  );
  return [...waitingReports(queue), ...stored].filter(
    (each) => each.restaurant.id === restaurant.id,
  );
}

/** Another of `reports` that is of the same restaurant and day. */
export const rivalOf = ({ id, restaurant, visitDate }, reports) =>
  reports.find(
    (other) =>
      other.id !== id && other.restaurant.id === restaurant.id && other.visitDate === visitDate,
  );

/**
 * Puts a report in the queue; one with an `id` is an edit. Gives its `{ id }`, or a `{ refusal }`
 * when it was not queued.
 */
export async function enqueue(queue, report) {
  // The server cannot know of a report that is still waiting, so the one-a-day rule looks here.
  const rival = rivalOf(report, waitingReports(queue));
  const code = 'already_reported';
  if (rival) return { refusal: { code, fields: { visitDate: code }, report: rival } };

  try {
    const entry = queue.entryOf(report.id);
    if (report.id && !(entry && needsNewId(entry))) {
      await queue.edit(report);
      return { id: report.id };
    }
    const id = newReportId();
    await queue.add({ ...report, id });
    if (entry) await queue.abandon(entry.id);
    return { id };
  } catch {
    return { refusal: { code: 'not_stored' } };
  }
}
