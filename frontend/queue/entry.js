import { REPORT_FIELDS } from '@fee-guide/rules';
import { z } from 'zod';

/**
 * An entry is what a diner wants to be true of one report and the server has not yet confirmed.
 * A later edit or deletion rewrites the entry, so only the latest wish is ever sent.
 */
const entrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  restaurant: z.object({ id: z.string(), name: z.string(), currency: z.string() }),
  fields: z.looseObject({ visitDate: z.string() }),
  intent: z.enum(['save', 'delete']),
  queuedAt: z.number(),
  // The server's revision of the report; null until it is known to hold one.
  revision: z.number().nullable(),
  // When a POST last left without an answer coming back: the server may hold it.
  unansweredAt: z.number().nullable(),
  // Whether such a POST may have carried older fields than these.
  edited: z.boolean(),
  refusal: z.looseObject({ code: z.string() }).nullable(),
});

export const ENTRY_FORMAT = { version: 1, schema: entrySchema };

const FIRST_REVISION = 1;

export const fieldsOf = (report) =>
  Object.fromEntries(REPORT_FIELDS.map((field) => [field, report[field] ?? null]));

export const sameFields = (a, b) => REPORT_FIELDS.every((field) => a[field] === b[field]);

export const sameWish = (a, b) => a.intent === b.intent && sameFields(a.fields, b.fields);

export const isStored = (entry) => entry.revision !== null;

export const isCreation = (entry) => entry.intent === 'save' && !isStored(entry);

export const reportOf = ({ id, restaurant, revision, fields }) => ({
  ...fields,
  id,
  restaurant,
  revision,
});

export function newEntry({ id, restaurant, ...report }, userId, queuedAt) {
  return {
    id,
    userId,
    restaurant: { id: restaurant.id, name: restaurant.name, currency: restaurant.currency },
    fields: fieldsOf(report),
    intent: 'save',
    queuedAt,
    revision: null,
    unansweredAt: null,
    edited: false,
    refusal: null,
  };
}

/** A report with no entry is one that the server holds. A stale revision costs one more request. */
export const entryForStored = (report, userId, queuedAt) => ({
  ...newEntry(report, userId, queuedAt),
  revision: report.revision ?? FIRST_REVISION,
});

export const withEdit = (entry, report) => ({
  ...entry,
  fields: fieldsOf(report),
  intent: 'save',
  edited: entry.unansweredAt !== null,
  refusal: null,
});

/** Null when the report never left the device, so that there is nothing to delete. */
export function withDeletion(entry) {
  if (!isStored(entry) && entry.unansweredAt === null) return null;
  return { ...entry, intent: 'delete', refusal: null };
}

/** Whether the server has said that this id can never hold the diner's report. */
export const needsNewId = (entry) =>
  entry.refusal?.code === 'report_id_taken' ||
  (entry.refusal?.code === 'not_found' && isStored(entry));
