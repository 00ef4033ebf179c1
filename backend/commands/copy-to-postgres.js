import { readSettings } from '../settings.js';

export default function (program) {
  program
    .command('copy-to-postgres')
    .description('copy the embedded database to an empty PostgreSQL database, and check the copy')
    .argument('<url>', 'postgres://USER:PASSWORD@HOST/DATABASE')
    .action(copy);
}

async function copy(url) {
  if (!/^postgres(ql)?:\/\//.test(url)) throw new Error('The URL must start with postgres://.');

  const { openDatabase } = await import('../database/connection.js');
  const { copyToPostgres } = await import('../database/copyToPostgres.js');
  const { openEmbeddedReadOnly } = await import('../database/embeddedFile.js');
  const { migrate } = await import('../database/migrate.js');

  const { dataDir } = readSettings();
  const source = openEmbeddedReadOnly(dataDir);
  const embedded = openDatabase({ dataDir });
  const target = openDatabase({ databaseUrl: url });
  try {
    await migrate(embedded);
    const { changedSince } = await copyToPostgres(source, target, (table, rowCount) =>
      console.log(`${table}: ${rowCount} ${rowCount === 1 ? 'row' : 'rows'}`),
    );
    console.log('Copied and checked. Set DATABASE_URL to serve from PostgreSQL.');
    if (changedSince) {
      console.warn(
        'The embedded database took writes during the copy, which the copy lacks. ' +
          'For the final move, stop the server first.',
      );
    }
  } finally {
    source.close();
    await Promise.all([embedded.destroy(), target.destroy()]);
  }
}
