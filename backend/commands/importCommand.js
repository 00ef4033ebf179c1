import { withDatabase } from './withDatabase.js';

/** Declares a command that runs the importer that `load()` gives on one file. */
export const importCommand =
  ({ name, description, load }) =>
  (program) => {
    program
      .command(name)
      .description(description)
      .argument('<file>', 'the file to read')
      .option('--credit <text>', "the source's credit and licence, to show in the app")
      .option('--encoding <name>', 'the encoding, such as windows-1250 (default: detected)')
      .action(async (file, options) => importAndReport(await load(), file, options));
  };

async function importAndReport(importer, file, options) {
  const { openGazetteer } = await import('../gazetteer/index.js');
  const { runImport } = await import('../importers/run.js');
  const { progressLine } = await import('../importers/progress.js');

  const gazetteer = openGazetteer();
  const progress = progressLine(process.stderr);
  const importInto = (db) =>
    runImport({ db, gazetteer, now: () => new Date() }, importer, {
      ...options,
      file,
      onProgress: progress.show,
      onSkip({ line, cause }) {
        progress.clear();
        console.log(`Skipped line ${line}: ${cause}`);
      },
    });
  try {
    const result = await withDatabase(importInto, { mayCreate: true });
    progress.clear();
    printSummary(result);
  } finally {
    progress.clear();
    gazetteer.close();
  }
}

function printSummary({ added, updated, unchanged, skipped, uncredited }) {
  if (uncredited) {
    console.log('The file names no source. To credit one in the app, run again with --credit.');
  }
  console.log(`${added} added, ${updated} updated, ${unchanged} unchanged, ${skipped} skipped.`);
}
