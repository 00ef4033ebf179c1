import { readFile } from 'node:fs/promises';
import path from 'node:path';
import serveFiles from '@fastify/static';
import { notFound, Refusal } from '../errors.js';

// Expo puts a hash of the content in the name of every file in these folders.
const HASHED_FILE = /^(_expo|assets)[\\/]/;
const API_OR_FILE = /^\/api(\/|$)|\.\w+$/;

const escapeAttribute = (text) => text.replace(/[&"'<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Serves the web build. Any other path is one of the app's own routes, and gets its page. */
export async function webApp(app, { webDir, startPlace }) {
  const startTag = startPlace
    ? `<meta name="fee-guide-start-place" content="${escapeAttribute(JSON.stringify(startPlace))}">`
    : '';

  async function sendPage(request, reply) {
    const page = await readFile(path.join(webDir, 'index.html'), 'utf8').catch(() => {
      throw new Refusal(404, 'not_found', 'The web app is not built. The API is under /api.');
    });
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(page.replace('</head>', (end) => startTag + end));
  }

  await app.register(serveFiles, {
    root: webDir,
    index: false,
    // A range of a file cannot be compressed on the fly.
    acceptRanges: false,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, file) {
      const isHashed = HASHED_FILE.test(path.relative(webDir, file));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  app.get('/', sendPage);
  app.get('/index.html', sendPage);
  app.setNotFoundHandler(async (request, reply) => {
    const [pathname] = request.url.split('?');
    if (!['GET', 'HEAD'].includes(request.method) || API_OR_FILE.test(pathname)) throw notFound();
    return sendPage(request, reply);
  });
}
