import { notificationAsync } from 'expo-haptics';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { hoursFacts } from '../components/compare/rowFacts';
import { openTab, press, type } from './support/actions';
import { setConnected } from './support/device';
import { createStandIn, renderApp } from './support/renderApp';

const NAMES = ['Copper Ladle', 'Juniper Table', 'Harbour Noodle', 'Little Saffron'];

function town() {
  const api = createStandIn();
  return { api, restaurants: NAMES.map((name) => api.addRestaurant({ name })) };
}

const tick = async (name) =>
  fireEvent.press(await screen.findByRole('checkbox', { name: new RegExp(name) }));

async function openCompare(api, names) {
  const app = await renderApp('/', { api });
  for (const name of names) await tick(name);
  await openTab('Compare');
  return app;
}

const cell = (label) => screen.findByLabelText(label);
const columnNames = () =>
  screen
    .queryAllByRole('button', { name: /^Remove / })
    .map(({ props }) => (props.accessibilityLabel ?? props['aria-label']).replace('Remove ', ''));
const expectColumns = (names) => waitFor(() => expect(columnNames()).toEqual(names));

function swipe({ id }, translationX) {
  const drag = [{ translationX: 0 }, { translationX }, { translationX }];
  act(() => fireGestureHandler(getByGestureTestId(`swipe ${id} Score`), drag));
}

test('asks for two restaurants until there are two', async () => {
  const { api } = town();
  await openCompare(api, ['Copper Ladle']);

  expect(await screen.findByText('Select two restaurants')).toBeOnTheScreen();
  await expectColumns(['Copper Ladle']);
});

test('refuses a fourth restaurant with a toast and a haptic', async () => {
  const { api } = town();
  await renderApp('/', { api });
  for (const name of NAMES.slice(0, 3)) await tick(name);
  notificationAsync.mockClear();

  await tick('Little Saffron');

  expect(await screen.findByText('Max 3')).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
});

test('tells verified, contradicted, unverified and unknown fees apart', async () => {
  const { api, restaurants } = town();
  const [ladle, juniper] = restaurants;
  api.verify(ladle, { serviceChargePct: 4, cardSurchargePct: 3, corkageAmount: 15 });
  ladle.ownerFees = [{ type: 'card_surcharge', value: 0 }];
  api.addReport(juniper, { serviceChargePct: 20 });

  await openCompare(api, NAMES.slice(0, 2));

  for (const label of [
    'Copper Ladle, Score: Score 80, Green shield, 2 of 4 verified',
    'Copper Ladle, Service charge: 4%, Diner-reported ×2',
    'Copper Ladle, Card surcharge: None, Owner-verified, Diners report 3%',
    'Copper Ladle, Corkage: $15.00, Diner-reported ×2',
    'Juniper Table, Score: Not enough data, Service 20% unverified',
    'Juniper Table, Service charge: 20%, Unverified ×1',
    'Juniper Table, Card surcharge: Not yet reported',
    'Juniper Table, Hours today: Hours unknown',
  ]) {
    expect(await cell(label)).toBeOnTheScreen();
  }
});

test.each([
  ['2027-01-09T19:00', 'Open now', 1],
  ['2027-01-09T12:00', 'Closed now', 1],
  ['2027-01-10T01:00', 'Open now', 0],
  ['2027-01-10T02:00', 'Closed today', 0],
])('at %s, a Saturday night with Sunday closed is "%s"', (clock, value, spans) => {
  const hours = [
    { weekday: 6, opens: '18:00', closes: '02:00', closed: false },
    { weekday: 0, opens: null, closes: null, closed: true },
  ];
  expect(hoursFacts({ hours }, clock)).toMatchObject({ value, notes: { length: spans } });
});

test('estimates one subtotal in each restaurant’s own currency', async () => {
  const { api, restaurants } = town();
  restaurants[1].currency = 'JPY';
  restaurants.forEach((restaurant) => api.verify(restaurant, { serviceChargePct: 10 }));
  await openCompare(api, NAMES.slice(0, 2));

  fireEvent.changeText(await screen.findByLabelText('Subtotal'), '2,000');

  expect(await cell(/^Copper Ladle, Estimated total: \$2,200\.00/)).toBeOnTheScreen();
  expect(await cell(/^Juniper Table, Estimated total: ¥2,200,/)).toBeOnTheScreen();
  expect(screen.getByText(/Nothing is converted/)).toBeOnTheScreen();
});

test('keeps the subtotal while one of two restaurants is swapped for another', async () => {
  const { api } = town();
  await openCompare(api, NAMES.slice(0, 2));
  await type('Subtotal', '50');
  await press('Remove Juniper Table');
  await press('Go to Search');
  await tick('Harbour Noodle');
  await openTab('Compare');

  const total = /^Harbour Noodle, Estimated total: \$50\.00, No charge verified yet/;
  expect(await cell(total)).toBeOnTheScreen();
  expect(screen.getByLabelText('Subtotal')).toHaveDisplayValue('50');
});

test('removes a column by its button or by a swipe, but not by a nudge', async () => {
  const { api, restaurants } = town();
  await openCompare(api, NAMES.slice(0, 3));
  await expectColumns(NAMES.slice(0, 3));

  swipe(restaurants[0], 30);
  swipe(restaurants[1], -120);
  await expectColumns(['Copper Ladle', 'Harbour Noodle']);

  fireEvent.press(screen.getByRole('button', { name: 'Remove Harbour Noodle' }));
  await expectColumns(['Copper Ladle']);
  expect(screen.getByText('Select two restaurants')).toBeOnTheScreen();
});

test('keeps the set through a restart, and shows it offline', async () => {
  const { api, restaurants } = town();
  api.verify(restaurants[0], { serviceChargePct: 4 });
  const app = await openCompare(api, NAMES.slice(0, 2));
  await expectColumns(NAMES.slice(0, 2));

  api.fail();
  act(() => setConnected(false));
  await app.restart('/compare');

  expect(await screen.findByText(/^Offline – last updated/)).toBeOnTheScreen();
  fireEvent.changeText(await screen.findByLabelText('Subtotal'), '50');
  expect(await cell(/^Copper Ladle, Estimated total: \$52\.00/)).toBeOnTheScreen();
});

test('says when the copies could not be refreshed, and retries', async () => {
  const { api, restaurants } = town();
  const app = await openCompare(api, NAMES.slice(0, 2));
  await expectColumns(NAMES.slice(0, 2));
  const recover = api.refuse('GET /comparison', { status: 503, code: 'unavailable' });
  api.verify(restaurants[0], { serviceChargePct: 4 });

  await app.restart('/compare');
  const retry = await screen.findByRole('button', { name: 'Retry' });
  recover();
  fireEvent.press(retry);

  expect(await cell('Copper Ladle, Service charge: 4%, Diner-reported ×2')).toBeOnTheScreen();
});

test('drops a restaurant that the server no longer has', async () => {
  const { api } = town();
  const app = await openCompare(api, NAMES.slice(0, 3));
  await expectColumns(NAMES.slice(0, 3));

  api.data.restaurants.shift();
  await app.restart('/compare');

  await expectColumns(NAMES.slice(1, 3));
});
