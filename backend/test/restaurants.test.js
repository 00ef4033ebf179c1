import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, beforeEach, it } from 'node:test';
import { assertRefused, suiteApi } from './support/api.js';
import { describeOnEachEngine } from './support/engines.js';

const METRES_PER_DEGREE = 111_195;

describeOnEachEngine('restaurants', (engine) => {
  const api = suiteApi(engine);
  let diner;
  // Each test has a spot of its own, some 20 km from the last.
  let spot = { lat: 38, lng: -98 };

  before(async () => (diner = await api.signUp()));
  beforeEach(() => (spot = { ...spot, lat: spot.lat + 0.2 }));

  const northBy = (metres) => ({ ...spot, lat: spot.lat + metres / METRES_PER_DEGREE });
  const list = (listing) => api.addRestaurant(diner, { ...spot, ...listing });
  const add = (listing) =>
    api.request(diner, 'POST', '/restaurants', {
      cuisine: 'Thai',
      address: '9 Other Rd',
      ...spot,
      ...listing,
    });
  const offeredFor = async (listing) =>
    (await add(listing)).body.error?.candidates.map((candidate) => candidate.name) ?? [];

  it('adds a restaurant with no score, and keeps its pin exactly', async () => {
    const listing = {
      name: 'Copper Ladle',
      address: '1 Test St',
      lat: 39.123456789012,
      lng: -75.987654321098,
    };
    const { status, body } = await add(listing);
    assert.equal(status, 201);
    const { name, address, lat, lng, score, shield, fees, hours, claimed } = body;
    assert.deepEqual(
      { name, address, lat, lng, score, shield, fees, hours, claimed },
      { ...listing, score: null, shield: 'none', fees: [], hours: [], claimed: false },
    );
    assert.deepEqual(await api.detail(body), body);
  });

  it('takes the currency from the country, and failing that from the nearest town', async () => {
    const tokyo = { lat: 35.68, lng: 139.76 };
    const currencyOf = async (listing) => (await list(listing)).currency;
    assert.equal(await currencyOf({ country: 'ca' }), 'CAD');
    assert.equal(await currencyOf(tokyo), 'JPY');
    assert.equal(await currencyOf({ ...tokyo, country: 'ZZ' }), 'JPY');
  });

  it('offers a similar name within 50 m, and adds it all the same once confirmed', async () => {
    const existing = await list({ name: 'Copper Ladle' });
    const listing = { name: 'Coper Ladle', ...northBy(49) };
    const reply = await add(listing);
    assertRefused(reply, 409, 'possible_duplicate');
    const [{ distanceKm, ...candidate }] = reply.body.error.candidates;
    assert.deepEqual(candidate, existing);
    assert.equal(Math.round(distanceKm * 1000), 49);

    assert.deepEqual(await offeredFor({ name: 'Copper Ladle', ...northBy(-51) }), []);
    assert.equal((await add({ ...listing, confirmNew: true })).status, 201);
  });

  for (const [listed, typed] of [
    ['Café Zénith', 'CAFE ZENITH'],
    ["Mo's Diner", 'Mos diner'],
    ['The Copper Ladle', 'Copper Ladle Restaurant'],
    ['Copper Ladle Thai Kitchen and Bar', 'copper ladle'],
    ['Copper Ladle', 'Copper Ladle Thai Kitchen and Bar'],
    ['Salt & Ember', 'Salt and Ember'],
    ['月見食堂', '月見食堂 本店'],
  ]) {
    it(`takes "${typed}" for "${listed}"`, async () => {
      await list({ name: listed });
      assert.deepEqual(await offeredFor({ name: typed }), [listed]);
    });
  }

  it('does not offer a neighbour with another name', async () => {
    for (const name of ['Copper Ladle', 'Blue Heron Grill', 'Noodle Yard'])
      await list({ name, address: '9 Other Rd' });
    assert.deepEqual(await offeredFor({ name: 'Paper Lantern' }), []);
  });

  it('offers a similar name at the same street address within 5 km', async () => {
    await list({ name: 'Copper Ladle', address: '20 W 26th St, Testville' });
    const listing = { name: 'Copper Ladle', address: 'Suite 5, 20 West 26 Street' };
    assert.deepEqual(await offeredFor({ ...listing, ...northBy(4900) }), ['Copper Ladle']);
    assert.deepEqual(await offeredFor({ ...listing, ...northBy(-5100) }), []);
    assert.deepEqual(
      await offeredFor({ ...listing, address: '220 W 26th St', ...northBy(900) }),
      [],
    );
  });

  for (const [listed, typed] of [
    ['007 Test St, Testville 19107', '7 Test Street'],
    ['12 1/2 Test St', 'Unit 3, 12 1/2 Test St'],
    ['Teststraße 120b', 'Floor 1, Teststrasse 120B'],
  ]) {
    it(`takes "${typed}" for the address "${listed}"`, async () => {
      await list({ name: 'Copper Ladle', address: listed });
      const listing = { name: 'Copper Ladle', address: typed, ...northBy(900) };
      assert.deepEqual(await offeredFor(listing), ['Copper Ladle']);
    });
  }

  it('adds one listing on a double tap', async () => {
    const replies = await Promise.all([add({ name: 'Twice' }), add({ name: 'Twice' })]);
    assert.deepEqual(replies.map((reply) => reply.status).sort(), [201, 409]);
  });

  it('does not offer a listing that was taken out of search', async () => {
    const { id } = await list({ name: 'Copper Ladle' });
    await api.ok(await api.signUpModerator(), 'PATCH', `/moderation/restaurants/${id}`, {
      listed: false,
    });
    assert.deepEqual(await offeredFor({ name: 'Copper Ladle' }), []);
  });

  it('compares up to three, in the order asked, without the unknown', async () => {
    const [a, b] = [await list(), await list()];
    const compare = (...ids) => api.request(null, 'GET', `/comparison?ids=${ids}`);
    assert.deepEqual((await compare(a.id, randomUUID(), b.id)).body.items, [a, b]);
    assert.deepEqual((await compare(b.id, a.id, b.id)).body.items, [b, a]);
    assertRefused(await compare('a', 'b', 'c', 'd'), 422, 'invalid_input', { ids: 'too_many' });
  });
});
