import { z } from 'zod';

import { deviceRecord, userFolder } from '../../storage';
import { formValuesSchema } from './formValues';

export const MAX_DRAFTS = 20;

// `subject` is the restaurant of a new report, or the report being edited. `refusedId` names the
// queue entry that the server refused, which submitting the draft again must replace.
const draftSchema = z.object({
  subject: z.string(),
  values: formValuesSchema,
  refusedId: z.string().nullable(),
});

/** One user's unfinished forms, the most recently changed first. */
export function draftsOf(userId) {
  const record = deviceRecord({
    name: `${userFolder(userId)}drafts`,
    version: 1,
    schema: z.array(draftSchema),
    fallback: [],
  });
  const without = (drafts, subject) => drafts.filter((draft) => draft.subject !== subject);

  return {
    find: async (subject) => (await record.read()).find((draft) => draft.subject === subject),
    save: (draft) =>
      record.update((drafts) => [draft, ...without(drafts, draft.subject)].slice(0, MAX_DRAFTS)),
    drop: (subject) => record.update((drafts) => without(drafts, subject)),
  };
}
