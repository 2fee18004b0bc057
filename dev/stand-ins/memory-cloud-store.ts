import { StoreFullError, type CloudStore } from '../../src/platform/cloud-store';

/** An iCloud key-value store in memory. Tests change `items` and `limits` directly. */
export function createMemoryCloudStore() {
  const items = new Map<string, string>();
  const limits = { keyCount: 1024 };
  const listeners = new Set<() => void>();

  const store: CloudStore = {
    readItems: () => Promise.resolve(Object.fromEntries(items)),
    writeItems(newItems) {
      if (new Map([...items, ...newItems]).size > limits.keyCount) {
        return Promise.reject(new StoreFullError(`The limit is ${limits.keyCount} keys.`));
      }
      for (const [key, value] of newItems) items.set(key, value);
      return Promise.resolve();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  return {
    ...store,
    items,
    limits,
    /** Delivers a value that another device wrote. */
    receiveItem(key: string, value: string) {
      items.set(key, value);
      for (const listener of listeners) listener();
    },
  };
}
