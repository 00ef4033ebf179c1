import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from 'expo-router/testing-library';
import { renderApp } from '../support/renderApp';
import {
  api,
  choose,
  daysAgo,
  goTo,
  onServer,
  open,
  POST,
  press,
  queueKeys,
  report,
  restaurant,
  user,
} from './support/screens';

test('asks a guest to sign in', async () => {
  await renderApp('/activity', { api });
  await screen.findByText('Your reports live here');
  expect(screen.queryByText(/Unsent reports/)).toBeNull();
  await press('Sign in');
  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
});

test('offers Retry when it cannot load, then says that it is empty', async () => {
  const mend = api.refuse('GET /me/reports', { status: 503, code: 'unavailable' });
  await open('/activity');
  await screen.findByText('This didn’t load');
  mend();
  await press('Retry');

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});

test('puts what needs attention first, then what waits, then the rest', async () => {
  api.addReport(restaurant, { serviceChargePct: 3 }, user);
  api.addReport(restaurant, { serviceChargePct: 3, visitDate: daysAgo(200) }, user);
  api.addReport(restaurant, { serviceChargePct: 3, visitDate: daysAgo(9), status: 'hidden' }, user);
  await open();
  await report();
  await screen.findByText(/already reported a visit/);
  await press('Close');
  await press('Report fees');
  await press('Start over');
  await waitFor(() => expect(screen.queryByText('Start over')).toBeNull());
  api.refuse(POST, { status: 503, code: 'unavailable' });
  await choose('Visit date', 'Yesterday');
  await choose('Service charge', '5%');
  await press('Submit report');
  await screen.findByText('Thanks');
  await goTo('/activity');

  await screen.findByText('Expired');
  const standings = screen.getAllByText(/^(Needs attention|Waiting.*|Counting|Hidden|Expired)$/);
  expect(standings.map(({ props }) => props.children)).toEqual([
    'Needs attention',
    'Waiting to send',
    'Counting',
    'Hidden',
    'Expired',
  ]);
});

test('deletes offline after a restart, and tells the server on reconnecting', async () => {
  api.addReport(restaurant, { serviceChargePct: 4 }, user);
  const app = await open('/activity');
  await screen.findByText('Counting');
  const mend = api.fail('*');

  await app.restart();
  await press(/^Delete: Copper Ladle/);
  await press('Delete report');
  await screen.findByText('No reports yet');
  expect(onServer()).toHaveLength(1);
  mend();

  await waitFor(() => expect(onServer()).toEqual([]));
});

test('discards a refused edit, and keeps the report', async () => {
  const stored = api.addReport(restaurant, { serviceChargePct: 4 }, user);
  await open('/activity');
  await press(/^Edit/);
  await choose('Service charge', '5%');
  stored.status = 'hidden';
  await press('Save changes');
  await screen.findByText(/A moderator has hidden this report/);
  await press('Close');

  await press(/^Discard: /);
  await press('Discard change');

  await screen.findByText('Hidden');
  expect(screen.getByText('Service 4%')).toBeOnTheScreen();
});

test('says so when a newer version of the app queued a report', async () => {
  await AsyncStorage.setItem(`fee-guide/users/${user.id}/queue/a`, '{"version":2,"data":{}}');
  await open('/activity');

  await screen.findByText(/can’t be read by this version/);
  expect(await queueKeys()).toHaveLength(1);
});

test('says of an earlier visit that the later one counts instead', async () => {
  api.addReport(restaurant, { serviceChargePct: 4 }, user);
  api.addReport(restaurant, { serviceChargePct: 3, visitDate: daysAgo(5) }, user);
  api.addReport(api.addRestaurant(), { serviceChargePct: 5, visitDate: daysAgo(9) }, user);
  await open('/activity');
  await screen.findByText('Service 5%');

  const lines = screen.getAllByText(/^Service|later visit/).map(({ props }) => props.children);
  expect(lines).toEqual([
    'Service 4%',
    'Service 3%',
    expect.stringMatching(/later visit/),
    'Service 5%',
  ]);
});
