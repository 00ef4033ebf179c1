/**
 * Orders a query by `columns` and reads the page after `cursor`, which holds their last values.
 * One row more than `limit` is read, to tell whether another page follows.
 */
export function readPage(query, columns, direction, { cursor, limit }) {
  const beyondCursor = (eb) =>
    eb(eb.refTuple(...columns), direction === 'asc' ? '>' : '<', eb.tuple(...cursor));
  return columns
    .reduce((ordered, column) => ordered.orderBy(column, direction), query)
    .$if(Boolean(cursor), (rest) => rest.where(beyondCursor))
    .limit(limit + 1)
    .execute();
}
