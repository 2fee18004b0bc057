/** A write would exceed the store's size or key count. Nothing was written. */
export class StoreFullError extends Error {
  override readonly name = 'StoreFullError';
}

/** iCloud's key-value store. While the user is signed out, it works on the device's copy alone. */
export interface CloudStore {
  readItems: () => Promise<Record<string, string>>;
  /** Rejects with `StoreFullError` when the items do not fit. */
  writeItems: (items: [key: string, value: string][]) => Promise<void>;
  /** Calls `listener` after a change from outside this device. Returns a function that removes it. */
  subscribe: (listener: () => void) => () => void;
}
