import * as v from 'valibot';
import type { SecureStore } from '../platform/storage';
import { createEnvelopeSchema, getBackupKey, type RecordFormat } from './stored-record';

/** `openStoredRecord` for the secure store. Both functions reject when that store fails. */
export function openSecretRecord<Value>(
  store: SecureStore,
  key: string,
  format: RecordFormat<Value>,
) {
  const envelopeSchema = createEnvelopeSchema(format);

  return {
    async read(): Promise<Value | undefined> {
      const result = v.safeParse(envelopeSchema, await store.get(key));
      return result.success ? result.output.value : undefined;
    },

    async write(value: Value) {
      const previousText = await store.get(key);
      if (previousText !== null && !v.safeParse(envelopeSchema, previousText).success) {
        await store.set(getBackupKey(key), previousText);
      }
      await store.set(key, JSON.stringify({ version: format.version, value }));
    },
  };
}
