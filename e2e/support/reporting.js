import { expect, test as base } from './fixtures.js';

export { expect };

export const REPORT_CALLS = /\/api\/(restaurants\/[^/]+\/reports|reports\/[^/]+)$/;

/** The report form and My activity, as a diner reaches them. */
export function screensOf(page) {
  const button = (name) => page.getByRole('button', { name, exact: true });
  const chip = (group, name) =>
    page.getByRole('radiogroup', { name: group }).getByRole('radio', { name, exact: true });
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  const text = (words) => page.getByText(words).filter({ visible: true });
  const row = (name = 'Copper Ladle') => page.getByRole('group', { name });
  const submit = () => page.getByRole('button', { name: /^(Submit report|Save changes)$/ }).click();

  return {
    button,
    chip,
    field,
    text,
    row,
    submit,
    toast: (words) => page.getByRole('alert').filter({ hasText: words }),
    shield: (score, band) =>
      page.getByRole('img', { name: `Score ${score}, ${band} shield` }).filter({ visible: true }),

    async type(fee, typed) {
      await chip(fee, 'Another amount').click();
      await field(`${fee} percentage`).fill(typed);
    },

    /** From a restaurant's screen: picks `{ fee: chip }` and submits. */
    async report(answers) {
      await button('Report fees').click();
      for (const [group, name] of Object.entries(answers)) await chip(group, name).click();
      await submit();
    },

    /** From a restaurant's screen, with no reload. */
    async goToActivity() {
      await button('Back').click();
      await page.getByRole('tab', { name: 'My activity' }).click();
    },

    async remove(action, name) {
      await row(name).getByRole('button', { name: action }).click();
      await page.getByRole('dialog').getByRole('button', { name: action }).click();
    },

    queued: () =>
      page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('/queue/'))),
  };
}

export const test = base.extend({
  app: ({ page }, use) => use(screensOf(page)),

  restaurantName: ['Copper Ladle', { option: true }],

  restaurant: async ({ api, restaurantName: name }, use) => use(await api.addRestaurant({ name })),

  /** Every test starts as a signed-in diner on the restaurant's screen. */
  diner: [
    async ({ api, app, restaurant, signIn }, use) => {
      const account = await api.signUp();
      await signIn(account, `/restaurant/${restaurant.id}`);
      await expect(app.button('Report fees')).toBeVisible();
      await use(account);
    },
    { auto: true },
  ],

  /** The API alone is cut off, so that the web app can still be loaded anew. */
  apiLink: ({ context }, use) =>
    use({
      cut: () => context.route('**/api/**', (route) => route.abort()),
      mend: () => context.unroute('**/api/**'),
    }),
});
