import { eachScheme, expect, expectAccessible, test } from './support/fixtures.js';
import { button } from './support/locators.js';
import { expectListed } from './support/searchRows.js';

const COLUMBIA_MO = { lat: 38.9517, lng: -92.3341 };

async function typePlace(page, text) {
  await page.getByLabel('City or address').fill(text);
  await button(page, 'Search here').click();
}

test('a position that never answers falls back to the city prompt', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => {};
  });
  await page.goto('/');

  await expect(page.getByText('Your location isn’t available just now.')).toBeVisible();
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
