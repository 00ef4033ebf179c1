import { useEffect, useMemo } from 'react';
import { draftsOf } from './drafts';

// A draft is a safety net: where the device cannot store one, the open form still works.
const attempt = (storing) => storing.catch(() => {});

/** Saves the form on the device at every change. `keep` and `drop` do so on demand. */
export function useDraft({ form, userId, subject, refusedId }) {
  const draft = useMemo(() => {
    const drafts = draftsOf(userId);
    return {
      keep: (refusedId) => attempt(drafts.save({ subject, values: form.getValues(), refusedId })),
      drop: () => attempt(drafts.drop(subject)),
      handTo: (reportId, values) => drafts.save({ subject: reportId, values, refusedId: null }),
    };
  }, [form, userId, subject]);

  useEffect(() => form.watch(() => draft.keep(refusedId)).unsubscribe, [form, draft, refusedId]);

  return draft;
}
