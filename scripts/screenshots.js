// Remakes the pictures in docs/screenshots from the demo.
import path from 'node:path';

import { prepare } from './prepare.js';
import { launchOptions } from './support/chromium.js';
import { exitWithError, ROOT } from './support/run.js';

await prepare().catch(exitWithError);

const { chromium } = await import('@playwright/test');
const { FEATURED } = await import('./demo/restaurants.js');
const { startDemo } = await import('./demo/server.js');

const demo = await startDemo({ env: { PORT: '0' } });
const browser = await chromium.launch(launchOptions());
try {
  const viewport = { width: 390, height: 844 };
  const page = await browser.newPage({ baseURL: demo.url, viewport, isMobile: true });
  const pathOf = (name) => `/restaurant/${demo.restaurantIds[name]}`;

  async function capture(name, textShown) {
    await page.getByText(textShown).first().waitFor();
    await page.waitForLoadState('networkidle');
    await page.screenshot({ path: path.join(ROOT, 'docs/screenshots', `${name}.png`) });
  }

  await page.goto('/');
  await capture('search', /of 4/);

  await page.goto(pathOf(FEATURED.wellReported));
  await capture('restaurant', /of 4/);

  await page.getByRole('button', { name: 'Report fees' }).click();
  await page.getByLabel('Email').fill(demo.accounts.diner.email);
  await page.getByLabel('Password', { exact: true }).fill(demo.accounts.diner.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await capture('report', 'Submit report');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto(pathOf(FEATURED.contradictedOwner));
  await capture('restaurant-dark', /of 4/);
} finally {
  await browser.close();
  await demo.stop();
}
