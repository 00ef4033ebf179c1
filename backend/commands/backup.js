import { readSettings } from '../settings.js';

export default function (program) {
  program
    .command('backup')
    .description('write a consistent copy of the embedded database, also while the server runs')
    .argument('<file>', 'the new file to write')
    .action(backup);
}

// It does not migrate, so a backup made before an upgrade still suits the older release.
async function backup(file) {
  const { dataDir, databaseUrl } = readSettings();
  if (databaseUrl) throw new Error('DATABASE_URL is set. Back PostgreSQL up with pg_dump.');

  const { writeBackup } = await import('../database/backup.js');
  await writeBackup(dataDir, file);
  console.log(`Wrote and checked ${file}`);
}
