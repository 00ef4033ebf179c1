import { prepare } from './prepare.js';
import { endWithNpm, exitWithError } from './support/run.js';

endWithNpm();
await prepare().catch(exitWithError);

// Loaded only now, because it needs the packages that `prepare` installs.
const { startDemo } = await import('./demo/server.js');

// Listening from the start, so that an early Ctrl-C still deletes the database.
const stopRequested = new Promise((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
});

console.log('Inventing restaurants and reports…');
const demo = await startDemo().catch(exitWithError);

console.log(`\nThe demo is at ${demo.url}\n`);
for (const [role, { email, password }] of Object.entries(demo.accounts)) {
  console.log(`  ${role.padEnd(10)} ${email.padEnd(23)} password ${password}`);
}
console.log('\nEvery restaurant and fee in it is invented. Ctrl-C ends it and deletes its data.');

await stopRequested;
await demo.stop();
