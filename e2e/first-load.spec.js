import { gzipSync } from 'node:zlib';

import { expect, test } from './support/fixtures.js';

const BUDGET_BYTES = 700_000;

test('the first load is at most 700 kB of gzipped JavaScript', async ({ page, api }) => {
  await api.addRestaurant();
  const scripts = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scripts.push(response.body());
  });

  await page.goto('/', { waitUntil: 'networkidle' });
  await expect(page.getByRole('link', { name: 'Copper Ladle' })).toBeVisible();

  const sizes = (await Promise.all(scripts)).map((script) => gzipSync(script).length);
  const total = sizes.reduce((sum, size) => sum + size);
  console.log(`First load: ${Math.round(total / 1000)} kB of gzipped JavaScript`);
  expect(total).toBeLessThanOrEqual(BUDGET_BYTES);
});

test('Compare opens offline, although its code is not in the first load', async ({
  page,
  context,
  api,
}) => {
  await api.addRestaurant({ name: 'Copper Ladle' });
  await api.addRestaurant({ name: 'Juniper Table' });
  await page.goto('/');
  const tableCode = page.waitForResponse(/CompareTable.*\.js$/);
  await page.getByRole('checkbox', { name: 'Compare Copper Ladle' }).click();
  await page.getByRole('checkbox', { name: 'Compare Juniper Table' }).click();
  await (await tableCode).finished();

  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Compare' }).click();
  await expect(page.getByRole('button', { name: /Remove.*Juniper Table/ })).toBeVisible();
});
