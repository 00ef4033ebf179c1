import assert from 'node:assert/strict';
import { before, beforeEach, it } from 'node:test';
import { assertRefused, CLAIM, suiteApi } from './support/api.js';
import { describeOnEachEngine } from './support/engines.js';

const HOURS = [
  { weekday: 6, opens: '11:00', closes: '14:00', closed: false },
  { weekday: 6, opens: '18:00', closes: '02:00', closed: false },
  { weekday: 0, opens: null, closes: null, closed: true },
];

describeOnEachEngine('claims and owners', (engine) => {
  const api = suiteApi(engine);
  let moderator, owner, rival, restaurant;

  before(async () => (moderator = await api.signUpModerator()));
  beforeEach(async () => {
    [owner, rival] = await api.signUpMany(2);
    restaurant = await api.addRestaurant(owner);
  });

  const apply = (user) => api.request(user, 'POST', `/restaurants/${restaurant.id}/claims`, CLAIM);
  const rule = (verb, { id }, by = moderator) =>
    api.request(by, 'POST', `/moderation/claims/${id}/${verb}`);
  const latestClaimOf = async (user) => (await api.readAll(user, '/me/claims'))[0];
  const queued = async (status) =>
    (await api.readAll(moderator, `/moderation/claims?status=${status}`)).filter(
      (claim) => claim.restaurantId === restaurant.id,
    );
  const feesOf = ({ fees }) => fees.map(({ type, value, source }) => [type, value, source]);
  async function dinersReport(fields) {
    for (const diner of await api.signUpMany(2)) await api.report(diner, restaurant, fields);
  }

  it('gives the user beside their claims, as /me does', async () => {
    const { user } = await api.ok(moderator, 'GET', '/me/claims');
    assert.deepEqual(user, await api.ok(moderator, 'GET', '/me'));
  });

  it('lets the owner publish once a moderator has approved', async () => {
    const claim = await api.claim(owner, restaurant);
    const details = {
      fees: [{ type: 'service_charge', mode: 'percent', value: 10 }],
      hours: HOURS,
    };
    assertRefused(
      await api.request(owner, 'PUT', `/restaurants/${restaurant.id}/owner-details`, details),
      403,
      'forbidden',
    );

    const [waiting] = await queued('pending');
    assert.deepEqual(
      [waiting.id, waiting.claimant.email, waiting.own],
      [claim.id, owner.email, false],
    );
    assert.equal((await rule('approve', claim)).body.status, 'approved');

    const published = await api.publish(owner, restaurant, details);
    assert.deepEqual([published.claimed, published.score, published.shield], [true, 50, 'yellow']);
    assert.deepEqual(published.hours, HOURS);
    assert.deepEqual(await api.detail(restaurant), published);
  });

  it('replaces each set that is sent, keeps the one left out, and renews the date', async () => {
    await api.makeOwner(owner, restaurant, moderator);
    const bread = { type: 'other', value: 1, label: 'Bread' };
    const first = await api.publish(owner, restaurant, {
      fees: [bread, { ...bread, label: 'Water' }],
    });
    assert.deepEqual([first.fees.map((fee) => fee.label), first.score], [['Bread', 'Water'], 80]);

    api.clock.advance({ days: 2 });
    assert.deepEqual((await api.publish(owner, restaurant, { hours: HOURS })).fees, first.fees);
    const { fees, hours } = await api.publish(owner, restaurant, { fees: [bread] });
    assert.deepEqual(fees, [{ ...first.fees[0], confirmedAt: api.clock.now().toISOString() }]);
    assert.deepEqual(hours, HOURS);
    assert.equal((await api.publish(owner, restaurant, { fees: [] })).score, null);
  });

  it("stops counting the owner's own report on approval, and counts it again on revocation", async () => {
    for (const user of [owner, rival]) await api.report(user, restaurant, { serviceChargePct: 0 });
    const claim = await api.makeOwner(owner, restaurant, moderator);
    assert.equal((await api.detail(restaurant)).score, null);
    await rule('reject', claim);
    assert.equal((await api.detail(restaurant)).score, 100);
  });

  it('lists an owner whom diners contradict, and revoking leaves the diners and the hours', async () => {
    const claim = await api.makeOwner(owner, restaurant, moderator);
    await api.publish(owner, restaurant, {
      fees: [{ type: 'card_surcharge', value: 0 }],
      hours: HOURS,
    });
    assert.deepEqual(await queued('contradicted'), []);

    await dinersReport({ cardSurchargePct: 3 });
    const [{ contradictions }] = await queued('contradicted');
    assert.deepEqual(
      contradictions.map((fee) => [fee.type, fee.value, fee.dinersReport]),
      [['card_surcharge', 0, 3]],
    );

    await rule('reject', claim);
    const after = await api.detail(restaurant);
    assert.deepEqual(feesOf(after), [['card_surcharge', 3, 'diner_consensus']]);
    assert.deepEqual([after.claimed, after.hours], [false, HOURS]);
    assertRefused(
      await api.request(owner, 'PUT', `/restaurants/${restaurant.id}/owner-details`, {}),
      403,
      'forbidden',
    );
  });

  it("shows a contradiction of an owner's several other fees as their sum", async () => {
    await api.makeOwner(owner, restaurant, moderator);
    await api.publish(owner, restaurant, {
      fees: [1, 2].map((value) => ({ type: 'other', value })),
    });
    await dinersReport({ otherAmount: 6 });
    const [{ contradictions }] = await queued('contradicted');
    assert.deepEqual(
      contradictions.map((fee) => [fee.value, fee.dinersReport]),
      [[3, 6]],
    );
  });

  it('drops a contradiction from the queue when its reports expire', async () => {
    await api.makeOwner(owner, restaurant, moderator);
    await api.publish(owner, restaurant, { fees: [{ type: 'card_surcharge', value: 0 }] });
    await dinersReport({ cardSurchargePct: 3, visitDate: api.clock.daysAgo(180) });
    assert.equal((await queued('contradicted')).length, 1);
    api.clock.advance({ days: 1 });
    assert.deepEqual(await queued('contradicted'), []);
  });

  it('takes one pending claim a user, and none on a claimed listing', async () => {
    const replies = await Promise.all([apply(owner), apply(owner)]);
    const [pending, repeated] = replies.sort((a, b) => a.status - b.status);
    assertRefused(repeated, 409, 'claim_pending');
    await rule('approve', pending.body);
    assertRefused(await apply(rival), 409, 'already_claimed');
  });

  it('leaves one approved when two moderators approve rival claims at once', async () => {
    const colleague = await api.signUpModerator();
    for (let round = 0; round < 10; round += 1) {
      restaurant = await api.addRestaurant(owner);
      const claims = [await api.claim(owner, restaurant), await api.claim(rival, restaurant)];
      const replies = await Promise.all([
        rule('approve', claims[0]),
        rule('approve', claims[1], colleague),
      ]);

      const [won, lost] = replies.sort((a, b) => a.status - b.status);
      assertRefused(lost, 409, 'claim_decided');
      assert.deepEqual(
        (await queued('approved')).map((claim) => claim.id),
        [won.body.id],
      );
      assert.equal((await queued('rejected')).length, 1);
      await api.publish(won.body.id === claims[0].id ? owner : rival, restaurant, { fees: [] });
    }
  });

  it('lets a user apply again 7 days after a rejection of any kind', async () => {
    await api.claim(rival, restaurant);
    const claim = await api.makeOwner(owner, restaurant, moderator);
    await rule('reject', claim);
    assertRefused(await rule('reject', claim), 409, 'claim_decided');
    assertRefused(await rule('approve', claim), 409, 'claim_decided');

    api.clock.advance({ days: 7, minutes: -1 });
    const reapplyAt = new Date(api.clock.now().getTime() + 60_000).toISOString();
    for (const user of [owner, rival]) {
      const reply = await apply(user);
      assertRefused(reply, 409, 'claim_cooldown');
      assert.equal(reply.body.error.reapplyAt, reapplyAt);
      assert.equal((await latestClaimOf(user)).reapplyAt, reapplyAt);
    }
    await api.claim(owner, await api.addRestaurant(owner));

    api.clock.advance({ minutes: 1 });
    assert.equal((await apply(rival)).status, 201);
    assert.equal((await latestClaimOf(rival)).status, 'pending');
  });

  it('lets no moderator rule on their own claim', async () => {
    const claim = await api.claim(moderator, restaurant);
    assert.equal((await queued('pending'))[0].own, true);
    for (const verb of ['approve', 'reject'])
      assertRefused(await rule(verb, claim), 403, 'own_claim');
  });
});
