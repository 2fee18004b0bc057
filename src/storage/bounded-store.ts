import * as v from 'valibot';
import type { KeyValueStore } from '../platform/storage';
import { createPrefixedStore } from './prefixed-store';
import { openStoredRecord } from './stored-record';

/** One value may take this share of the store, so that it cannot evict everything else. */
const MAXIMUM_VALUE_SHARE = 0.25;

const indexFormat = { version: 1, schema: v.array(v.tuple([v.string(), v.number()])) };

/** A cache of at most `maximumLength` characters that evicts the least recently used values. */
export function createBoundedStore(storage: KeyValueStore, maximumLength: number) {
  const values = createPrefixedStore(storage, 'value.');
  const indexRecord = openStoredRecord(storage, 'index', indexFormat);
  // Read on the first write, so that a launch does not pay for it.
  const recentlyReadKeys = new Set<string>();

  /** Lengths by key, least recently used first. */
  function readIndex(): Map<string, number> {
    const index = new Map(indexRecord.read());
    if (index.size === 0) values.getKeys().forEach(values.remove);
    for (const key of recentlyReadKeys) {
      const length = index.get(key);
      if (length !== undefined && index.delete(key)) index.set(key, length);
    }
    recentlyReadKeys.clear();
    return index;
  }

  function evictValues(index: Map<string, number>) {
    let totalLength = [...index.values()].reduce((sum, length) => sum + length, 0);
    for (const [key, length] of index) {
      if (totalLength <= maximumLength) return;
      values.remove(key);
      index.delete(key);
      totalLength -= length;
    }
  }

  return {
    get(key: string): string | undefined {
      const value = values.get(key);
      if (value !== undefined) recentlyReadKeys.add(key);
      return value;
    },

    /** An oversized value only removes its predecessor. Throws when `storage` cannot write. */
    setAll(entries: Map<string, string>) {
      const index = readIndex();
      for (const [key, value] of entries) {
        const length = key.length + value.length;
        index.delete(key);
        if (length <= maximumLength * MAXIMUM_VALUE_SHARE) index.set(key, length);
        else values.remove(key);
      }
      evictValues(index);
      // The index goes first: an interruption then leaves no value that it does not count.
      indexRecord.write([...index]);
      for (const [key, value] of entries) if (index.has(key)) values.set(key, value);
    },
  };
}
