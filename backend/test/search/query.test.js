import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { assertRefused, PHILADELPHIA, suiteApi } from '../support/api.js';
import { describeOnEachEngine } from '../support/engines.js';
import { searchPath } from './world.js';

const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

const REFUSED = [
  [{ lat: '' }, { lat: 'required' }],
  [{ lat: 'north' }, { lat: 'not_a_number' }],
  [{ lat: '0x10' }, { lat: 'not_a_number' }],
  [{ lat: '90.1' }, { lat: 'out_of_range' }],
  [{ lng: '1e999' }, { lng: 'not_a_number' }],
  [{ radiusKm: 7 }, { radiusKm: 'out_of_range' }],
  [{ sort: 'price' }, { sort: 'invalid' }],
  [{ shields: 'gold,blue' }, { 'shields.1': 'invalid' }],
  [{ noServiceCharge: 'yes' }, { noServiceCharge: 'invalid' }],
  [{ openAt: '2027-02-30T12:00' }, { openAt: 'invalid_time' }],
  [{ openAt: '2027-01-09T23:30Z' }, { openAt: 'invalid_time' }],
  [{ q: 'a\0' }, { q: 'invalid_characters' }],
  [{ q: 'a'.repeat(121) }, { q: 'too_long' }],
  [{ limit: 101 }, { limit: 'out_of_range' }],
  [{ cursor: 'nonsense' }, { cursor: 'invalid' }],
  [{ cursor: cursorOf([-1, 'id']) }, { cursor: 'invalid' }],
  [{ cursor: cursorOf(['name', 'id']) }, { cursor: 'invalid' }],
  [{ sort: 'name', cursor: cursorOf(['a\0', 'id']) }, { cursor: 'invalid' }],
  [{ sort: 'score', cursor: cursorOf([2 ** 40, 'a', 'id']) }, { cursor: 'invalid' }],
];

const ACCEPTED = [
  [{ lat: ' 39,95 ', sort: 'Name', radiusKm: '5.0' }, 1],
  [{ q: '  ', shields: '', noServiceCharge: 'false' }, 1],
  [{ shields: 'Gold, NONE,' }, 1],
  [{ lat: '1e-300', lng: '-1e-300' }, 0],
  [{ cursor: cursorOf([Number.MIN_VALUE, '']), lat: 39.951 }, 1],
  [{ cursor: cursorOf([4, '']) }, 0],
];

describeOnEachEngine("a search's query", (engine) => {
  const api = suiteApi(engine);
  const search = (query) => api.request(null, 'GET', searchPath({ ...PHILADELPHIA, ...query }));

  before(async () => api.addRestaurant(await api.signUp()));

  test('needs a position', async () => {
    const reply = await api.request(null, 'GET', '/restaurants');
    assertRefused(reply, 422, 'invalid_input', { lat: 'required', lng: 'required' });
  });

  for (const [query, fields] of REFUSED) {
    test(`refuses ${JSON.stringify(query).slice(0, 60)}`, async () => {
      assertRefused(await search(query), 422, 'invalid_input', fields);
    });
  }

  for (const [query, found] of ACCEPTED) {
    test(`takes ${JSON.stringify(query)}`, async () => {
      assert.equal((await search(query)).body.items.length, found);
    });
  }

  test('finds a restaurant a hair from 0° and 0°', async () => {
    await api.addRestaurant(await api.signUp(), { lat: 1e-200, lng: 1e-200 });
    assert.equal((await search({ lat: 0, lng: 0 })).body.items[0].distanceKm, 0);
  });
});
