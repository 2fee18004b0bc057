import * as v from 'valibot';
import type { Connection } from '../../connection/connection-machine';
import { isJsonObject, readPreferences, writePreferences } from '../../music-assistant/preferences';
import { StoreFullError, type CloudStore } from '../../platform/cloud-store';
import { mergeScenes } from './merge-scenes';
import type { SceneRecord } from './scene';
import type { SceneRepository } from './scene-repository';

const CLOUD_KEY_PREFIX = 'scene.';
const PREFERENCE_KEY = 'music_remote.scenes';
/** The server sends the preferences with every sign-in, to each of the user's clients. */
const MAXIMUM_PREFERENCE_LENGTH = 128_000;

const jsonSchema = v.fallback(v.pipe(v.string(), v.parseJson()), null);

/** One fresh read of a remote store, and the only way to write to it. */
export interface RemoteSnapshot {
  /** By scene id, not yet validated. */
  values: ReadonlyMap<string, unknown>;
  writeRecords: (records: SceneRecord[]) => Promise<void>;
}

/** The preference that holds the scenes is not an object. */
export class UnreadableStoreError extends Error {
  override readonly name = 'UnreadableStoreError';
}

export async function readCloudSnapshot(cloudStore: CloudStore): Promise<RemoteSnapshot> {
  const items = Object.entries(await cloudStore.readItems());
  return {
    values: new Map(
      items
        .filter(([key]) => key.startsWith(CLOUD_KEY_PREFIX))
        .map(([key, text]) => [key.slice(CLOUD_KEY_PREFIX.length), v.parse(jsonSchema, text)]),
    ),
    writeRecords: (records) =>
      cloudStore.writeItems(
        records.map((record) => [CLOUD_KEY_PREFIX + record.id, JSON.stringify(record)]),
      ),
  };
}

export async function readServerSnapshot({
  client,
  token,
}: Pick<Connection, 'client' | 'token'>): Promise<RemoteSnapshot> {
  const preferences = await readPreferences(client, token);
  const values = preferences[PREFERENCE_KEY] ?? {};
  if (!isJsonObject(values)) {
    throw new UnreadableStoreError(`The preference "${PREFERENCE_KEY}" is not an object.`);
  }

  async function writeRecords(records: SceneRecord[]) {
    const newValues = {
      ...values,
      ...Object.fromEntries(records.map((record) => [record.id, record])),
    };
    const maximumLength = Math.max(MAXIMUM_PREFERENCE_LENGTH, JSON.stringify(values).length);
    if (JSON.stringify(newValues).length > maximumLength) {
      throw new StoreFullError(
        `The preference "${PREFERENCE_KEY}" exceeds ${maximumLength} characters.`,
      );
    }
    await writePreferences(client, { ...preferences, [PREFERENCE_KEY]: newValues });
  }

  return { values: new Map(Object.entries(values)), writeRecords };
}

/** Brings both sides up to date. It writes to the remote store only when that is behind. */
export async function exchangeScenes(repository: SceneRepository, snapshot: RemoteSnapshot) {
  const { serverId, store } = repository;
  const { downloads, uploads } = mergeScenes(serverId, store.getState(), snapshot.values);
  repository.saveDownloads(downloads);
  if (uploads.length > 0) await snapshot.writeRecords(uploads);
}
