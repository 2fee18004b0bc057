import { createMemoryServices, createSecureStore } from '../../dev/stand-ins/memory-services';
import type { KeyValueStore } from '../../src/platform/storage';

/**
 * `full`: every later write throws, and a removal still works. `transient`: one write throws.
 * `killed`: no later write or removal reaches storage.
 */
export type StorageFault = 'full' | 'transient' | 'killed';

/** In-memory services whose two stores share one count of writes. */
export function createFaultyPlatform() {
  const services = createMemoryServices();
  let fault: { type: StorageFault; remainingWriteCount: number; hasOccurred: boolean } | null =
    null;

  function applyWrite(write: () => void, isRemoval: boolean) {
    if (!fault || (isRemoval && fault.type !== 'killed')) {
      write();
      return;
    }
    fault.remainingWriteCount -= 1;
    const hasRecovered = fault.type === 'transient' && fault.hasOccurred;
    if (fault.remainingWriteCount >= 0 || hasRecovered) {
      write();
      return;
    }
    fault.hasOccurred = true;
    if (fault.type !== 'killed') throw new Error('No space left on device.');
  }

  const addFaults = (store: KeyValueStore): KeyValueStore => ({
    ...store,
    set: (key, value) => applyWrite(() => store.set(key, value), false),
    remove: (key) => applyWrite(() => store.remove(key), true),
  });

  return {
    ...services,
    keyValueStore: addFaults(services.keyValueStore),
    secureStore: createSecureStore(addFaults(services.secrets)),
    /** The fault occurs after `writeCount` more writes. */
    startFault(type: StorageFault, writeCount = 0) {
      fault = { type, remainingWriteCount: writeCount, hasOccurred: false };
    },
    /** Returns whether any write was affected. */
    endFault(): boolean {
      const hasOccurred = fault.hasOccurred;
      fault = null;
      return hasOccurred;
    },
  };
}
