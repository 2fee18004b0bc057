import type { KeyValueStore } from '../platform/storage';

export function createMemoryStore(): KeyValueStore {
  const entries = new Map<string, string>();
  return {
    get: (key) => entries.get(key),
    set: (key, value) => void entries.set(key, value),
    remove: (key) => void entries.delete(key),
    getKeys: () => [...entries.keys()],
  };
}
