import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { client } from '../../api/client';
import { createStandIn } from '../../api/standIn';
import { STRAGGLER_MS } from '../../queue/answers';
import { createReportQueue, PATIENCE_MS } from '../../queue/reportQueue';
import { BACKOFF } from '../../queue/sender';
import { device } from '../../storage';

const POST = 'POST /restaurants/:id/reports';
const PATCH = 'PATCH /reports/:id';

let api, user, restaurant, queue;

function openQueue({ id: userId, token }) {
  const clock = { now: Date.now, setTimeout, clearTimeout };
  const request = (config) => client.request({ ...config, token });
  return createReportQueue({ userId, device, request, clock });
}

const newReport = (fields) => ({
  id: randomUUID(),
  restaurant,
  visitDate: '2030-06-15',
  serviceChargePct: 4,
  ...fields,
});

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const entries = () => queue.getSnapshot().entries;
const methods = () => api.requests.map(({ route }) => route.split(' ')[0]);
const onServer = () => api.data.reports.filter(({ status }) => status !== 'deleted');

async function queued(fields) {
  const report = newReport(fields);
  await queue.add(report);
  return report;
}

/** Tries once while `endTrouble`'s trouble lasts, and stays offline afterwards. */
async function tryOnce(endTrouble) {
  await queue.resume();
  queue.pause();
  endTrouble();
}

/** The last request reaches the server only now, long after the phone gave up on it. */
function lateArrival() {
  const { route, id, body: data, token } = api.requests.at(-1);
  const [method, path] = route.split(' ');
  return () =>
    client.request({ method, url: path.replace(':id', id), data, token }).catch(() => {});
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2030-06-15T12:00:00Z') });
  api = createStandIn();
  client.defaults.adapter = api.adapter;
  user = api.addUser();
  restaurant = api.addRestaurant();
  queue = openQueue(user);
});

afterEach(() => {
  queue.pause();
  jest.useRealTimers();
});

describe('before a report has left the device', () => {
  test('edits make one POST of the last version', async () => {
    const report = await queued();
    await queue.edit({ ...report, serviceChargePct: 5 });
    await queue.resume();

    expect(methods()).toEqual(['POST']);
    expect(onServer()).toMatchObject([{ serviceChargePct: 5 }]);
  });

  test('a discard makes no request', async () => {
    await queue.remove(await queued());
    await queue.resume();

    expect(methods()).toEqual([]);
    expect(entries()).toEqual([]);
  });

  test('nothing is sent that could not first be marked as tried', async () => {
    await queued();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Full'));
    await queue.resume();
    expect(methods()).toEqual([]);

    await pass(BACKOFF.firstMs);
    expect(onServer()).toHaveLength(1);
  });
});

describe.each([
  ['is in flight', () => api.hold(POST)],
  ['lost its reply', () => api.fail(POST, { lose: 'reply' })],
  ['never arrived', () => api.fail(POST)],
])('when the POST %s', (_, trouble) => {
  async function changeMeanwhile(change) {
    const report = await queued();
    const endTrouble = trouble();
    queue.resume();
    await pass();
    await change(report);
    endTrouble();
    await pass(STRAGGLER_MS);
    expect(entries()).toEqual([]);
  }

  test('the report is stored once', async () => {
    await changeMeanwhile(() => {});
    expect(api.data.reports).toHaveLength(1);
  });

  test('an edit ends on the server', async () => {
    await changeMeanwhile((report) => queue.edit({ ...report, serviceChargePct: 5 }));
    expect(api.data.reports).toMatchObject([{ serviceChargePct: 5 }]);
  });

  test('a discard leaves the server without it, and never posts it again', async () => {
    await changeMeanwhile(queue.remove);
    expect(onServer()).toEqual([]);
    expect(methods().filter((method) => method === 'POST')).toHaveLength(1);
  });
});

describe('a request that arrives after it was given up on', () => {
  test('does not bring back a discarded report', async () => {
    const report = await queued();
    await tryOnce(api.fail(POST));
    const arrive = lateArrival();
    await queue.remove(report);
    await queue.resume();

    await arrive();
    expect(onServer()).toHaveLength(1);
    await pass(STRAGGLER_MS);

    expect(onServer()).toEqual([]);
    expect(entries()).toEqual([]);
  });

  test('does not undo a later edit', async () => {
    const report = await queued();
    await tryOnce(() => {});
    await queue.edit({ ...report, serviceChargePct: 5 });
    await tryOnce(api.fail(PATCH));
    const arrive = lateArrival();
    await queue.edit({ ...report, serviceChargePct: 18 });
    await queue.resume();

    await arrive();

    expect(onServer()).toMatchObject([{ serviceChargePct: 18 }]);
  });
});

describe('a repeated POST of a report that was meanwhile', () => {
  async function storedUnanswered(changes) {
    const report = await queued();
    await tryOnce(api.fail(POST, { lose: 'reply' }));
    Object.assign(api.data.reports[0], changes);
    return report;
  }

  test.each([{ status: 'deleted' }, { status: 'hidden' }, { serviceChargePct: 20, revision: 2 }])(
    'made %j elsewhere changes nothing',
    async (changes) => {
      await storedUnanswered(changes);
      await queue.resume();

      expect(api.data.reports).toMatchObject([changes]);
      expect(entries()).toEqual([]);
    },
  );

  test.each([
    ['deleted', 'not_found'],
    ['hidden', 'report_hidden'],
  ])('%s keeps an edit behind it for the diner to see', async (status, code) => {
    await queue.edit({ ...(await storedUnanswered({ status })), serviceChargePct: 5 });
    await queue.resume();

    expect(entries()).toMatchObject([
      { state: 'refused', refusal: { code }, fields: { serviceChargePct: 5 } },
    ]);
  });
});

describe('a refusal', () => {
  test('blocks no other report, is not retried, and is mended by an edit', async () => {
    const misdated = await queued({ visitDate: '2020-01-01' });
    await queued();
    await queue.resume();
    await pass(BACKOFF.longestMs);

    expect(methods()).toEqual(['POST', 'POST']);
    expect(entries()).toMatchObject([{ id: misdated.id, state: 'refused' }]);

    await queue.edit({ ...misdated, visitDate: '2030-06-14' });
    expect(await queue.sendAndWait(misdated.id)).toMatchObject({ state: 'sent' });
    expect(onServer()).toHaveLength(2);
  });

  test('of a POST does not stick to an edit made while it was in flight', async () => {
    const misdated = await queued({ visitDate: '2020-01-01' });
    const release = api.hold(POST);
    queue.resume();
    await pass();
    await queue.edit({ ...misdated, visitDate: '2030-06-14' });
    release();
    await pass();

    expect(onServer()).toMatchObject([{ visitDate: '2030-06-14' }]);
  });

  test('of two edits that swap their days leaves both for the diner', async () => {
    const [first, second] = ['2030-06-01', '2030-06-02'].map((visitDate) => ({
      ...api.addReport(restaurant, { serviceChargePct: 3, visitDate }, user),
      restaurant,
    }));
    await queue.edit({ ...first, visitDate: second.visitDate });
    await queue.edit({ ...second, visitDate: first.visitDate });
    await queue.resume();

    expect(entries()).toMatchObject([{ state: 'refused' }, { state: 'refused' }]);
  });

  test('over a day that a queued deletion frees clears by itself', async () => {
    const earlier = api.addReport(restaurant, { serviceChargePct: 20 }, user);
    await queued();
    await pass(1);
    await queue.remove({ ...earlier, restaurant });
    await queue.resume();

    expect(onServer()).toMatchObject([{ serviceChargePct: 4 }]);
    expect(entries()).toEqual([]);
  });
});

describe('backing off', () => {
  test('doubles after each 5xx, up to a limit', async () => {
    await queued();
    api.refuse(POST, { status: 503, code: 'unavailable' });
    await queue.resume();

    for (const seconds of [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]) {
      const tries = api.requests.length;
      await pass(seconds * 1000 - 1);
      expect(api.requests).toHaveLength(tries);
      await pass(1);
      expect(api.requests).toHaveLength(tries + 1);
    }
  });

  test('after a 5xx still gives the next report its turn', async () => {
    const stored = api.addReport(
      restaurant,
      { serviceChargePct: 3, visitDate: '2030-06-01' },
      user,
    );
    await queue.edit({ ...stored, restaurant, serviceChargePct: 5 });
    await queued();
    api.refuse(PATCH, { status: 500, code: 'server_error' });
    await queue.resume();

    expect(entries()).toMatchObject([{ id: stored.id, state: 'waiting' }]);
    expect(onServer()).toHaveLength(2);
  });

  test('after a 429 lasts as long as the server asks, reconnects included', async () => {
    await queued();
    await tryOnce(api.refuse(POST, { status: 429, code: 'rate_limited', retryAfter: 60 }));
    await queue.resume();
    await pass(59_999);
    expect(methods()).toEqual(['POST']);

    await pass(1);
    expect(onServer()).toHaveLength(1);
  });
});

test('a form stops waiting for a slow server, and the report still arrives', async () => {
  await queue.resume();
  const { id } = await queued();
  const release = api.hold(POST);
  const outcome = queue.sendAndWait(id);
  await pass(PATIENCE_MS);
  expect(await outcome).toEqual({ state: 'waiting' });

  release();
  await pass();
  expect(onServer()).toHaveLength(1);
});

test('a 401 holds a report until its author signs in again', async () => {
  const { id } = await queued();
  api.data.sessions.delete(user.token);
  queue.resume();
  expect(await queue.sendAndWait(id)).toEqual({ state: 'held' });

  await openQueue(api.addUser()).resume();
  expect(methods()).toEqual(['POST']);

  api.data.sessions.set('new token', user);
  await openQueue({ ...user, token: 'new token' }).resume();
  expect(onServer()).toMatchObject([{ id, userId: user.id }]);
});

test('two queues on one storage send a report once', async () => {
  await queued();
  await Promise.all([queue.resume(), openQueue(user).resume()]);

  expect(methods()).toEqual(['POST']);
});
