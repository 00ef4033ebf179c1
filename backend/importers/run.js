import { setTimeout as pause } from 'node:timers/promises';
import { optionalText } from '@fee-guide/rules';
import { isPostgres } from '../database/connection.js';
import { insertCredit } from '../database/credits.js';
import { inImportTransaction, tuneForImport } from '../database/imports.js';
import { POSITION_COLUMNS, SwappedPosition } from './positions.js';
import { RowProblem } from './problems.js';
import { RECORDS } from './records.js';
import { readRows } from './source.js';
import { openStaging } from './staging.js';

const BATCH_ROWS = 400;
const LONGEST_CREDIT = 300;

// SQLite has one writer at a time, and a waiting server only polls for its turn.
const TURN_FOR_SERVER_MS = 5;

// Fewer rows than this can be out of town by chance.
const FEWEST_DOUBTS = 3;

const ignore = () => {};

/** `doubts` counts, for each pair of columns, the rows in which the two look swapped. */
function refuseSwappedColumns(doubts, { kept, swapped }) {
  const placed = kept + swapped;
  for (const [pair, rows] of doubts) {
    if (rows > placed / 2 && (rows >= FEWEST_DOUBTS || kept === 0)) {
      throw new Error(
        `The ${pair} look swapped in ${rows} of ${placed} rows. Nothing was imported.`,
      );
    }
  }
}

/** Reads the whole file into `staging`. Throws if most of it points to one mix-up of columns. */
async function stageRows({ gazetteer }, importer, staging, options) {
  const { file, encoding, credit, onProgress } = options;
  const counts = { kept: 0, skipped: 0, swapped: 0 };
  const credits = new Set();
  const doubts = new Map();
  const countDoubt = (pair) => doubts.set(pair, (doubts.get(pair) ?? 0) + 1);

  for await (const { line, fields, cause } of readRows(file, importer.columns, encoding)) {
    try {
      if (cause) throw new RowProblem(cause);
      const row = importer.read(fields, { gazetteer, credit });
      for (const [kind, { sortKey }] of Object.entries(RECORDS)) {
        if (row[kind]) staging.keep(kind, sortKey(row[kind]), row[kind]);
      }
      if (row.doubt) countDoubt(row.doubt);
      credits.add(row.credit);
      counts.kept += 1;
    } catch (problem) {
      if (!(problem instanceof RowProblem)) throw problem;
      staging.skip(line, problem.cause);
      counts.skipped += 1;
      if (problem instanceof SwappedPosition) {
        counts.swapped += 1;
        countDoubt(POSITION_COLUMNS);
      }
    }
    onProgress({ step: 'Reading', rows: counts.kept + counts.skipped });
  }

  refuseSwappedColumns(doubts, counts);
  return { ...counts, credits };
}

/** Each batch is one transaction, so an interrupted import leaves whole rows that a rerun finds. */
async function writeRecords({ db, now }, kind, staging, onProgress) {
  const { step, toRows, write } = RECORDS[kind];
  const counts = { added: 0, updated: 0, unchanged: 0 };
  const total = staging.count(kind);
  let written = 0;

  for (const records of staging.batches(kind, BATCH_ROWS)) {
    const rows = toRows(records, now());
    const outcomes = await inImportTransaction(db, (trx) => write(trx, rows));
    for (const outcome of Object.keys(outcomes)) counts[outcome] += outcomes[outcome];
    written += rows.length;
    onProgress({ step, rows: written, total });
    if (!isPostgres(db)) await pause(TURN_FOR_SERVER_MS);
  }
  return counts;
}

/**
 * Imports a file, and gives the counts of rows `added`, `updated`, `unchanged` and `skipped`.
 * An importer has a `subject`, its `columns`, the kind of record that is `counted`, and
 * `read(fields, …)`, which gives a row's records, `credit` and `doubt` or throws a RowProblem.
 */
export async function runImport(context, importer, options) {
  const { file, encoding, onProgress = ignore, onSkip = ignore } = options;
  const { data: credit, error } = optionalText(LONGEST_CREDIT).safeParse(options.credit);
  if (error) throw new Error(`--credit takes plain text of at most ${LONGEST_CREDIT} characters.`);

  const staging = openStaging();
  try {
    const reading = { file, encoding, credit, onProgress };
    const { kept, skipped, credits } = await stageRows(context, importer, staging, reading);
    const uncredited = credits.delete(null);
    for (const text of credits) await insertCredit(context.db, { source: importer.subject, text });

    await tuneForImport(context.db);
    const counts = {};
    for (const kind of Object.keys(RECORDS))
      counts[kind] = await writeRecords(context, kind, staging, onProgress);

    for (const skip of staging.skips()) onSkip(skip);
    if (kept === 0 && skipped > 0) {
      const [{ line, cause }] = staging.skips();
      throw new Error(`No row could be imported (${skipped} skipped). Line ${line}: ${cause}.`);
    }
    return { ...counts[importer.counted], skipped, uncredited };
  } finally {
    staging.close();
  }
}
