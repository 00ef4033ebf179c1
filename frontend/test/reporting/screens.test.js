import { addDays, localDate } from '@fee-guide/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';
import { setConnected } from '../support/device';
import { createStandIn, renderApp } from '../support/renderApp';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const POST = 'POST /restaurants/:id/reports';
const WAITING = /Your report is waiting to be sent/;

let api, user, restaurant;

const open = (url = `/restaurant/${restaurant.id}`) => renderApp(url, { api, user });
const tap = (control) => act(async () => void fireEvent.press(control));
const press = async (name) => tap(await screen.findByRole('button', { name }));
const goTo = (tab) => act(async () => router.dismissTo(tab));
const posts = () => api.requests.filter(({ route }) => route === POST);
const onServer = () => api.data.reports.filter(({ status }) => status === 'active');
const daysAgo = (days) => addDays(localDate(new Date()), -days);
const storedKeys = async (part) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes(part));
const queueKeys = () => storedKeys('/queue/');

async function chip(group, name) {
  const labelled = await screen.findAllByLabelText(group);
  const chips = labelled.find(({ props }) => props.role === 'radiogroup');
  return within(chips).getByRole('radio', { name });
}

const choose = async (group, name) => tap(await chip(group, name));

async function report(amount = '4%', day) {
  await press('Report fees');
  if (day) await choose('Visit date', day);
  await choose('Service charge', amount);
  await press('Submit report');
}

async function openThenGoOffline() {
  const app = await open();
  await screen.findByRole('button', { name: 'Report fees' });
  await act(async () => setConnected(false));
  const mend = api.fail('*');

  function reconnect() {
    mend();
    return act(async () => setConnected(true));
  }
  return { app, reconnect };
}

beforeEach(() => {
  api = createStandIn();
  user = api.addUser();
  restaurant = api.addRestaurant({ name: 'Copper Ladle' });
});

describe('the form', () => {
  test('submits with a haptic and a toast, and returns to the new score', async () => {
    api.addReport(restaurant, { serviceChargePct: 4 });
    await open();
    await report();

    await screen.findByText('Now verified: service charge');
    await screen.findByLabelText('Score 80, Green shield');
    expect(notificationAsync).toHaveBeenCalledWith('success');
    expect(screen).toHavePathname(`/restaurant/${restaurant.id}`);
  });

  test('sends one report when Submit is tapped twice', async () => {
    await open();
    await press('Report fees');
    await choose('Service charge', '4%');
    const submit = screen.getByRole('button', { name: 'Submit report' });
    await act(async () => [fireEvent.press(submit), fireEvent.press(submit)]);

    await screen.findByText('Thanks');
    expect(posts()).toHaveLength(1);
    expect(await queueKeys()).toEqual([]);
  });

  test('takes a date from the platform’s calendar', async () => {
    await open();
    await press('Report fees');
    await choose('Visit date', 'Another day');
    await press('Pick from the calendar');
    const calendar =
      Platform.OS === 'android'
        ? DateTimePickerAndroid.open.mock.lastCall[0]
        : screen.UNSAFE_getByType('DateTimePicker').props;
    await act(async () => calendar.onChange({ type: 'set' }, new Date(`${daysAgo(9)}T23:30:00`)));
    await act(async () => calendar.onChange({ type: 'dismissed' }, new Date()));

    expect(screen.getByLabelText(/^Visit date \(/)).toHaveDisplayValue(daysAgo(9));
    expect(localDate(calendar.maximumDate)).toBe(daysAgo(0));
  });

  test('keeps a draft of what was typed through a restart, and none of merely opening', async () => {
    const app = await open();
    await press('Report fees');
    await chip('Service charge', '5%');
    await press('Close');
    await press('Report fees');
    await choose('Service charge', '5%');
    expect(screen.queryByText(/Picked up where/)).toBeNull();

    await app.restart(`/restaurant/${restaurant.id}/report`);

    expect(await chip('Service charge', '5%')).toBeChecked();
    expect(screen.getByText(/Picked up where/)).toBeOnTheScreen();
  });

  test('stays open when the sign-in has ended, and its report follows the next one', async () => {
    await open();
    await press('Report fees');
    await choose('Service charge', '5%');
    api.data.sessions.clear();
    await press('Submit report');
    await screen.findByText(/will be sent when you sign in again/);

    await press('Sign in');
    fireEvent.changeText(await screen.findByLabelText('Email'), user.email);
    fireEvent.changeText(screen.getByLabelText('Password'), user.password);
    await press('Sign in');

    await screen.findByText(/your report of Copper Ladle was sent/);
    expect(onServer()).toMatchObject([{ serviceChargePct: 5, userId: user.id }]);
  });

  test('offers to edit a report of the same day that is still waiting', async () => {
    const { reconnect } = await openThenGoOffline();
    await report('4%');
    await report('5%');
    await press('Edit that report');
    await press('Save changes');
    await screen.findByText(WAITING);
    await reconnect();

    await waitFor(() => expect(onServer()).toMatchObject([{ serviceChargePct: 5 }]));
    expect(posts()).toHaveLength(1);
  });

  test('builds on the earlier report as it now stands, not as it stood at the refusal', async () => {
    api.addReport(restaurant, { serviceChargePct: 3 }, user);
    await open();
    await report('4%');
    await screen.findByText(/already reported a visit/);
    await goTo('/activity');
    await screen.findByText('Counting');
    const edit = async (row) => tap(screen.getAllByRole('button', { name: /^Edit: / })[row]);
    await edit(1);
    await choose('Card surcharge', '3%');
    await press('Save changes');
    await screen.findByText('Card 3%');

    await edit(0);
    await press('Edit that report');
    await screen.findByText(/Includes changes/);
    await press('Save changes');

    await waitFor(() =>
      expect(onServer()).toMatchObject([{ serviceChargePct: 4, cardSurchargePct: 3 }]),
    );
  });

  test('sends an edit of a report that was deleted elsewhere as a new one, if asked', async () => {
    const stored = api.addReport(restaurant, { serviceChargePct: 4 }, user);
    await open('/activity');
    await press(/^Edit/);
    await choose('Service charge', '5%');
    stored.status = 'deleted';
    await press('Save changes');
    await screen.findByText(/The server no longer has this report/);

    await press('Save changes');

    await screen.findByText('Counting');
    expect(onServer()).toMatchObject([{ serviceChargePct: 5 }]);
    expect(await queueKeys()).toEqual([]);
  });
});

describe('the queue', () => {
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

  test('is erased with its account, even with a request in flight', async () => {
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

  test('outlasts a sign-out, which erases the copy of My activity', async () => {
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
});

describe('My activity', () => {
  test('asks a guest to sign in', async () => {
    await renderApp('/activity', { api });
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
    api.addReport(
      restaurant,
      { serviceChargePct: 3, visitDate: daysAgo(9), status: 'hidden' },
      user,
    );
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
});
