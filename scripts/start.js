import { prepare } from './prepare.js';
import { endWithNpm, exitWithError } from './support/run.js';

endWithNpm();
await prepare().catch(exitWithError);

// In this process, so that a signal reaches the server.
process.argv.splice(2, 0, 'serve');
await import('../backend/cli.js');
