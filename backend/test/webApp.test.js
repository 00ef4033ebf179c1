import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { makeScratch } from '../../scripts/support/scratch.js';
import { startTestApi, suiteApi } from './support/api.js';

const PAGE = '<html><head><title>Guide</title></head><body></body></html>';
const BUNDLE = 'console.log("app");\n'.repeat(500);
const BUNDLE_PATH = '/_expo/static/js/web/entry-0123abcd.js';

const { folder } = makeScratch('web');
const WEB_DIR = path.join(folder, 'web');
await mkdir(path.dirname(WEB_DIR + BUNDLE_PATH), { recursive: true });
await writeFile(WEB_DIR + BUNDLE_PATH, BUNDLE);
await writeFile(`${WEB_DIR}/index.html`, PAGE);
await writeFile(`${WEB_DIR}/favicon.ico`, 'icon');
await writeFile(`${folder}/outside.txt`, 'private');

async function homePageWith(t, { env, startPlace }) {
  const api = await startTestApi('sqlite', { env: { WEB_DIR, ...env }, startPlace });
  t.after(api.close);
  return api.app.inject('/');
}

describe('the web app', () => {
  const api = suiteApi('sqlite', { env: { WEB_DIR } });
  const get = (url, headers) => api.app.inject({ url, headers });

  it('has its bundle served compressed, to be kept for good', async () => {
    const { headers, rawPayload } = await get(BUNDLE_PATH, { 'accept-encoding': 'gzip' });
    assert.equal(gunzipSync(rawPayload).toString(), BUNDLE);
    assert.equal(headers['cache-control'], 'public, max-age=31536000, immutable');
    assert.match(headers.vary, /accept-encoding/i);
  });

  it('has a file without a hash checked again on each visit', async () => {
    const { headers } = await get('/favicon.ico');
    assert.equal(headers['cache-control'], 'no-cache');
    assert.equal((await get('/favicon.ico', { 'if-none-match': headers.etag })).statusCode, 304);
  });

  it('gets its page at each of its own routes', async () => {
    for (const url of [
      '/',
      '/index.html',
      '/restaurant/abc/report',
      '/account/',
      '/sign-in?next=/a.b',
    ]) {
      const { statusCode, headers, body } = await get(url);
      assert.deepEqual([statusCode, headers['cache-control'], body], [200, 'no-cache', PAGE], url);
    }
  });

  it('does not stand in for a missing file, an unknown API route or a write', async () => {
    for (const request of [
      '/_expo/old.js',
      '/api',
      '/api/missing',
      { method: 'POST', url: '/account' },
    ]) {
      const reply = await api.app.inject(request);
      assert.deepEqual([reply.statusCode, reply.json().error.code], [404, 'not_found']);
    }
  });

  it('serves nothing from outside its folder', async () => {
    for (const url of ['/..%2foutside.txt', '/%2e%2e%5coutside.txt', '/a%00.txt']) {
      assert.ok([400, 404].includes((await get(url)).statusCode), url);
    }
  });

  it('is said to be missing when it is not built', async (t) => {
    const reply = await homePageWith(t, { env: { WEB_DIR: path.join(folder, 'none') } });
    assert.match(reply.json().error.message, /not built/);
  });

  it('gets its start place as text, whatever the label holds', async (t) => {
    const startPlace = { label: `"><script>'$&`, lat: 1, lng: 2 };
    const { body } = await homePageWith(t, { startPlace });
    const [, content] = body.match(
      /<meta name="fee-guide-start-place" content="([^"'<>]*)"><\/head>/,
    );
    const unescaped = content.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
    assert.deepEqual(JSON.parse(unescaped), startPlace);
  });

  it('comes, as the API does, with security headers and without CORS', async () => {
    for (const url of ['/', '/account', BUNDLE_PATH, '/api/health', '/api/me']) {
      const { headers } = await get(url, { origin: 'https://example.com' });
      assert.match(
        headers['content-security-policy'],
        /default-src 'self';.*frame-ancestors 'none'/,
        url,
      );
      assert.doesNotMatch(headers['content-security-policy'], /upgrade-insecure|unsafe-eval/);
      assert.equal(headers['x-content-type-options'], 'nosniff');
      assert.equal(headers['referrer-policy'], 'no-referrer');
      assert.equal(headers['access-control-allow-origin'], undefined);
    }
    assert.equal((await get('/api/health')).headers['cache-control'], 'no-store');
  });

  it('may call its own server only, and Sentry when a DSN is set', async (t) => {
    const allowed = ({ headers }) =>
      headers['content-security-policy'].match(/connect-src ([^;]*)/)[1];
    assert.equal(allowed(await get('/')), "'self'");
    const env = { SENTRY_DSN: 'https://key@sentry.example.com/1' };
    assert.equal(allowed(await homePageWith(t, { env })), "'self' https://sentry.example.com");
  });
});
