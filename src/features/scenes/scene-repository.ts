import * as v from 'valibot';
import { createStore } from 'zustand';
import type { KeyValueStore } from '../../platform/storage';
import { createPrefixedStore } from '../../storage/prefixed-store';
import { openStoredRecord } from '../../storage/stored-record';
import {
  localSceneSchema,
  SCENE_FORMAT_VERSION,
  type LocalScene,
  type Scene,
  type SceneRecord,
} from './scene';

/** The scenes of one server on this device. Every write throws when storage cannot write. */
export function createSceneRepository(storage: KeyValueStore, serverId: string) {
  const sceneStorage = createPrefixedStore(storage, `scene.${serverId}.`);
  const openRecord = (id: string) =>
    openStoredRecord(sceneStorage, id, { version: 1, schema: localSceneSchema });

  const store = createStore<ReadonlyMap<string, LocalScene>>(() => {
    const localScenes = sceneStorage.getKeys().flatMap((id) => openRecord(id).read() ?? []);
    return new Map(localScenes.map((localScene) => [localScene.record.id, localScene]));
  });

  function writeScenes(localScenes: LocalScene[]) {
    if (localScenes.length === 0) return;
    const scenesById = new Map(store.getState());
    for (const localScene of localScenes) {
      openRecord(localScene.record.id).write(localScene);
      scenesById.set(localScene.record.id, localScene);
    }
    store.setState(scenesById, true);
  }

  function writeEdit(id: string, scene: Scene | null, syncEnabled: boolean) {
    // An edit must win over the record that it edits, even when this device's clock is behind.
    const updatedAt = Math.max(Date.now(), (store.getState().get(id)?.record.updatedAt ?? 0) + 1);
    const record = { version: SCENE_FORMAT_VERSION, id, serverId, updatedAt, scene };
    writeScenes([v.parse(localSceneSchema, { record, syncEnabled })]);
  }

  return {
    serverId,
    store,
    saveScene: (id: string, scene: Scene, syncEnabled: boolean) =>
      writeEdit(id, scene, syncEnabled),
    deleteScene: (id: string) => writeEdit(id, null, store.getState().get(id)?.syncEnabled ?? true),
    saveDownloads: (records: SceneRecord[]) =>
      writeScenes(records.map((record) => ({ record, syncEnabled: true }))),
  };
}

export type SceneRepository = ReturnType<typeof createSceneRepository>;
