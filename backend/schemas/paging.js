import { z } from 'zod';

const DEFAULT_PAGE = 30;
const LARGEST_PAGE = 100;
const LONGEST_CURSOR = 2000;

/** Text inside a cursor, which a client may have forged. */
export const cursorText = z.string().refine((text) => text.isWellFormed() && !text.includes('\0'));

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** The `limit` and `cursor` of a list's query. `cursor` comes out decoded, in the shape of `key`. */
export const pageQuery = (key) => ({
  limit: z
    .string()
    .regex(/^\d+$/, 'not_a_number')
    .transform(Number)
    .refine((limit) => limit >= 1 && limit <= LARGEST_PAGE, 'out_of_range')
    .default(DEFAULT_PAGE)
    .describe(`1 to ${LARGEST_PAGE}, and ${DEFAULT_PAGE} when left out`),
  cursor: z
    .string()
    .max(LONGEST_CURSOR)
    .transform(decodeCursor)
    .refine((decoded) => key.safeParse(decoded).success, 'invalid')
    .optional()
    .describe('The `nextCursor` of the page before'),
});

/** The query of a list that is ordered by `keyLength` text columns. */
export const textKeyedPage = (keyLength) =>
  z.object(pageQuery(z.array(cursorText).length(keyLength)));

export const listOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
