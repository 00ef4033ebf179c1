import Constants from 'expo-constants';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { client } from '../api/client';
import { TAB_ROLE } from '../components/navigation/TabBar';
import { startCrashReports } from '../crashReports';
import { createStandIn, renderApp } from './support/renderApp';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { slug: 'fee-guide', version: '1.2.3', extra: { sentryDsn: '' } } },
  ExecutionEnvironment: {},
}));

const DSN = 'http://key@127.0.0.1/1';
const PRIVATE = [
  'table by the window',
  '555 0142',
  'diner1@example.com',
  'token-',
  '39.95',
  '75.16',
];

// The real SDK runs; only the network under it is replaced.
const network = jest.fn();
const sentBodies = () => network.mock.calls.map(([, { body }]) => Buffer.from(body).toString());
const sentEvents = () => sentBodies().map((body) => JSON.parse(body.split('\n')[2]));

async function nextEvent(cause) {
  network.mockClear();
  await cause();
  await waitFor(() => expect(network).toHaveBeenCalledTimes(1));
  return sentEvents()[0];
}

/** A reply that the estimate cannot draw, so that the screen throws while it renders. */
async function crashAScreen() {
  const api = createStandIn();
  const restaurant = api.addRestaurant({ currency: 'no currency', lat: 0 });
  const app = await renderApp(`/restaurant/${restaurant.id}/estimate`, { api });
  fireEvent.changeText(await screen.findByLabelText('Subtotal'), '10');
  await screen.findByText('This screen stopped working');
  return app;
}

const throwUnhandled = (error) => ErrorUtils.getGlobalHandler()(error, true);

beforeAll(() => {
  global.fetch = network.mockResolvedValue({ status: 200, headers: new Map() });
  ErrorUtils.setGlobalHandler(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('without a DSN, a crash offers a way back and nothing is sent', async () => {
  const app = await crashAScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Go to Search' }));

  expect(await screen.findByRole(TAB_ROLE, { name: 'Search', selected: true })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/');
  expect(network).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  const trackRejections = jest.fn();

  beforeAll(() => {
    // On any other engine, Sentry replaces Promise with one that stalls under fake timers.
    global.HermesInternal = {
      hasPromise: () => true,
      enablePromiseRejectionTracker: trackRejections,
    };
    Constants.expoConfig.extra.sentryDsn = DSN;
    startCrashReports();
  });

  test('the native SDK, whose events cannot be scrubbed, stays off', () => {
    expect(require('@sentry/react-native').getClient().getOptions().enableNative).toBe(false);
  });

  test('a crash that the boundary catches is sent', async () => {
    const event = await nextEvent(crashAScreen);

    expect(event.release).toBe('fee-guide@1.2.3');
    expect(event.exception.values[0]).toMatchObject({
      type: 'RangeError',
      mechanism: { type: 'boundary', handled: false },
    });
  });

  test('an unhandled error carries the failed requests, and nothing private', async () => {
    const api = createStandIn();
    const { token } = api.addUser();
    const { id } = api.addRestaurant();
    client.defaults.adapter = api.adapter;
    api.refuse('*', { status: 503, code: 'unavailable' });
    await Promise.allSettled([
      client.get('/restaurants?lat=39.9526', { params: { lng: -75.1652 } }),
      client.post(`/restaurants/${id}/reports`, { note: 'A table by the window' }, { token }),
    ]);
    console.error('Call 215 555 0142');

    const cause = new Error(`${token} for diner1@example.com`);
    const event = await nextEvent(() =>
      throwUnhandled(
        new TypeError('A note:\n    at a table by the window (39.9526:75:16)', { cause }),
      ),
    );

    expect(event.level).toBe('fatal');
    expect(event.exception.values.map(({ type }) => type)).toEqual(['TypeError', 'Error']);
    expect(event.exception.values[0].stacktrace.frames).not.toHaveLength(0);
    expect(event.breadcrumbs.map(({ data }) => data)).toEqual([
      { method: 'GET', url: '/restaurants', status_code: 503, reason: 'unavailable' },
      { method: 'POST', url: '/restaurants/:id/reports', status_code: 503, reason: 'unavailable' },
    ]);
    const withoutClocks = sentBodies()[0].replace(/"(timestamp|sent_at)":[^,}]+/g, '');
    expect(PRIVATE.filter((value) => withoutClocks.includes(value))).toEqual([]);
  });

  test('an unhandled rejection is sent without the data that it holds', async () => {
    const [[{ onUnhandled }]] = trackRejections.mock.calls;

    const event = await nextEvent(() => onUnhandled(1, { note: 'A table by the window' }));

    expect(event.exception.values).toHaveLength(1);
    expect(sentBodies()[0]).not.toContain('table by the window');
  });

  test.each([
    ["Cannot read property 'fees' of undefined", "Cannot read property 'fees' of undefined"],
    ["Cannot read property '2155550142' of undefined", '(message withheld)'],
    ['Minified React error #31; visit …?args[]=a%20note', 'Minified React error #31'],
    ['Unexpected token \'A\', "A table" is not valid JSON', '(message withheld)'],
  ])('the message %j is sent as %j', async (message, sent) => {
    const event = await nextEvent(() => throwUnhandled(new Error(message)));
    expect(event.exception.values[0].value).toBe(sent);
  });

  test('an event that cannot be delivered is dropped', async () => {
    network.mockRejectedValueOnce(new TypeError('Network request failed'));
    await nextEvent(() => throwUnhandled(new SyntaxError('lost')));

    const event = await nextEvent(() => throwUnhandled(new ReferenceError('later')));

    expect(event.exception.values[0].type).toBe('ReferenceError');
  });
});
