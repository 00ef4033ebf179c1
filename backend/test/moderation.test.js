import assert from 'node:assert/strict';
import { before, beforeEach, it } from 'node:test';
import { assertRefused, PHILADELPHIA, suiteApi } from './support/api.js';
import { describeOnEachEngine } from './support/engines.js';

describeOnEachEngine('flags and moderation', (engine) => {
  const api = suiteApi(engine);
  let moderator, author, other, restaurant, report;

  const file = async (user, fields) =>
    (await api.report(user, restaurant, { serviceChargePct: 5, ...fields })).report;
  const flag = (user, reason = 'wrong_amount', { id } = report) =>
    api.request(user, 'POST', `/reports/${id}/flags`, { reason });
  const rule = (verb, { id } = report) =>
    api.request(moderator, 'POST', `/moderation/reports/${id}/${verb}`);
  const queue = async () =>
    (await api.readAll(moderator, '/moderation/reports')).filter(
      (entry) => entry.restaurantId === restaurant.id,
    );
  const queuedReasons = async () =>
    Object.fromEntries(
      (await queue()).map(({ id, reasons }) => [id, reasons.map((r) => r.reason)]),
    );
  const score = async () => (await api.detail(restaurant)).score;
  const publicIds = async () =>
    (await api.readAll(null, `/restaurants/${restaurant.id}/reports`)).map(({ id }) => id);

  before(async () => (moderator = await api.signUpModerator()));
  beforeEach(async () => {
    [author, other] = await api.signUpMany(2);
    restaurant = await api.addRestaurant(author);
    report = await file(author);
    await file(other);
  });

  it('follows flag, hide and restore with the score, the public list and the queue', async () => {
    api.clock.advance({ days: 3 });
    assert.equal((await flag(other)).status, 201);
    await flag(await api.signUp(), 'abusive');
    await flag(moderator);
    assert.equal(await score(), 75);
    const [{ reasons, authorAccountDays }] = await queue();
    assert.deepEqual(reasons, [
      { reason: 'wrong_amount', count: 2 },
      { reason: 'abusive', count: 1 },
    ]);
    assert.equal(authorAccountDays, 3);

    assert.equal((await rule('hide')).body.status, 'hidden');
    assert.equal(await score(), null);
    assert.ok(!(await publicIds()).includes(report.id));
    assert.equal((await queue())[0].status, 'hidden');

    assert.equal((await rule('restore')).body.status, 'active');
    assert.equal(await score(), 75);
    assert.ok((await publicIds()).includes(report.id));
    assert.deepEqual(await queue(), []);
  });

  it("takes one flag a user, on another's visible report", async () => {
    assertRefused(await flag(author), 403, 'own_report');
    await flag(other);
    assertRefused(await flag(other, 'abusive'), 409, 'already_flagged');
    await rule('restore');
    assertRefused(await flag(other), 409, 'already_flagged');
    await rule('hide');
    assertRefused(await flag(moderator), 404, 'not_found');
  });

  it('queues flagged reports before hidden ones', async () => {
    await rule('hide');
    api.clock.advance({ days: 1 });
    const later = await file(other);
    await flag(author, 'other', later);
    assert.deepEqual(
      (await queue()).map(({ id }) => id),
      [later.id, report.id],
    );
  });

  it('lets the author delete a hidden report, but not edit it or take its day again', async () => {
    await rule('hide');
    assertRefused(
      await api.request(author, 'PATCH', `/reports/${report.id}`, { note: 'Changed' }),
      409,
      'report_hidden',
    );
    await api.ok(author, 'DELETE', `/reports/${report.id}`);
    const again = await api.request(author, 'POST', `/restaurants/${restaurant.id}/reports`, {
      visitDate: report.visitDate,
      serviceChargePct: 5,
    });
    assertRefused(again, 409, 'report_hidden', { visitDate: 'already_reported' });
  });

  it('flags the next report of a diner who had one hidden there, even if since deleted', async () => {
    await rule('hide');
    await api.ok(author, 'DELETE', `/reports/${report.id}`);
    const next = await file(author, { visitDate: api.clock.daysAgo(1) });
    assert.deepEqual(await queuedReasons(), { [next.id]: ['hidden_before'] });

    restaurant = await api.addRestaurant(author);
    await file(author);
    assert.deepEqual(await queue(), []);
  });

  it('never undeletes', async () => {
    await flag(other);
    await api.ok(author, 'DELETE', `/reports/${report.id}`);
    assert.deepEqual(await queue(), []);
    assertRefused(await rule('hide'), 404, 'not_found');
    assert.equal((await rule('restore')).body.status, 'deleted');
    assert.equal(await score(), null);
  });

  it('lets no moderator rule on their own report', async () => {
    const own = await file(moderator);
    await flag(other, 'other', own);
    assert.equal((await queue())[0].own, true);
    for (const verb of ['hide', 'restore']) assertRefused(await rule(verb, own), 403, 'own_report');
  });

  it('flags the reports behind a changed fee when their accounts come of age, and a restored one never again', async () => {
    for (const diner of await api.signUpMany(3)) await file(diner);
    const newcomers = await api.signUpMany(4);
    api.clock.advance({ days: 6 });
    const changed = await Promise.all(
      newcomers.map((diner) => file(diner, { serviceChargePct: 20 })),
    );
    assert.deepEqual([await score(), await queue()], [75, []]);

    api.clock.advance({ days: 1 });
    const flagged = (reports) => Object.fromEntries(reports.map(({ id }) => [id, ['changed_fee']]));
    assert.equal(await score(), 0);
    assert.deepEqual(await queuedReasons(), flagged(changed));

    await rule('restore', changed[0]);
    await file(other, { serviceChargePct: null, corkageAmount: 10 });
    assert.deepEqual(await queuedReasons(), flagged(changed.slice(1)));
  });

  it('corrects a listing, takes it out of search and puts it back', async () => {
    const correct = (changes) =>
      api.ok(moderator, 'PATCH', `/moderation/restaurants/${restaurant.id}`, changes);
    const isFound = async ({ lat, lng }, q) =>
      (await api.readAll(null, `/restaurants?lat=${lat}&lng=${lng}&q=${q}`, 100)).some(
        ({ id }) => id === restaurant.id,
      );
    const unlistedIds = async () =>
      (await api.readAll(moderator, '/moderation/restaurants')).map(({ id }) => id);
    const toronto = { lat: 43.65, lng: -79.38 };

    const before = await api.detail(restaurant);
    const changes = { name: 'Maple Table', address: '2 Test Ave', currency: 'CAD', ...toronto };
    assert.deepEqual(await correct(changes), { ...before, ...changes });
    assert.deepEqual(
      [await isFound(toronto, 'maple'), await isFound(PHILADELPHIA, 'thai')],
      [true, false],
    );

    await correct({ listed: false });
    assert.equal((await correct({ cuisine: 'Canadian' })).listed, false);
    assert.deepEqual(
      [await isFound(toronto, 'maple'), await unlistedIds()],
      [false, [restaurant.id]],
    );
    await correct({ listed: true });
    assert.deepEqual([await isFound(toronto, 'canadian'), await unlistedIds()], [true, []]);
  });
});
