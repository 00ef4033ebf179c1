import { localDate } from '@fee-guide/rules';
import { useEffect, useState } from 'react';
import { draftsOf } from './drafts';
import { formValuesOf } from './formValues';
import ReportForm from './ReportForm';
import { reportsOfRestaurant } from './submission';

/** What a form opens with: the draft if one stands, else the report being edited, else nothing. */
async function readStart(queue, { restaurant, report }) {
  const subject = report?.id ?? restaurant.id;
  const [found] = await Promise.all([draftsOf(queue.userId).find(subject), queue.refresh()]);
  const refusalOf = (id) => queue.entryOf(id)?.refusal ?? null;
  // A refused report that has since been mended or discarded takes its draft with it.
  const draft = found?.refusedId && !refusalOf(found.refusedId) ? null : found;

  return {
    subject,
    restaurant,
    report,
    values: draft?.values ?? formValuesOf(report ?? { visitDate: localDate(new Date()) }),
    earlierReports: await reportsOfRestaurant(queue, restaurant),
    fromDraft: Boolean(draft),
    refusedId: draft?.refusedId ?? null,
    refusal: refusalOf(draft?.refusedId ?? report?.id),
  };
}

/**
 * Opens the form once `target`, its `{ restaurant, report }`, is known, and shows `children` until
 * then. Whatever happens to the target afterwards leaves what the diner is typing alone.
 */
export default function FormLoader({ queue, target, children, ...formProps }) {
  const [firstTarget, setFirstTarget] = useState(null);
  const [start, setStart] = useState(null);
  if (target && !firstTarget) setFirstTarget(target);

  useEffect(() => {
    if (firstTarget && !start) readStart(queue, firstTarget).then(setStart);
  }, [queue, firstTarget, start]);

  if (!start) return children;
  return (
    <ReportForm queue={queue} start={start} onStartOver={() => setStart(null)} {...formProps} />
  );
}
