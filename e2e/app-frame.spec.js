import { expect, test } from './support/fixtures.js';
import { button } from './support/locators.js';

test('Back and reload ask before typed text is lost', async ({ page, api, signIn }) => {
  const detail = `/restaurant/${(await api.addRestaurant()).id}`;
  await signIn(await api.signUp(), detail);
  await page.getByRole('button', { name: /^Claim this restaurant/ }).click();
  await page.getByLabel('Your role').fill('Chef');

  async function goBackAndAnswer(answer) {
    await page.evaluate(() => history.back());
    await expect(button(page, answer)).toBeVisible();
    await expect(page).toHaveURL(`${detail}/claim`);
    await button(page, answer).click();
  }

  await goBackAndAnswer('Keep editing');

  const question = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await question).dismiss();
  await expect(page.getByLabel('Your role')).toHaveValue('Chef');

  await goBackAndAnswer('Discard');
  await expect(page).toHaveURL(detail);
  await expect(button(page, 'Report fees')).toBeVisible();
});

test('a toast lets taps through', async ({ page, api, signIn }) => {
  await signIn(await api.signUp(), '/account');
  await button(page, 'Sign out').click();
  const takesTaps = await page
    .getByRole('alert')
    .evaluate((toast) => getComputedStyle(toast).pointerEvents !== 'none');
  expect(takesTaps).toBe(false);
});

test('signing out in one tab signs out the others', async ({ page, context, api, signIn }) => {
  await signIn(await api.signUp(), '/account');
  const other = await context.newPage();
  await other.goto('/account');
  await button(other, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
