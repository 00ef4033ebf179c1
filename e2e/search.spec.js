import { eachScheme, expect, expectAccessible, HERE, test } from './support/fixtures.js';

const COLUMBIA_MO = { lat: 38.9517, lng: -92.3341 };
const ALWAYS_OPEN = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  opens: '00:00',
  closes: '00:00',
}));

const kmNorth = (km) => ({ lat: HERE.lat + km / 111.195, lng: HERE.lng });
const row = (page, name) => page.getByRole('link', { name });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const isSearch = (url) => url.pathname === '/api/restaurants';

/** The names of the rows from top to bottom; a recycling list keeps them in any order. */
const listed = (page) =>
  page
    .getByRole('link')
    .evaluateAll((links) =>
      links
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((link) => link.ariaLabel.split('.')[0]),
    );
const expectListed = (page, names) => expect.poll(() => listed(page)).toEqual(names);

async function typePlace(page, text) {
  await page.getByLabel('City or address').fill(text);
  await button(page, 'Search here').click();
}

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

const kitchen = (number) => `Kitchen ${String(number).padStart(3, '0')}`;

async function addKitchens(api, count) {
  for (let number = 1; number <= count; number += 1) {
    await api.addRestaurant({ name: kitchen(number), ...kmNorth(number / 50) });
  }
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

test('ticking Compare on the first of 200 rows and scrolling leaves only that row ticked', async ({
  page,
  api,
}) => {
  await addKitchens(api, 200);
  await page.goto('/');
  await page.getByRole('checkbox', { name: `Compare ${kitchen(1)}` }).click();

  const seen = new Set();
  const ticked = new Set();
  const noteTicksAndScroll = async (distance) => {
    const boxes = await page
      .locator('[role=checkbox][aria-label^="Compare "]')
      .evaluateAll((all) => all.map((box) => [box.ariaLabel, box.ariaChecked]));
    for (const [label, checked] of boxes) {
      seen.add(label);
      if (checked === 'true') ticked.add(label);
    }
    await page.mouse.wheel(0, distance);
    return boxes.map(([label]) => label);
  };
  const scrolling = { intervals: [50], timeout: 90_000 };

  await expect.poll(() => noteTicksAndScroll(500), scrolling).toContain(`Compare ${kitchen(200)}`);
  await expect.poll(() => noteTicksAndScroll(-3000), scrolling).toContain(`Compare ${kitchen(1)}`);

  expect(seen.size).toBeGreaterThan(100);
  expect([...ticked]).toEqual([`Compare ${kitchen(1)}`]);
  await expect(page.getByRole('checkbox', { name: `Compare ${kitchen(1)}` })).toBeChecked();
});

test('opening a row fetches no more pages, and going back finds the list where it was', async ({
  page,
  api,
  apiCalls,
}) => {
  await addKitchens(api, 70);
  await page.goto('/');
  await row(page, kitchen(1)).hover();
  await page.mouse.wheel(0, 1000);
  await expect(row(page, kitchen(1))).not.toBeInViewport();
  await row(page, kitchen(13)).click();
  await expect(button(page, 'Report fees')).toBeVisible();

  await button(page, 'Back').click();
  await expect(row(page, kitchen(13))).toBeInViewport();
  expect(apiCalls.filter((call) => call === 'GET /api/restaurants')).toHaveLength(1);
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

test('a position that never answers falls back to the city prompt', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => {};
  });
  await page.goto('/');

  await expect(page.getByText('Your position isn’t available just now.')).toBeVisible();
  await expect(page.getByLabel('City or address')).toBeVisible();
});

test('the place can be changed, and changed back', async ({ page, api }) => {
  await api.addRestaurant();
  await api.addRestaurant({ name: 'Prairie Spoon', ...COLUMBIA_MO });
  await page.goto('/');

  await page.getByRole('button', { name: 'Change place' }).click();
  await typePlace(page, 'Columbia, MO');
  await expectListed(page, ['Prairie Spoon']);

  await page.getByRole('button', { name: 'Change place' }).click();
  await button(page, 'Use my location').click();
  await expectListed(page, ['Copper Ladle']);
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('Acceptance 12: a city prompt appears, and geocoded results follow', async ({
    page,
    api,
  }) => {
    await api.addRestaurant();
    await page.goto('/');
    await expect(page.getByText('Location is turned off for this app.')).toBeVisible();

    await typePlace(page, 'Philadelphia, PA');
    await expectListed(page, ['Copper Ladle']);

    await page.reload();
    await expectListed(page, ['Copper Ladle']);
  });

  test('"Columbia, MO" finds Missouri', async ({ page, api }) => {
    await api.addRestaurant({ name: 'Prairie Spoon', ...COLUMBIA_MO });
    await page.goto('/');
    await typePlace(page, 'Columbia, MO');
    await expectListed(page, ['Prairie Spoon']);
  });

  test('"Columbia" offers a choice', async ({ page, api }) => {
    await api.addRestaurant({ name: 'Prairie Spoon', ...COLUMBIA_MO });
    await page.goto('/');
    await typePlace(page, 'Columbia');

    await expect(
      page.getByRole('button', { name: /^Columbia, (SC|South Carolina)/ }),
    ).toBeVisible();
    await page.getByRole('button', { name: /^Columbia, (MO|Missouri)/ }).click();
    await expectListed(page, ['Prairie Spoon']);
  });

  test('nonsense gives "Address not found"', async ({ page }) => {
    await page.goto('/');
    await typePlace(page, 'qzxv wwkj');
    await expect(page.getByText('Address not found')).toBeVisible();
    await expect(page.getByLabel('City or address')).toHaveValue('qzxv wwkj');
  });

  eachScheme(() => {
    test('the city prompt is accessible', async ({ page }) => {
      await page.goto('/');
      await typePlace(page, 'Columbia');
      await expect(page.getByText('Which one?')).toBeVisible();
      await expectAccessible(page);
    });
  });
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
