import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { test as base, eachScheme, expect, expectAccessible, HERE } from './support/fixtures.js';

const NOTE = 'The table by the window';
const PHONE = '215 555 0142';
const NO_DSN = String.raw`\"sentryDsn\":\"\"`;

const test = base.extend({
  /** Stands in for Sentry on loopback, and keeps each request whole. */
  async sentry({}, use) {
    const received = [];
    const server = createServer(async (request, response) => {
      received.push({ url: request.url, headers: request.headers, body: await text(request) });
      response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const events = () => received.map(({ body }) => JSON.parse(body.split('\n')[2]));
    const stop = () => server.close().closeAllConnections();
    await use({ dsn: `http://key@127.0.0.1:${server.address().port}/1`, received, events, stop });
    stop();
  },

  serverEnv: ({ sentry }, use) => use({ SENTRY_DSN: sentry.dsn }),
});

/** Writes the DSN where a build with SENTRY_DSN set has it, which spares a second build. */
const serveBuildWith = (page, dsn) =>
  page.route('**/entry-*.js', async (route) => {
    const bundle = await (await route.fetch()).text();
    expect(bundle.includes(NO_DSN), 'the build has an empty DSN to fill in').toBe(true);
    const body = bundle.replace(NO_DSN, String.raw`\"sentryDsn\":\"${dsn}\"`);
    await route.fulfill({ body, contentType: 'text/javascript; charset=utf-8' });
  });

const sentryHasStarted = (page) => page.evaluate(() => '__SENTRY__' in window);

/** Opens a restaurant from Search with a reply that only its own screen cannot draw. */
async function crashAScreen(page, restaurant) {
  const json = { ...restaurant, evidence: { dinerFees: null } };
  await page.route(`**/api/restaurants/${restaurant.id}`, (route) => route.fulfill({ json }));
  await page.getByRole('link', { name: restaurant.name }).click();
  await expect(page.getByText('This screen stopped working')).toBeVisible();
}

test('Sentry receives a crash with its breadcrumb, and no private value', async ({
  page,
  api,
  sentry,
  signIn,
}) => {
  const [restaurant, diner] = [await api.addRestaurant(), await api.signUp()];
  await serveBuildWith(page, sentry.dsn);
  const claims = page.waitForRequest('**/claims');
  await signIn(diner, `/restaurant/${restaurant.id}/claim`);
  await expect.poll(() => sentryHasStarted(page)).toBe(true);

  await api.owner(restaurant);
  await page.getByLabel(/role/i).fill('Manager');
  await page.getByLabel(/phone/i).fill(PHONE);
  await page.getByLabel(/proof|confirm|show/i).fill(NOTE);
  await page.getByRole('button', { name: /claim/i }).click();
  await expect(page.getByText(/already been claimed/)).toBeVisible();
  const token = (await claims).headers().authorization.replace('Bearer ', '');
  const secrets = [NOTE, PHONE, diner.email, diner.password, token, HERE.lat, HERE.lng].map(String);

  await page.evaluate((message) => {
    console.error(message);
    history.replaceState(null, '', `?q=${message}`);
    setTimeout(() => {
      throw new RangeError(message);
    });
  }, secrets.join(' '));

  await expect.poll(() => sentry.events().length).toBe(1);
  const [event] = sentry.events();
  expect(event.exception.values[0].type).toBe('RangeError');
  expect(event.breadcrumbs.map(({ data }) => data)).toEqual([
    { method: 'POST', url: '/restaurants/:id/claims', status_code: 409, reason: 'already_claimed' },
  ]);
  const everything = decodeURIComponent(JSON.stringify(sentry.received));
  expect([...secrets, restaurant.id].filter((value) => everything.includes(value))).toEqual([]);
});

test('a broken screen is reported with its stack, or dropped when Sentry is away', async ({
  page,
  api,
  sentry,
}) => {
  const restaurant = await api.addRestaurant();
  await serveBuildWith(page, sentry.dsn);
  await page.goto('/');

  await crashAScreen(page, restaurant);

  await expect.poll(() => sentry.events().length).toBeGreaterThan(0);
  const [exception] = sentry.events()[0].exception.values;
  expect(exception.value).toMatch(/^Cannot read properties of null/);
  expect(exception.stacktrace.frames.at(-1).filename).toMatch(/entry-\w+\.js$/);

  sentry.stop();
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  const dropped = page.waitForEvent('requestfailed');
  await page.evaluate(() => void setTimeout(() => decodeURIComponent('%')));
  await dropped;
  await page.getByRole('button', { name: 'Go to Search' }).click();
  await expect(page.getByRole('link', { name: restaurant.name })).toBeVisible();
  expect(pageErrors).toEqual(['URI malformed']);
});

eachScheme(() => {
  test('without a DSN, a crash offers a way back and Sentry never loads', async ({ page, api }) => {
    const restaurant = await api.addRestaurant();
    await page.goto('/');

    await crashAScreen(page, restaurant);
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Go to Search' }).click();

    await expect(page.getByRole('link', { name: restaurant.name })).toBeVisible();
    expect(await sentryHasStarted(page)).toBe(false);
  });
});
