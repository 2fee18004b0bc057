import * as v from 'valibot';
import { mediaTypeSchema, type MediaReference } from '../music-assistant/media-item';

export const alarmTimeSchema = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

const createIntegerSchema = (minimum: number, maximum: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));

const mediaSchema = v.object({
  uri: v.string(),
  itemId: v.string(),
  provider: v.string(),
  mediaType: mediaTypeSchema,
  name: v.string(),
  image: v.nullable(
    v.object({
      path: v.string(),
      provider: v.string(),
      isRemote: v.boolean(),
      proxyId: v.nullable(v.string()),
    }),
  ),
}) satisfies v.GenericSchema<unknown, MediaReference>;

const alarmRoomSchema = v.object({
  playerId: v.string(),
  entityId: v.pipe(v.string(), v.regex(/^media_player\.\w+$/)),
  /** A group player, which stops when it is told to leave its group. */
  isGroup: v.boolean(),
});

export type AlarmRoom = v.InferOutput<typeof alarmRoomSchema>;

/** Everything from which an alarm's automation is generated. */
export const alarmDefinitionSchema = v.object({
  serverId: v.string(),
  /** `HH:mm` in the hub's time zone. */
  time: alarmTimeSchema,
  /** 0 is Sunday. */
  weekdays: v.pipe(v.array(createIntegerSchema(0, 6)), v.nonEmpty()),
  media: mediaSchema,
  /** The rooms of one set can play in sync. Each set plays on its own. */
  roomSets: v.pipe(v.array(v.pipe(v.array(alarmRoomSchema), v.nonEmpty())), v.nonEmpty()),
  volume: createIntegerSchema(0, 100),
  fadeInSeconds: createIntegerSchema(0, 3600),
});

export type AlarmDefinition = v.InferOutput<typeof alarmDefinitionSchema>;

export interface Alarm extends AlarmDefinition {
  id: string;
  entityId: string;
  isEnabled: boolean;
  /** Someone has edited the automation on the hub, so it may not do what the definition says. */
  isEditedOnHub: boolean;
}
