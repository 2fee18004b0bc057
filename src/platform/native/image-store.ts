import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '../storage';

let storage: MMKV | undefined;

/** A file of its own that opens on first use, so that a launch does not read it. */
const getStorage = () => (storage ??= createMMKV({ id: 'images' }));

export const imageStore: KeyValueStore = {
  get: (key) => getStorage().getString(key),
  set: (key, value) => getStorage().set(key, value),
  remove: (key) => void getStorage().remove(key),
  getKeys: () => getStorage().getAllKeys(),
};

export function clearImageStore() {
  getStorage().clearAll();
}
