import AsyncStorage from '@react-native-async-storage/async-storage';

import { KEY_PREFIX } from './envelope';
import { createRecord } from './record';
import { lock } from './sharing';
import { userFolder } from './userKeys';

export { onChangeElsewhere } from './sharing';
export { userFolder };

export const device = { storage: AsyncStorage, lock };

/** `{ name, version, schema, fallback }` gives `{ read, write, update, clear }`. */
export const deviceRecord = (definition) => createRecord(device, definition);

export async function eraseUserData(userId) {
  const keys = await AsyncStorage.getAllKeys();
  const owned = keys.filter((key) => key.startsWith(KEY_PREFIX + userFolder(userId)));
  if (owned.length > 0) await AsyncStorage.multiRemove(owned);
}
