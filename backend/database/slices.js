const ROWS_PER_STATEMENT = 40;

/** Any iterable in lists of `size`. By default one statement's rows, which SQLite prepares once. */
export function* slicesOf(rows, size = ROWS_PER_STATEMENT) {
  let slice = [];
  for (const row of rows) {
    if (slice.push(row) < size) continue;
    yield slice;
    slice = [];
  }
  if (slice.length > 0) yield slice;
}
