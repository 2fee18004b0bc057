import type { SecureStore } from './storage';

const BACKUP_PREFIX = 'previous.';

/**
 * Makes `set` keep the previous secret when it fails or the app is killed. On iOS,
 * react-native-keychain deletes an entry before it adds the new one.
 */
export function createAtomicSecureStore(store: SecureStore): SecureStore {
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** An operation has several steps, which must not interleave with another's. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  async function getSecret(key: string) {
    return (await store.get(key)) ?? store.get(BACKUP_PREFIX + key);
  }

  async function setSecret(key: string, secret: string) {
    const previousSecret = await store.get(key);
    if (previousSecret !== null) await store.set(BACKUP_PREFIX + key, previousSecret);
    await store.set(key, secret);
    // The write has succeeded. A backup that stays is not read, and is removed with its key.
    await store.remove(BACKUP_PREFIX + key).catch(() => undefined);
  }

  async function removeSecret(key: string) {
    await store.remove(BACKUP_PREFIX + key);
    await store.remove(key);
  }

  async function getKeys() {
    const removePrefix = (key: string) =>
      key.startsWith(BACKUP_PREFIX) ? key.slice(BACKUP_PREFIX.length) : key;
    return [...new Set((await store.getKeys()).map(removePrefix))];
  }

  return {
    get: (key) => enqueueOperation(() => getSecret(key)),
    set: (key, secret) => enqueueOperation(() => setSecret(key, secret)),
    remove: (key) => enqueueOperation(() => removeSecret(key)),
    getKeys: () => enqueueOperation(getKeys),
  };
}
