import { KEY_PREFIX, seal, unseal } from './envelope.js';

/**
 * One value on the device. Each format version has a key of its own, so a newer app's data is
 * never touched, and a damaged value is set aside before it is replaced.
 */
export function createRecord({ storage, lock }, { name, fallback, ...format }) {
  const key = `${KEY_PREFIX}${name}.v${format.version}`;

  async function read() {
    const text = await lock(key, () => storage.getItem(key)).catch(() => null);
    return (unseal(text, format) ?? { data: fallback }).data;
  }

  async function readBeforeReplacing() {
    const text = await storage.getItem(key);
    const stored = unseal(text, format);
    if (stored) return stored.data;
    if (text !== null) await storage.setItem(`${key}.unreadable`, text);
    return fallback;
  }

  const update = (change) =>
    lock(key, async () => {
      const data = change(await readBeforeReplacing());
      await storage.setItem(key, seal(data, format));
      return data;
    });

  const clear = () =>
    lock(key, async () => {
      await readBeforeReplacing();
      await storage.removeItem(key);
    });

  return { read, update, write: (data) => update(() => data), clear };
}
