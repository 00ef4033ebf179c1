import { screen, waitFor } from 'expo-router/testing-library';
import { expectText, press } from '../support/actions';
import { createStandIn, renderApp } from '../support/renderApp';

let api;
let restaurant;
beforeEach(() => {
  api = createStandIn();
  restaurant = api.addRestaurant();
});

const open = (user) => renderApp(`/restaurant/${restaurant.id}/reports`, { api, user });

async function flagAs(user) {
  await open(user);
  await press(/^Flag the report/);
  expect(screen.getByRole('button', { name: 'Send flag' })).toBeDisabled();
  await press('Abusive', 'radio');
  await press('Send flag');
}

test('with no reports it invites the first', async () => {
  await open();
  await expectText('No reports yet');
});

test('a failed page keeps the reports above it, and can be asked for again', async () => {
  for (let count = 0; count < 31; count += 1) api.addReport(restaurant, { corkageAmount: 5 });
  await open();
  await expectText('Show more');

  const recover = api.refuse('GET /restaurants/:id/reports', { status: 429, code: 'rate_limited' });
  await press('Show more');
  await expectText(/^Too many attempts/);
  expect(screen.getAllByText('Corkage $5')).toHaveLength(30);

  recover();
  await press('Show more');
  await waitFor(() => expect(screen.getAllByText('Corkage $5')).toHaveLength(31));
});

test('a flag is sent with its reason', async () => {
  const report = api.addReport(restaurant, { serviceChargePct: 4 });
  await flagAs(api.addUser());

  await expectText('Flagged');
  expect(report.flags).toMatchObject([{ reason: 'abusive' }]);
});

test('flagging a second time is no error', async () => {
  api.addReport(restaurant, { serviceChargePct: 4 });
  api.refuse('POST /reports/:id/flags', { status: 409, code: 'already_flagged' });
  await flagAs(api.addUser());

  await expectText('Flagged');
});

test('a report that this device knows as one’s own is marked, and offers no flag', async () => {
  const author = api.addUser();
  api.addReport(restaurant, { serviceChargePct: 4 }, author);
  api.addReport(restaurant, { serviceChargePct: 5 });
  const app = await renderApp('/activity', { api, user: author });
  await expectText('Counting');
  await app.restart(`/restaurant/${restaurant.id}/reports`);

  await expectText('Your report');
  expect(screen.getAllByText('Flag')).toHaveLength(1);
});

test('flagging one’s own report from another device says why not', async () => {
  const author = api.addUser();
  api.addReport(restaurant, { serviceChargePct: 4 }, author);
  await flagAs(author);

  await expectText(/your own report/);
  expect(screen.queryByText('Flagged')).toBeNull();
});
