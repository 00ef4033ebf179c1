// npm's "prepack" and "prepare" hooks: a package carries the built gazetteer and web app.
import { realpathSync } from 'node:fs';

import { build, prepare } from './prepare.js';
import { exitWithError, ROOT } from './support/run.js';

const hook = process.env.npm_lifecycle_event;
const project = process.env.npm_config_local_prefix ?? ROOT;

// An install from a git URL runs only "prepare". So does `npm ci` here, which should stay quick.
const isForAnotherProject = realpathSync(project) !== realpathSync(ROOT);

if (hook === 'prepack') await prepare().catch(exitWithError);
else if (isForAnotherProject) await build().catch(exitWithError);
