/** Every row of every table, in a fixed order, to compare or to search as text. */
export async function readContents(db) {
  const contents = {};
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute();
    contents[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return contents;
}
