#!/usr/bin/env node
import { Command } from 'commander';
import backup from './commands/backup.js';
import copyToPostgres from './commands/copy-to-postgres.js';
import { explain } from './commands/explain.js';
import grantModerator from './commands/grant-moderator.js';
import importAddresses from './commands/import-addresses.js';
import importRestaurants from './commands/import-restaurants.js';
import resetPassword from './commands/reset-password.js';
import serve from './commands/serve.js';

const COMMANDS = [
  serve,
  grantModerator,
  resetPassword,
  importRestaurants,
  importAddresses,
  backup,
  copyToPostgres,
];

const program = new Command('fee-guide').description(
  'The Restaurant Fee Guide server. It reads its settings from the environment.',
);
for (const addTo of COMMANDS) addTo(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${explain(error)}`);
  // `pg` leaves a socket open when it has no password to give, which would hold us for a minute.
  process.stdout.write('', () => process.stderr.write('', () => process.exit(1)));
}
