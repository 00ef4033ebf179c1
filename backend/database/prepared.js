// For the few queries that take longer to build and plan than to run. They are plain SQL with
// `@name` for each value, and each distinct text is compiled and planned only once.

import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { isPostgres } from './connection.js';

const PLACEHOLDER = /@(\w+)/;

const statementsByDatabase = new WeakMap();

function fillIn(text, valueOf) {
  const parts = text.split(PLACEHOLDER);
  const between = parts.filter((_, index) => index % 2 === 0);
  const names = parts.filter((_, index) => index % 2 === 1);
  return sql(between, ...names.map(valueOf));
}

/** Such SQL as a part of a Kysely query. */
export const withValues = (text, values) => fillIn(text, (name) => values[name]);

/** Gives the rows. Nothing is ever evicted, so `text` must come from a small fixed set. */
export async function runPrepared(db, text, values) {
  const { compiled, name } = statementFor(db, text);
  const { rows } = await db.executeQuery({
    ...compiled,
    // Kysely hands this to `pg` as it is, and `pg` prepares a query that has a name.
    sql: isPostgres(db) ? { name, text: compiled.sql } : compiled.sql,
    parameters: compiled.parameters.map((placeholder) => values[placeholder]),
  });
  return rows;
}

function statementFor(db, text) {
  if (!statementsByDatabase.has(db)) statementsByDatabase.set(db, new Map());
  const statements = statementsByDatabase.get(db);
  if (!statements.has(text)) {
    const compiled = fillIn(text, (placeholder) => placeholder).compile(db);
    statements.set(text, { compiled, name: hash('sha1', text) });
  }
  return statements.get(text);
}
