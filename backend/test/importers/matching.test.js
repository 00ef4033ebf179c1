import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PHILADELPHIA } from '../support/api.js';
import { describeOnEachEngine } from '../support/engines.js';
import { importingApi, lines } from '../support/imports.js';
import { travel } from '../support/random.js';

/** A row `metres` from the centre of Philadelphia, to the north-east. */
function row(id, name, metres = 0, hours = '') {
  const { lat, lng } = travel(PHILADELPHIA, metres / 1000, 45);
  return [id, name, lat, lng, hours].join();
}

const file = (...rows) => lines('id,name,lat,lng,hours', ...rows);
const outcome = ({ added, updated, unchanged }) => ({ added, updated, unchanged });
const mondayOpens = ({ hours }) => hours.find(({ weekday }) => weekday === 1)?.opens;

describeOnEachEngine('importing listings', (engine) => {
  test('the same name within 50 m is one listing, and a second run adds nothing', async (t) => {
    const api = await importingApi(t, engine);
    const rows = file(
      row(1, 'Café Zèbre', -20),
      row(2, 'CAFE  ZEBRE', 29),
      row(3, 'Café Zèbre', 31),
      row('', 'Other'),
    );
    assert.deepEqual(outcome(await api.importRestaurants(rows)), {
      added: 3,
      updated: 0,
      unchanged: 1,
    });
    const listings = await api.listings();
    assert.deepEqual(
      listings.map(({ placeId }) => placeId),
      ['1', '3', null],
    );

    assert.deepEqual(outcome(await api.importRestaurants(rows)), {
      added: 0,
      updated: 0,
      unchanged: 4,
    });
    assert.deepEqual(await api.listings(), listings);
  });

  test("a diner's listing is matched and completed, and keeps its name and score", async (t) => {
    const api = await importingApi(t, engine);
    const diners = await api.signUpMany(2);
    const added = await api.addRestaurant(diners[0], { name: 'Sample Grill' });
    for (const diner of diners) await api.report(diner, added, { cardSurchargePct: 3 });

    const counts = await api.importRestaurants(
      file(row('node/1', 'SAMPLE GRILL', -45, 'Mo 11:00-22:00')),
    );
    assert.deepEqual(outcome(counts), { added: 0, updated: 1, unchanged: 0 });
    const [listing, ...others] = await api.listings();
    assert.deepEqual(
      [
        listing.id,
        listing.name,
        listing.lat,
        listing.score,
        listing.placeId,
        mondayOpens(listing),
        others,
      ],
      [added.id, 'Sample Grill', added.lat, 85, 'node/1', '11:00', []],
    );
  });

  test("a newer export changes the source's hours, but never an owner's", async (t) => {
    const api = await importingApi(t, engine);
    const importHours = (hours) =>
      api.importRestaurants(file(row('node/1', 'Sample Grill', 0, hours)));
    await importHours('Mo 11:00-22:00');
    await importHours('Mo 12:00-22:00');
    await importHours('ask the staff');
    const [listing] = await api.listings();
    assert.equal(mondayOpens(listing), '12:00');

    const owner = await api.signUp();
    await api.makeOwner(owner, listing, await api.signUpModerator());
    for (const hours of [[{ weekday: 1, opens: '09:00', closes: '17:00', closed: false }], []]) {
      await api.publish(owner, listing, { hours });
      assert.equal((await importHours('Mo 13:00-22:00')).unchanged, 1);
      assert.deepEqual((await api.detail(listing)).hours, hours);
    }
  });

  test("a moderator's correction and removal outlast another run", async (t) => {
    const api = await importingApi(t, engine);
    const rows = file(row('', 'Smaple Grill'));
    await api.importRestaurants(rows);
    const [{ id }] = await api.listings();
    const changes = { name: 'Sample Grill', lat: 39.96, listed: false };
    const corrected = await api.ok(
      await api.signUpModerator(),
      'PATCH',
      `/moderation/restaurants/${id}`,
      changes,
    );

    await api.importRestaurants(rows);
    assert.deepEqual(await api.listings(), [corrected]);
  });

  test("an id follows a renamed or moved restaurant, but another register's number 19 is not it", async (t) => {
    const api = await importingApi(t, engine);
    await api.importRestaurants(
      file(row('node/7', 'A'), row(19, 'B'), row(20, 'C'), row('lic-2030-0042', 'D')),
    );
    const changed = file(
      row('node/7', 'New A', 900),
      row(19, 'New B'),
      row(20, 'C', 900),
      row('lic-2030-0042', 'New D', 900),
    );
    assert.equal((await api.importRestaurants(changed)).added, 0);
    assert.equal(
      (await api.importRestaurants(file(row(19, 'Elsewhere', 300), row(20, 'C', 90_000)))).added,
      2,
    );
  });

  test('of two rows for one listing, the first gives the hours on every run', async (t) => {
    const api = await importingApi(t, engine);
    const rows = file(row(1, 'A', 0, 'Mo 11:00-22:00'), row(1, 'A', 0, 'Mo 12:00-22:00'));
    await api.importRestaurants(rows);
    assert.equal((await api.importRestaurants(rows)).unchanged, 2);
    assert.equal(mondayOpens((await api.listings())[0]), '11:00');
  });

  test('a credit can be added by running again', async (t) => {
    const api = await importingApi(t, engine);
    await api.importRestaurants(file(row(1, 'A')));
    await api.importRestaurants(file(row(1, 'A')), { credit: 'Sample City, CC0' });
    assert.equal((await api.listings())[0].credit, 'Sample City, CC0');
  });

  test('two imports of one file at once add each listing once', async (t) => {
    const api = await importingApi(t, engine);
    const rows = file(
      ...Array.from({ length: 900 }, (_, index) => row(index, `Place ${index}`, index)),
    );
    const [first, second] = await Promise.all([
      api.importRestaurants(rows),
      api.importRestaurants(rows),
    ]);
    assert.deepEqual([first.added + second.added, first.unchanged + second.unchanged], [900, 900]);
  });
});
