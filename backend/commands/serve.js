import { readSettings } from '../settings.js';

export default function (program) {
  program
    .command('serve')
    .description('migrate the database, then serve the API and the web app')
    .action(serve);
}

async function serve() {
  const settings = readSettings();
  const { startServer } = await import('../server.js');
  const server = await startServer({ settings });

  // The listeners stay, since npm passes on a Ctrl-C that this process has already received.
  const stopRequested = new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  console.log(`Restaurant Fee Guide is at ${server.url}`);
  await stopRequested;
  await server.stop();
}
