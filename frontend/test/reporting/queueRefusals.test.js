import { PATIENCE_MS } from '../../queue/reportQueue';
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
  restaurant,
  tryOnce,
  user,
} from './support/queue';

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

  test('of two edits that swap their days clears once either moves to a free day', async () => {
    const [first, second] = ['2030-06-01', '2030-06-02'].map((visitDate) => ({
      ...api.addReport(restaurant, { serviceChargePct: 3, visitDate }, user),
      restaurant,
    }));
    await queue.edit({ ...first, visitDate: second.visitDate });
    await queue.edit({ ...second, visitDate: first.visitDate });
    await queue.resume();

    expect(entries()).toMatchObject([{ state: 'refused' }, { state: 'refused' }]);

    await queue.edit({ ...first, visitDate: '2030-06-03' });
    await queue.drain();
    expect(onServer()).toMatchObject([{ visitDate: '2030-06-03' }, { visitDate: '2030-06-01' }]);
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

test('a 401 that is not the API’s is tried again', async () => {
  await queued();
  const mend = api.refuse(POST, { status: 401 });
  await queue.resume();
  mend();

  await pass(BACKOFF.firstMs);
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
