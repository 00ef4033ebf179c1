import { writeFile } from 'node:fs/promises';

import { runCli } from '../backend/test/support/serverProcess.js';
import { FEATURED } from '../scripts/demo/restaurants.js';
import { startDemo } from '../scripts/demo/server.js';
import { expect, HERE, test } from './support/fixtures.js';
import { button, field } from './support/locators.js';

async function importText(server, command, text, ...options) {
  const file = test.info().outputPath(`${command}.csv`);
  await writeFile(file, text);
  expect(await runCli([command, file, ...options], server.env)).toMatchObject({ code: 0 });
}

test('a listing imported while the server runs is found, with its credit', async ({
  page,
  server,
}) => {
  const csv = `name,lat,lng\nCafé Exemple,${HERE.lat},${HERE.lng}\n`;
  await importText(server, 'import-restaurants', csv, '--credit', 'Sample City, CC0');

  await page.goto('/');
  await page.getByRole('link', { name: 'Café Exemple' }).click();
  await expect(page.getByText('Listing data: Sample City, CC0')).toBeVisible();

  await page.goto('/credits');
  await expect(page.getByText('Sample City, CC0')).toBeVisible();
  await expect(page.getByText('CC BY 4.0')).toBeVisible();
});

test('an imported address puts the pin on its building', async ({ page, server, api, signIn }) => {
  const csv = 'LON,LAT,NUMBER,STREET,POSTCODE\n-73.99,40.7441,20,West 26 Street,10010\n';
  await importText(server, 'import-addresses', csv);

  await signIn(await api.signUp(), '/add-restaurant');
  await field(page, 'Name').fill('Sample Grill');
  await field(page, 'Cuisine').fill('Thai');
  await field(page, 'Address').fill('20 W 26th St, New York, NY 10010');
  await button(page, 'Find on the map').click();
  await expect(page.getByText('The pin is at this address.')).toBeVisible();

  await button(page, 'Confirm and add').click();
  await expect(page).toHaveURL(/\/restaurant\//);
  const added = await api.restaurant({ id: page.url().split('/').at(-1) });
  expect(added).toMatchObject({ lat: 40.7441, lng: -73.99 });
});

test.describe('the demo', () => {
  test.use({
    geolocation: { latitude: -36.85, longitude: 174.76 },
    async server({}, use) {
      const demo = await startDemo({ env: { PORT: '0', WEB_DIR: process.env.WEB_DIR } });
      await use(demo);
      await demo.stop();
    },
  });

  test('opens on its own city for a visitor in Auckland, and says what is invented', async ({
    page,
  }) => {
    await page.goto('/');
    await page.getByRole('link', { name: FEATURED.wellReported }).click();
    await expect(page.getByText('Invented for the demo')).toBeVisible();
  });
});
