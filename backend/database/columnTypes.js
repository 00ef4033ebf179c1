import { sql } from 'kysely';
import { isPostgres } from './connection.js';

/** Text that sorts by code point on both engines: ids, dates, instants and sort keys. */
export const keyText = (db) => (isPostgres(db) ? sql`text collate "C"` : sql`text`);

/** PostgreSQL's `real` would round coordinates. */
export const NUMBER = 'double precision';

export const required = (column) => column.notNull();
