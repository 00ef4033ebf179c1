import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { GAZETTEER_FILE, openGazetteer } from '../../gazetteer/index.js';

const BUILD = fileURLToPath(new URL('../../gazetteer/build.js', import.meta.url));

let gazetteer;

/** The real gazetteer, built first if this checkout has none. */
export function testGazetteer() {
  if (!existsSync(GAZETTEER_FILE)) execFileSync(process.execPath, [BUILD]);
  return (gazetteer ??= openGazetteer());
}
