/** Synchronous storage for everything that is not a secret. `set` throws when it cannot write. */
export interface KeyValueStore {
  get: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  getKeys: () => string[];
}

/**
 * The Keychain or Keystore. `get` resolves to null only for a missing key; a read error rejects.
 * A failed or interrupted `set` leaves the previous secret.
 */
export interface SecureStore {
  get: (key: string) => Promise<string | null>;
  set: (key: string, secret: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
  getKeys: () => Promise<string[]>;
}
