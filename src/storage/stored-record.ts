import * as v from 'valibot';
import type { KeyValueStore } from '../platform/storage';

export interface RecordFormat<Value> {
  version: number;
  schema: v.GenericSchema<unknown, Value>;
}

export interface StoredRecord<Value> {
  /** Returns undefined when the record is missing or unreadable. */
  read: () => Value | undefined;
  /** Throws when the store cannot write; the previous value then remains. */
  write: (value: Value) => void;
  remove: () => void;
}

/** Decodes the stored text of a record in `format`. */
export function createEnvelopeSchema<Value>(format: RecordFormat<Value>) {
  return v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.literal(format.version), value: format.schema }),
  );
}

export function getBackupKey(key: string): string {
  return `unreadable.${key}.${Date.now()}`;
}

/**
 * One JSON value, stored as `{version, value}` under `key`. A record that is malformed or has
 * another version is copied to `unreadable.<key>.<time>` before a write replaces it.
 */
export function openStoredRecord<Value>(
  store: KeyValueStore,
  key: string,
  format: RecordFormat<Value>,
): StoredRecord<Value> {
  const envelopeSchema = createEnvelopeSchema(format);

  return {
    read() {
      const result = v.safeParse(envelopeSchema, store.get(key));
      return result.success ? result.output.value : undefined;
    },

    write(value) {
      const previousText = store.get(key);
      if (previousText !== undefined && !v.safeParse(envelopeSchema, previousText).success) {
        store.set(getBackupKey(key), previousText);
      }
      store.set(key, JSON.stringify({ version: format.version, value }));
    },

    remove: () => store.remove(key),
  };
}
