import { localDate } from '@fee-guide/rules';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { expectText } from '../support/actions';
import {
  api,
  chip,
  choose,
  daysAgo,
  goTo,
  onServer,
  open,
  openThenGoOffline,
  posts,
  press,
  queueKeys,
  report,
  restaurant,
  tap,
  user,
  WAITING,
} from './support/screens';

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
  await screen.findByText(/This report was deleted elsewhere/);

  await press('Save changes');

  await screen.findByText('Counting');
  expect(onServer()).toMatchObject([{ serviceChargePct: 5 }]);
  expect(await queueKeys()).toEqual([]);
});

test('says at once that a day is already reported, also offline, and opens that report', async () => {
  api.addReport(restaurant, { serviceChargePct: 4, visitDate: daysAgo(1) }, user);
  await open('/activity');
  await screen.findByText('Counting');
  await act(async () => router.push(`/restaurant/${restaurant.id}`));
  await screen.findByRole('button', { name: 'Report fees' });
  api.fail('*');
  await press('Report fees');
  await chip('Service charge', '4%');
  expect(screen.queryByText(/already reported/)).toBeNull();

  await choose('Visit date', 'Yesterday');
  await press('Edit that report');

  await screen.findByText('Save changes');
  expect(await chip('Service charge', '4%')).toBeChecked();
  expect(screen.queryByText(/already reported|Includes changes/)).toBeNull();
});

test('for a restaurant that does not exist, it leads back to Search', async () => {
  await open('/restaurant/no-such-place/report');
  await expectText('Restaurant not found');
});
