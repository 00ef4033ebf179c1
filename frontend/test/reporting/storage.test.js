import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { readSavedRestaurants, SAVED_LIMITS, saveRestaurants } from '../../api/savedRestaurants';
import { draftsOf, MAX_DRAFTS } from '../../components/report/drafts';
import { formValuesOf } from '../../components/report/formValues';
import { device, deviceRecord, eraseUserData } from '../../storage';
import { createCollection } from '../../storage/collection';

const counter = (version = 1) =>
  deviceRecord({ name: 'counter', version, schema: z.number(), fallback: 0 });

const times = (length, make) => Array.from({ length }, (_, index) => make(index));

describe('a record', () => {
  test('loses none of many changes made at once', async () => {
    await Promise.all(times(20, () => counter().update((count) => count + 1)));
    expect(await counter().read()).toBe(20);
  });

  test('of a newer format is left alone', async () => {
    await counter(2).write(7);
    expect(await counter(1).read()).toBe(0);

    await counter(1).write(1);
    expect(await counter(2).read()).toBe(7);
  });

  test.each(['{"version":1,"da', '{"version":1,"data":"seven"}'])(
    'that holds %s is set aside before it is replaced',
    async (damaged) => {
      await AsyncStorage.setItem('fee-guide/counter.v1', damaged);

      expect(await counter().update((count) => count + 1)).toBe(1);
      expect(await AsyncStorage.getItem('fee-guide/counter.v1.unreadable')).toBe(damaged);
    },
  );

  test('is not replaced when the device fails to read it', async () => {
    await counter().write(7);
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('Busy'));

    await expect(counter().update((count) => count + 1)).rejects.toThrow('Busy');
    expect(await counter().read()).toBe(7);
  });
});

test('a collection counts what it cannot read, and never changes it', async () => {
  const numbers = createCollection(device, { name: 'numbers', version: 1, schema: z.number() });
  const newer = '{"version":2,"data":2}';
  await numbers.update('a', () => 1);
  await AsyncStorage.setItem('fee-guide/numbers/b', newer);

  expect(await numbers.list()).toEqual({ items: [1], unreadable: 1 });
  await expect(numbers.update('b', () => null)).rejects.toThrow('cannot read');
  expect(await AsyncStorage.getItem('fee-guide/numbers/b')).toBe(newer);
});

describe('drafts', () => {
  const values = formValuesOf({ visitDate: '2030-06-15' });
  const save = (userId, subject) => draftsOf(userId).save({ subject, values, refusedId: null });

  test('are bounded, and the oldest goes first', async () => {
    await Promise.all(times(MAX_DRAFTS + 1, (index) => save('one', `r${index}`)));

    expect(await draftsOf('one').find('r0')).toBeUndefined();
    expect(await draftsOf('one').find('r1')).toBeDefined();
  });

  test('are erased with their account, and no other', async () => {
    await Promise.all([save('one', 'r'), save('one-more', 'r')]);
    await eraseUserData('one');

    expect(await AsyncStorage.getAllKeys()).toEqual(['fee-guide/users/one-more/drafts.v1']);
  });
});

describe('saved restaurants', () => {
  const row = (id, more) => ({ id, name: id, currency: 'USD', fees: [], ...more });
  const opened = (id, more) => row(id, { evidence: { votes: {} }, ...more });

  test('are bounded in number, and search rows evict none that was opened', async () => {
    await saveRestaurants(
      times(SAVED_LIMITS.opened + 5, (n) => opened(`opened ${n}`)),
      1,
    );
    await saveRestaurants(
      times(SAVED_LIMITS.searchRows + 5, (n) => row(`row ${n}`)),
      2,
    );

    const saved = await readSavedRestaurants();
    expect(saved).toHaveLength(SAVED_LIMITS.opened + SAVED_LIMITS.searchRows);
    expect(saved.filter(({ evidence }) => evidence)).toHaveLength(SAVED_LIMITS.opened);
  });

  test('are bounded in size', async () => {
    const address = 'x'.repeat(SAVED_LIMITS.characters / 2);
    await saveRestaurants([opened('older', { address })], 1);
    await saveRestaurants([opened('newer', { address })], 2);

    expect(await readSavedRestaurants()).toMatchObject([{ id: 'newer' }]);
  });

  test('keep their evidence only while it explains the same score', async () => {
    await saveRestaurants([opened('a', { scoreUpdatedAt: '1' })], 1);

    const [same] = await saveRestaurants([row('a', { scoreUpdatedAt: '1', distanceKm: 2 })], 2);
    const [changed] = await saveRestaurants([row('a', { scoreUpdatedAt: '2' })], 3);

    expect(same.evidence).toBeDefined();
    expect(same).not.toHaveProperty('distanceKm');
    expect(changed.evidence).toBeUndefined();
  });
});
