import { eachScheme, expect, expectAccessible, test } from './support/fixtures.js';
import { button, field } from './support/locators.js';

const line = (page, name) => page.getByRole('group', { name, exact: true });

async function openEstimate(page, { id }) {
  await page.goto(`/restaurant/${id}`);
  await button(page, 'Estimate bill').click();
}

test('Acceptance 9: 100 for a party of 6, by card and with no tip, comes to 121', async ({
  page,
  api,
}) => {
  const restaurant = await api.addRestaurant();
  await api.verify(restaurant, { largePartyPct: 18, largePartyMin: 6, cardSurchargePct: 3 });
  await openEstimate(page, restaurant);

  await field(page, 'Subtotal').pressSequentially('100');
  await field(page, 'Party size').fill('6');

  await expect(page.getByRole('switch', { name: 'Paying by card' })).toBeChecked();
  await expect(field(page, 'Tip')).toHaveValue('0');
  await expect(field(page, 'Subtotal')).toHaveValue('100');
  await expect(line(page, 'Subtotal: $100.00')).toBeVisible();
  await expect(line(page, 'Large-party gratuity 18%: $18.00')).toBeVisible();
  await expect(line(page, 'Card surcharge 3%: $3.00')).toBeVisible();
  await expect(line(page, 'Total: $121.00')).toContainText('$121.00');
});

test('47.50 with 4% gives 49.40 however it is typed, offline too', async ({
  page,
  api,
  context,
}) => {
  const restaurant = await api.addRestaurant();
  await api.verify(restaurant, { serviceChargePct: 4 });
  await openEstimate(page, restaurant);
  await context.setOffline(true);

  for (const keys of ['47.50', '47,5', '$47.50']) {
    await field(page, 'Subtotal').clear();
    await expect(line(page, 'Total: $49.40')).toBeHidden();
    await field(page, 'Subtotal').pressSequentially(keys);
    await expect(line(page, 'Total: $49.40')).toBeVisible();
  }
});

test('a yen subtotal of 2000 stays 2,000', async ({ page, api }) => {
  await openEstimate(page, await api.addRestaurant({ country: 'JP', lat: 35.68, lng: 139.76 }));

  await field(page, 'Subtotal').pressSequentially('2000');

  await expect(line(page, 'Subtotal: ¥2,000')).toBeVisible();
  await expect(line(page, 'Total: ¥2,000')).toBeVisible();
});

eachScheme(() => {
  test('the estimate shows what diners report, and is accessible', async ({ page, api }) => {
    const restaurant = await api.addRestaurant();
    await api.verify(restaurant, { cardSurchargePct: 3, serviceChargePct: 4, corkageAmount: 15 });
    await api.owner(restaurant, { fees: [{ type: 'card_surcharge', value: 0 }] });
    await page.goto(`/restaurant/${restaurant.id}/estimate`);

    await field(page, 'Subtotal').fill('1.250');
    await expect(page.getByText(/could mean thousands or decimals/)).toBeVisible();
    await expectAccessible(page);

    await field(page, 'Subtotal').fill('100');
    await expect(line(page, 'Card surcharge 0%: $0.00')).toBeVisible();
    await expect(page.getByText('Diners report 3%').filter({ visible: true })).toBeVisible();
    await expect(line(page, 'Corkage: $15.00 if you bring a bottle')).toBeVisible();
    await expectAccessible(page);

    await page.addStyleTag({ content: 'html { font-size: 200% }' });
    await page.setViewportSize({ width: 320, height: 640 });
    await expectAccessible(page);
  });
});
