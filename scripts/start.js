import { prepare } from './prepare.js';
import { exitWithError } from './support/run.js';

await prepare().catch(exitWithError);

// In this process, so that a signal to npm reaches the server.
process.argv.splice(2, 0, 'serve');
await import('../backend/cli.js');
