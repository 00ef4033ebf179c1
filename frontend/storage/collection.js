import { KEY_PREFIX, seal, unseal } from './envelope.js';

/**
 * Versioned values under a key each, so that damage to one costs no other and two browser tabs
 * never rewrite each other's. A value that cannot be read is counted and left as it is.
 */
export function createCollection({ storage, lock }, { name, ...format }) {
  const prefix = `${KEY_PREFIX}${name}/`;

  const list = () =>
    lock(prefix, async () => {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
      const values = pairs.filter(([, text]) => text).map(([, text]) => unseal(text, format));
      const items = values.filter(Boolean).map(({ data }) => data);
      return { items, unreadable: values.length - items.length };
    });

  /** `change` takes the value, or null for none, and returns the next one, or null to remove it. */
  const update = (id, change) =>
    lock(prefix, async () => {
      const key = prefix + id;
      const text = await storage.getItem(key);
      const stored = text === null ? { data: null } : unseal(text, format);
      if (!stored) throw new Error(`${key} is in a format that this version cannot read`);

      const data = change(stored.data);
      if (data === stored.data) return data;
      await (data === null ? storage.removeItem(key) : storage.setItem(key, seal(data, format)));
      return data;
    });

  return { list, update };
}
