import type { KeyValueStore } from '../platform/storage';

/** A view of the keys of `store` that start with `prefix`. */
export function createPrefixedStore(store: KeyValueStore, prefix: string): KeyValueStore {
  return {
    get: (key) => store.get(prefix + key),
    set: (key, value) => store.set(prefix + key, value),
    remove: (key) => store.remove(prefix + key),
    getKeys: () =>
      store
        .getKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
