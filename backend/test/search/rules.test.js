import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { findLongestStale } from '../../database/search/stale.js';
import { suiteApi } from '../support/api.js';
import { describeOnEachEngine } from '../support/engines.js';
import { travel } from '../support/random.js';
import { searchPath } from './world.js';

describeOnEachEngine('nearby search', (engine) => {
  const api = suiteApi(engine);
  let diners;
  let owner;
  let moderator;
  let townsUsed = 0;

  before(async () => {
    [owner, ...diners] = await api.signUpMany(3);
    moderator = await api.signUpModerator();
  });

  const newTown = () => ({ lat: 40, lng: -100 + (townsUsed += 1) });
  const add = (name, position) => api.addRestaurant(owner, { name, ...position });
  const search = (query) => api.readAll(null, searchPath(query));
  const namesFound = async (query) => (await search(query)).map((row) => row.name);
  const agreeOn = async (restaurant, fields) => {
    for (const diner of diners) await api.report(diner, restaurant, fields);
  };

  test('gives each row all that detail shows but the evidence, with its distance', async () => {
    const town = newTown();
    const restaurant = await add('Row', travel(town, 2.5, 70));
    await agreeOn(restaurant, { serviceChargePct: 4 });
    await api.report(owner, restaurant, { cardSurchargePct: 3 });

    const { evidence, ...summary } = await api.detail(restaurant);
    assert.deepEqual(await search(town), [{ ...summary, distanceKm: 2.5 }]);
  });

  test('looks 5 km around, nearest first, unless told otherwise', async () => {
    const town = newTown();
    await add('A metre outside', travel(town, 5.001, 0));
    await add('A metre inside', travel(town, 4.999, 90));
    await add('Next door', travel(town, 0.02, 200));

    assert.deepEqual(await namesFound(town), ['Next door', 'A metre inside']);
  });

  test('sorts a score of 0 before no score', async () => {
    const town = newTown();
    await add('A, unscored', town);
    await agreeOn(await add('B, scored 0', town), { serviceChargePct: 25 });
    await agreeOn(await add('C, scored 80', town), { serviceChargePct: 4 });

    assert.deepEqual(
      (await search({ ...town, sort: 'score' })).map((row) => row.score),
      [80, 0, null],
    );
  });

  test("passes neither an unknown fee nor an owner's 0 that diners contradict as none", async () => {
    const town = newTown();
    await add('Unknown', town);
    const restaurant = await add('Owned', town);
    await api.makeOwner(owner, restaurant, moderator);
    const fees = ['service_charge', 'card_surcharge'].map((type) => ({
      type,
      mode: 'percent',
      value: 0,
    }));
    await api.publish(owner, restaurant, { fees });
    const passes = async () => [
      await namesFound({ ...town, noServiceCharge: true }),
      await namesFound({ ...town, noCardSurcharge: true }),
    ];
    assert.deepEqual(await passes(), [['Owned'], ['Owned']]);

    await agreeOn(restaurant, {
      serviceChargePct: 18,
      cardSurchargePct: 3,
      visitDate: api.clock.daysAgo(180),
    });
    assert.deepEqual(await passes(), [[], []]);
    const [row] = await search({ ...town, q: 'owned' });
    assert.deepEqual(
      row.fees.map((fee) => fee.dinersReport),
      [18, 3],
    );

    api.clock.advance({ days: 1 });
    assert.deepEqual(await passes(), [['Owned'], ['Owned']]);
  });

  test('finds Saturday 18:00–02:00 open on a closed Sunday at 01:00, and closed at 02:00', async () => {
    const town = newTown();
    await add('Hours unknown', town);
    const restaurant = await add('Late', town);
    await api.makeOwner(owner, restaurant, moderator);
    await api.publish(owner, restaurant, {
      hours: [
        { weekday: 6, opens: '18:00', closes: '02:00', closed: false },
        { weekday: 0, closed: true },
      ],
    });

    for (const [openAt, names] of [
      ['2027-01-09T01:00', []],
      ['2027-01-09T17:59', []],
      ['2027-01-09T18:00', ['Late']],
      ['2027-01-10T01:00', ['Late']],
      ['2027-01-10T01:59', ['Late']],
      ['2027-01-10T02:00', []],
    ]) {
      assert.deepEqual(await namesFound({ ...town, openAt }), names, openAt);
    }
  });

  test("follows a moderator's correction, unlisting and relisting", async () => {
    const [town, otherTown] = [newTown(), newTown()];
    const { id } = await add('Misplaced', town);
    const correct = (changes) =>
      api.ok(moderator, 'PATCH', `/moderation/restaurants/${id}`, changes);
    const there = { ...otherTown, q: 'moved', sort: 'name' };

    await correct({ ...otherTown, name: 'Moved' });
    assert.deepEqual([await namesFound(town), await namesFound(there)], [[], ['Moved']]);
    await correct({ listed: false });
    assert.deepEqual(await namesFound(there), []);
    await correct({ listed: true });
    assert.deepEqual(await namesFound(there), ['Moved']);
  });

  test('pages past names that folding makes very long', async () => {
    const town = newTown();
    const names = ['1', '2', '3'].map((digit) => digit + 'ﷺ'.repeat(119));
    for (const name of names) await add(name, town);

    assert.deepEqual(await namesFound({ ...town, sort: 'name' }), names);
  });

  test('repeats and skips nothing when a listing is added between two pages', async () => {
    const town = newTown();
    for (const name of ['B', 'C', 'D']) await add(name, town);
    const query = { ...town, sort: 'name', limit: 2 };
    const { nextCursor: cursor } = await api.ok(null, 'GET', searchPath(query));
    await add('A', town);

    const { items, nextCursor } = await api.ok(null, 'GET', searchPath({ ...query, cursor }));
    assert.deepEqual([items.map((row) => row.name), nextCursor], [['D'], null]);
  });

  test('refreshes only its page, or for a score sort only its area', async () => {
    const [town, otherTown] = [newTown(), newTown()];
    const places = [town, travel(town, 1, 0), otherTown];
    const ids = [];
    for (const position of places) {
      const restaurant = await add('Expiring', position);
      await agreeOn(restaurant, { serviceChargePct: 4, visitDate: api.clock.daysAgo(180) });
      ids.push(restaurant.id);
    }
    const stillStale = async () => {
      const stale = await findLongestStale(api.db, api.clock.today(), 100);
      return ids.map((id) => stale.includes(id));
    };
    api.clock.advance({ days: 1 });

    await api.ok(null, 'GET', searchPath({ ...town, limit: 1 }));
    assert.deepEqual(await stillStale(), [false, true, true]);
    await api.ok(null, 'GET', searchPath({ ...town, limit: 1, sort: 'score' }));
    assert.deepEqual(await stillStale(), [false, false, true]);
  });
});
