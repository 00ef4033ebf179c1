import { eachScheme, expect, expectAccessible, test } from './support/fixtures.js';
import { button } from './support/locators.js';
import { expectListed, kmNorth, row } from './support/searchRows.js';

const ALWAYS_OPEN = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  opens: '00:00',
  closes: '00:00',
}));

const isSearch = (url) => url.pathname === '/api/restaurants';

async function addThreeRestaurants(api) {
  const near = await api.addRestaurant({
    name: 'Marrow & Vine',
    cuisine: 'French',
    ...kmNorth(0.4),
  });
  const middle = await api.addRestaurant({
    name: 'Juniper Table',
    cuisine: 'Italian',
    ...kmNorth(2),
  });
  await api.addRestaurant({ name: 'Café Saffron', cuisine: 'Indian', ...kmNorth(4) });
  await api.verify(near, { serviceChargePct: 18 });
  await api.verify(middle, { serviceChargePct: 0, cardSurchargePct: 0 });
  return { near, middle };
}

test('Acceptance 1: an empty database shows the empty state with "Add a restaurant"', async ({
  page,
  api,
  signIn,
}) => {
  await signIn(await api.signUp());

  await expect(page.getByText('No restaurants here yet')).toBeVisible();
  await expect(button(page, 'Add a restaurant')).toBeVisible();
});

test('Search takes one API request to show, signed in or not', async ({
  page,
  api,
  apiCalls,
  signIn,
}) => {
  await addThreeRestaurants(api);
  await page.goto('/');
  await expect(row(page, 'Juniper Table')).toBeVisible();
  await page.waitForLoadState('networkidle');
  expect(apiCalls).toEqual(['GET /api/restaurants']);

  await signIn(await api.signUp());
  await expect(row(page, 'Juniper Table')).toBeVisible();
  apiCalls.length = 0;
  await page.reload({ waitUntil: 'networkidle' });
  await expect(row(page, 'Juniper Table')).toBeVisible();
  expect(apiCalls).toEqual(['GET /api/restaurants']);
});

test('the query, sorts, filters and radius each change the list', async ({ page, api }) => {
  const { near } = await addThreeRestaurants(api);
  await api.owner(near, { hours: ALWAYS_OPEN });
  await page.goto('/');
  await expectListed(page, ['Marrow & Vine', 'Juniper Table', 'Café Saffron']);
  await expect(row(page, 'Marrow & Vine')).toContainText('Open · 0.4 km · French');

  await button(page, 'Sort: distance').click();
  await page.getByRole('radio', { name: 'Score' }).click();
  await expectListed(page, ['Juniper Table', 'Marrow & Vine', 'Café Saffron']);

  await page.getByLabel('Restaurant or cuisine').fill('CAFE');
  await expectListed(page, ['Café Saffron']);
  await page.getByRole('checkbox', { name: 'Open now' }).click();
  await expect(page.getByText('No match with these filters')).toBeVisible();
  await button(page, 'Clear the search').click();
  await expectListed(page, ['Marrow & Vine']);

  await button(page, 'Filters').click();
  await page.getByRole('switch', { name: 'No mandatory service charge' }).click();
  await button(page, 'Show results').click();
  await button(page, 'Clear filters').click();
  await expectListed(page, ['Juniper Table', 'Marrow & Vine', 'Café Saffron']);

  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: '1 km' }).click();
  await button(page, 'Show results').click();
  await expectListed(page, ['Marrow & Vine']);
});

test('a failed search offers Retry', async ({ page, api }) => {
  await api.addRestaurant();
  await page.route(isSearch, (route) => route.fulfill({ status: 503 }));
  await page.goto('/');
  await expect(page.getByText('The server is unavailable just now')).toBeVisible();

  await page.unroute(isSearch);
  await button(page, 'Retry').click();
  await expect(row(page, 'Copper Ladle')).toBeVisible();
});

test('offline, search is disabled and saved restaurants are listed until it is back', async ({
  page,
  context,
  api,
}) => {
  await api.addRestaurant();
  await page.goto('/');
  await expect(row(page, 'Copper Ladle')).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText('Offline – last updated')).toBeVisible();
  await expect(page.getByLabel('Restaurant or cuisine')).not.toBeEditable();
  await expect(row(page, 'Copper Ladle')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(page.getByLabel('Restaurant or cuisine')).toBeEditable();
});

test('the map draws pins to scale, and a pin leads to its restaurant', async ({ page, api }) => {
  const { middle } = await addThreeRestaurants(api);
  await page.goto('/');
  await page.getByRole('radio', { name: 'Map' }).click();

  const pin = (name) => page.getByRole('button', { name });
  const topOf = async (name) => (await pin(name).boundingBox()).y;
  const [near, mid, far] = [await topOf('Marrow'), await topOf('Juniper'), await topOf('Saffron')];
  expect((near - mid) / (mid - far)).toBeCloseTo(1.6 / 2, 1);

  await pin('Juniper').click();
  await row(page, 'Juniper Table').click();
  await expect(page).toHaveURL(`/restaurant/${middle.id}`);
});

test('at 320 points with text at 200%, a row keeps its words whole', async ({ page, api }) => {
  await api.addRestaurant({ name: 'Saffron' });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addInitScript(() =>
    document.addEventListener('DOMContentLoaded', () => {
      document.documentElement.style.fontSize = '200%';
    }),
  );
  await page.goto('/');

  const name = page.getByText('Saffron');
  await expect(name).toHaveCSS('line-height', '48px');
  await expect(name).toHaveCSS('height', '48px');
  await expectAccessible(page);
});

eachScheme(() => {
  test('the list, its sheets, the map and the empty state are accessible', async ({
    page,
    api,
  }) => {
    await addThreeRestaurants(api);
    await page.goto('/');
    await page.getByRole('checkbox', { name: 'Compare Juniper Table' }).click();
    await expectAccessible(page);

    for (const sheet of ['Sort: distance', 'Filters', 'Change place']) {
      await page.getByRole('button', { name: sheet }).click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await expectAccessible(page);
      await button(page, 'Close').click();
    }

    await page.getByRole('radio', { name: 'Map' }).click();
    await page.getByRole('button', { name: 'Juniper Table' }).click();
    await expectAccessible(page);

    await page.getByLabel('Restaurant or cuisine').fill('nothing like it');
    await expect(page.getByText('No match')).toBeVisible();
    await expectAccessible(page);
  });
});
