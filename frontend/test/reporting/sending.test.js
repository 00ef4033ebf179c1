import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { expectText } from '../support/actions';
import {
  api,
  goTo,
  onServer,
  open,
  openThenGoOffline,
  POST,
  posts,
  press,
  queueKeys,
  report,
  restaurant,
  storedKeys,
  user,
  WAITING,
} from './support/screens';

test('sends a report made offline once, after a restart and a reconnect', async () => {
  const { app, reconnect } = await openThenGoOffline();
  await report();
  await screen.findByText(WAITING);

  await app.restart();
  await screen.findByText(/Offline – last updated/);
  await screen.findByText(WAITING);
  await reconnect();

  await screen.findByText(/your report of Copper Ladle was sent/);
  expect(posts()).toHaveLength(1);
  expect(await queueKeys()).toEqual([]);
});

test('sends at launch a report whose reply was lost, and stores it once', async () => {
  const app = await open();
  const mend = api.fail(POST, { lose: 'reply' });
  await report();
  await screen.findByText(WAITING);
  app.unmount();
  mend();

  await open('/activity');

  await screen.findByText('Counting');
  await waitFor(async () => expect(await queueKeys()).toEqual([]));
  expect(api.data.reports).toHaveLength(1);
});

test('does not wait out its back-off on returning to the foreground', async () => {
  AppState.addEventListener.mockClear();
  await open();
  const mend = api.refuse(POST, { status: 503, code: 'unavailable' });
  await report();
  await screen.findByText(WAITING);
  mend();

  await act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
    await jest.advanceTimersByTimeAsync(0);
  });

  expect(onServer()).toHaveLength(1);
});

test('the queue is erased with its account, even with a request in flight', async () => {
  await open();
  const release = api.hold(POST);
  await report();
  await screen.findByText(WAITING);
  await goTo('/account');
  await press(/Delete account/);
  await press('Delete my account');
  await screen.findByText('Account deleted');

  await act(async () => release());

  expect(await storedKeys(user.id)).toEqual([]);
  expect(api.data.reports).toEqual([]);
});

test('the queue outlasts a sign-out, which erases the copy of My activity', async () => {
  await open('/activity');
  await screen.findByText('No reports yet');
  await act(async () => router.push(`/restaurant/${restaurant.id}`));
  api.fail(POST);
  await report();
  await screen.findByText(WAITING);
  expect(await storedKeys('/reports')).toHaveLength(1);

  await goTo('/account');
  await press(/Sign out/);

  await waitFor(async () => expect(await storedKeys('/reports')).toEqual([]));
  expect(await queueKeys()).toHaveLength(1);
});

test('tells of a report that an ended sign-in left waiting, without showing it', async () => {
  const { reconnect } = await openThenGoOffline();
  await report();
  await screen.findByText(WAITING);
  api.data.sessions.clear();
  await reconnect();

  await expectText(/Sign in again to send what is waiting/);
  await goTo('/activity');
  await expectText(/Unsent reports and changes are kept on this device/);
  expect(screen.queryByText('Service 4%')).toBeNull();
});
