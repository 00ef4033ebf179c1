import { startTestApi } from '../backend/test/support/api.js';
import { expect, test as base } from './support/reporting.js';

// The server runs in this process, so that its clock and the browser's can be set together.
const test = base.extend({
  async server({}, use) {
    const api = await startTestApi('sqlite', { env: { WEB_DIR: process.env.WEB_DIR } });
    const url = await api.app.listen({ host: '127.0.0.1', port: 0 });
    api.clock.set('2027-01-06T00:00:00Z');
    await use({ url, clock: api.clock });
    api.app.server.closeAllConnections();
    await api.close();
  },

  setTime: ({ page, server }, use) =>
    use(async (instant) => {
      server.clock.set(instant);
      await page.clock.setSystemTime(instant);
    }),
});

const DATE_FIELD = 'Visit date (year, month, day)';

for (const [timezoneId, instant, visitDate] of [
  ['Pacific/Auckland', '2027-01-07T09:00:00+13:00', '2027-01-07'],
  ['America/Los_Angeles', '2027-01-06T19:00:00-08:00', '2027-01-06'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test(`at ${instant}, today is ${visitDate} and is accepted`, async ({
      api,
      app,
      diner,
      setTime,
    }) => {
      await setTime(instant);

      await app.report({ 'Service charge': '4%' });

      await expect(app.toast('Thanks')).toContainText('Needs one more diner');
      expect(await api.reportsOf(diner)).toMatchObject([{ visitDate }]);
    });
  });
}

test('a report queued before midnight keeps its date', async ({
  api,
  app,
  context,
  diner,
  setTime,
}) => {
  await setTime('2027-01-06T23:45:00Z');
  await context.setOffline(true);
  await app.report({ 'Service charge': '4%' });
  await expect(app.text('Your report is waiting to be sent')).toBeVisible();

  await setTime('2027-01-07T08:00:00Z');
  await context.setOffline(false);

  await expect
    .poll(() => api.reportsOf(diner))
    .toMatchObject([{ visitDate: '2027-01-06', createdAt: '2027-01-07T08:00:00.000Z' }]);
});

test('a date is typed under a mask or picked, and has to be within a year', async ({
  api,
  app,
  diner,
  page,
  setTime,
}) => {
  await setTime('2027-01-06T12:00:00Z');
  await app.button('Report fees').click();
  await app.chip('Service charge', '4%').click();
  await app.chip('Visit date', 'Another day').click();
  await page.getByLabel('Pick from the calendar').fill('2027-01-07');
  await expect(app.field(DATE_FIELD)).toHaveValue('2027-01-07');
  await app.submit();
  await expect(app.text('can’t be later than today')).toBeVisible();

  for (const [typed, shown, message] of [
    ['20260105', '2026-01-05', 'can’t be more than a year ago'],
    ['20260230', '2026-02-30', 'Enter a real date, year first'],
    ['2026/3/9', '2026-3-9', 'is saved, but no longer counts'],
  ]) {
    await app.field(DATE_FIELD).clear();
    await app.field(DATE_FIELD).pressSequentially(typed);
    await expect(app.field(DATE_FIELD)).toHaveValue(shown);
    await expect(app.text(message)).toBeVisible();
  }
  await app.submit();

  await expect(app.toast('Thanks')).toContainText('no longer counts');
  expect(await api.reportsOf(diner)).toMatchObject([{ visitDate: '2026-03-09' }]);
});
