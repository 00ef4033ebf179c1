import { screen, waitFor } from 'expo-router/testing-library';
import { expectText, press, type } from './support/actions';
import { setConnected } from './support/device';
import { createStandIn, renderApp } from './support/renderApp';

const DAY_MS = 86_400_000;

let api;
let moderator;
let restaurant;
beforeEach(() => {
  api = createStandIn();
  moderator = api.addUser({ role: 'moderator' });
  restaurant = api.addRestaurant();
});

async function openQueue(name) {
  await renderApp('/moderation', { api, user: moderator });
  await press(name, 'radio');
}

test('a diner is told that it is for moderators, and nothing is asked for', async () => {
  await renderApp('/moderation', { api, user: api.addUser() });
  await expectText('For moderators');
  expect(api.requests.filter(({ route }) => route.includes('moderation'))).toEqual([]);
});

test('rejecting a claim asks first', async () => {
  const claim = api.addClaim(restaurant, api.addUser());
  await openQueue('Claims');
  await press('Reject');
  await press('Cancel');
  expect(claim.status).toBe('pending');

  await press('Reject');
  await press('Reject claim');
  await expectText('No claims waiting');
  expect(claim.status).toBe('rejected');
});

test('a claim that another moderator decided first leaves the queue, with the reason', async () => {
  const claim = api.addClaim(restaurant, api.addUser());
  await openQueue('Claims');
  await expectText('Approve');
  claim.status = 'rejected';

  await press('Approve');
  await expectText('This claim has already been decided.');
  await expectText('No claims waiting');
});

test('nobody rules on their own claim or report', async () => {
  api.addClaim(restaurant, moderator);
  api.addReport(restaurant, { serviceChargePct: 4, status: 'hidden' }, moderator);
  await openQueue('Claims');
  await expectText(/^This claim is yours/);
  expect(screen.queryByText('Approve')).toBeNull();

  await press('Reports', 'radio');
  await expectText(/^This report is yours/);
  expect(screen.queryByText('Restore')).toBeNull();
});

test('a report shows why it is queued and its account’s age, and its flags can be cleared', async () => {
  const author = api.addUser({ createdAt: new Date(Date.now() - 12 * DAY_MS).toISOString() });
  const report = api.addReport(restaurant, { serviceChargePct: 20 }, author);
  report.flags = [{ reason: 'abusive' }, { reason: 'abusive' }, { reason: 'changed_fee' }];
  await openQueue('Reports');

  await expectText('Abusive ×2');
  await expectText('One of the reports that changed a verified fee');
  await expectText(/Account 12 days old/);
  await press('Clear flags');
  await expectText('No flagged or hidden reports');
  expect(report).toMatchObject({ status: 'active', flags: [] });
});

test('a queue that fails to load offers Retry', async () => {
  const recover = api.refuse('GET /moderation/reports', { status: 429, code: 'rate_limited' });
  await openQueue('Reports');
  await expectText('This didn’t load');
  recover();
  await press('Retry');
  await expectText('No flagged or hidden reports');
});

test('offline, it says so', async () => {
  api.fail();
  setConnected(false);
  await openQueue('Claims');
  await expectText('You’re offline');
});

describe('Correct listing', () => {
  const open = () => renderApp(`/moderation/restaurant/${restaurant.id}`, { api, user: moderator });

  test('sends only what changed, so a listing with no cuisine can be corrected', async () => {
    restaurant.cuisine = '';
    await open();
    await type('Currency', 'euro');
    await press('Save changes');
    await expectText(/^Enter a three-letter currency code/);

    await type('Currency', 'eur');
    await press('Save changes');
    await waitFor(() => expect(screen).toHavePathname(`/restaurant/${restaurant.id}`));
    expect(api.requests.find(({ route }) => route.startsWith('PATCH')).body).toEqual({
      currency: 'EUR',
    });
  });

  test('moves the pin only to a place that is found, and asks which of several', async () => {
    await open();
    await type('Address', 'Nowhere');
    await press('Move the pin to the address');
    await expectText('Address not found');

    await type('Address', 'Columbia');
    await press('Move the pin to the address');
    await press('Columbia, MO');
    await press('Save changes');
    await waitFor(() => expect(restaurant).toMatchObject({ lat: 38.9517, lng: -92.3341 }));
  });
});
