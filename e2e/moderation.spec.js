import { expect, HERE, test } from './support/fixtures.js';
import { button } from './support/locators.js';

const queue = (page, name) => page.getByRole('radio', { name, exact: true });
const entry = (page) => page.getByRole('group', { name: 'Copper Ladle' });

/** Follows the queue's entry to its restaurant and comes back, as a moderator would. */
async function expectShield(page, name) {
  await entry(page).getByRole('link').click();
  await expect(page.getByRole('img', { name })).toBeVisible();
  await button(page, 'Back').click();
}

test('flag, hide and restore, with the score following each step', async ({ page, api }) => {
  const restaurant = await api.addRestaurant();
  await api.report(restaurant, { serviceChargePct: 4 });
  await api.report(restaurant, { serviceChargePct: 4, note: 'Wrong branch?' });
  const moderator = await api.moderator();

  await page.goto(`/restaurant/${restaurant.id}`);
  await page.getByRole('link', { name: 'See the reports' }).click();
  const report = page.getByRole('group').filter({ hasText: 'Wrong branch?' });
  await report.getByRole('button', { name: /^Flag/ }).click();
  await page.getByLabel('Email').fill(moderator.email);
  await page.getByLabel('Password', { exact: true }).fill(moderator.password);
  await button(page, 'Sign in').click();
  await report.getByRole('button', { name: /^Flag/ }).click();
  await page.getByRole('radio', { name: 'Wrong restaurant' }).click();
  await button(page, 'Send flag').click();
  await expect(report).toContainText('Flagged');

  await page.goto('/moderation');
  await queue(page, 'Reports').click();
  await expect(entry(page)).toContainText(/Account made today.*Wrong restaurant ×1.*Service 4%/);
  await expectShield(page, 'Score 80, Green shield');

  await button(page, 'Hide').click();
  await expect(entry(page)).toContainText('Hidden');
  await entry(page).getByRole('link').click();
  await expect(page.getByRole('heading', { name: 'Not enough data' })).toBeVisible();
  await page.getByRole('link', { name: 'See the reports' }).click();
  await expect(page.getByRole('group', { name: /^Visit on/ })).toHaveCount(1);
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await button(page, 'Restore').click();
  await expect(page.getByRole('heading', { name: 'No flagged or hidden reports' })).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('link', { name: /^Copper Ladle/ }).click();
  await expect(page.getByRole('img', { name: 'Score 80, Green shield' })).toBeVisible();
});

test('revoking a contradicted claim gives the score back to the diners', async ({
  page,
  api,
  signIn,
}) => {
  const restaurant = await api.addRestaurant();
  await api.verify(restaurant, { serviceChargePct: 10, otherAmount: 0 });
  await api.owner(restaurant, {
    fees: [
      { type: 'service_charge', value: 0 },
      { type: 'other', label: 'Bread', value: 1 },
      { type: 'other', label: 'Water', value: 1 },
    ],
  });
  await signIn(await api.moderator(), '/moderation');

  await queue(page, 'Contradicted').click();
  await expect(entry(page)).toContainText('Service chargeOwner: None · Diners report 10%');
  await expect(entry(page)).toContainText('Other feeOwner: $2.00 · Diners report none');
  await expectShield(page, 'Score 80, Green shield');
  await button(page, 'Revoke').click();
  await button(page, 'Revoke claim').click();
  await expect(page.getByRole('heading', { name: 'No owner is contradicted' })).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('link', { name: /^Copper Ladle/ }).click();
  await expect(page.getByRole('img', { name: 'Score 50, Yellow shield' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Claim this restaurant/ })).toBeVisible();
});

test('a moderator corrects a name, address, pin and currency', async ({ page, api, signIn }) => {
  const restaurant = await api.addRestaurant();
  await api.verify(restaurant, { otherAmount: 2 });
  await signIn(await api.moderator(), `/restaurant/${restaurant.id}`);

  await page.getByRole('button', { name: /^Correct this listing/ }).click();
  await page.getByLabel('Name').fill('Copper Kettle');
  await page.getByLabel('Address', { exact: true }).fill('Toronto, ON');
  await page.getByLabel('Currency').fill('cad');
  await button(page, 'Move the pin to the address').click();
  await expect(page.getByText(/^Moved to Toronto/)).toBeVisible();
  await page.getByRole('group', { name: /map/i }).click({ position: { x: 40, y: 40 } });
  await button(page, 'Save changes').click();

  await expect(page.getByRole('heading', { name: 'Copper Kettle' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Other fee' })).toContainText('CA$2.00');
  const [toronto] = (await api.call('GET', '/places?q=Toronto, ON')).items;
  const saved = await api.restaurant(restaurant);
  expect(saved.address).toBe('Toronto, ON');
  expect(saved.lat).toBeGreaterThan(toronto.lat);
  expect(saved.lng).toBeLessThan(toronto.lng);
  expect(saved.lat).toBeCloseTo(toronto.lat, 1);
});

test('a listing is taken out of search and put back', async ({ page, api, signIn }) => {
  const restaurant = await api.addRestaurant();
  await signIn(await api.moderator());
  const row = page.getByRole('link', { name: /^Copper Ladle/ });

  await row.click();
  await page.getByRole('button', { name: /^Correct this listing/ }).click();
  await page.getByRole('switch', { name: 'Show in search' }).click();
  await button(page, 'Save changes').click();
  await expect(page.getByText('A moderator has taken this listing out of search.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Search', selected: true })).toBeVisible();
  await expect(row).toBeHidden();
  expect(await api.restaurant(restaurant)).toMatchObject({ ...HERE, listed: false });

  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: /^Moderation queue/ }).click();
  await queue(page, 'Out of search').click();
  await button(page, 'Put back in search').click();
  await expect(page.getByRole('heading', { name: 'Every listing is in search' })).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(row).toBeVisible();
});
