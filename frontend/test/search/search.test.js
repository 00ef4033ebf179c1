import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AppState, RefreshControl } from 'react-native';
import { CENTRE } from '../../api/standIn';
import { POSITION_TIMEOUT_MS } from '../../utils/position';
import { location, setConnected } from '../support/device';
import { press, type } from '../support/actions';
import { createStandIn, renderApp } from '../support/renderApp';

jest.mock('../../api/geocoder', () => ({
  geocoder: require('../support/localGeocoder').createLocalGeocoder([
    { label: 'Columbia, SC', lat: 34.0007, lng: -81.0348 },
    { label: 'Columbia, MO', lat: 38.9517, lng: -92.3341 },
  ]),
}));

const SEARCH = 'GET /restaurants';
const COLUMBIA_MO = { lat: 38.9517, lng: -92.3341 };
const AT_COLUMBIA = { coords: { latitude: COLUMBIA_MO.lat, longitude: COLUMBIA_MO.lng } };

const searches = (api) =>
  api.requests.filter(({ route }) => route === SEARCH).map(({ query }) => query);
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const typeQuery = (text) =>
  fireEvent.changeText(screen.getByLabelText('Restaurant or cuisine'), text);

function twoCities() {
  const api = createStandIn();
  api.addRestaurant({ name: 'Copper Ladle' });
  api.addRestaurant({ name: 'Juniper Table', cuisine: 'Italian', lat: CENTRE.lat + 0.01 });
  api.addRestaurant({ name: 'Prairie Spoon', ...COLUMBIA_MO });
  return api;
}

async function openSearch(api = twoCities()) {
  const app = await renderApp('/', { api });
  await screen.findByText('Copper Ladle');
  return app;
}

async function typePlace(text) {
  await type('City or address', text);
  await press('Search here');
}

describe('results', () => {
  test('a row shows its score, status, distance and fees, all from one request', async () => {
    const api = twoCities();
    api.verify(api.data.restaurants[1], { serviceChargePct: 4 });
    await openSearch(api);

    const name =
      'Juniper Table. Score 80, Green shield. Hours unknown · 1.1 km · Italian. Service 4%, 1 of 4 verified';
    expect(screen.getByRole('link', { name })).toBeOnTheScreen();
    expect(api.requests).toHaveLength(1);
  });

  test('a slow search shows a spinner, and a failed one Retry', async () => {
    const api = twoCities();
    const release = api.hold(SEARCH);
    const mend = api.refuse(SEARCH, { status: 503, code: 'unavailable' });
    await renderApp('/', { api });
    await screen.findByLabelText('Loading');

    release();
    await screen.findByText('This didn’t load');
    mend();
    await press('Retry');
    expect(await screen.findByText('Copper Ladle')).toBeOnTheScreen();
  });

  test('a slow answer never replaces a newer one', async () => {
    const { api } = await openSearch();
    const endDelay = api.delay(SEARCH, 10_000);
    typeQuery('copper');
    await waitFor(() => expect(searches(api).at(-1).q).toBe('copper'));
    endDelay();

    typeQuery('juniper');
    await screen.findByText('Juniper Table');
    await wait(10_000);
    expect(screen.getByText('Juniper Table')).toBeOnTheScreen();
    expect(screen.queryByText('Copper Ladle')).toBeNull();
  });

  test('typing a word makes one request', async () => {
    const { api } = await openSearch();
    ['j', 'ju', 'jun '].forEach(typeQuery);
    await wait(1000);
    expect(searches(api).map(({ q }) => q)).toEqual([undefined, 'jun']);
  });

  test('the sort and every filter reach the API, and no match offers to clear them', async () => {
    const { api } = await openSearch();
    jest.setSystemTime(new Date(2027, 0, 9, 23, 30));
    await press('Sort: distance');
    await press('Name', 'radio');
    await press('Open now', 'checkbox');
    await press('Filters');
    await press('25 km', 'radio');
    await press('Green', 'checkbox');
    await press('Gold', 'checkbox');
    await press('No mandatory service charge', 'switch');
    await press('No card surcharge', 'switch');
    await press('Show results');
    await screen.findByText('No match with these filters');

    expect(searches(api).at(-1)).toEqual({
      lat: '39.9526',
      lng: '-75.1652',
      radiusKm: '25',
      sort: 'name',
      shields: 'gold,green',
      noServiceCharge: 'true',
      noCardSurcharge: 'true',
      openAt: '2027-01-09T23:30',
    });
    await press('Clear filters');
    expect(await screen.findByText('Copper Ladle')).toBeOnTheScreen();
  });

  test('an empty area offers a wider search', async () => {
    const api = createStandIn();
    api.addRestaurant({ name: 'Far Table', lat: CENTRE.lat + 0.07 });
    await renderApp('/', { api });
    await press('Search within 10 km');
    expect(await screen.findByText('Far Table')).toBeOnTheScreen();
  });

  test('a failed next page keeps the rows, and pulling down asks for the first page alone', async () => {
    const api = twoCities();
    Array.from({ length: 40 }, () => api.addRestaurant());
    await openSearch(api);

    const mend = api.refuse(SEARCH, { status: 429, code: 'rate_limited' });
    await press('Show more');
    await screen.findByText(/Too many attempts/);
    expect(screen.getByText('Copper Ladle')).toBeOnTheScreen();
    mend();
    await press('Retry');
    await screen.findByText('Is a restaurant missing?');

    api.requests.length = 0;
    api.data.restaurants[0].name = 'Brass Ladle';
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await screen.findByText('Brass Ladle');
    expect(searches(api).map(({ cursor }) => cursor)).toEqual([undefined]);
  });
});

describe('the place', () => {
  const deny = () =>
    location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  test('without permission it is typed, chosen, and remembered', async () => {
    deny();
    const app = await renderApp('/', { api: twoCities() });
    await typePlace(' ');
    await screen.findByText('Enter a city, a postal code or an address.');
    await typePlace('Atlantis');
    await screen.findByText('Address not found');

    await typePlace('columbia');
    await press('Columbia, MO');
    await screen.findByText('Prairie Spoon');

    await app.restart();
    expect(await screen.findByText('5 km around Columbia, MO')).toBeOnTheScreen();
  });

  test('is not asked for until Search is shown, when a link opens another screen', async () => {
    const api = twoCities();
    await renderApp(`/restaurant/${api.data.restaurants[1].id}`, { api });
    await screen.findByText('Report fees');
    expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

    await press('Back');
    expect(await screen.findByText('Copper Ladle')).toBeOnTheScreen();
  });

  describe('when the position is slow', () => {
    let answer;

    beforeEach(async () => {
      location.getCurrentPositionAsync.mockReturnValue(
        new Promise((resolve) => (answer = resolve)),
      );
      await renderApp('/', { api: twoCities() });
      expect(screen.getByLabelText('Finding where you are…')).toBeOnTheScreen();
      await wait(POSITION_TIMEOUT_MS);
    });

    test('the city prompt appears, and a late position still replaces it', async () => {
      expect(screen.getByLabelText('City or address')).toBeOnTheScreen();
      answer(AT_COLUMBIA);
      expect(await screen.findByText('Prairie Spoon')).toBeOnTheScreen();
    });

    test('a late position does not interrupt typing', async () => {
      fireEvent.changeText(screen.getByLabelText('City or address'), 'Colu');
      answer(AT_COLUMBIA);
      await wait(1000);
      expect(screen.getByLabelText('City or address')).toHaveDisplayValue('Colu');
    });
  });

  test('"Near you" follows the phone when the app comes back to the foreground', async () => {
    AppState.addEventListener.mockClear();
    await openSearch();
    location.getCurrentPositionAsync.mockResolvedValue(AT_COLUMBIA);

    const [, onChange] = AppState.addEventListener.mock.calls.at(-1);
    await act(async () => onChange('active'));
    expect(await screen.findByText('Prairie Spoon')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('search is disabled, and saved restaurants are listed under the banner', async () => {
    await openSearch();
    act(() => setConnected(false));

    expect(await screen.findByText(/^Offline – last updated/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Restaurant or cuisine')).toBeDisabled();
    expect(screen.getByText('Juniper Table')).toBeOnTheScreen();
  });

  test('an unreachable API counts as offline after a restart, until it answers again', async () => {
    const app = await openSearch();
    const mend = app.api.fail();
    await app.restart();
    await screen.findByText('Saved on this device');
    expect(screen.getByText('Copper Ladle')).toBeOnTheScreen();

    mend();
    await screen.findByText('Near you · 5 km');
    expect(await screen.findByText('Copper Ladle')).toBeOnTheScreen();
  });

  test('with nothing saved, it says so', async () => {
    setConnected(false);
    await renderApp('/');
    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });
});
