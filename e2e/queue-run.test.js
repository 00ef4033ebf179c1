import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';

import { PASSWORD, startTestApi } from '../backend/test/support/api.js';
import { seededDraws } from '../backend/test/support/random.js';
import { STRAGGLER_MS } from '../frontend/queue/answers.js';
import { fieldsOf } from '../frontend/queue/entry.js';
import { createSimulatedPhone } from './support/simulatedPhone.js';

const REPORTS = 1000;
const LONGEST_STEP_MS = 20_000;
const TOO_LONG_AGO = 500;

/** The network between the phone and the API, with all that can befall a request. */
function createNetwork({ api, phone, draw, tally }) {
  let stragglers = [];

  async function reach({ user, method, url, data }) {
    const reply = await api.request(user, method.toUpperCase(), url, data);
    tally(reply.body?.error?.code ?? `${method} ${reply.status}`);
    return reply;
  }

  const fates = {
    delivered: async (request) => request.answer(await reach(request)),
    dropped: (request) => request.fail('ERR_NETWORK'),
    replyLost: (request) => reach(request).then(() => request.fail('ERR_NETWORK')),
    arrivesLate(request) {
      const arrivesAt = request.sentAt + draw.below(STRAGGLER_MS - 2 * LONGEST_STEP_MS);
      stragglers.push({ ...request, arrivesAt });
      request.fail('ECONNABORTED');
    },
    throttled: (request) => request.answer({ status: 429, headers: { 'retry-after': '15' } }),
    serverFault: (request) => request.answer({ status: 503 }),
    wifiSignInPage: (request) => request.answer({ status: 200, body: '<h1>Welcome</h1>' }),
  };

  return {
    async carry(fate = draw.chance(0.6) ? 'delivered' : draw.pick(Object.keys(fates))) {
      const request = phone.outgoing.shift();
      if (!request) return;
      tally(fate);
      await fates[fate](request);
      await settle();
    },

    async passTime() {
      phone.advance(draw.below(LONGEST_STEP_MS));
      const isDue = ({ arrivesAt }) => arrivesAt <= phone.now();
      for (const request of stragglers.filter(isDue)) await reach(request);
      stragglers = stragglers.filter((request) => !isDue(request));
      await settle();
    },

    isQuiet: () => stragglers.length === 0 && phone.outgoing.length === 0,
  };
}

/** One diner's changes of mind. `meant` follows only what the queue said it had stored. */
function createDiner({ user, api, restaurants, draw, tally }) {
  const meant = new Map();
  const freedVisits = [];
  const daysUsed = new Map(restaurants.map(({ id }) => [id, 0]));

  function unusedDay({ id }) {
    daysUsed.set(id, daysUsed.get(id) + 1);
    return api.clock.daysAgo(daysUsed.get(id));
  }

  const amounts = () => ({
    serviceChargePct: draw.below(2000) / 100,
    cardSurchargePct: draw.pick([null, 0, 3, 3.5]),
    note: draw.pick([null, `Table ${draw.below(1000)}`]),
  });

  const isTooOld = ({ visitDate }) => visitDate === api.clock.daysAgo(TOO_LONG_AGO);
  const recent = () => draw.pick([...meant.values()].slice(-4));

  function free(report) {
    if (!isTooOld(report)) freedVisits.push(report);
  }

  const attempt = (name, change, onStored) =>
    change.then(
      () => [tally(name), onStored()],
      () => tally('writeFailed'),
    );

  const diner = {
    user,
    meant,

    report(queue) {
      const restaurant = draw.pick(restaurants);
      const visitDate = draw.chance(0.08) ? api.clock.daysAgo(TOO_LONG_AGO) : unusedDay(restaurant);
      const visit = freedVisits.pop() ?? { restaurant, visitDate };
      const report = { ...visit, ...amounts(), id: draw.uuid() };
      return attempt('reported', queue.add(report), () => meant.set(report.id, report));
    },

    edit(queue, before = recent()) {
      if (!before) return;
      const moves = isTooOld(before) || draw.chance(0.3);
      const visitDate = moves ? unusedDay(before.restaurant) : before.visitDate;
      const report = { ...before, ...amounts(), visitDate };
      return attempt('edited', queue.edit(report), () => {
        meant.set(report.id, report);
        if (moves) free(before);
      });
    },

    discard(queue, report = recent()) {
      if (!report) return;
      return attempt('discarded', queue.remove(report), () => {
        meant.delete(report.id);
        free(report);
      });
    },

    /** Only a report that the API must refuse gets attention. Any other has to arrive unaided. */
    async attendToRefusals(queue) {
      for (const report of [...meant.values()].filter(isTooOld)) {
        await draw.pick([diner.edit, diner.discard])(queue, report);
      }
    },
  };
  return diner;
}

test(`after ${REPORTS} reports through a bad network, the server holds what the diners meant`, async (t) => {
  const api = await startTestApi('sqlite', { env: { RATE_LIMITS: 'off' } });
  t.after(api.close);

  const draw = seededDraws(process.env.SEED ?? 'queue');
  const counts = {};
  const tally = (event) => (counts[event] = (counts[event] ?? 0) + 1);
  let troubled = true;

  const restaurants = [];
  const users = [await api.signUp(), await api.signUp(), await api.signUp()];
  while (restaurants.length < 12) restaurants.push(await api.addRestaurant(users[0]));
  const diners = users.map((user) => createDiner({ user, api, restaurants, draw, tally }));
  const phone = createSimulatedPhone({ writeFails: () => troubled && draw.chance(0.02) });
  const network = createNetwork({ api, phone, draw, tally });

  let diner;
  const anyTab = () => draw.pick(phone.tabs());
  const goOnline = () => phone.tabs().forEach((queue) => queue.resume());

  function signIn(next, { online = true } = {}) {
    diner = next;
    phone.signIn(diner.user, draw.pick([1, 1, 2]));
    if (online) goOnline();
  }

  const upsets = {
    switchedAccount: () => signIn(draw.pick(diners)),
    wentOffline: () => phone.tabs().forEach((queue) => queue.pause()),
    cameOnline: goOnline,
    async discardedInFlight() {
      const queue = anyTab();
      await diner.report(queue);
      queue.drain();
      await settle();
      const sending = phone.outgoing[0]?.data?.id;
      await network.carry('arrivesLate');
      await diner.discard(queue, diner.meant.get(sending));
    },
    async killed() {
      phone.dieAfterWrites(draw.below(3));
      await network.carry();
      phone.restart();
      while (phone.outgoing.length > 0) await network.carry();
      signIn(diner, { online: draw.chance(0.7) });
    },
    async signInEnded() {
      if (!draw.chance(0.2)) return;
      await api.ok(diner.user, 'DELETE', '/sessions/current');
      await network.carry();
      const credentials = { email: diner.user.email, password: PASSWORD };
      const { token } = await api.ok(null, 'POST', '/sessions', credentials);
      diner.user = { ...diner.user, token };
      signIn(draw.pick(diners));
    },
  };

  signIn(diners[0]);
  while ((counts.reported ?? 0) < REPORTS) {
    const queue = anyTab();
    await draw.pick([diner.report, diner.report, diner.edit, diner.edit, diner.discard])(queue);
    queue.drain();
    await settle();

    if (draw.chance(0.15)) {
      const upset = draw.pick(Object.keys(upsets));
      tally(upset);
      await upsets[upset]();
      await settle();
    }
    for (let turns = draw.below(6); turns > 0; turns -= 1) await network.carry();
    // A request is given up on within seconds, so none waits here while minutes pass.
    if (phone.outgoing.some(({ sentAt }) => sentAt < phone.now())) await network.carry();
    await network.passTime();
  }

  troubled = false;
  for (const each of diners) {
    signIn(each, { online: false });
    await each.attendToRefusals(anyTab());
    goOnline();
    const until = phone.now() + 2 * STRAGGLER_MS;
    while (phone.now() < until || !network.isQuiet()) {
      await network.passTime();
      while (phone.outgoing.length > 0) await network.carry('delivered');
    }
  }
  t.diagnostic(JSON.stringify(counts));

  const byId = (reports, restaurantIdOf) =>
    new Map(reports.map((each) => [each.id, { at: restaurantIdOf(each), ...fieldsOf(each) }]));
  for (const { user, meant } of diners) {
    assert.deepEqual(
      byId(await api.readAll(user, '/me/reports', 100), (report) => report.restaurantId),
      byId([...meant.values()], (report) => report.restaurant.id),
    );
  }
  assert.deepEqual([...phone.disk.keys()], []);

  const hardCases = [
    ...['dropped', 'replyLost', 'arrivesLate', 'killed', 'switchedAccount', 'writeFailed'],
    ...['post 200', 'patch 200', 'delete 204', 'not_found', 'not_signed_in'],
    ...['invalid_input', 'already_reported', 'report_changed'],
  ];
  assert.deepEqual(
    hardCases.filter((event) => !counts[event]),
    [],
    'cases that the run never met',
  );
});
