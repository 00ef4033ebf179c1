import { expect, test } from './support/reporting.js';

test('Acceptance 3: one report of a 20% service charge leaves "Not enough data"', async ({
  api,
  app,
  diner,
  page,
  restaurant,
}) => {
  await app.report({ 'Service charge': '20%' });

  await expect(app.toast('Thanks')).toContainText('Needs one more diner: service charge');
  await expect(page).toHaveURL(`/restaurant/${restaurant.id}`);
  await expect(app.text('Unverified ×1')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Not enough data' })).toBeVisible();
  expect(await api.reportsOf(diner)).toMatchObject([
    { serviceChargePct: 20, cardSurchargePct: null },
  ]);
});

test('Acceptance 4: a second diner reporting 20% gives a score of 0 and a Red shield', async ({
  api,
  app,
  restaurant,
}) => {
  await api.report(restaurant, { serviceChargePct: 20 });

  await app.report({ 'Service charge': '20%' });

  await expect(app.toast('Thanks')).toContainText('Now verified: service charge');
  await expect(app.shield(0, 'Red')).toBeVisible();
  await expect(app.text('Diner-reported ×2')).toBeVisible();
});

for (const [surcharge, score, band] of [
  ['3%', 85, 'Green'],
  ['None', 100, 'Gold'],
]) {
  test(`Acceptance 5: two diners with card surcharge ${surcharge} and tip low 18 give ${score}, ${band}`, async ({
    api,
    app,
    page,
    restaurant,
    signIn,
  }) => {
    const answers = { 'Card surcharge': surcharge, 'Lowest tip preset': '18%' };
    await app.report(answers);
    await expect(app.toast('Thanks')).toContainText('Needs one more diner');

    await page.evaluate(() => localStorage.clear());
    await signIn(await api.signUp(), `/restaurant/${restaurant.id}`);
    await app.report(answers);

    await expect(app.toast('Thanks')).toContainText(
      'Now verified: card surcharge, lowest tip preset',
    );
    await expect(app.shield(score, band)).toBeVisible();
  });
}

test('Acceptance 6: tip low 25 with tip high 20 is blocked with an error', async ({
  api,
  app,
  diner,
}) => {
  const error = app.text('The lowest preset can’t be above the highest.');
  await app.button('Report fees').click();
  await app.type('Lowest tip preset', '25');
  await app.chip('Highest tip preset', '20%').click();
  await app.submit();

  await expect(error).toBeInViewport();
  await expect(app.field('Lowest tip preset percentage')).toHaveValue('25');
  expect(await app.queued()).toEqual([]);
  expect(await api.reportsOf(diner)).toEqual([]);

  await app.chip('Highest tip preset', '30%').click();
  await expect(error).toBeHidden();
});

test('Acceptance 7: deleting one of two reports returns the fee to unverified', async ({
  api,
  app,
  page,
  restaurant,
}) => {
  await api.report(restaurant, { serviceChargePct: 20 });
  await app.report({ 'Service charge': '20%' });
  await expect(app.shield(0, 'Red')).toBeVisible();

  await app.goToActivity();
  await expect(app.row()).toContainText('Counting');
  await app.remove('Delete');
  await expect(app.text('No reports yet')).toBeVisible();

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('link', { name: /Copper Ladle.*Not enough data/ }).click();
  await expect(app.text('Unverified ×1')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Not enough data' })).toBeVisible();
  expect(await api.restaurant(restaurant)).toMatchObject({ score: null, fees: [] });
});

test('Acceptance 11: a report made offline is queued, then sent after reconnecting', async ({
  api,
  app,
  context,
  diner,
  restaurant,
}) => {
  await api.report(restaurant, { serviceChargePct: 4 });
  await context.setOffline(true);
  await expect(app.text('Offline – last updated')).toBeVisible();

  await app.report({ 'Service charge': '4%' });

  await expect(app.toast('Thanks')).toContainText('Your report is saved');
  await expect(app.text('Your report is waiting to be sent')).toBeVisible();
  expect(await api.reportsOf(diner)).toEqual([]);

  await context.setOffline(false);

  await expect(app.shield(80, 'Green')).toBeVisible();
  await expect(app.text('Your report is waiting to be sent')).toBeHidden();
  expect(await api.reportsOf(diner)).toMatchObject([{ serviceChargePct: 4 }]);
  expect(await app.queued()).toEqual([]);
});
