import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { testGazetteer } from './gazetteer.js';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

// The program needs the built gazetteer.
testGazetteer();

/** Runs one command to its end, and gives `{ code, stdout, stderr }`. */
export const runCli = (args, env) =>
  new Promise((resolve) => {
    execFile(
      process.execPath,
      [CLI, ...args],
      { env: { ...process.env, ...env } },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

/** `serve` in a process of its own, on a free port. `stop(signal)` gives its exit code. */
export async function spawnServer(env) {
  const child = spawn(process.execPath, [CLI, 'serve'], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...env },
  });
  const exitCode = once(child, 'close').then(([code]) => code);

  let output = '';
  const url = await new Promise((resolve, reject) => {
    function collect(chunk) {
      output += chunk;
      const address = output.match(/Guide is at (\S+)\n/)?.[1];
      if (address) resolve(address);
    }
    child.stdout.on('data', collect);
    child.stderr.on('data', collect);
    exitCode.then(() => reject(new Error(`The server did not start: ${output}`)));
  });

  return {
    url,
    child,
    output: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
