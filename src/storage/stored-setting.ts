import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStore } from '../platform/storage';
import { openStoredRecord, type RecordFormat } from './stored-record';

/** Read it in a component with Zustand's `useStore(setting)`. */
export interface StoredSetting<Value> extends Omit<StoreApi<Value>, 'setState'> {
  /** Returns false when storage cannot write. The value then holds until the app exits. */
  setValue: (value: Value) => boolean;
  /** Replaces the current value with the stored one, or with the default. */
  reloadValue: () => void;
}

/** An observable stored value. Pass `session.storage` as `storage` for one that is per account. */
export function createStoredSetting<Value>(
  storage: KeyValueStore,
  key: string,
  format: RecordFormat<Value> & { defaultValue: NoInfer<Value> },
): StoredSetting<Value> {
  const record = openStoredRecord(storage, key, format);
  function readValue(): Value {
    const storedValue = record.read();
    return storedValue === undefined ? format.defaultValue : storedValue;
  }
  const { setState, ...store } = createStore(readValue);

  return {
    ...store,
    reloadValue: () => setState(readValue(), true),
    setValue(value) {
      setState(value, true);
      try {
        record.write(value);
        return true;
      } catch {
        return false;
      }
    },
  };
}
