import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { distanceKm } from '@fee-guide/rules';
import { PHILADELPHIA, suiteApi } from '../support/api.js';
import { describeOnEachEngine } from '../support/engines.js';
import { seededDraws } from '../support/random.js';
import {
  addDiners,
  addRestaurantsAround,
  assessedOn,
  bruteForceSearch,
  searchPath,
} from './world.js';

const SORTS = ['distance', 'score', 'name'];
const RADII_KM = [1, 5, 10, 25];

// 2030-06-15 is a Saturday.
const FILTERS = [
  { q: 'CAFÉ' },
  { q: 'crepe' },
  { q: ' mber  f' },
  { q: 'strasse' },
  { q: '%' },
  { q: 'g_t' },
  { q: '!' },
  { q: '\\' },
  { q: "o'r" },
  { q: '寿' },
  { shields: ['gold'] },
  { shields: ['green', 'red'] },
  { shields: ['yellow', 'none'] },
  { noServiceCharge: true },
  { noCardSurcharge: true },
  { noServiceCharge: true, noCardSurcharge: true },
  { openAt: '2030-06-16T01:00' },
  { openAt: '2030-06-17T11:29' },
  { openAt: '2030-06-17T11:30' },
  { openAt: '2030-06-18T22:14' },
  { q: 'a', shields: ['gold', 'green'], noServiceCharge: true, openAt: '2030-06-17T19:00' },
];

const FAR_PLACES = {
  'where four cells meet, at 0° and 0°': { lat: 0, lng: 0 },
  'just west of the antimeridian': { lat: -16.8, lng: 179.997 },
  'on the antimeridian': { lat: 65, lng: -180 },
  'at 78° north': { lat: 78.22, lng: 15.63 },
  'beside the North Pole': { lat: 89.97, lng: 40 },
  'on the South Pole': { lat: -90, lng: 0 },
};

const shown = ({ id, score, shield, fees }) => ({ id, score, shield, fees });

async function assertEverySortMatches(api, restaurants, searchWithoutSort) {
  const assessed = assessedOn(restaurants, api.clock.today());
  let found;
  for (const sort of SORTS) {
    const search = { ...searchWithoutSort, sort };
    found = await api.readAll(null, searchPath(search), 13);
    assert.deepEqual(
      found.map(shown),
      bruteForceSearch(assessed, search).map(shown),
      searchPath(search),
    );
    for (const row of found) assert.ok(Math.abs(row.distanceKm - distanceKm(search, row)) < 0.001);
  }
  return found;
}

describeOnEachEngine('every page of a search equals a brute-force search', (engine) => {
  const api = suiteApi(engine);
  const restaurants = [];
  const settle = async (center, count) =>
    restaurants.push(...(await addRestaurantsAround(api, seededDraws(center.lat), center, count)));

  before(async () => {
    await addDiners(api.db);
    await settle(PHILADELPHIA, 200);
  });

  for (const filter of [{}, ...FILTERS]) {
    test(`with the filter ${JSON.stringify(filter)}`, async () => {
      let widest;
      for (const radiusKm of RADII_KM) {
        widest = await assertEverySortMatches(api, restaurants, {
          ...PHILADELPHIA,
          radiusKm,
          ...filter,
        });
      }
      assert.ok(widest.length > 0, 'the filter should keep something');
    });
  }

  test('from positions all over the city and outside it', async () => {
    const draws = seededDraws('positions');
    for (let round = 0; round < 16; round += 1) {
      const position = draws.pointAt(PHILADELPHIA, 2 * round);
      await assertEverySortMatches(api, restaurants, {
        ...position,
        radiusKm: draws.pick(RADII_KM),
      });
    }
  });

  for (const [place, center] of Object.entries(FAR_PLACES)) {
    test(place, async () => {
      await settle(center, 70);
      for (const radiusKm of RADII_KM) {
        const found = await assertEverySortMatches(api, restaurants, { ...center, radiusKm });
        assert.ok(found.length > 1);
      }
    });
  }
});

describeOnEachEngine('as reports expire with no write, a search still equals it', (engine) => {
  const api = suiteApi(engine);
  let restaurants;

  before(async () => {
    await addDiners(api.db);
    restaurants = await addRestaurantsAround(api, seededDraws('expiry'), PHILADELPHIA, 120);
  });

  // Each search is the first on its day, so none can rely on the refresh of another.
  const FIRST_SEARCHES = [
    [25, { sort: 'score' }],
    [25, { sort: 'name', shields: ['gold', 'yellow'] }],
    [25, { sort: 'distance', noServiceCharge: true }],
    [25, { sort: 'name', noCardSurcharge: true }],
    [25, { sort: 'distance' }],
    [365, { sort: 'score', shields: ['none'] }],
  ];
  for (const [days, options] of FIRST_SEARCHES) {
    test(`${days} days on, ${JSON.stringify(options)}`, async () => {
      const search = { ...PHILADELPHIA, radiusKm: 25, ...options };
      const expected = () =>
        bruteForceSearch(assessedOn(restaurants, api.clock.today()), search).map(shown);
      const earlier = expected();
      api.clock.advance({ days });

      assert.notDeepEqual(expected(), earlier);
      assert.deepEqual((await api.readAll(null, searchPath(search), 7)).map(shown), expected());
    });
  }
});
