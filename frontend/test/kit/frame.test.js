import { screen } from 'expo-router/testing-library';
import { fitting, PIN_SIZE, toPanel } from '../../components/map/viewport';
import { TAB_ROLE } from '../../components/navigation/TabBar';
import { press } from '../support/actions';
import { createStandIn, renderApp } from '../support/renderApp';

test('the Compare tab counts the ticked restaurants', async () => {
  const api = createStandIn();
  api.addRestaurant();
  await renderApp('/', { api });
  await press(/^Compare/, 'checkbox');
  expect(screen.getByRole(TAB_ROLE, { name: 'Compare, 1 selected' })).toBeOnTheScreen();
});

test('a small map shows every pin whole, above its row of buttons', () => {
  const size = { width: 288, height: 240 };
  const points = [39.99, 39.91].map((lat) => ({ lat, lng: -75.16 }));
  const [top, bottom] = points.map((point) => toPanel(point, fitting(points, size), size).y);
  expect(top).toBeGreaterThan(PIN_SIZE / 2);
  expect(bottom).toBeLessThan(size.height - 50 - PIN_SIZE / 2);
});
