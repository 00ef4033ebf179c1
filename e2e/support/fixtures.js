import { test as base, expect } from '@playwright/test';

import { createStorage } from '../../backend/test/support/engines.js';
import { spawnServer } from '../../backend/test/support/serverProcess.js';
import { connectApi } from './api.js';

export { eachScheme, expectAccessible } from './accessibility.js';
export { HERE, PASSWORD } from './api.js';
export { expect };

const isRemote = ({ protocol, hostname }) =>
  /^(http|ws)/.test(protocol) && hostname !== '127.0.0.1';

export const test = base.extend({
  /** Extra settings for the server. */
  serverEnv: [{}, { option: true }],

  /** The real API and web app, on an empty database of this test's own. */
  async server({ serverEnv }, use) {
    const storage = await createStorage('sqlite');
    const env = { ...storage.env, RATE_LIMITS: 'off', ...serverEnv };
    const server = await spawnServer(env);
    await use({ url: server.url, env });
    await server.stop();
    await storage.remove();
  },

  baseURL: ({ server }, use) => use(server.url),

  api: ({ server }, use) => use(connectApi(server)),

  async context({ context }, use) {
    const remote = [];
    context.on('request', (request) => {
      if (isRemote(new URL(request.url()))) remote.push(request.url());
    });
    await use(context);
    expect(remote, 'requests to other machines').toEqual([]);
  },

  /** The API calls that the page has made, as 'GET /api/restaurants'. Reset it with `.length = 0`. */
  async apiCalls({ page }, use) {
    const calls = [];
    page.on('request', (request) => {
      const { pathname } = new URL(request.url());
      if (pathname.startsWith('/api/')) calls.push(`${request.method()} ${pathname}`);
    });
    await use(calls);
  },

  /** `signIn(account, path)` signs in through the real form, and ends on `path`. */
  signIn: ({ page }, use) =>
    use(async ({ email, password }, path = '/') => {
      await page.goto(`/sign-in?next=${encodeURIComponent(path)}`);
      await page.getByLabel('Email').fill(email);
      await page.getByLabel('Password', { exact: true }).fill(password);
      await page.getByRole('button', { name: 'Sign in', exact: true }).click();
      await expect(page).not.toHaveURL(/sign-in/);
    }),
});
