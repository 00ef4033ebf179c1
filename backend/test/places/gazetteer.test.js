import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { distanceKm } from '@fee-guide/rules';
import Database from 'better-sqlite3';
import { sameStreetAddress } from '../../gazetteer/addresses.js';
import { GAZETTEER_FILE, openGazetteer } from '../../gazetteer/index.js';
import { testGazetteer } from '../support/gazetteer.js';
import { seededDraws } from '../support/random.js';

const gazetteer = testGazetteer();

test('a gazetteer that is not built says how to build it', () => {
  assert.throws(() => openGazetteer('missing.sqlite'), /not built.*build\.js/);
});

test('the currency comes from the given country, or else from the nearest town', () => {
  const [detroit, windsor] = [
    { lat: 42.335, lng: -83.05 },
    { lat: 42.31, lng: -83.03 },
  ];
  assert.equal(gazetteer.currencyAt(detroit), 'USD');
  assert.equal(gazetteer.currencyAt(windsor), 'CAD');
  assert.equal(gazetteer.currencyAt({ ...windsor, country: 'US' }), 'USD');
  assert.equal(gazetteer.currencyAt({ ...windsor, country: 'QQ' }), 'CAD');
  assert.equal(gazetteer.currencyAt({ lat: -16.8, lng: -179.99 }), 'FJD');
});

test('the nearest town is the one that a scan of all towns finds', () => {
  const db = new Database(GAZETTEER_FILE, { readonly: true });
  const towns = db.prepare('select lat, lng from towns').all();
  db.close();
  const draws = seededDraws('nearest town');
  const points = [
    { lat: 90, lng: 0 },
    { lat: -90, lng: 0 },
    { lat: -48, lng: -123 },
    { lat: 65, lng: 180 },
    ...Array.from({ length: 40 }, () =>
      draws.pointAt({ lat: 40.75, lng: -74 }, draws.fraction() * 15),
    ),
    ...Array.from({ length: 20 }, () => draws.pointAt(draws.pick(towns), draws.fraction() * 200)),
  ];
  for (const point of points) {
    const leastKm = towns.reduce((km, town) => Math.min(km, distanceKm(point, town)), Infinity);
    const foundKm = distanceKm(point, gazetteer.nearestTown(point));
    assert.ok(foundKm - leastKm < 0.005, `${JSON.stringify(point)}: ${foundKm} km, not ${leastKm}`);
  }
});

describe('two street addresses', () => {
  for (const [first, second, same] of [
    ['20 W 26th St, New York', '20 West 26 Street', true],
    ['20 w. 26th st. new york ny', '20 WEST 26TH STREET #4', true],
    ['Suite 400, 1 Fifth Avenue', '1 5th Ave, 3rd Floor', true],
    ['500 03RD ST', '500 Third Street', true],
    ['101 Spear St A12', '101 Spear Street 4B', true],
    ['9 West Avenue J', '9 West Avenue K', false],
    ['9 County Road 12', '9 County Road 14', false],
    ['9 Main St N', '9 Main St S', false],
    ['1815 Market', '1815 Market St', true],
    ['Hauptstraße 5, Berlin', 'Hauptstr. 5', true],
    ['20, rue Cler', '20 Rue Cler, Paris', true],
    ['20 W 26th St', '22 W 26th St', false],
    ['20 W 26th St', '20 E 26th St', false],
    ['20 5th St', '20 5th Ave', false],
    ['20 N Park Ave', '20 N Park Pl', false],
    ['Main St', 'Main St', false],
    ['', '', false],
  ]) {
    test(`"${first}" and "${second}" are ${same ? 'the same' : 'not the same'}`, () => {
      assert.equal(sameStreetAddress(first, second), same);
      assert.equal(sameStreetAddress(second, first), same);
    });
  }
});
