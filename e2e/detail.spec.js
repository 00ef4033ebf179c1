import { daysAgo, evidenceScene } from './support/evidenceScene.js';
import { expect, test } from './support/fixtures.js';

const fee = (page, name) => page.getByRole('group', { name, exact: true });
const sumLines = (page) =>
  page.getByRole('list', { name: 'How the score adds up' }).getByRole('listitem');

test('every number on the detail screen shows its evidence', async ({ page, api }) => {
  const { restaurant } = await evidenceScene(api);
  await page.goto(`/restaurant/${restaurant.id}`);

  await expect(page.getByRole('img', { name: 'Score 76, Green shield' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Verified fees add 4%' })).toBeVisible();
  await expect(page.getByText('3 of 4 fees verified · 1 more reported')).toBeVisible();
  await expect(sumLines(page)).toHaveText([
    'Start100',
    'Service charge 4% × 5−20',
    'Lowest tip preset, 2 over 18 × 2−4',
  ]);

  const service = fee(page, 'Service charge');
  await expect(service).toContainText(/4%Diner-reported ×4 · confirmed \d+ \w+/);
  await expect(service).toContainText('Health or wellnessRemovable on request');
  await expect(service).toContainText('2 recent diners report 20%');
  await expect(service.getByRole('img')).toHaveAccessibleName(
    /^Service charge: 6 diners in the last 180 days, .* 4 agree on 4%, and 2 give other amounts\.$/,
  );

  await expect(fee(page, 'Card surcharge')).toContainText(/NoneOwner-verified.*Diners report 3%/);
  await expect(fee(page, 'Tip prompt')).toContainText('20–25%Diner-reported ×2');
  await expect(fee(page, 'Other fee')).toContainText(/\$2\.00Unverified ×1.*Not in the score/);
  await expect(fee(page, 'Large-party gratuity')).toContainText(/18%.*Parties of 6 or more/);
  await expect(page.getByRole('button', { name: /^Claim this restaurant/ })).toBeHidden();
});

test('the plot places each vote by its date, and sets apart those that do not count', async ({
  page,
  api,
}) => {
  const restaurant = await api.addRestaurant();
  await api.report(restaurant, { serviceChargePct: 5, visitDate: daysAgo(180) });
  await api.report(restaurant, { serviceChargePct: 12, visitDate: daysAgo(90) });
  await api.report(restaurant, { serviceChargePct: 5 });
  await page.goto(`/restaurant/${restaurant.id}`);

  const plot = fee(page, 'Service charge').getByRole('img');
  await expect(plot.getByTestId('counted-votes')).toHaveCount(2);
  const axis = await plot.boundingBox();
  const oldest = await plot.getByTestId('counted-votes').first().boundingBox();
  const newest = await plot.getByTestId('counted-votes').last().boundingBox();
  const stray = await plot.getByTestId('uncounted-votes').boundingBox();

  expect(oldest.x).toBeCloseTo(axis.x, 0);
  expect(newest.x + newest.width).toBeCloseTo(axis.x + axis.width, 0);
  expect(stray.x).toBeCloseTo((oldest.x + newest.x) / 2, 0);
  expect(stray.y).toBeGreaterThanOrEqual(oldest.y + oldest.height);
});

test('a row says what diners report, and opens the detail with one request', async ({
  page,
  api,
  apiCalls,
  signIn,
}) => {
  const { restaurant } = await evidenceScene(api);
  await signIn(await api.signUp());

  const row = page.getByRole('link', { name: /^Copper Ladle/ });
  await expect(row).toContainText('Card 0% · Diners report 3%');
  await expect(row).toContainText('3 of 4 verified');
  await expect(row).toContainText('$2 fee unverified');
  await expect(row).toHaveAccessibleName(/Diners report 3%/);

  apiCalls.length = 0;
  await row.click();
  await expect(page.getByText('2 recent diners report 20%')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Report fees' })).toBeInViewport({ ratio: 1 });
  expect(apiCalls).toEqual([`GET /api/restaurants/${restaurant.id}`]);
});

test('a search row takes on the newer score that its detail showed', async ({ page, api }) => {
  const restaurant = await api.addRestaurant();
  await page.goto('/');
  const row = page.getByRole('link', { name: /^Copper Ladle/ });
  await expect(row).toContainText('Not enough data');

  await api.verify(restaurant, { serviceChargePct: 4 });
  await row.click();
  await expect(page.getByRole('heading', { name: 'Verified fees add 4%' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(row).toContainText('Service 4%');
});

test('a link opens the detail with one request', async ({ page, api, apiCalls }) => {
  const restaurant = await api.addRestaurant();
  await page.goto(`/restaurant/${restaurant.id}`, { waitUntil: 'networkidle' });

  await expect(page.getByRole('heading', { name: 'Not enough data' })).toBeVisible();
  expect(apiCalls).toEqual([`GET /api/restaurants/${restaurant.id}`]);
});

test('Saturday 18:00–02:00 with Sunday closed is open on Sunday at 01:00, closed at 02:00', async ({
  page,
  api,
}) => {
  const restaurant = await api.addRestaurant();
  await api.owner(restaurant, {
    hours: [
      { weekday: 6, opens: '18:00', closes: '02:00' },
      { weekday: 0, closed: true },
    ],
  });
  const row = page.getByRole('link', { name: /^Copper Ladle/ });

  await page.clock.setFixedTime('2027-01-10T01:00:00Z');
  await page.goto('/');
  await expect(row).toContainText('Open ·');
  await row.click();
  await expect(page.getByText('Open now', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: /day/ })).toContainText([
    'MondayHours unknown',
    /Saturday6:00\sPM – 2:00\sAM/,
    'Sunday (today)Closed',
  ]);

  await page.clock.setFixedTime('2027-01-10T02:00:00Z');
  await expect(page.getByText('Closed now')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(row).toContainText('Closed ·');
});

test.describe('west of Greenwich', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a fee is confirmed on the day of the visit, not the day before', async ({ page, api }) => {
    const restaurant = await api.addRestaurant();
    const visitDate = daysAgo(5);
    await api.verify(restaurant, { serviceChargePct: 4, visitDate });
    await page.goto(`/restaurant/${restaurant.id}`);

    await expect(fee(page, 'Service charge')).toContainText(
      `confirmed ${Number(visitDate.slice(8))} `,
    );
  });
});

test('the reports behind the fees are paged, anonymous and shown as text', async ({
  page,
  api,
}) => {
  const restaurant = await api.addRestaurant();
  const diner = await api.signUp();
  const note = '<img src=x> {{name}} $t(title)';
  for (let days = 0; days < 31; days += 1) {
    const fields = { visitDate: daysAgo(days * 7), serviceChargePct: days, note };
    await api.report(restaurant, fields, diner);
  }
  await page.goto(`/restaurant/${restaurant.id}`);
  await page.getByRole('link', { name: 'See the reports' }).click();

  const reports = page.getByRole('group', { name: /^Visit on/ });
  await expect(reports).toHaveCount(30);
  await expect(reports.first()).toContainText(`No service charge“${note}”`);
  await page.getByRole('button', { name: 'Show more' }).click();
  await expect(reports).toHaveCount(31);
  await expect(reports.last()).toContainText(/Service 30%.*no longer counts/);
  await expect(page.getByRole('button', { name: 'Show more' })).toBeHidden();
  await expect(page.getByText(diner.displayName)).toHaveCount(0);
});

test('a link to a restaurant that does not exist leads back to Search', async ({ page }) => {
  await page.goto('/restaurant/no-such-place');
  await expect(page.getByRole('heading', { name: 'Restaurant not found' })).toBeVisible();
  await page.getByRole('button', { name: 'Go to Search' }).click();
  await expect(page.getByRole('tab', { name: 'Search', selected: true })).toBeVisible();
});
