import { distanceKm } from '@fee-guide/rules';

import { eachScheme, expect, expectAccessible, HERE, test } from './support/fixtures.js';
import { button, field } from './support/locators.js';

const ADDRESS = '1 Invented St, Philadelphia, PA 19107';

const shownRestaurant = async (page, api) => {
  await expect(page).toHaveURL(/\/restaurant\//);
  return api.restaurant({ id: page.url().split('/').at(-1) });
};

async function fillDetails(page, { name = 'Copper Ladle', address = ADDRESS } = {}) {
  await field(page, 'Name').fill(name);
  await field(page, 'Cuisine').fill('Thai');
  await field(page, 'Address').fill(address);
}

test('Acceptance 2: an added restaurant appears in search with "Not enough data"', async ({
  page,
  api,
  signIn,
}) => {
  await signIn(await api.signUp());
  await button(page, 'Add a restaurant').click();
  await fillDetails(page);
  await button(page, 'Find on the map').click();
  await button(page, 'Confirm and add').click();
  expect(await shownRestaurant(page, api)).toMatchObject({ address: ADDRESS, currency: 'USD' });

  await button(page, 'Back').click();
  await expect(page.getByRole('link', { name: 'Copper Ladle' })).toContainText('Not enough data');
});

test('an unknown address gives "Address not found", and the device can place the pin', async ({
  page,
  api,
  signIn,
}) => {
  await signIn(await api.signUp(), '/add-restaurant');
  await fillDetails(page, { address: 'qzxv wwkj' });
  await button(page, 'Find on the map').click();
  await expect(page.getByText('Address not found')).toBeVisible();

  await button(page, 'Use my location').click();
  await button(page, 'Confirm and add').click();
  expect(await shownRestaurant(page, api)).toMatchObject(HERE);
});

test('tapping the map moves the pin', async ({ page, api, signIn }) => {
  await signIn(await api.signUp(), '/add-restaurant');
  await fillDetails(page);
  await button(page, 'Use my location').click();

  const map = page.getByTestId('map-surface');
  const { width, height } = await map.boundingBox();
  await map.tap({ position: { x: width / 2 + 60, y: height / 2 - 60 } });
  await button(page, 'Confirm and add').click();

  const { lat, lng } = await shownRestaurant(page, api);
  const [north, east] = [distanceKm(HERE, { ...HERE, lat }), distanceKm(HERE, { ...HERE, lng })];
  expect([lat > HERE.lat, lng > HERE.lng]).toEqual([true, true]);
  expect(north / east).toBeCloseTo(1, 1);
});

eachScheme(() => {
  test('a similar name at the same spot asks "Did you mean", accessibly', async ({
    page,
    api,
    signIn,
  }) => {
    const listed = await api.addRestaurant();
    await signIn(await api.signUp(), '/add-restaurant');
    await button(page, 'Find on the map').click();
    await expect(page.getByText('Fill this in.')).toHaveCount(3);
    await expectAccessible(page);

    await fillDetails(page, { name: 'The Coper Ladle' });
    await button(page, 'Use my location').click();
    await expect(page.getByText('Confirm the pin')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Confirm and add').click();
    await expect(page.getByText('Did you mean')).toBeVisible();
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Copper Ladle' }).click();
    await expect(page).toHaveURL(`/restaurant/${listed.id}`);
  });
});
