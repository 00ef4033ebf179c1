import { needsNewId } from '../../queue/entry';
import { newReportId } from '../../queue/newReportId';

export const entryOf = (queue, id) => queue.getSnapshot().entries.find((entry) => entry.id === id);

export const reportOf = ({ id, restaurant, revision, fields }) => ({
  ...fields,
  id,
  restaurant,
  revision,
});

/** The server cannot know of a report that is still waiting, so the one-a-day rule looks here. */
function waitingReportOfSameDay(queue, { id, restaurant, visitDate }) {
  const rival = queue
    .getSnapshot()
    .entries.find(
      (entry) =>
        entry.id !== id &&
        entry.intent === 'save' &&
        entry.state === 'waiting' &&
        entry.restaurant.id === restaurant.id &&
        entry.fields.visitDate === visitDate,
    );
  return rival && reportOf(rival);
}

/**
 * Puts a report in the queue; one with an `id` is an edit. Gives its `{ id }`, or a `{ refusal }`
 * when it was not queued.
 */
export async function enqueue(queue, report) {
  const rival = waitingReportOfSameDay(queue, report);
  const code = 'already_reported';
  if (rival) return { refusal: { code, fields: { visitDate: code }, report: rival } };

  try {
    const entry = entryOf(queue, report.id);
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
