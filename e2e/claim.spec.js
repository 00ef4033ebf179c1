import { expect, test } from './support/fixtures.js';
import { button } from './support/locators.js';

const shield = (page, name) => page.getByRole('img', { name });
const dayChoice = (page, day, name) =>
  page.getByRole('radiogroup', { name: day }).getByRole('radio', { name });

async function signOut(page) {
  await page.goto('/account');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

test('Acceptance 8: an approved owner publishes fees, and the shield follows them', async ({
  page,
  api,
  signIn,
}) => {
  const restaurant = await api.addRestaurant();
  await api.verify(restaurant, { serviceChargePct: 20 });
  const [owner, moderator] = [await api.signUp(), await api.moderator()];

  await signIn(owner, `/restaurant/${restaurant.id}`);
  await expect(shield(page, 'Score 0, Red shield')).toBeVisible();
  await page.getByRole('button', { name: /^Claim this restaurant/ }).click();
  await page.getByLabel('Your role').fill('General manager');
  await page.getByLabel('Business phone').fill('(215) 555-0100');
  await page.getByLabel('How can we confirm it?').fill('Ask for the manager.');
  await button(page, 'Submit claim').click();
  await expect(page.getByRole('heading', { name: 'Your claim is pending' })).toBeVisible();
  await signOut(page);

  await signIn(moderator, '/account');
  await page.getByRole('button', { name: /^Moderation queue/ }).click();
  await expect(page.getByRole('group', { name: 'Copper Ladle' })).toContainText(
    /General manager.*\(215\) 555-0100.*Ask for the manager\./,
  );
  await button(page, 'Approve').click();
  await expect(page.getByRole('heading', { name: 'No claims waiting' })).toBeVisible();
  await signOut(page);

  await signIn(owner, '/account');
  await page.getByRole('button', { name: /^Copper Ladle Approved/ }).click();
  await page.getByLabel('Service charge').fill('0');
  await page.getByLabel('Card surcharge').fill('3,5');
  await expect(shield(page, 'Score 83, Green shield')).toBeVisible();
  expect((await api.restaurant(restaurant)).score).toBe(0);
  await button(page, 'Publish').click();

  await expect(page).toHaveURL(`/restaurant/${restaurant.id}`);
  await expect(shield(page, 'Score 83, Green shield')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Service charge' })).toContainText(
    /NoneOwner-verified.*Diners report 20%/,
  );
  await expect(page.getByRole('button', { name: /^Claim this restaurant/ })).toBeHidden();
});

test('an owner publishes several other fees, worth-knowing details and split hours', async ({
  page,
  api,
  signIn,
}) => {
  const restaurant = await api.addRestaurant();
  await signIn(await api.owner(restaurant), `/restaurant/${restaurant.id}/owner`);

  await page.getByLabel('Fee 1 name').fill('Bread');
  await page.getByLabel('Fee 1 amount').fill('$1.50');
  await button(page, 'Add another fee').click();
  await page.getByLabel('Fee 2 name').fill('Filtered water');
  await page.getByLabel('Fee 2 amount').fill('1');
  await page.getByLabel('Large-party gratuity').fill('18 %');
  await page.getByLabel('From party size').fill('6');
  await page.getByLabel('Corkage').fill('25');

  await dayChoice(page, 'Sunday', 'Closed').click();
  await dayChoice(page, 'Monday', 'Open').click();
  await page.getByLabel('Monday hours 1: Opens').fill('11.30');
  await page.getByLabel('Monday hours 1: Closes').fill('14:30');
  await button(page, 'Add more hours on Monday').click();
  await page.getByLabel('Monday hours 2: Opens').fill('6');
  await page.getByLabel('Monday hours 2: Closes').fill('1 AM');
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toHaveText('Add am or pm.');
  await expect(page.getByLabel('Monday hours 2: Opens')).toBeFocused();

  await page.getByLabel('Monday hours 2: Opens').fill('6pm');
  await button(page, 'Copy to all but closed days').click();
  await button(page, 'Remove Saturday hours 1').click();
  await button(page, 'Publish').click();

  await expect(page.getByRole('group', { name: 'Other fee' })).toContainText(
    /\$2\.50Owner-verified.*Bread · \$1\.50Filtered water · \$1\.00/,
  );
  await expect(page.getByRole('group', { name: 'Corkage' })).toContainText('$25.00');
  const { hours, score } = await api.restaurant(restaurant);
  const spansOn = (day) =>
    hours
      .filter(({ weekday }) => weekday === day)
      .map((row) => row.closed || row.opens + row.closes);
  expect(score).toBe(75);
  expect([1, 5, 6, 0].map(spansOn)).toEqual([
    ['11:3014:30', '18:0001:00'],
    ['11:3014:30', '18:0001:00'],
    ['18:0001:00'],
    [true],
  ]);
});

test('leaving the dashboard asks before typed changes are lost', async ({ page, api, signIn }) => {
  const restaurant = await api.addRestaurant();
  await signIn(await api.owner(restaurant), '/account');
  await page.getByRole('button', { name: /^Copper Ladle Approved/ }).click();
  await page.getByLabel('Service charge').fill('4');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Service charge')).toHaveValue('4');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/account');
  expect((await api.restaurant(restaurant)).fees).toEqual([]);
});

test('Account, the dashboard and Claim each take one request', async ({
  page,
  api,
  signIn,
  apiCalls,
}) => {
  const [owned, other] = [
    await api.addRestaurant(),
    await api.addRestaurant({ name: 'Tin Kettle' }),
  ];
  await signIn(await api.owner(owned), '/how-scores-work');
  async function callsTo(open, shown) {
    apiCalls.length = 0;
    await open();
    await expect(shown).toBeVisible();
    return apiCalls;
  }

  const listing = page.getByRole('button', { name: /^Copper Ladle Approved/ });
  expect(await callsTo(() => page.goto('/account'), listing)).toEqual(['GET /api/me/claims']);
  expect(await callsTo(() => listing.click(), button(page, 'Publish'))).toEqual([
    `GET /api/restaurants/${owned.id}`,
  ]);

  await page.goto(`/restaurant/${other.id}`);
  const claim = page.getByRole('button', { name: /^Claim this restaurant/ });
  await expect(claim).toBeVisible();
  expect(await callsTo(() => claim.click(), button(page, 'Submit claim'))).toEqual([
    'GET /api/me/claims',
  ]);
});
