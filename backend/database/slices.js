const ROWS_PER_STATEMENT = 40;

/** Splits rows among statements of one size, which SQLite prepares only once. */
export function* slicesOf(rows) {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    yield rows.slice(start, start + ROWS_PER_STATEMENT);
  }
}
