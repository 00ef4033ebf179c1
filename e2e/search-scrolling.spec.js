import { expect, test } from './support/fixtures.js';
import { button } from './support/locators.js';
import { kmNorth, row } from './support/searchRows.js';

const kitchen = (number) => `Kitchen ${String(number).padStart(3, '0')}`;

async function addKitchens(api, count) {
  for (let number = 1; number <= count; number += 1) {
    await api.addRestaurant({ name: kitchen(number), ...kmNorth(number / 50) });
  }
}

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
