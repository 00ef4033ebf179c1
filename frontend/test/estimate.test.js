import { act, fireEvent, screen } from 'expo-router/testing-library';
import { formatWithMask } from 'react-native-mask-input';
import { amountMask } from '../components/estimate/amountMask';
import { type } from './support/actions';
import { setConnected } from './support/device';
import { createStandIn, renderApp } from './support/renderApp';

const pathOf = ({ id }) => `/restaurant/${id}/estimate`;

async function openEstimate({ verified, ...listing }) {
  const api = createStandIn();
  const restaurant = api.addRestaurant(listing);
  if (verified) api.verify(restaurant, verified);
  return renderApp(pathOf(restaurant), { api });
}

const expectLine = async (line) => expect(await screen.findByLabelText(line)).toBeOnTheScreen();

test.each([
  ['100', '100'],
  ['47,5', '47,5'],
  ['.5', '.5'],
  ['$1,250.00', '1,250.00'],
  ['1 250,50€', '1 250,50'],
  ['Rs. 500', '500'],
  ['２０００円', '２０００'],
  ['12a', '12'],
  ['abc', ''],
])('the mask keeps %j as %j', (text, masked) => {
  expect(formatWithMask({ text, mask: amountMask }).masked).toBe(masked);
});

test('follows the party size, the card and the tip', async () => {
  await openEstimate({ verified: { largePartyPct: 18, largePartyMin: 6, cardSurchargePct: 3 } });

  await type('Subtotal', '100');
  await expectLine('Tip 0%: $0.00');
  await expectLine('Total: $103.00');

  await type('Party size', '6');
  await expectLine('Large-party gratuity 18%: $18.00');
  await expectLine('Total: $121.00');

  fireEvent.press(screen.getByRole('switch', { name: 'Paying by card' }));
  await expectLine('Total: $118.00');

  await type('Tip', '12,5');
  await expectLine('Total: $130.50');
});

test.each([
  ['USD', '47.50', '$49.40'],
  ['USD', '47,5', '$49.40'],
  ['USD', '$1,250', '$1,300.00'],
  ['JPY', '2000', '¥2,080'],
  ['JPY', '2.000', '¥2,080'],
])('in %s, %j with 4%% comes to %s', async (currency, subtotal, total) => {
  await openEstimate({ currency, verified: { serviceChargePct: 4 } });
  await type('Subtotal', subtotal);
  await expectLine(`Total: ${total}`);
});

test.each([
  ['Subtotal', '1.250', /could mean thousands or decimals/],
  ['Party size', '0', /whole number from 1 to 50/],
  ['Tip', '$5', /a percentage here, not an amount of money/],
  ['Tip', '101', /percentage from 0 to 100/],
])('%s %j gets a message and no total', async (label, text, message) => {
  await openEstimate({});
  await type('Subtotal', '20');
  await type(label, text);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByText('Total')).toBeNull();
});

test('lists what it leaves out, and what diners report instead of the owner', async () => {
  const api = createStandIn();
  const restaurant = api.addRestaurant({
    ownerFees: [
      { type: 'other', value: 1, label: 'Bread' },
      { type: 'other', value: 2, label: 'Water' },
    ],
  });
  api.verify(restaurant, { otherAmount: 6, corkageAmount: 15 });
  api.addReport(restaurant, { serviceChargePct: 20 });
  await renderApp(pathOf(restaurant), { api });

  await type('Subtotal', '50');

  await expectLine('Bread: $1.00');
  await expectLine('Total: $53.00');
  expect(screen.getByText('Diners report $6.00')).toBeOnTheScreen();
  await expectLine('Service charge: 20% unverified');
  await expectLine('Card surcharge: Not yet reported');
  await expectLine('Corkage: $15.00 if you bring a bottle');
});

test('works offline after a restart', async () => {
  const app = await openEstimate({ verified: { serviceChargePct: 4 } });
  await screen.findByLabelText('Subtotal');

  app.api.fail();
  act(() => setConnected(false));
  await app.restart();
  await type('Subtotal', '100');

  await expectLine('Total: $104.00');
  expect(await screen.findByText(/^Offline – last updated/)).toBeOnTheScreen();
});

test('shows a spinner while the restaurant loads, then Retry if it fails', async () => {
  const api = createStandIn();
  api.delay('GET /restaurants/:id', 3000);
  const recover = api.refuse('GET /restaurants/:id', { status: 503, code: 'unavailable' });
  // Out of Search's reach, so that the device holds no copy of it.
  await renderApp(pathOf(api.addRestaurant({ lat: 0, lng: 0 })), { api });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  const retry = await screen.findByRole('button', { name: 'Retry' });
  recover();
  fireEvent.press(retry);

  expect(await screen.findByLabelText('Subtotal')).toBeOnTheScreen();
});
