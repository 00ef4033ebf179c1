import { setTimeout as pause } from 'node:timers/promises';
import { optionalText } from '@fee-guide/rules';
import { isPostgres } from '../database/connection.js';
import { insertCredit } from '../database/credits.js';
import { inImportTransaction, tuneForImport } from '../database/imports.js';
import { POSITION_COLUMNS, SwappedPosition } from './positions.js';
import { RowProblem } from './problems.js';
import { readRows } from './source.js';
import { openStaging } from './staging.js';

const BATCH_ROWS = 400;
const LONGEST_CREDIT = 300;

// SQLite has one writer at a time, and a waiting server only polls for its turn.
const TURN_FOR_SERVER_MS = 12;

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
  const counts = { kept: 0, skipped: 0, swapped: 0, uncredited: false };
  const doubts = new Map();
  const countDoubt = (pair) => doubts.set(pair, (doubts.get(pair) ?? 0) + 1);

  for await (const { line, fields, cause } of readRows(file, importer.columns, encoding)) {
    try {
      if (cause) throw new RowProblem(cause);
      const { doubt, ...row } = importer.read(fields, { gazetteer, credit });
      staging.keep(importer.sortKey(row), row);
      if (doubt) countDoubt(doubt);
      counts.kept += 1;
      counts.uncredited ||= !row.credit;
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
  return counts;
}

/** Each batch is one transaction, so an interrupted import leaves whole rows that a rerun finds. */
async function writeRows({ db, now }, importer, staging, { total, onProgress }) {
  const counts = { added: 0, updated: 0, unchanged: 0 };
  const storedCredits = new Set([null]);
  let written = 0;

  await tuneForImport(db);
  for (const rows of staging.batches(BATCH_ROWS)) {
    const outcomes = await inImportTransaction(db, async (trx) => {
      for (const { credit } of rows) {
        if (storedCredits.has(credit)) continue;
        await insertCredit(trx, { source: importer.subject, text: credit });
        storedCredits.add(credit);
      }
      return importer.write(trx, rows, now());
    });
    for (const outcome of Object.keys(outcomes)) counts[outcome] += outcomes[outcome];
    written += rows.length;
    onProgress({ step: 'Writing', rows: written, total });
    if (!isPostgres(db)) await pause(TURN_FOR_SERVER_MS);
  }
  return counts;
}

/**
 * Imports a file, and gives the counts of rows `added`, `updated`, `unchanged` and `skipped`.
 * An importer has `subject`, `columns`, `read(fields, …)`, `sortKey(row)` and `write(trx, rows, …)`.
 */
export async function runImport(context, importer, options) {
  const { file, encoding, onProgress = ignore, onSkip = ignore } = options;
  const { data: credit, error } = optionalText(LONGEST_CREDIT).safeParse(options.credit);
  if (error) throw new Error(`--credit takes plain text of at most ${LONGEST_CREDIT} characters.`);

  const staging = openStaging();
  try {
    const reading = { file, encoding, credit, onProgress };
    const { kept, skipped, uncredited } = await stageRows(context, importer, staging, reading);
    const counts = await writeRows(context, importer, staging, { total: kept, onProgress });
    for (const skip of staging.skips()) onSkip(skip);
    if (kept === 0 && skipped > 0) {
      const [{ line, cause }] = staging.skips();
      throw new Error(`No row could be imported (${skipped} skipped). Line ${line}: ${cause}.`);
    }
    return { ...counts, skipped, uncredited };
  } finally {
    staging.close();
  }
}
