import { distanceKm } from '@fee-guide/rules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TILE_TIMEOUT_MS } from '../../components/map/GoogleMap';
import PinMap from '../../components/map/PinMap';
import PlainMap from '../../components/map/PlainMap';
import { fitting, fromPanel, scaleBar, toPanel } from '../../components/map/viewport';

jest.mock('../../config', () => ({ API_URL: '/api', CAN_SHOW_GOOGLE_MAP: true }));

const SIZE = { width: 360, height: 500 };
const CENTRE = { lat: 39.95, lng: -75.16 };

const restaurant = (name, north, east = 0) => ({
  id: name,
  name,
  score: 85,
  shield: 'green',
  lat: CENTRE.lat + north,
  lng: CENTRE.lng + east,
});

const layOut = () =>
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: SIZE } });

describe.each([
  ['Philadelphia', CENTRE, { lat: 39.98, lng: -75.12 }],
  ['the antimeridian', { lat: -16.8, lng: 179.98 }, { lat: -16.82, lng: -179.97 }],
  ['78° north', { lat: 78.22, lng: 15.6 }, { lat: 78.25, lng: 15.9 }],
])('the plain panel at %s', (_, from, to) => {
  const viewport = fitting([from, to], SIZE);
  const [a, b] = [from, to].map((point) => toPanel(point, viewport, SIZE));

  test('holds both points, east to the right', () => {
    expect([0 < a.x, a.x < b.x, b.x < SIZE.width]).toEqual([true, true, true]);
    expect(Math.min(a.y, b.y)).toBeGreaterThan(0);
    expect(Math.max(a.y, b.y)).toBeLessThan(SIZE.height);
  });

  test('measures their true distance by its scale bar', () => {
    const { metres, width } = scaleBar(viewport);
    expect((Math.hypot(a.x - b.x, a.y - b.y) / width) * (metres / 1000)).toBeCloseTo(
      distanceKm(from, to),
      2,
    );
  });

  test('reads a spot back as its point', () => {
    expect(distanceKm(fromPanel(b, viewport, SIZE), to)).toBeLessThan(0.001);
  });
});

test('close pins share a count that zooms in, and pins at one spot are selected together', () => {
  const onSelect = jest.fn();
  const restaurants = [
    restaurant('Far', 0.04),
    restaurant('Next door', 0.001),
    restaurant('Upstairs', 0),
    restaurant('Downstairs', 0),
  ];
  render(
    <PlainMap centre={CENTRE} restaurants={restaurants} selectedIds={[]} onSelect={onSelect} />,
  );
  layOut();

  fireEvent.press(screen.getByRole('button', { name: '3 restaurants' }));
  expect(
    screen.getByRole('button', { name: 'Next door. Score 85, Green shield' }),
  ).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: '2 restaurants' }));
  expect(onSelect).toHaveBeenLastCalledWith(['Upstairs', 'Downstairs']);
});

describe('on a phone with a maps key', () => {
  const waitForTiles = () => act(() => jest.advanceTimersByTime(TILE_TIMEOUT_MS));

  beforeEach(() => jest.useFakeTimers());

  test('Google’s map stays once its tiles load, and a pin selects its restaurant', () => {
    const onSelect = jest.fn();
    render(
      <PinMap
        centre={CENTRE}
        restaurants={[restaurant('Copper Ladle', 0.01)]}
        selectedIds={[]}
        onSelect={onSelect}
      />,
    );
    fireEvent(screen.getByTestId('google-map'), 'mapLoaded');
    waitForTiles();

    expect(screen.getByTestId('google-map')).toHaveProp('provider', 'google');
    fireEvent.press(screen.getByLabelText('Copper Ladle. Score 85, Green shield'));
    expect(onSelect).toHaveBeenCalledWith(['Copper Ladle']);
  });

  test('a tap moves the pin, and without tiles the plain panel takes over', () => {
    const onMovePin = jest.fn();
    render(<PinMap centre={CENTRE} pin={CENTRE} onMovePin={onMovePin} />);
    fireEvent.press(screen.getByTestId('google-map'), {
      nativeEvent: { coordinate: { latitude: 40, longitude: -75 } },
    });
    expect(onMovePin).toHaveBeenCalledWith({ lat: 40, lng: -75 });

    waitForTiles();
    layOut();
    expect(screen.queryByTestId('google-map')).toBeNull();
    expect(screen.getByLabelText('The restaurant’s pin')).toBeOnTheScreen();
  });
});
