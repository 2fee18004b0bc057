import { DEMO_SCENES } from '../../src/features/scenes/demo-scenes';
import type { Scene, SceneRecord } from '../../src/features/scenes/scene';

export const SCENE_PREFERENCE_KEY = 'music_remote.scenes';

/** A scene that plays Paper Sun in the rooms of `volumesById`. */
export function createScene(
  name: string,
  volumesById: Record<string, number> = { kitchen: 30, study: 50 },
): Scene {
  const rooms = Object.entries(volumesById).map(([playerId, volume]) => ({
    playerId,
    name: playerId,
    volume,
  }));
  return { name, media: DEMO_SCENES['slow-sunday'].media, rooms, shuffle: false };
}

export function createRecord(id: string, changes: Partial<SceneRecord> = {}): SceneRecord {
  return {
    version: 1,
    id,
    serverId: 'test-server',
    updatedAt: 1000,
    scene: createScene(id),
    ...changes,
  };
}
