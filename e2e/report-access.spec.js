import { eachScheme, expectAccessible } from './support/fixtures.js';
import { expect, test } from './support/reporting.js';

const LONG_NAME = 'The Copper Ladle and Juniper Table Neighbourhood Dining Rooms';

test.use({ restaurantName: LONG_NAME });

test.beforeEach(({ api, diner, restaurant }) =>
  api.report(restaurant, { serviceChargePct: 4, note: 'Printed on the menu' }, diner),
);

/** Text that is cut off at the side of the screen, or within its own box. */
const clippedText = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]')]
      .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true]'))
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < 0 || right > window.innerWidth || text.scrollWidth > text.clientWidth + 1;
      })
      .map((text) => text.textContent),
  );

async function walkThrough({ app, context, page }, textSize) {
  async function check() {
    await expectAccessible(page);
    expect(await clippedText(page)).toEqual([]);
  }

  await page.addStyleTag({ content: `html { font-size: ${textSize} }` });

  await app.button('Report fees').click();
  await expect(app.chip('Visit date', 'Today')).toBeChecked();
  await check();

  await app.chip('Visit date', 'Another day').click();
  await app.button('Work it out from the receipt').click();
  await app.button('Add another charge').click();
  await app.button('Add details').click();
  await app.chip('Other fee', 'Enter amount').click();
  await app.button('Large party, corkage or a note').click();
  await app.chip('Large-party gratuity', '18%').click();
  await app.submit();
  await expect(app.text('Enter the subtotal')).toBeVisible();
  await check();

  for (const fee of ['Service charge', 'Other fee', 'Large-party gratuity']) {
    await page.getByRole('switch', { name: fee }).click();
  }
  await app.type('Card surcharge', '30');
  await app.submit();
  await expect(page.getByRole('dialog')).toBeVisible();
  await check();

  await app.button('Yes, submit it').click();
  await expect(app.button('Edit that report')).toBeVisible();
  await check();

  await app.button('Close').click();
  await app.goToActivity();
  await expect(app.row(LONG_NAME)).toContainText(['Needs attention', 'Counting']);
  await context.setOffline(true);
  await expect(app.text('Offline – last updated')).toBeVisible();
  await check();
}

eachScheme(() => {
  test('the form and My activity pass axe in every state', ({ app, context, page }) =>
    walkThrough({ app, context, page }, '100%'));
});

test.describe('at 320 points', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const textSize of ['100%', '200%']) {
    test(`the form and My activity work with text at ${textSize}`, ({ app, context, page }) =>
      walkThrough({ app, context, page }, textSize));
  }
});
