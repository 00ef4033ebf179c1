import assert from 'node:assert/strict';
import { test } from 'node:test';
import { feature, featureCollection, importingApi, lines } from '../support/imports.js';

const SPOT = [-75.16, 39.95];
const GRILL = feature('node/1', { name: 'Sample Grill' }, SPOT);

test('a feature gives its name, cuisine, address, id, hours and credit, and never a fee', async (t) => {
  const api = await importingApi(t);
  const tags = {
    name: 'Sample Grill',
    amenity: 'restaurant',
    building: 'yes',
    cuisine: 'middle_eastern;pizza',
    'addr:housenumber': '12',
    'addr:street': 'Sample Street',
    'addr:city': 'Philadelphia',
    'addr:postcode': '19104',
    opening_hours: 'Mo 11:00-22:00',
    service_charge: '20%',
  };
  await api.importRestaurants(featureCollection(feature('node/1', tags, SPOT)));

  const [listing] = await api.listings();
  const expected = {
    name: 'Sample Grill',
    cuisine: 'Middle Eastern, Pizza',
    address: '12 Sample Street, Philadelphia, 19104',
    lat: 39.95,
    lng: -75.16,
    placeId: 'node/1',
    currency: 'USD',
    credit: '© OpenStreetMap contributors, ODbL',
    fees: [],
    unverified: [],
    score: null,
  };
  assert.deepEqual(listing, { ...listing, ...expected });
  assert.deepEqual(listing.hours[1], {
    weekday: 1,
    opens: '11:00',
    closes: '22:00',
    closed: false,
  });
  assert.equal((await api.ok(null, 'GET', '/credits')).items.at(-1).text, expected.credit);

  const search = await api.ok(
    null,
    'GET',
    '/restaurants?lat=39.95&lng=-75.16&q=pizza&openAt=2030-06-17T12:00',
  );
  assert.deepEqual(
    search.items.map(({ id }) => id),
    [listing.id],
  );
});

test('an outline is placed at its middle', async (t) => {
  const api = await importingApi(t);
  const ring = [
    [2.35, 48.85],
    [2.352, 48.85],
    [2.352, 48.854],
    [2.35, 48.854],
    [2.35, 48.85],
  ];
  await api.importRestaurants(
    featureCollection(
      feature('way/1', { name: 'A' }, [ring], 'Polygon'),
      feature('relation/2', { tags: { name: 'B' } }, [[ring]], 'MultiPolygon'),
      feature('way/3', { name: 'C' }, ring, 'LineString'),
    ),
  );
  const placed = (await api.listings()).map(({ lat, lng, currency }) => [lat, lng, currency]);
  assert.deepEqual(placed, Array(3).fill([48.852, 2.351, 'EUR']));
});

test('a skipped feature is named by the line on which it starts', async (t) => {
  const api = await importingApi(t);
  const features = [
    GRILL,
    feature('node/2', {}, SPOT),
    feature('node/3', { name: 'A', amenity: 'bank' }, SPOT),
    { properties: { name: 'B' }, geometry: null },
  ];
  const text = lines(
    '{"features": [',
    features.map((item) => JSON.stringify(item)).join(',\n\n'),
    ']}',
  );
  assert.deepEqual((await api.importRestaurants(text)).skips, [
    [4, 'it has no name'],
    [6, 'it is not a restaurant, but "bank"'],
    [8, 'it has no coordinates'],
  ]);
});

test('features may also come as a bare list, or one on a line', async (t) => {
  const api = await importingApi(t);
  const pair = [GRILL, feature('node/2', { name: 'Example Diner' }, SPOT)];
  assert.equal((await api.importRestaurants(JSON.stringify(pair))).added, 2);
  assert.equal(
    (await api.importRestaurants(lines(...pair.map((item) => JSON.stringify(item))))).unchanged,
    2,
  );
});

test("a file's own copyright is its credit, unless the operator gives one", async (t) => {
  const api = await importingApi(t);
  const fileWith = (name) =>
    JSON.stringify({
      copyright: 'Sample City, CC0',
      features: [feature(undefined, { name }, SPOT)],
    });
  await api.importRestaurants(fileWith('A'));
  await api.importRestaurants(fileWith('B'), { credit: 'Example County' });
  assert.deepEqual(
    (await api.listings()).map(({ credit }) => credit),
    ['Sample City, CC0', 'Example County'],
  );
});

test('broken or foreign JSON is refused, and its good features are not imported', async (t) => {
  const api = await importingApi(t);
  const start = `{"features": [\n${JSON.stringify(GRILL)},\n`;
  for (const [text, message] of [
    [`${start}{"type": oops}]}`, /not valid JSON at line 3/],
    [`${start}{"type": "Fea`, /ends early at line 3/],
    [start + '['.repeat(100), /not valid JSON at line 3/],
    ['{"version": 0.6, "elements": []}', /Export it as GeoJSON/],
    ['{"name": "A"}', /not GeoJSON/],
  ]) {
    await assert.rejects(api.importRestaurants(text), message);
  }
  assert.deepEqual(await api.listings(), []);
});
