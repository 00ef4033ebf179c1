import { eachScheme, expect, expectAccessible, test } from './support/fixtures.js';
import { field } from './support/locators.js';

const NAMES = ['Copper Ladle', 'Juniper Table', 'Harbour Noodle', 'Little Saffron'];
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

async function addRestaurants(api, names) {
  const restaurants = [];
  for (const name of names) restaurants.push(await api.addRestaurant({ name }));
  return restaurants;
}

const tick = (page, name) => page.getByRole('checkbox', { name: `Compare ${name}` });
const removeButtons = (page) => page.getByRole('button', { name: /^Remove / });
const cell = (page, name, row) => page.getByRole('group', { name: `${name}, ${row}:` });

async function compare(page, names) {
  await page.goto('/');
  for (const name of names) await tick(page, name).click();
  await page.getByRole('tab', { name: 'Compare' }).click();
  await expect(removeButtons(page)).toHaveCount(names.length);
}

/** A finger's drag from the middle of `target`. */
async function drag(page, target, { right = 0, down = 0 }) {
  const { x, y, width, height } = await target.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const at = (part) => [{ x: x + width / 2 + right * part, y: y + height / 2 + down * part }];

  await touch('touchStart', at(0));
  for (let step = 1; step <= 10; step += 1) await touch('touchMove', at(step / 10));
  await touch('touchEnd', []);
}

test('Acceptance 10: a fourth restaurant is refused with "Max 3"', async ({ page, api }) => {
  await addRestaurants(api, NAMES);
  await page.goto('/');
  for (const name of NAMES.slice(0, 3)) await tick(page, name).click();

  await tick(page, 'Little Saffron').click();

  await expect(page.getByText('Max 3', { exact: true })).toBeVisible();
  await expect(tick(page, 'Little Saffron')).not.toBeChecked();
  await page.getByRole('tab', { name: 'Compare' }).click();
  await expect(removeButtons(page)).toHaveCount(3);
  await expect(page.getByRole('button', { name: 'Remove Little Saffron' })).toBeHidden();
});

test('a column goes by swipe or by button, and the set survives a restart', async ({
  page,
  api,
}) => {
  await addRestaurants(api, NAMES.slice(0, 3));
  await compare(page, NAMES.slice(0, 3));

  await drag(page, cell(page, 'Juniper Table', 'Score'), { right: -140 });
  await expect(removeButtons(page)).toHaveCount(2);

  await page.reload();
  await expect(removeButtons(page)).toHaveCount(2);
  await expect(cell(page, 'Juniper Table', 'Score')).toBeHidden();

  await page.getByRole('button', { name: 'Remove Copper Ladle' }).click();
  await expect(page.getByText('Select two restaurants')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove Harbour Noodle' })).toBeVisible();
});

test('a drag up scrolls the rows under the names, and removes nothing', async ({ page, api }) => {
  await addRestaurants(api, NAMES.slice(0, 2));
  await compare(page, NAMES.slice(0, 2));

  await drag(page, cell(page, 'Copper Ladle', 'Highest tip preset'), { down: -350, right: 20 });

  await expect(cell(page, 'Copper Ladle', 'Score')).not.toBeInViewport();
  await expect(page.getByRole('link', { name: 'Copper Ladle', exact: true })).toBeInViewport();
  await expect(removeButtons(page)).toHaveCount(2);
});

test('one subtotal gives each total in its own currency, offline too', async ({
  page,
  api,
  context,
}) => {
  const [ladle, juniper] = await addRestaurants(api, NAMES.slice(0, 2));
  const inYen = { as: await api.moderator(), body: { currency: 'JPY' } };
  await api.call('PATCH', `/moderation/restaurants/${juniper.id}`, inYen);
  await api.verify(ladle, { serviceChargePct: 4 });
  await api.verify(juniper, { serviceChargePct: 10 });
  await compare(page, NAMES.slice(0, 2));

  await context.setOffline(true);
  await expect(page.getByText(/^Offline – last updated/).filter({ visible: true })).toBeVisible();
  await field(page, 'Subtotal').fill('2000');

  await expect(cell(page, 'Copper Ladle', 'Estimated total')).toContainText('$2,080.00');
  await expect(cell(page, 'Juniper Table', 'Estimated total')).toContainText('¥2,200');

  // A total too long for its column takes the whole width, under its restaurant's name.
  await page.setViewportSize({ width: 320, height: 640 });
  await field(page, 'Subtotal').fill('99000000');
  const longTotal = cell(page, 'Copper Ladle', 'Estimated total');
  await expect(longTotal).toContainText('Copper Ladle$102,960,000.00');
});

eachScheme(() => {
  test('Compare shows what diners report, and is accessible', async ({ page, api }) => {
    const names = [
      'Copper Ladle',
      'Juniper Table',
      'The Long-Named Harbourside Noodle & Dumpling House',
    ];
    const [ladle, juniper] = await addRestaurants(api, names);
    await api.verify(ladle, { cardSurchargePct: 3, serviceChargePct: 4, removable: true });
    await api.owner(ladle, {
      fees: [{ type: 'card_surcharge', value: 0 }],
      hours: EVERY_DAY.map((weekday) => ({ weekday, opens: '11:00', closes: '22:00' })),
    });
    await api.verify(juniper, {
      tipLowPct: 18,
      tipHighPct: 25,
      largePartyPct: 18,
      largePartyMin: 6,
    });
    await api.report(juniper, { otherAmount: 2, otherLabel: 'Bread' });

    await page.goto('/compare');
    await expect(page.getByText('Select two restaurants')).toBeVisible();
    await expectAccessible(page);

    await compare(page, names);
    await field(page, 'Subtotal').fill('100');
    await expect(cell(page, 'Copper Ladle', 'Card surcharge')).toContainText('Diners report 3%');
    await expect(cell(page, 'Copper Ladle', 'Estimated total')).toContainText('$104.00');
    await expect(cell(page, 'Copper Ladle', 'Estimated total')).toContainText('Diners report 3%');
    await expect(cell(page, 'Copper Ladle', 'Hours today')).toContainText(/11:00.AM.*10:00.PM/);
    await expect(cell(page, 'Juniper Table', 'Large-party gratuity')).toContainText('6 or more');
    await expectAccessible(page);

    // With no room for three columns, each cell takes the whole width and names its restaurant.
    await page.addStyleTag({ content: 'html { font-size: 200% }' });
    await page.setViewportSize({ width: 320, height: 640 });
    await expect(cell(page, 'Copper Ladle', 'Service charge')).toContainText('Copper Ladle');
    await expectAccessible(page);
  });
});
