import { z } from 'zod';

/** Text that could be one of our ids. Anything else names nothing, and never reaches a query. */
export const ID_PATTERN = /^[\w-]{1,64}$/;

export const idParams = z.object({ id: z.string().toLowerCase() });

// Replies are ours, so their dates are described and not checked again.
export const dateText = z.string().meta({ format: 'date' });
export const instantText = z.string().meta({ format: 'date-time' });

export const NO_CONTENT = { 204: z.null().describe('Done') };
