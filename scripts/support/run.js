import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Without these, Expo's command line calls its makers' servers. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a program in view of the user, and rejects unless it succeeds. */
export async function run(program, args, { cwd = ROOT, env } = {}) {
  const child = spawn(program, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' });
  const [code, signal] = await once(child, 'exit');
  if (code !== 0) throw new Error(`The command above failed (${signal ?? `status ${code}`}).`);
}

export const runNode = (args, options) => run(process.execPath, args, options);

/** Under `npm run`, npm is called through Node, which needs no shell on Windows either. */
export const runNpm = (args, options) =>
  process.env.npm_execpath
    ? runNode([process.env.npm_execpath, ...args], options)
    : run('npm', args, options);

/** Runs a program that one of the project's packages installed. */
export const runTool = (args, options) => runNpm(['exec', '--no', '--', ...args], options);

/** Ends a script with one line and a failing status, instead of a stack trace. */
export function exitWithError(error) {
  console.error(error.message);
  process.exit(1);
}

/** npm passes SIGTERM to its shell, and Debian's dies without passing it on. This does. */
export function endWithNpm() {
  if (!process.env.npm_lifecycle_event) return;
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 250).unref();
}
