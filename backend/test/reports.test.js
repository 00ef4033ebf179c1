import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, it } from 'node:test';
import { addDays } from '@fee-guide/rules';
import { assertRefused, suiteApi } from './support/api.js';
import { describeOnEachEngine } from './support/engines.js';

describeOnEachEngine('reports', (engine) => {
  const api = suiteApi(engine);
  let first, second, restaurant;

  beforeEach(async () => {
    [first, second] = await api.signUpMany(2);
    restaurant = await api.addRestaurant(first);
  });

  const file = (user, fields, { id } = restaurant) =>
    api.request(user, 'POST', `/restaurants/${id}/reports`, {
      visitDate: api.clock.today(),
      serviceChargePct: 4,
      ...fields,
    });
  const filed = async (user, fields) =>
    (await api.report(user, restaurant, { serviceChargePct: 4, ...fields })).report;
  const edit = (user, { id }, changes) => api.request(user, 'PATCH', `/reports/${id}`, changes);
  const remove = (user, { id }) => api.request(user, 'DELETE', `/reports/${id}`);
  const publicReports = () => api.readAll(null, `/restaurants/${restaurant.id}/reports`);

  it('verifies a fee with the second diner, and answers with the new score', async () => {
    const fees = { serviceChargePct: null, cardSurchargePct: 3 };
    const one = await file(first, fees);
    assert.equal(one.status, 201);
    assert.deepEqual(one.body.effects, [{ type: 'card_surcharge', effect: 'needs_one_more' }]);
    assert.deepEqual([one.body.restaurant.score, one.body.restaurant.shield], [null, 'none']);
    assert.equal(one.body.restaurant.unverified[0].value, 3);

    const { body } = await file(second, fees);
    assert.deepEqual(body.effects, [{ type: 'card_surcharge', effect: 'verified' }]);
    assert.deepEqual([body.restaurant.score, body.restaurant.shield], [85, 'green']);
    assert.deepEqual(await api.detail(restaurant), body.restaurant);
  });

  it('counts twenty diners who report at once as twenty', async () => {
    const diners = await api.signUpMany(20);
    await Promise.all(diners.map((diner) => filed(diner)));
    const { fees } = await api.detail(restaurant);
    assert.deepEqual([fees[0].value, fees[0].reportCount], [4, 20]);
  });

  it('gives back every field as it was sent, and keeps 0 and false apart from off', async () => {
    const sent = {
      visitDate: api.clock.daysAgo(3),
      serviceChargePct: 3.55,
      serviceKind: 'kitchen',
      replacesTip: false,
      removable: true,
      cardSurchargePct: 0,
      tipLowPct: null,
      tipHighPct: 25,
      otherLabel: "Chef's bread",
      otherAmount: 99_999.99,
      largePartyPct: 18,
      largePartyMin: 6,
      corkageAmount: 20,
      note: '<b>50%</b> "; drop table reports; -- 🍜',
    };
    const { id } = await filed(first, sent);
    assert.deepEqual(await publicReports(), [{ id, ...sent }]);
  });

  it('takes visit dates from a year back in the last time zone to today in the first', async () => {
    const today = api.clock.today();
    for (const visitDate of [addDays(today, 1), addDays(today, -365)]) {
      assert.equal((await file(first, { visitDate })).status, 201);
    }
    assertRefused(await file(first, { visitDate: addDays(today, 2) }), 422, 'invalid_input', {
      visitDate: 'date_future',
    });
    assertRefused(await file(first, { visitDate: addDays(today, -366) }), 422, 'invalid_input', {
      visitDate: 'date_too_old',
    });
  });

  it('takes one report a day, and names the one in the way', async () => {
    const replies = await Promise.all([file(first), file(first), file(first)]);
    const [stored, ...refused] = replies.sort((a, b) => a.status - b.status);
    for (const reply of refused) {
      assertRefused(reply, 409, 'already_reported', { visitDate: 'already_reported' });
      assert.equal(reply.body.error.reportId, stored.body.report.id);
      assert.deepEqual(reply.body.error.report, stored.body.report);
    }

    const earlier = await filed(first, { visitDate: api.clock.daysAgo(1) });
    assertRefused(
      await edit(first, earlier, { visitDate: api.clock.today() }),
      409,
      'already_reported',
    );
  });

  it('holds one a day in the database itself', async () => {
    const { id } = await filed(first);
    const row = await api.db
      .selectFrom('reports')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    const twin = api.db.insertInto('reports').values({ ...row, id: randomUUID() });
    await assert.rejects(twin.execute(), /unique/i);
  });

  it('stores an id once, and answers a repeat with the report as it now stands', async () => {
    const id = randomUUID();
    const replies = await Promise.all([file(first, { id }), file(first, { id: id.toUpperCase() })]);
    assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 201]);

    const edited = await edit(first, { id }, { serviceChargePct: 5 });
    api.clock.advance({ minutes: 1 });
    const repeat = await file(first, { id, visitDate: '2001-01-01' });
    assert.deepEqual([repeat.status, repeat.body], [200, edited.body]);

    await remove(first, { id });
    assert.equal((await file(first, { id })).body.report.status, 'deleted');
    assert.deepEqual(await publicReports(), []);
  });

  it("refuses another diner's id, also in a race between two restaurants", async () => {
    const id = randomUUID();
    const elsewhere = await api.addRestaurant(first);
    const replies = await Promise.all([file(first, { id }), file(second, { id }, elsewhere)]);
    const [won, lost] = replies.sort((a, b) => a.status - b.status);
    assert.equal(won.status, 201);
    assertRefused(lost, 409, 'report_id_taken');
    assert.equal(lost.body.error.report, undefined);
  });

  it('edits only the fields that are sent, and recomputes', async () => {
    await filed(second);
    const report = await filed(first, { serviceKind: 'health', tipLowPct: 20, note: 'Lunch' });
    const { body } = await edit(first, report, { serviceChargePct: null });
    assert.deepEqual(body.report, {
      ...report,
      serviceChargePct: null,
      serviceKind: null,
      revision: 2,
    });
    assert.equal(body.restaurant.score, null);
  });

  it('checks an edit together with the fields that stay', async () => {
    const report = await filed(first, { serviceChargePct: null, tipLowPct: 20 });
    assertRefused(await edit(first, report, { tipHighPct: 18 }), 422, 'invalid_input', {
      tipLowPct: 'tip_order',
    });
    assertRefused(await edit(first, report, { tipLowPct: null }), 422, 'invalid_input', {
      fees: 'no_amount',
    });
  });

  it('checks the date of an edit only when it changes', async () => {
    const report = await filed(first, { visitDate: api.clock.daysAgo(364) });
    api.clock.advance({ days: 5 });
    assert.equal(
      (await edit(first, report, { visitDate: report.visitDate, note: 'Late' })).status,
      200,
    );
    const moved = await edit(first, report, { visitDate: addDays(report.visitDate, 1) });
    assertRefused(moved, 422, 'invalid_input', { visitDate: 'date_too_old' });
  });

  it('refuses an edit that a newer one has overtaken', async () => {
    const report = await filed(first);
    const newer = await edit(first, report, { revision: 1, serviceChargePct: 6 });
    const late = await edit(first, report, { revision: 1, serviceChargePct: 5 });
    assertRefused(late, 409, 'report_changed');
    assert.deepEqual(late.body.error.report, newer.body.report);
  });

  it('deletes a report: the fee is unverified, its words are erased and its day is free', async () => {
    await filed(second);
    const report = await filed(first, { otherAmount: 2, otherLabel: 'Bread', note: 'Lunch' });
    assert.equal((await remove(first, report)).status, 204);
    assert.equal((await remove(first, report)).status, 204);

    assert.deepEqual((await api.detail(restaurant)).fees, []);
    const row = api.db
      .selectFrom('reports')
      .select(['status', 'note', 'otherLabel'])
      .where('id', '=', report.id);
    assert.deepEqual(await row.execute(), [{ status: 'deleted', note: null, otherLabel: null }]);
    assertRefused(await edit(first, report, { note: 'Back' }), 404, 'not_found');
    assert.equal((await file(first)).status, 201);
  });

  it('pages the public reports by newest visit, with none lost or doubled on one day', async () => {
    const ids = [];
    for (const visitDate of [2, 0, 1].map(api.clock.daysAgo)) {
      for (const diner of [first, second]) ids.push((await filed(diner, { visitDate })).id);
    }
    const listed = await api.readAll(null, `/restaurants/${restaurant.id}/reports`, 1);
    assert.deepEqual(
      listed.map((report) => report.visitDate),
      [0, 0, 1, 1, 2, 2].map(api.clock.daysAgo),
    );
    assert.deepEqual(listed.map((report) => report.id).sort(), ids.sort());
  });

  it("lists a diner's own reports with the standing of each", async () => {
    const moderator = await api.signUpModerator();
    const owned = await api.addRestaurant(first);
    await api.makeOwner(first, owned, moderator);
    await api.report(first, owned, { serviceChargePct: 0 });
    const hidden = await filed(first, { visitDate: api.clock.daysAgo(1) });
    await api.ok(moderator, 'POST', `/moderation/reports/${hidden.id}/hide`);
    await remove(first, await filed(first, { visitDate: api.clock.daysAgo(2) }));
    await filed(first, { visitDate: api.clock.daysAgo(180) });
    await filed(first, { visitDate: api.clock.daysAgo(181) });
    await filed(second);

    const own = await api.readAll(first, '/me/reports');
    assert.deepEqual(
      own.map((report) => report.standing),
      ['own_listing', 'hidden', 'counting', 'expired'],
    );
    assert.deepEqual(own[0].restaurant, { id: owned.id, name: owned.name, currency: 'USD' });
  });

  it('answers 404 for a restaurant or a report that does not exist', async () => {
    const unknown = { id: randomUUID() };
    assertRefused(await file(first, {}, unknown), 404, 'not_found');
    assertRefused(
      await api.request(null, 'GET', `/restaurants/${unknown.id}/reports`),
      404,
      'not_found',
    );
    assertRefused(await remove(first, unknown), 404, 'not_found');
  });
});
