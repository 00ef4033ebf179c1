/** Turns `limit` + 1 rows into a page. `keyOf` gives the values that the next cursor carries. */
export function toPage(rows, limit, keyOf, present = (row) => row) {
  const shown = rows.slice(0, limit);
  const hasMore = rows.length > limit;
  return {
    items: shown.map((row) => present(row)),
    nextCursor: hasMore
      ? Buffer.from(JSON.stringify(keyOf(shown.at(-1)))).toString('base64url')
      : null,
  };
}

export const wholeList = (items) => ({ items, nextCursor: null });
