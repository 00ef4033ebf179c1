import { build } from './prepare.js';
import { exitWithError } from './support/run.js';

await build().catch(exitWithError);
