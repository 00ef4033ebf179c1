import { deleteSecret, readSecret, writeSecret } from './secrets';

const KEY = 'fee-guide.sign-in';
const VERSION = 1;

/** The `{ token, user }` kept on this device, or null. One that can't be read means signed out. */
export async function readSignIn() {
  try {
    const { version, token, user } = JSON.parse(await readSecret(KEY));
    return version === VERSION && token && user ? { token, user } : null;
  } catch {
    return null;
  }
}

export function writeSignIn(signIn) {
  if (!signIn) return deleteSecret(KEY);
  return writeSecret(
    KEY,
    JSON.stringify({ version: VERSION, token: signIn.token, user: signIn.user }),
  );
}
