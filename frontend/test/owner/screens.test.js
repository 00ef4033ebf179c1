import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { PASSWORD } from '../../api/standIn';
import { expectText, press, type } from '../support/actions';
import { setConnected } from '../support/device';
import { createStandIn, renderApp } from '../support/renderApp';

const PUBLISH = 'PUT /restaurants/:id/owner-details';
const DAY_MS = 86_400_000;

let api;
let user;
let restaurant;
beforeEach(() => {
  api = createStandIn();
  user = api.addUser();
  restaurant = api.addRestaurant();
});

const open = (path) => renderApp(`/restaurant/${restaurant.id}${path}`, { api, user });
const rejectedDaysAgo = (days) => ({
  status: 'rejected',
  reviewedAt: new Date(Date.now() - days * DAY_MS).toISOString(),
});

describe('Claim listing', () => {
  test('keeps the form through a mistake and a refusal, and ends pending', async () => {
    await open('/claim');
    await type('Your role', 'Owner');
    await type('Business phone', '555');
    await type('How can we confirm it?', 'Ask for me.');
    await press('Submit claim');
    await expectText('Enter a phone number with at least 7 digits.');

    const recover = api.refuse('POST /restaurants/:id/claims', {
      status: 503,
      code: 'unavailable',
    });
    await type('Business phone', '+1 215 555 0100');
    await press('Submit claim');
    await expectText(/^The server is unavailable/);

    recover();
    await press('Submit claim');
    await expectText('Your claim is pending');
    expect(api.data.claims).toMatchObject([{ roleTitle: 'Owner', proofNote: 'Ask for me.' }]);
  });

  test.each([
    [6, /^You can claim Test Kitchen 1 again from/],
    [8, 'Submit claim'],
  ])('%i days after a rejection it shows %s', async (days, text) => {
    api.addClaim(restaurant, user, rejectedDaysAgo(days));
    await open('/claim');
    await expectText(text);
  });

  test('a claimed listing takes no claim', async () => {
    api.addClaim(restaurant, api.addUser(), { status: 'approved' });
    await open('/claim');
    await expectText('Already claimed');
  });

  test('Account lists the newest claim to each restaurant, and leads to the dashboard', async () => {
    api.addClaim(restaurant, user, rejectedDaysAgo(30));
    api.addClaim(restaurant, user, { status: 'approved' });
    api.addClaim(api.addRestaurant(), user);
    await renderApp('/account', { api, user });

    await expectText('Claim pending');
    expect(screen.queryByText(/rejected/)).toBeNull();
    await press(/Approved/);
    await expectText('If you publish');
  });
});

describe('Owner dashboard', () => {
  beforeEach(() => api.addClaim(restaurant, user, { status: 'approved' }));

  test('is not for anyone else', async () => {
    user = api.addUser();
    await open('/owner');
    await expectText('For the approved owner');
  });

  test('previews the score with diners’ fees where the owner leaves a blank', async () => {
    api.verify(restaurant, { serviceChargePct: 4, cardSurchargePct: 3 });
    await open('/owner');
    expect(await screen.findByLabelText('Score 65, Yellow shield')).toBeOnTheScreen();

    await type('Card surcharge', '0');
    expect(await screen.findByLabelText('Score 80, Green shield')).toBeOnTheScreen();
    await type('Card surcharge', '99');
    await expectText(/^The score shows here once/);
  });

  test('correcting either preset settles their order', async () => {
    await open('/owner');
    await type('Lowest tip preset', '25');
    await type('Highest tip preset', '20');
    await press('Publish');
    await expectText('The lowest preset can’t be above the highest.');

    await type('Highest tip preset', '30');
    await waitFor(() => expect(screen.queryByText(/can’t be above/)).toBeNull());
  });

  test('a failed publish keeps the form, and untouched hours are not sent', async () => {
    restaurant.hours = [{ weekday: 1, opens: '10:00', closes: '12:00', closed: false }];
    const recover = api.refuse(PUBLISH, { status: 503, code: 'unavailable' });
    await open('/owner');
    await type('Service charge', '4');
    await press('Publish');
    await expectText(/^The server is unavailable/);

    recover();
    await press('Publish');
    await waitFor(() => expect(screen).toHavePathname(`/restaurant/${restaurant.id}`));
    expect(api.requests.findLast(({ route }) => route === PUBLISH).body).toEqual({
      fees: [{ type: 'service_charge', mode: 'percent', value: 4, partyMin: null, label: null }],
    });
  });

  test('what was typed survives having to sign in again', async () => {
    await open('/owner');
    await type('Corkage', '25');
    api.data.sessions.clear();
    await press('Publish');

    await type('Email', user.email);
    await type('Password', PASSWORD);
    await press('Sign in');
    expect(await screen.findByLabelText('Corkage')).toHaveDisplayValue('25');
  });

  test('copies the hours of the first open day, when Monday is closed', async () => {
    restaurant.hours = [
      { weekday: 1, opens: null, closes: null, closed: true },
      { weekday: 2, opens: '17:00', closes: '23:00', closed: false },
    ];
    await open('/owner');
    await press('Copy to all but closed days');
    await press('Publish');

    await waitFor(() => expect(restaurant.hours).toHaveLength(7));
    const opening = restaurant.hours.map(({ opens }) => opens);
    expect(opening).toEqual(['17:00', null, '17:00', '17:00', '17:00', '17:00', '17:00']);
  });

  test('starts from the server’s fees, not from a copy seen earlier', async () => {
    await open('');
    await expectText('Not enough data');
    restaurant.ownerFees = [{ type: 'corkage', value: 25 }];

    act(() => router.push(`/restaurant/${restaurant.id}/owner`));
    expect(await screen.findByDisplayValue('25')).toBeOnTheScreen();
  });

  test('asks before the back button loses a change', async () => {
    await open('/owner');
    await type('Corkage', '25');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Corkage')).toHaveDisplayValue('25');
  });

  test('offline, it says so', async () => {
    api.fail();
    setConnected(false);
    await open('/owner');
    await expectText('You’re offline');
  });
});
