import AsyncStorage from '@react-native-async-storage/async-storage';
import { client } from '../../api/client';
import { STRAGGLER_MS } from '../../queue/answers';
import { BACKOFF } from '../../queue/sender';
import {
  api,
  entries,
  methods,
  onServer,
  openQueue,
  pass,
  PATCH,
  POST,
  queue,
  queued,
  tryOnce,
  user,
} from './support/queue';

/** The last request reaches the server only now, long after the phone gave up on it. */
function lateArrival() {
  const { route, id, body: data, token } = api.requests.at(-1);
  const [method, path] = route.split(' ');
  return () =>
    client.request({ method, url: path.replace(':id', id), data, token }).catch(() => {});
}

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

test('two queues on one storage send a report once', async () => {
  await queued();
  await Promise.all([queue.resume(), openQueue(user).resume()]);

  expect(methods()).toEqual(['POST']);
});
