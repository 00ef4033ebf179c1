// For the few queries that take longer to build and plan than to run. They are plain SQL with
// `@name` for each value, and each distinct text is planned only once.

import { hash } from 'node:crypto';
import { CompiledQuery, sql } from 'kysely';
import { isPostgres } from './connection.js';

const PLACEHOLDER = /@(\w+)/g;

const postgresStatements = new Map();

/** Such SQL as a part of a Kysely query. */
export function withValues(text, values) {
  const parts = text.split(PLACEHOLDER);
  const between = parts.filter((_, index) => index % 2 === 0);
  const names = parts.filter((_, index) => index % 2 === 1);
  return sql(between, ...names.map((name) => values[name]));
}

/** Gives the rows. Nothing is ever evicted, so `text` must come from a small fixed set. */
export async function runPrepared(db, text, values) {
  // Kysely hands `sql` and `parameters` to the driver as they are. SQLite's takes named values.
  const forDriver = isPostgres(db) ? forPostgres(text, values) : { parameters: values };
  const { rows } = await db.executeQuery({ ...CompiledQuery.raw(text), ...forDriver });
  return rows;
}

function forPostgres(text, values) {
  if (!postgresStatements.has(text)) postgresStatements.set(text, withNumberedValues(text));
  const { statement, names } = postgresStatements.get(text);
  return { sql: statement, parameters: names.map((name) => values[name]) };
}

/** `pg` prepares a statement that has a name. A value is sent once, however often it is used. */
function withNumberedValues(text) {
  const names = [...new Set(Array.from(text.matchAll(PLACEHOLDER), ([, name]) => name))];
  const numbered = text.replace(PLACEHOLDER, (_, name) => `$${names.indexOf(name) + 1}`);
  return { statement: { name: hash('sha1', text), text: numbered }, names };
}
