import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertRefused, CLAIM, PASSWORD, suiteApi } from './support/api.js';
import { readContents } from './support/contents.js';
import { describeOnEachEngine } from './support/engines.js';

const FEE = { serviceChargePct: 5 };

describeOnEachEngine('deleting an account', (engine) => {
  const api = suiteApi(engine);

  it('erases all that the user wrote, recomputes, and keeps listings and hours', async () => {
    const [leaver, moderator] = [await api.signUpModerator(), await api.signUpModerator()];
    const diner = await api.signUp();
    const [visited, owned] = [await api.addRestaurant(leaver), await api.addRestaurant(diner)];
    const hours = [{ weekday: 1, opens: '11:00', closes: '22:00', closed: false }];

    await api.report(leaver, visited, { ...FEE, note: 'A note to erase' });
    const { report } = await api.report(diner, visited, FEE);
    await api.ok(leaver, 'POST', `/reports/${report.id}/flags`, { reason: 'other' });
    await api.makeOwner(leaver, owned, moderator);
    await api.publish(leaver, owned, {
      fees: [{ type: 'other', value: 2, label: 'A label to erase' }],
      hours,
    });
    const reviewed = await api.ok(diner, 'POST', `/restaurants/${visited.id}/claims`, {
      roleTitle: 'Chef',
      contactPhone: '555 0100 200',
      proofNote: 'Stays',
    });
    await api.ok(leaver, 'POST', `/moderation/claims/${reviewed.id}/reject`);

    assert.equal((await api.request(leaver, 'DELETE', '/me')).status, 204);

    const stored = JSON.stringify(await readContents(api.db));
    for (const trace of [leaver.id, leaver.email, 'to erase', CLAIM.contactPhone]) {
      assert.ok(!stored.includes(trace), trace);
    }
    assert.equal((await api.detail(visited)).score, null);
    const after = await api.detail(owned);
    assert.deepEqual([after.claimed, after.fees, after.hours], [false, [], hours]);
    assert.deepEqual(await api.readAll(moderator, '/moderation/reports'), []);
    assert.equal((await api.readAll(diner, '/me/claims'))[0].status, 'rejected');

    assertRefused(await api.request(leaver, 'GET', '/me'), 401, 'not_signed_in');
    await api.ok(null, 'POST', '/accounts', {
      email: leaver.email,
      password: PASSWORD,
      displayName: 'Diner',
    });
  });

  it('stays right while the leavers are reporting and flagging one another', async () => {
    const [stayer, ...leavers] = await api.signUpMany(7);
    const restaurants = await Promise.all(leavers.map((leaver) => api.addRestaurant(leaver)));
    const reports = [];
    for (const restaurant of restaurants) {
      for (const user of [stayer, ...leavers])
        reports.push((await api.report(user, restaurant, FEE)).report);
    }

    const replies = await Promise.all(
      leavers.flatMap((leaver, index) => [
        api.request(leaver, 'POST', `/reports/${reports.at(-index - 2).id}/flags`, {
          reason: 'other',
        }),
        api.request(leaver, 'DELETE', '/me'),
        ...restaurants.map(({ id }) =>
          api.request(leaver, 'POST', `/restaurants/${id}/reports`, {
            ...FEE,
            visitDate: api.clock.daysAgo(1),
          }),
        ),
      ]),
    );

    assert.deepEqual(
      replies.filter((reply) => reply.status >= 500),
      [],
    );
    for (const restaurant of restaurants) {
      const { fees, unverified } = await api.detail(restaurant);
      assert.deepEqual([fees.length, unverified.length], [0, 1]);
    }
  });
});
