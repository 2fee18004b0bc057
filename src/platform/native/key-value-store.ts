import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../storage';

export function createKeyValueStore(): KeyValueStore {
  // MMKV discards the whole file after a checksum error unless it is told to recover.
  const storage = createMMKV({ id: 'app', recoveryStrategy: 'recover-on-error' });
  return {
    get: (key) => storage.getString(key),
    set: (key, value) => storage.set(key, value),
    remove: (key) => void storage.remove(key),
    getKeys: () => storage.getAllKeys(),
  };
}
