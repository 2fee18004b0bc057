import * as v from 'valibot';
import type { PlaybackData } from '../../connection/playback-state';
import { getActiveQueue, getGroupSpeakers, getLeader } from '../../connection/rooms';
import { getGroupVolume, getPlayerVolume } from '../../connection/volume';
import type { MediaReference } from '../../music-assistant/media-item';
import { normalizeText } from '../../text/normalize-text';
import { t } from '../../text/translate';
import { resolveRooms } from './plan-scene';
import { sceneSchema, type LocalScene, type SceneRoom } from './scene';

/** The volume of a room whose own volume is unknown. */
const DEFAULT_VOLUME = 20;

export const sceneFormSchema = v.object({
  ...sceneSchema.entries,
  name: v.pipe(v.string(), v.transform(normalizeText), sceneSchema.entries.name),
  media: v.pipe(
    v.nullable(sceneSchema.entries.media),
    v.guard((media) => media !== null, t('scenes.editor.musicMissing')),
  ),
  syncEnabled: v.boolean(),
});

export interface SceneFormValues {
  name: string;
  media: MediaReference | null;
  rooms: SceneRoom[];
  shuffle: boolean;
  syncEnabled: boolean;
}

const EMPTY_FORM_VALUES: SceneFormValues = {
  name: '',
  media: null,
  rooms: [],
  shuffle: false,
  syncEnabled: true,
};

/** A room at its current volume. */
export function createSceneRoom(data: PlaybackData, playerId: string): SceneRoom {
  const player = data.players[playerId];
  const volume = player?.isGroup ? getGroupVolume(data, playerId) : getPlayerVolume(player);
  return { playerId, name: player?.name ?? '', volume: Math.round(volume ?? DEFAULT_VOLUME) };
}

export function getSceneFormValues(
  data: PlaybackData,
  localScene: LocalScene | undefined,
): SceneFormValues {
  const scene = localScene?.record.scene;
  if (!scene) return EMPTY_FORM_VALUES;
  return { ...scene, rooms: resolveRooms(data, scene.rooms), syncEnabled: localScene.syncEnabled };
}

/** What the room's queue was started from, else the current track's album, else the item itself. */
export function getPlayingMedia(data: PlaybackData, roomId: string | null): MediaReference | null {
  const queue = getActiveQueue(data, roomId);
  const item = queue?.currentItem?.mediaItem;
  return item ? (queue.sources[0] ?? item.album ?? item) : null;
}

export function getPlaybackFormValues(data: PlaybackData, roomId: string): SceneFormValues {
  const leader = getLeader(data, roomId);
  const players = leader?.isGroup ? [leader] : getGroupSpeakers(data, roomId);
  return {
    ...EMPTY_FORM_VALUES,
    media: getPlayingMedia(data, roomId),
    rooms: players.map(({ id }) => createSceneRoom(data, id)),
    shuffle: getActiveQueue(data, roomId)?.isShuffled ?? false,
  };
}
