import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { PASSWORD } from '../../api/standIn';
import { DEVICE_POSITION, location } from '../support/device';
import { press, type } from '../support/actions';
import { createStandIn, renderApp } from '../support/renderApp';

jest.mock('../../api/geocoder', () => ({
  geocoder: require('../support/localGeocoder').createLocalGeocoder([
    {
      label: '1 Main St, Windsor, ON',
      lat: 42.3,
      lng: -83.02,
      country: 'CA',
      precision: 'postcode',
    },
    {
      label: '1 Main St, Windsor, CT',
      lat: 41.85,
      lng: -72.64,
      country: 'US',
      precision: 'address',
    },
  ]),
}));

const ADD = 'POST /restaurants';

const sent = (api) => api.requests.filter(({ route }) => route === ADD).map(({ body }) => body);

async function fillForm(address, api = createStandIn()) {
  const user = api.addUser();
  const app = await renderApp('/add-restaurant?name=Copper%20Ladle', { api, user });
  await type('Cuisine', 'Thai');
  await type('Address', address);
  return Object.assign(app, { user });
}

test('the chosen place states its precision, and is sent with its country', async () => {
  const app = await fillForm('1 Main St, Windsor');
  await press('Find on the map');
  await press('1 Main St, Windsor, ON');
  expect(await screen.findByText(/centre of the postal code/)).toBeOnTheScreen();

  await press('Confirm and add');
  await waitFor(() =>
    expect(app.getPathname()).toBe(`/restaurant/${app.api.data.restaurants[0]?.id}`),
  );
  expect(sent(app.api)).toEqual([
    {
      name: 'Copper Ladle',
      cuisine: 'Thai',
      address: '1 Main St, Windsor',
      lat: 42.3,
      lng: -83.02,
      country: 'CA',
    },
  ]);
});

test('"Address not found" stands until the address is edited', async () => {
  await fillForm('Atlantis');
  await press('Find on the map');
  await screen.findByText('Address not found');

  await type('Address', 'Windsor');
  await waitFor(() => expect(screen.queryByText('Address not found')).toBeNull());
});

test('a refused location permission is explained', async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  await fillForm('Atlantis');
  await press('Use my location');
  expect(await screen.findByText(/Location is turned off/)).toBeOnTheScreen();
});

test('"Did you mean" can be answered with a new listing', async () => {
  const api = createStandIn();
  api.addRestaurant({ name: 'Copper Ladle', ...DEVICE_POSITION });
  await fillForm('2 Example Street', api);
  await press('Use my location');
  await press('Confirm and add');
  await screen.findByText('Did you mean');
  expect(api.data.restaurants).toHaveLength(1);

  await press('No, add it as new');
  await screen.findByText('Restaurant added');
  expect(api.data.restaurants[1]).toMatchObject({
    address: '2 Example Street',
    ...DEVICE_POSITION,
  });
});

test('a failed save is shown, and the details are still there', async () => {
  const { api } = await fillForm('Windsor, CT');
  api.fail(ADD);
  await press('Find on the map');
  await press('Confirm and add');
  await screen.findByText(/The server can’t be reached/);

  await press('Back');
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Windsor, CT');
});

test('closing asks first, and the next search brings its own name', async () => {
  await fillForm('Windsor, CT');
  await press('Close');
  await press('Discard');
  await screen.findByText('No restaurants here yet');

  act(() => router.push('/add-restaurant?name=Juniper'));
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Juniper');
});

test('what was typed survives having to sign in again', async () => {
  const { api, user } = await fillForm('Windsor, CT');
  await press('Find on the map');
  api.data.sessions.clear();
  await press('Confirm and add');

  await type('Email', user.email);
  await type('Password', PASSWORD);
  await press('Sign in');
  expect(await screen.findByLabelText('Address')).toHaveDisplayValue('Windsor, CT');
});
