const DRAIN_MS = 20_000;

/** Makes `app.close()` end each connection after its reply, and give up on those that stall. */
export function drainOnClose(app) {
  let deadline = null;

  app.addHook('preClose', async () => {
    deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS).unref();
  });
  app.addHook('onSend', (request, reply, payload, done) => {
    if (deadline) reply.header('connection', 'close');
    done();
  });
  app.addHook('onClose', async () => clearTimeout(deadline));
}
