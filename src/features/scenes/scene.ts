import * as v from 'valibot';
import type { ImageReference } from '../../music-assistant/images';
import { mediaTypeSchema, type MediaReference } from '../../music-assistant/media-item';
import { t } from '../../text/translate';

const MAXIMUM_NAME_LENGTH = 40;
export const SCENE_FORMAT_VERSION = 1;

const sceneNameSchema = v.pipe(
  v.string(),
  v.normalize(),
  v.transform((name) => name.replace(/\s+/g, ' ').trim()),
  v.nonEmpty(t('scenes.editor.nameMissing')),
  // Counts code points, so that an emoji is not two characters.
  v.check(
    (name) => Array.from(name).length <= MAXIMUM_NAME_LENGTH,
    t('scenes.editor.nameTooLong', { maximum: MAXIMUM_NAME_LENGTH }),
  ),
);

/** A music service can put an access token in an image's URL, and a scene may leave this phone. */
function removeImageSecrets(image: ImageReference | null): ImageReference | null {
  if (image?.proxyId) return { ...image, path: '', isRemote: false };
  return image && !/^data:|[?@]/.test(image.path) ? image : null;
}

const imageSchema = v.object({
  path: v.string(),
  provider: v.string(),
  isRemote: v.boolean(),
  proxyId: v.nullable(v.string()),
});

const sceneMediaSchema = v.object({
  uri: v.pipe(v.string(), v.nonEmpty()),
  itemId: v.string(),
  provider: v.string(),
  mediaType: mediaTypeSchema,
  name: v.string(),
  image: v.pipe(v.nullable(imageSchema), v.transform(removeImageSecrets)),
}) as v.GenericSchema<MediaReference>;

const sceneRoomSchema = v.object({
  playerId: v.string(),
  /** The name when the scene was saved, for a player that the server no longer has. */
  name: v.string(),
  volume: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100)),
});

export const sceneSchema = v.object({
  name: sceneNameSchema,
  media: sceneMediaSchema,
  rooms: v.pipe(v.array(sceneRoomSchema), v.nonEmpty(t('scenes.editor.roomsMissing'))),
  shuffle: v.boolean(),
});

/** The synchronized format. docs/scenes.md documents it for other clients. */
export const sceneRecordSchema = v.object({
  version: v.literal(SCENE_FORMAT_VERSION),
  // With its prefix, the id must fit in iCloud's 64-byte keys.
  id: v.pipe(v.string(), v.regex(/^[A-Za-z0-9-]{1,58}$/)),
  serverId: v.string(),
  /** Epoch milliseconds. */
  updatedAt: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  /** Null marks a deletion. */
  scene: v.nullable(sceneSchema),
});

export const localSceneSchema = v.object({ record: sceneRecordSchema, syncEnabled: v.boolean() });

export type SceneRoom = v.InferOutput<typeof sceneRoomSchema>;
export type Scene = v.InferOutput<typeof sceneSchema>;
export type SceneRecord = v.InferOutput<typeof sceneRecordSchema>;
export type LocalScene = v.InferOutput<typeof localSceneSchema>;
