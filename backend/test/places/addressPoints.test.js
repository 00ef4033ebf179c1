import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeOnEachEngine } from '../support/engines.js';
import { importingApi, lines } from '../support/imports.js';

const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH';
const POINTS = lines(
  HEADER,
  '-73.99,40.7441,20,West 26 Street,,,,,10010,,',
  '-73.99,40.7441,20,West 26 Street,4B,,,,10010,,',
  '-73.9927,40.7452,128,West 26 Street,,,,,10001,,',
  '-71.0612,42.3728,20,Main Street,,Boston,,MA,2129,,',
  '13.3801,52.5163,77,Musterstraße,,,,,10117,,',
);

const summary = (places) => places.map(({ precision, label }) => `${precision}: ${label}`);

describeOnEachEngine('imported addresses', (engine) => {
  test('the flats of a building are one point, and a second run adds nothing', async (t) => {
    const api = await importingApi(t, engine);
    const counts = { updated: 0, skipped: 0, skips: [] };
    assert.deepEqual(await api.importAddresses(POINTS), { ...counts, added: 4, unchanged: 1 });
    assert.deepEqual(await api.importAddresses(POINTS), { ...counts, added: 0, unchanged: 5 });
  });

  test('a building is found however its address is typed', async (t) => {
    const api = await importingApi(t, engine);
    await api.importAddresses(POINTS);
    const building = {
      label: '20 West 26 Street, New York, NY 10010',
      lat: 40.7441,
      lng: -73.99,
      country: 'US',
      precision: 'address',
    };
    for (const typed of [
      '20 W 26th St, New York, NY 10010',
      '20 West 26 Street, New York',
      '20 w. 26th st. apt 4b nyc',
      '20 W 26th, Manhattan, NY',
      '20 W 26th St 10010',
      '20 W 26th St 4B, New York',
      '20 W 26th St',
    ]) {
      assert.deepEqual(await api.places(typed), [building], typed);
    }
    assert.deepEqual(summary(await api.places('Musterstr. 77, 10117 Berlin')), [
      'address: 77 Musterstraße, 10117 Berlin, Germany',
    ]);
    assert.deepEqual(summary(await api.places('20 Main St, Boston')), [
      'address: 20 Main Street, Boston, MA 02129',
    ]);
  });

  test('an unknown number gives the street, at the closest number', async (t) => {
    const api = await importingApi(t, engine);
    await api.importAddresses(POINTS);
    const places = await api.places('120 W 26th St, New York, NY');
    assert.deepEqual(summary(places), ['street: West 26 Street, New York, NY 10001']);
    assert.equal(places[0].lng, -73.9927);
  });

  test('the same address in the next town, or on a similar street, is not that building', async (t) => {
    const api = await importingApi(t, engine);
    await api.importAddresses(POINTS);
    for (const [typed, precision] of [
      ['20 Main St, Cambridge, MA', 'city'],
      ['20 Main St, Cambridge, MA 02139', 'postcode'],
      ['20 W 26th St, Hoboken, NJ', 'city'],
      ['20 E 26th St, New York, NY 10010', 'postcode'],
      ['20 W 26th Ave, New York, NY', 'city'],
    ]) {
      assert.deepEqual(
        (await api.places(typed)).map((place) => place.precision),
        [precision],
        typed,
      );
    }
  });

  test("an imported listing's address finds its building", async (t) => {
    const api = await importingApi(t, engine);
    await api.importRestaurants(
      lines(
        'name,address,city,lat,lng',
        'Sample Grill,"500 03RD ST, 2ND FLOOR",San Francisco,37.781,-122.395',
      ),
    );
    assert.deepEqual(summary(await api.places('500 Third Street, San Francisco')), [
      'address: 500 03RD ST, San Francisco, CA',
    ]);
  });

  test("the credits list the gazetteer's sources, and each imported one once", async (t) => {
    const api = await importingApi(t, engine);
    await api.importAddresses(POINTS);
    await api.importAddresses(POINTS);
    const { items } = await api.ok(null, 'GET', '/credits');
    assert.deepEqual(
      items.map(({ source }) => source),
      ['GeoNames', 'zipcodes', 'Street addresses'],
    );
    assert.match(items[0].text, /CC BY/);
    assert.match(items[2].text, /OpenAddresses/);
  });
});

test('an address row without its number or street is skipped, and swapped columns are named', async (t) => {
  const api = await importingApi(t);
  const rows = ['-73.99,40.74,20,Sample St', '-73.99,40.74,,Sample St', '-73.99,40.74,22,'];
  const { skips } = await api.importAddresses(lines('lon,lat,number,street', ...rows));
  assert.deepEqual(skips, [
    [3, 'it has no house number'],
    [4, 'it has no street'],
  ]);

  await assert.rejects(
    api.importAddresses(lines('lon,lat,street,number', '-73.99,40.74,20,West 26 Street')),
    /number and street swapped/,
  );
  await assert.rejects(
    api.importAddresses(lines('lat,lon,number,street', rows[0])),
    /latitude and longitude look swapped/,
  );
});
