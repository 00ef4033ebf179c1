export const KEY_PREFIX = 'fee-guide/';

export const seal = (data, { version }) => JSON.stringify({ version, data });

/** Gives `{ data }`, or null for text that is damaged or written in another format version. */
export function unseal(text, { version, schema }) {
  try {
    const envelope = JSON.parse(text);
    return envelope.version === version ? { data: schema.parse(envelope.data) } : null;
  } catch {
    return null;
  }
}
