import { act, screen, within } from 'expo-router/testing-library';
import { saveRestaurants } from '../../api/savedRestaurants';
import { expectText, press } from '../support/actions';
import { setConnected } from '../support/device';
import { createStandIn, renderApp } from '../support/renderApp';

const DETAIL = 'GET /restaurants/:id';

let api;
beforeEach(() => {
  api = createStandIn();
});

const open = ({ id }, user) => renderApp(`/restaurant/${id}`, { api, user });
const fee = (name) => within(screen.getByLabelText(name));

test('shows a spinner, then the score from one request', async () => {
  const restaurant = api.addRestaurant();
  api.verify(restaurant, { serviceChargePct: 7.2, cardSurchargePct: 4.9 });
  const release = api.hold(DETAIL);
  await open(restaurant);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  release();
  expect(await screen.findByLabelText('Score 40, Yellow shield')).toBeOnTheScreen();
  expect(screen.getByLabelText('How the score adds up')).toHaveTextContent(
    'Start100Service charge 7.2% × 5−36Card surcharge 4.9% × 5−24.5Rounding+0.5',
  );
  expect(api.requests.filter(({ route }) => route === DETAIL)).toHaveLength(1);
});

test('shows the floor at 0, and a flat fee as its share of the reference bill', async () => {
  const restaurant = api.addRestaurant({ currency: 'EUR' });
  api.verify(restaurant, { serviceChargePct: 20, otherAmount: 2.5 });
  await open(restaurant);

  expect(await screen.findByLabelText('How the score adds up')).toHaveTextContent(
    'Start100Service charge 20% × 5−100Other fee €2.50, 5% of €50 × 5−25Scores stop at 0+25',
  );
});

test('tells a verified 0 from an unverified amount and from an unknown fee', async () => {
  const restaurant = api.addRestaurant();
  api.verify(restaurant, { cardSurchargePct: 0 });
  api.addReport(restaurant, { serviceChargePct: 20 });
  await open(restaurant);

  await expectText('1 of 4 fees verified · 1 more reported');
  await expectText('Scores start at 100, and no verified fee lowers this one.');
  expect(fee('Card surcharge').getByText('None')).toBeOnTheScreen();
  expect(
    fee('Service charge').getByText(/^Unverified ×1 · \d+\s\w+ · needs one more/),
  ).toBeOnTheScreen();
  expect(fee('Service charge').queryByRole('img')).toBeNull();
  expect(fee('Card surcharge').getByRole('img')).toBeOnTheScreen();
  expect(fee('Service charge').getByText('Not in the score')).toBeOnTheScreen();
  expect(fee('Tip prompt').getByText('Not yet reported')).toBeOnTheScreen();
});

test('the presets of a first report make one unverified range', async () => {
  const restaurant = api.addRestaurant();
  api.addReport(restaurant, { tipLowPct: 18, tipHighPct: 25 });
  await open(restaurant);

  expect(await screen.findByLabelText('Tip prompt')).toHaveTextContent(/18–25%Unverified ×1/);
  expect(screen.getAllByText(/^Unverified/)).toHaveLength(1);
});

test('presets that are out of order make no range', async () => {
  const restaurant = api.addRestaurant();
  api.verify(restaurant, { tipLowPct: 25 });
  api.verify(restaurant, { tipHighPct: 20 });
  await open(restaurant);

  await expectText('Highest tip preset');
  expect(fee('Lowest tip preset').getByText('25%')).toBeOnTheScreen();
  expect(fee('Highest tip preset').getByText('20%')).toBeOnTheScreen();
});

test('each end of a range keeps its own source and its own dispute', async () => {
  const restaurant = api.addRestaurant({ ownerFees: [{ type: 'tip_prompt_high', value: 25 }] });
  api.verify(restaurant, { tipLowPct: 20, tipHighPct: 30 });
  await open(restaurant);

  expect(await screen.findByLabelText('Tip prompt')).toHaveTextContent(
    /20–25%.*20%Diner-reported ×2.*25%Owner-verified.*Diners report 30%/,
  );
});

test('marks a listing that is invented or out of search, and credits its source', async () => {
  await open(api.addRestaurant({ invented: true, listed: false, credit: 'Open Town Data' }));

  await expectText(/^Invented for the demo/);
  await expectText(/taken this listing out of search/);
  await expectText('Listing data: Open Town Data');
});

test('offers Claim only while unclaimed, and corrections only to a moderator', async () => {
  const restaurant = api.addRestaurant();
  const app = await open(restaurant, api.addUser());
  await expectText('Claim this restaurant');
  expect(screen.queryByText('Correct this listing')).toBeNull();

  api.addClaim(restaurant, api.addUser(), { status: 'approved' });
  await app.restart();
  await expectText('Claimed by its owner');
  expect(screen.queryByText('Claim this restaurant')).toBeNull();
});

test('adds to compare, and opens the estimate', async () => {
  const restaurant = api.addRestaurant();
  await open(restaurant);

  await press('Add to compare');
  await expectText('Remove from compare');
  await press('Estimate bill');
  expect(screen).toHavePathname(`/restaurant/${restaurant.id}/estimate`);
});

test('a failure offers Retry, and says how old the copy on show is', async () => {
  const restaurant = api.addRestaurant();
  const refuse = () => api.refuse('*', { status: 429, code: 'rate_limited' });
  let recover = refuse();
  const app = await open(restaurant);
  await expectText('This didn’t load');
  recover();
  await press('Retry');
  await expectText('Not enough data');

  recover = refuse();
  api.verify(restaurant, { serviceChargePct: 4 });
  await app.restart();
  await expectText(/^This couldn’t be refreshed\. Last updated/);
  recover();
  await press('Retry');
  await expectText('Verified fees add 4%');
  expect(screen.queryByText(/couldn’t be refreshed/)).toBeNull();
});

test('offline, a copy from a search row shows under the banner, without plots', async () => {
  const restaurant = api.addRestaurant();
  api.verify(restaurant, { serviceChargePct: 4 });
  const { evidence, ...row } = api.restaurant(restaurant.id);
  await saveRestaurants([row], Date.now());
  api.fail();
  setConnected(false);
  await open(restaurant);

  await expectText(/^Offline – last updated/);
  await expectText(/^Diner-reported ×2/);
  await expectText('Report fees');
  expect(screen.queryByLabelText(/diners in the last 180 days/)).toBeNull();
});

test('offline with no copy, it waits for the connection', async () => {
  const recover = api.fail();
  setConnected(false);
  await open(api.addRestaurant());
  await expectText('You’re offline');

  recover();
  act(() => setConnected(true));
  await expectText('Not enough data');
});

test('How scores work names its figures and takes no position', async () => {
  await renderApp('/how-scores-work', { api });

  await expectText(/no position on tipping, or on what restaurants charge/);
  await expectText(/share of a bill of 50/);
  await expectText(/within 0\.5 percentage points, or 1 currency unit/);
  await expectText(/above 18% takes off 2 points/);
  expect(screen.queryByText(/{{/)).toBeNull();
});
