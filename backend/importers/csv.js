import { pipeline, Readable } from 'node:stream';
import { foldText } from '@fee-guide/rules';
import { parse } from 'csv-parse';
import { parse as parseText } from 'csv-parse/sync';
import { cleanCell, findFields, headerKey } from './columns.js';
import { quoted } from './problems.js';

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_BEFORE_HEADER = 50;
const LONGEST_ROW = 1_000_000;
const LINE_BREAK = /\r\n|\n|\r/g;
const NO_HEADER = { cells: [], fields: [] };

const dialect = (delimiter) => ({
  delimiter,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: LONGEST_ROW,
});

// The parser leaves the quotes on a cell that has spaces after them.
const unquoted = (cell) => cell.replace(/^"(.*)" +$/, '$1');

const isBlank = (cell) => cell.trim() === '';

/** The row near the top, under any delimiter, that names the most fields. */
function findHeader(head, columns) {
  const top = head
    .slice(0, 100_000)
    .split(LINE_BREAK, LINES_BEFORE_HEADER + 1)
    .join('\n');
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseText(top, { ...dialect(delimiter), skip_records_with_error: true }).map(
      (cells, index) => ({
        delimiter,
        index,
        cells,
        fields: findFields(cells.map(headerKey), columns),
      }),
    ),
  );
  const merit = ({ fields, cells }) => fields.length * 10_000 + cells.length;
  return candidates.reduce((best, row) => (merit(row) > merit(best) ? row : best), NO_HEADER);
}

function checkHeader({ cells, fields }, { needs }) {
  if (fields.length === 0) {
    const wanted = Object.keys(needs).join(', ');
    throw new Error(`Found no header row. The file needs one with the columns ${wanted}.`);
  }
  const missing = Object.keys(needs).filter(
    (need) => !fields.some(([field]) => needs[need].includes(field)),
  );
  if (missing.length > 0) {
    const found = cells
      .filter((cell) => !isBlank(cell))
      .map(quoted)
      .join(', ');
    throw new Error(`Missing column: ${missing.join(', ')}. The header has ${found}.`);
  }
  const repeated = fields.find(
    ([, index]) =>
      cells.findLastIndex((cell) => foldText(cell) === foldText(cells[index])) !== index,
  );
  if (repeated) {
    throw new Error(`Two columns are called ${quoted(cells[repeated[1]])}. Rename or remove one.`);
  }
}

/** Whether a cell of several lines starts with exactly the rest of its own row. */
function swallowsRows(cell, cellsLeft, delimiter) {
  const lineEnd = cell.search(LINE_BREAK);
  return (
    lineEnd >= 0 && cellsLeft > 1 && cell.slice(0, lineEnd).split(delimiter).length === cellsLeft
  );
}

function toRow(cells, header) {
  // An unquoted delimiter inside a value moves every later value into the wrong column.
  const width = header.cells.length;
  if (!cells.slice(width).every(isBlank)) {
    const advice = `put values that contain ${quoted(header.delimiter)} in quotes`;
    return { cause: `it has ${cells.length} values and the header has ${width}; ${advice}` };
  }
  if (cells.some((cell, index) => swallowsRows(cell, width - index, header.delimiter))) {
    return { cause: 'a quote in it is not closed, and takes in the lines up to the next quote' };
  }
  const fields = {};
  for (const [field, index] of header.fields)
    fields[field] = cleanCell(unquoted(cells[index] ?? ''));
  return { fields };
}

const repeatsHeader = (cells, header) => header.cells.every((cell, index) => cell === cells[index]);

/** The rows under the header. `head` is the start of `text`. */
export async function* readCsv(text, head, columns) {
  const header = findHeader(head, columns);
  checkHeader(header, columns);

  // A failure reaches the loop through the parser.
  const records = pipeline(Readable.from(text), parse(dialect(header.delimiter)), () => {});
  let line = 1;
  let index = 0;
  try {
    for await (const cells of records) {
      const isData = index > header.index && !cells.every(isBlank) && !repeatsHeader(cells, header);
      if (isData) yield { line, ...toRow(cells, header) };
      index += 1;
      line += 1 + (cells.join().match(LINE_BREAK)?.length ?? 0);
    }
  } catch (error) {
    if (!error.code?.startsWith('CSV_')) throw error;
    throw new Error(`A quote in row ${error.records + 1} is never closed, or the row is too long.`);
  }
}
