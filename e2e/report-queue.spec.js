import { expect, REPORT_CALLS, screensOf, test } from './support/reporting.js';

const WAITING = 'Your report is waiting to be sent';

/** The next report reaches the server, and its reply never comes. Resolves once it is stored. */
async function holdNextReply(page) {
  let onStored;
  const stored = new Promise((resolve) => (onStored = resolve));
  await page.route(REPORT_CALLS, (route) => route.fetch().then(() => onStored(route)), {
    times: 1,
  });
  return { stored };
}

/** Submits a report whose reply is lost as the connection goes. */
async function reportAndLoseReply({ apiLink, app, page }) {
  const { stored } = await holdNextReply(page);
  await app.report({ 'Service charge': '4%' });
  const route = await stored;
  await apiLink.cut();
  await route.abort();
  await expect(app.text(WAITING)).toBeVisible();
}

async function signInHere(app, page, { email, password }) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await app.button('Sign in').click();
}

test.describe('the server stores a report and the reply is lost', () => {
  test.beforeEach(({ apiLink, app, page }) => reportAndLoseReply({ apiLink, app, page }));

  test('there is one report, no error and an empty queue', async ({ api, apiLink, app, diner }) => {
    await apiLink.mend();

    await expect.poll(app.queued).toEqual([]);
    await app.goToActivity();
    await expect(app.row()).toContainText('Counting');
    await expect(app.text('attention')).toHaveCount(0);
    expect(await api.reportsOf(diner)).toMatchObject([{ serviceChargePct: 4 }]);
  });

  test('an edit made meanwhile ends on the server', async ({ api, apiLink, app, diner }) => {
    await app.goToActivity();
    await app.row().getByRole('button', { name: 'Edit' }).click();
    await app.chip('Service charge', '5%').click();
    await app.submit();
    await expect(app.row()).toContainText('Waiting to send');
    expect(await api.reportsOf(diner)).toMatchObject([{ serviceChargePct: 4 }]);

    await apiLink.mend();

    await expect(app.row()).toContainText('Counting');
    expect(await api.reportsOf(diner)).toMatchObject([{ serviceChargePct: 5 }]);
    expect(await app.queued()).toEqual([]);
  });

  test('a discard made meanwhile takes it off the server', async ({ api, apiLink, app, diner }) => {
    await app.goToActivity();
    await app.remove('Delete');
    await expect(app.row()).toBeHidden();
    expect(await api.reportsOf(diner)).toHaveLength(1);

    await apiLink.mend();

    await expect.poll(app.queued).toEqual([]);
    expect(await api.reportsOf(diner)).toEqual([]);
    await expect(app.text('No reports yet')).toBeVisible();
  });
});

test('closed with a report queued and reopened offline, it is sent once', async ({
  api,
  apiCalls,
  apiLink,
  app,
  diner,
  page,
}) => {
  await apiLink.cut();
  await app.report({ 'Service charge': '4%' });
  await expect(app.text(WAITING)).toBeVisible();

  await page.reload();
  await expect(app.text('Offline – last updated')).toBeVisible();
  await expect(app.text(WAITING)).toBeVisible();
  apiCalls.length = 0;
  await apiLink.mend();

  await expect(app.toast('your report of Copper Ladle was sent')).toBeVisible();
  expect(await api.reportsOf(diner)).toMatchObject([{ serviceChargePct: 4 }]);
  expect(apiCalls.filter((call) => call.startsWith('POST'))).toHaveLength(1);
});

test('closed in mid-request and reopened offline, it is stored once', async ({
  api,
  apiLink,
  app,
  context,
  diner,
  page,
}) => {
  const { stored } = await holdNextReply(page);
  await app.report({ 'Service charge': '4%' });
  await stored;
  await page.close();

  await apiLink.cut();
  const reopened = await context.newPage();
  const again = screensOf(reopened);
  await reopened.goto('/activity');
  await expect(again.row()).toContainText('Waiting to send');
  await apiLink.mend();

  await expect(again.row()).toContainText('Counting');
  expect(await api.reportsOf(diner)).toMatchObject([{ serviceChargePct: 4 }]);
  expect(await again.queued()).toEqual([]);
});

test('a 422 for the first queued report does not hold up the second', async ({
  api,
  app,
  context,
  diner,
  page,
}) => {
  await context.setOffline(true);
  await app.report({ 'Service charge': '4%' });
  await app.report({ 'Visit date': 'Yesterday', 'Service charge': '5%' });
  await expect(app.text('2 of your reports are waiting')).toBeVisible();
  await app.goToActivity();

  // As if the phone's calendar had been years behind.
  const misdate = (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), visitDate: '2001-01-01' } });
  await page.route(REPORT_CALLS, misdate, { times: 1 });
  await context.setOffline(false);

  const refused = app.row().filter({ hasText: 'Needs attention' });
  await expect(refused).toContainText('can’t be more than a year ago');
  await expect(app.row().filter({ hasText: 'Counting' })).toContainText('Service 5%');
  expect(await api.reportsOf(diner)).toMatchObject([{ serviceChargePct: 5 }]);

  await refused.getByRole('button', { name: 'Discard' }).click();
  await app.button('Discard report').click();
  await expect(app.row()).toHaveCount(1);
  expect(await app.queued()).toEqual([]);
});

test('a 401 holds a report for its author, and nobody else sees or sends it', async ({
  api,
  app,
  diner,
  page,
}) => {
  const other = await api.signUp();
  await api.call('DELETE', '/sessions/current', {
    as: await page.evaluate(() => JSON.parse(localStorage['fee-guide.sign-in'])),
  });

  await app.report({ 'Service charge': '4%' });
  await expect(app.text('will be sent when you sign in again')).toBeVisible();
  await expect(app.chip('Service charge', '4%')).toBeChecked();

  await app.button('Sign in').click();
  await signInHere(app, page, other);
  await app.goToActivity();
  await expect(app.text('No reports yet')).toBeVisible();

  await page.getByRole('tab', { name: 'Account' }).click();
  await app.button('Sign out').click();
  await page.getByRole('tab', { name: 'My activity' }).click();
  await app.button('Sign in').click();
  await signInHere(app, page, diner);

  await expect(app.row()).toContainText('Counting');
  expect(await api.reportsOf(diner)).toMatchObject([{ serviceChargePct: 4 }]);
  expect(await api.reportsOf(other)).toEqual([]);
});

test('signing out leaves no report or draft on show', async ({
  api,
  app,
  page,
  restaurant,
  signIn,
}) => {
  await app.report({ 'Service charge': '4%' });
  await app.button('Report fees').click();
  await app.chip('Card surcharge', '3%').click();
  await app.button('Close').click();
  await app.goToActivity();
  await expect(app.row()).toBeVisible();

  await page.getByRole('tab', { name: 'Account' }).click();
  await app.button('Sign out').click();
  await page.getByRole('tab', { name: 'My activity' }).click();
  await expect(app.text('Sign in to see, edit and delete')).toBeVisible();
  await expect(app.row()).toBeHidden();

  await signIn(await api.signUp(), `/restaurant/${restaurant.id}/report`);
  await expect(app.chip('Card surcharge', '3%')).not.toBeChecked();
});

test('two tabs on one storage show one queue, and both reports arrive', async ({
  api,
  apiLink,
  app,
  context,
  diner,
  restaurant,
}) => {
  const secondTab = await context.newPage();
  const second = screensOf(secondTab);
  await secondTab.goto(`/restaurant/${restaurant.id}`);
  await apiLink.cut();

  await second.report({ 'Visit date': 'Yesterday', 'Service charge': '5%' });
  await expect(app.text(WAITING)).toBeVisible();
  await app.report({ 'Service charge': '4%' });
  await expect(second.text('2 of your reports are waiting')).toBeVisible();
  await apiLink.mend();

  await expect(app.text('waiting to be sent')).toBeHidden();
  await expect(second.text('waiting to be sent')).toBeHidden();
  expect(await api.reportsOf(diner)).toMatchObject([
    { serviceChargePct: 4 },
    { serviceChargePct: 5 },
  ]);
});

test('a restaurant seen only in a search is reportable offline, after a restart', async ({
  api,
  apiLink,
  app,
  diner,
  page,
}) => {
  await api.addRestaurant({ name: 'Juniper Table' });
  await page.goto('/');
  const listed = page.getByRole('link', { name: /Juniper Table/ });
  await expect(listed).toBeVisible();

  await apiLink.cut();
  await page.reload();
  await expect(app.text('Offline')).not.toHaveCount(0);
  await listed.click();
  await app.report({ 'Card surcharge': 'None' });
  await expect(app.text(WAITING)).toBeVisible();
  await apiLink.mend();

  await expect.poll(() => api.reportsOf(diner)).toMatchObject([{ cardSurchargePct: 0 }]);
});
