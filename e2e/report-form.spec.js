import { daysAgo } from './support/evidenceScene.js';
import { expect, REPORT_CALLS, test } from './support/reporting.js';

/** Counts the page's taps from now on, and the times that a field takes the keyboard. */
async function countEffort(page) {
  await page.evaluate(() => {
    window.effort = { taps: 0, keyboards: 0 };
    const count = (event, name, counts) =>
      document.addEventListener(
        event,
        ({ target }) => counts(target) && window.effort[name]++,
        true,
      );
    count('pointerdown', 'taps', () => true);
    count('focusin', 'keyboards', (target) => target.matches('input, textarea'));
  });
  return () => page.evaluate(() => window.effort);
}

test('four fees take six taps, no keyboard and one request', async ({
  api,
  apiCalls,
  app,
  diner,
  page,
  restaurant,
}) => {
  const effort = await countEffort(page);
  apiCalls.length = 0;

  await app.report({
    'Service charge': '4%',
    'Card surcharge': '3%',
    'Lowest tip preset': '18%',
    'Highest tip preset': '25%',
  });

  await expect(app.toast('Thanks')).toContainText('service charge, card surcharge, tip presets');
  await expect(app.text('Unverified ×1').first()).toBeVisible();
  expect(await effort()).toEqual({ taps: 6, keyboards: 0 });
  expect(await api.reportsOf(diner)).toMatchObject([
    { serviceChargePct: 4, cardSurchargePct: 3, tipLowPct: 18, tipHighPct: 25, otherAmount: null },
  ]);
  expect(apiCalls).toEqual([`POST /api/restaurants/${restaurant.id}/reports`]);
});

test('one fee takes three taps, and the toast says that it confirmed the fee', async ({
  api,
  app,
  diner,
  page,
  restaurant,
}) => {
  await api.verify(restaurant, { cardSurchargePct: 3.5 });
  const effort = await countEffort(page);

  await app.report({ 'Card surcharge': '3.5%' });

  await expect(app.toast('Thanks')).toContainText('Confirmed: card surcharge');
  await expect(app.text('Diner-reported ×3')).toBeVisible();
  expect(await effort()).toEqual({ taps: 3, keyboards: 0 });
  expect(await api.reportsOf(diner)).toMatchObject([{ cardSurchargePct: 3.5 }]);
});

test.describe('what is stored', () => {
  const cases = {
    '3,5 is 3.5': [(app) => app.type('Service charge', '3,5'), { serviceChargePct: 3.5 }],

    'a charge of 3.40 on a subtotal of 85 is 4%': [
      async (app) => {
        await app.button('Work it out from the receipt').click();
        await app.field('Subtotal').fill('85');
        await app.field('Service charge on the receipt').fill('3.40');
        await expect(app.text('That comes to 4%')).toBeVisible();
      },
      { serviceChargePct: 4 },
    ],

    '18% and 4% together are 22%': [
      async (app) => {
        await app.chip('Service charge', '18%').click();
        await app.button('Add details').click();
        await app.button('Add another charge').click();
        await app.field('Charge 2').fill('4');
        await expect(app.text('That comes to 22%')).toBeVisible();
      },
      { serviceChargePct: 22 },
    ],

    'paid cash is off, and no tip prompt is 0 for both presets': [
      async (app) => {
        await app.chip('Card surcharge', '3%').click();
        await app.chip('Card surcharge', 'Paid cash').click();
        await app.chip('Lowest tip preset', 'None').click();
      },
      { serviceChargePct: null, cardSurchargePct: null, tipLowPct: 0, tipHighPct: 0 },
    ],

    'everything that is a step away': [
      async (app) => {
        await app.chip('Service charge', '5%').click();
        await app.button('Add details').click();
        await app.chip('What does the bill call it?', 'Health or wellness').click();
        await app.chip('Does the bill say it replaces the tip?', 'No').click();
        await app.chip('Is it removable on request?', 'Yes').click();
        await app.chip('Other fee', 'Enter amount').click();
        await app.field('Other fee amount').fill('$1,250.00');
        await app.field('What the bill calls it (optional)').fill('Room hire');
        await app.button('Large party, corkage or a note').click();
        await app.chip('Large-party gratuity', '18%').click();
        await app.field('From how many guests').fill('6');
        await app.chip('Corkage', 'Enter amount').click();
        await app.field('Corkage amount').fill('100');
        await app.field('Note (optional)').fill('<b>On the menu</b>');
        await expect(app.text('18 of 280 characters')).toBeVisible();
      },
      {
        serviceKind: 'health',
        replacesTip: false,
        removable: true,
        otherAmount: 1250,
        otherLabel: 'Room hire',
        largePartyPct: 18,
        largePartyMin: 6,
        corkageAmount: 100,
        note: '<b>On the menu</b>',
      },
    ],
  };

  for (const [name, [fillIn, stored]] of Object.entries(cases)) {
    test(name, async ({ api, app, diner }) => {
      await app.button('Report fees').click();
      await fillIn(app);
      await app.submit();

      await expect(app.toast('Thanks')).toBeVisible();
      expect(await api.reportsOf(diner)).toMatchObject([stored]);
    });
  }
});

test('a likely slip is asked about once, and never blocks', async ({ api, app, diner, page }) => {
  await app.button('Report fees').click();
  await app.type('Card surcharge', '30');
  await app.submit();
  await expect(page.getByRole('dialog')).toContainText('Card surcharge: 30%');

  await app.button('Change it').click();
  await app.submit();

  await expect(app.toast('Thanks')).toBeVisible();
  expect(await api.reportsOf(diner)).toMatchObject([{ cardSurchargePct: 30 }]);
});

test('errors stand beside their fields, and the form scrolls to the first', async ({ app }) => {
  await app.button('Report fees').click();
  await app.submit();
  await expect(app.text('Answer at least one fee')).toBeInViewport();

  await app.type('Service charge', '$3');
  await app.button('Large party, corkage or a note').click();
  await app.field('Note (optional)').fill('x'.repeat(281));
  await app.submit();

  await expect(app.text('Enter a percentage here')).toBeInViewport();
  await expect(app.field('Service charge percentage')).toHaveAccessibleDescription(/percentage/);
  await expect(app.field('Note (optional)')).toHaveAccessibleDescription(/too long/);
});

test('a draft survives a restart, until the diner starts over or submits', async ({
  app,
  page,
}) => {
  await app.button('Report fees').click();
  await app.chip('Visit date', 'Yesterday').click();
  await app.type('Service charge', '3,');
  await page.reload();

  await expect(app.field('Service charge percentage')).toHaveValue('3,');
  await expect(app.chip('Visit date', 'Yesterday')).toBeChecked();

  await app.button('Start over').click();
  await expect(app.chip('Visit date', 'Today')).toBeChecked();
  await app.chip('Service charge', '5%').click();
  await app.submit();
  await expect(app.toast('Thanks')).toBeVisible();

  await app.button('Report fees').click();
  await expect(app.chip('Service charge', '5%')).not.toBeChecked();
});

test('a second report of one day offers to edit the first, with what was typed', async ({
  api,
  app,
  diner,
  page,
  restaurant,
}) => {
  const { report } = await api.report(restaurant, { serviceChargePct: 4, tipLowPct: 15 }, diner);

  await app.report({ 'Card surcharge': '3%', 'Lowest tip preset': '18%' });
  await expect(app.text('already reported a visit')).toBeVisible();
  await page.reload();
  await expect(app.chip('Card surcharge', '3%')).toBeChecked();

  await app.button('Edit that report').click();
  await expect(app.chip('Service charge', '4%')).toBeChecked();
  await app.submit();

  await expect(app.toast('Thanks')).toBeVisible();
  expect(await api.reportsOf(diner)).toMatchObject([
    { id: report.id, serviceChargePct: 4, cardSurchargePct: 3, tipLowPct: 18 },
  ]);
  expect(await app.queued()).toEqual([]);
});

test('a refusal by the server stands beside its field, and the mended report replaces it', async ({
  api,
  app,
  diner,
  page,
}) => {
  const error = { code: 'invalid_input', fields: { visitDate: 'date_future' } };
  await page.route(REPORT_CALLS, (route) => route.fulfill({ status: 422, json: { error } }), {
    times: 1,
  });

  await app.report({ 'Service charge': '18%' });
  await expect(app.text('The visit can’t be later than today.')).toBeVisible();
  await app.chip('Visit date', 'Yesterday').click();
  await app.submit();

  await expect(app.toast('Thanks')).toBeVisible();
  expect(await api.reportsOf(diner)).toMatchObject([{ serviceChargePct: 18 }]);
  expect(await app.queued()).toEqual([]);
});

test('a report that the device cannot store stays in the form, unsent', async ({
  api,
  app,
  diner,
  page,
}) => {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });

  await app.report({ 'Service charge': '4%' });

  await expect(app.text('couldn’t be saved on this device')).toBeVisible();
  await expect(app.chip('Service charge', '4%')).toBeChecked();
  expect(await api.reportsOf(diner)).toEqual([]);
});

test('My activity shows how each report stands, and an edit at once', async ({
  api,
  app,
  diner,
  restaurant,
}) => {
  const [old, flagged] = [
    await api.addRestaurant({ name: 'Juniper Table' }),
    await api.addRestaurant({ name: 'Harbour Noodle' }),
  ];
  await api.report(restaurant, { serviceChargePct: 4.25, note: 'Lunch' }, diner);
  await api.report(old, { serviceChargePct: 5, visitDate: daysAgo(200) }, diner);
  const { report } = await api.report(flagged, { serviceChargePct: 20 }, diner);
  await api.call('POST', `/moderation/reports/${report.id}/hide`, { as: await api.moderator() });

  await app.goToActivity();
  await expect(app.row('Juniper Table')).toContainText('Expired');
  await expect(app.row('Harbour Noodle')).toContainText('Hidden');
  await expect(app.row('Harbour Noodle').getByRole('button')).toHaveText([/Delete/]);

  await app.row().getByRole('button', { name: 'Edit' }).click();
  await expect(app.field('Service charge percentage')).toHaveValue('4.25');
  await app.field('Note (optional)').fill('');
  await app.chip('Service charge', 'None').click();
  await app.submit();

  await expect(app.row()).toContainText('No service charge');
  await expect(app.row()).toContainText('Counting');
  expect(await api.reportsOf(diner)).toContainEqual(
    expect.objectContaining({ restaurantId: restaurant.id, serviceChargePct: 0, note: null }),
  );
});
