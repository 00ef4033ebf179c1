import { evidenceScene } from './support/evidenceScene.js';
import { eachScheme, expect, expectAccessible, test } from './support/fixtures.js';

const LONG_NAME = 'The Harbourside Noodle, Dumpling and Charcoal Grill House of the Old Town';

const button = (page, name) => page.getByRole('button', { name });

/** Each tour stops on every screen of one kind of user, and calls `check` there. */
const TOURS = {
  async guest({ page, api }, check) {
    const { restaurant } = await evidenceScene(api, { name: LONG_NAME });
    await page.goto(`/restaurant/${restaurant.id}`);
    await check('Diners report 3%');
    await page.getByRole('link', { name: 'How scores work' }).click();
    await check(/takes no position on tipping/);
    await page.goto(`/restaurant/${restaurant.id}/reports`);
    await check('“On the last line.”');
    await page.goto(`/restaurant/${(await api.addRestaurant()).id}`);
    await check('0 of 4 fees verified');
  },

  async owner({ page, api, signIn }, check) {
    const { restaurant, owner } = await evidenceScene(api, { name: LONG_NAME });
    await signIn(owner, `/restaurant/${(await api.addRestaurant()).id}/claim`);
    await button(page, 'Submit claim').click();
    await check('Fill this in.');
    await page.goto('/account');
    await check('Your restaurants');
    await page.goto(`/restaurant/${restaurant.id}/owner`);
    await page.getByLabel('Corkage').fill('ten');
    await button(page, 'Publish').click();
    await check('Enter a number, such as 3.5.');
  },

  async moderator({ page, api, signIn }, check) {
    const { restaurant } = await evidenceScene(api, { name: LONG_NAME });
    await api.claim(await api.addRestaurant(), await api.signUp());
    await signIn(await api.moderator(), `/restaurant/${restaurant.id}/reports`);
    await button(page, /^Flag/).first().click();
    await page.getByRole('radio', { name: 'Wrong amount' }).click();
    await check('Flag this report');
    await button(page, 'Send flag').click();
    await expect(page.getByText('Flagged')).toBeVisible();

    await page.goto('/moderation');
    await check('Call the desk');
    await page.getByRole('radio', { name: 'Reports' }).click();
    await check('Wrong amount ×1');
    await page.getByRole('radio', { name: 'Contradicted' }).click();
    await check('Diners report 3%');
    await button(page, 'Revoke').click();
    await check('Revoke this claim?');
    await page.goto(`/moderation/restaurant/${restaurant.id}`);
    await check('Show in search');
  },
};

function tourEveryScreen(inspect) {
  for (const [user, tour] of Object.entries(TOURS)) {
    test(`the ${user}'s screens are accessible`, async ({ page, api, signIn }) => {
      test.slow();
      await tour({ page, api, signIn }, async (landmark) => {
        await expect(page.getByText(landmark).filter({ visible: true }).first()).toBeVisible();
        await inspect(page);
      });
    });
  }
}

/** Text that runs past the edge of the screen, where a panel would clip it. */
const overflowingText = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]')]
      .filter((text) => text.getBoundingClientRect().right > window.innerWidth)
      .map((text) => text.textContent),
  );

eachScheme(() => tourEveryScreen(expectAccessible));

test.describe('at 320 points with text at 200%', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  tourEveryScreen(async (page) => {
    await page.addStyleTag({ content: 'html { font-size: 200% }' });
    await expect.poll(() => overflowingText(page)).toEqual([]);
    await expectAccessible(page);
  });
});
