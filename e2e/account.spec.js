import { eachScheme, expect, expectAccessible, PASSWORD, test } from './support/fixtures.js';
import { button, field } from './support/locators.js';

const NEW_PASSWORD = 'another long password';

const createSession = (api, email, password) =>
  api.call('POST', '/sessions', { body: { email, password } });

test('a guest who taps "Report fees" signs in and lands on that form', async ({ page, api }) => {
  const [{ id }, { email }] = [await api.addRestaurant(), await api.signUp()];
  await page.goto('/');
  await page.getByRole('link', { name: 'Copper Ladle' }).click();
  await button(page, 'Report fees').click();

  await field(page, 'Email').fill(email.toUpperCase());
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Password').press('Enter');
  await expect(page).toHaveURL(`/restaurant/${id}/report`);
  await expect(button(page, 'Submit report')).toBeVisible();

  await button(page, 'Close').click();
  await expect(page).toHaveURL(`/restaurant/${id}`);
});

test('a guest who creates an account on the way lands on the form too', async ({ page, api }) => {
  const { id } = await api.addRestaurant();
  await page.goto(`/restaurant/${id}/report`);
  await button(page, 'Create an account').click();
  await field(page, 'Name').fill('Diner 9');
  await field(page, 'Email').fill('diner9@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();

  await expect(page).toHaveURL(`/restaurant/${id}/report`);
  await expect(button(page, 'Submit report')).toBeVisible();
});

test('a sign-in survives a reload, and signing out ends it on the server', async ({
  page,
  api,
  signIn,
}) => {
  const account = await api.signUp();
  await signIn(account, '/account');
  await page.reload();
  await expect(page.getByText(account.email)).toBeVisible();

  const ended = page.waitForResponse('**/api/sessions/current');
  await button(page, 'Sign out').click();
  expect((await ended).status()).toBe(204);
  await page.reload();
  await expect(page.getByText('You’re browsing as a guest')).toBeVisible();
});

test('the code from reset-password sets a new password and signs in', async ({ page, api }) => {
  const { email } = await api.signUp();
  const [code] = (await api.command('reset-password', email)).match(
    /\b[A-Z\d]{4,}(-[A-Z\d]{4,})+\b/,
  );
  await page.goto('/sign-in');
  await button(page, 'Forgot your password?').click();
  await field(page, 'Reset code').fill(code);
  await field(page, 'Email').fill(email);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Set new password').click();

  await expect(page.getByText(email)).toBeVisible();
  await expect(createSession(api, email, PASSWORD)).rejects.toThrow('wrong_credentials');
});

test('changing the password needs the current one', async ({ page, api, signIn }) => {
  const account = await api.signUp();
  await signIn(account, '/account');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save password').click();
  await expect(page.getByText('That isn’t your current password.')).toBeVisible();

  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save password').click();
  await expect(page).toHaveURL('/account');
  await expect(createSession(api, account.email, NEW_PASSWORD)).resolves.toHaveProperty('token');
});

test('deleting an account takes its reports out of the scores on show', async ({
  page,
  api,
  signIn,
}) => {
  const [restaurant, account] = [await api.addRestaurant(), await api.signUp()];
  await api.report(restaurant, { serviceChargePct: 4 });
  await api.report(restaurant, { serviceChargePct: 4 }, account);
  await signIn(account);
  const row = page.getByRole('link', { name: 'Copper Ladle' });
  await expect(row).toContainText('80');

  await page.getByRole('tab', { name: 'Account' }).click();
  await button(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText('your reports');
  await button(page, 'Delete my account').click();
  await expect(page.getByText('You’re browsing as a guest')).toBeVisible();

  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(row).toContainText('Not enough data');
});

test('the appearance follows the system until one is chosen, and the choice is kept', async ({
  page,
}) => {
  const [light, dark] = ['rgb(254, 252, 232)', 'rgb(39, 41, 42)'];
  const expectGround = (color) =>
    expect(page.getByRole('main')).toHaveCSS('background-color', color);

  await page.goto('/account');
  await expectGround(light);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectGround(dark);

  await page.getByRole('radio', { name: 'Light' }).press('Space');
  await expectGround(light);
  await page.reload();
  await expectGround(light);
});

eachScheme(() => {
  test('the screens of a guest are accessible', async ({ page }) => {
    const screens = {
      '/account': 'You’re browsing as a guest',
      '/sign-in': 'Forgot your password?',
      '/sign-up': 'At least 8 characters.',
      '/reset-password': 'Set new password',
      '/credits': 'GeoNames',
      '/no-such-page': 'Page not found',
    };
    for (const [path, text] of Object.entries(screens)) {
      await page.goto(path);
      await expect(page.getByText(text).first()).toBeVisible();
      await expectAccessible(page);
    }
  });

  test('the screens of a signed-in moderator are accessible', async ({ page, api, signIn }) => {
    await signIn(await api.moderator(), '/account');
    await expect(button(page, 'Moderation queue')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Delete account').click();
    await expectAccessible(page);
    await button(page, 'Keep my account').click();

    await button(page, 'Change password').click();
    await button(page, 'Save password').click();
    await expect(page.getByText('Use 8 to 128 characters.')).toBeVisible();
    await expectAccessible(page);
  });
});
