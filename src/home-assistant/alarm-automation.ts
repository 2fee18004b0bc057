import * as v from 'valibot';
import { alarmDefinitionSchema, type AlarmDefinition, type AlarmRoom } from './alarm';
import { HubError } from './errors';

const WEEKDAY_NAMES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const AVAILABLE_STATES = ['off', 'idle', 'paused', 'playing'];
const FADE_STEP_COUNT = 10;
/** The hub evaluates every string in an action that contains one of these as a template. */
const TEMPLATE_PATTERN = /\{[{%#]/;

const DESCRIPTION = 'Created by Music Remote. Edit this alarm in the app.';
const MARKER_PREFIX = '\n\nmusic-server-remote/1 ';

export function containsTemplate(text: string): boolean {
  return TEMPLATE_PATTERN.test(text);
}

/** A room that is offline or lacks the feature must not keep the others silent. */
function createAction(action: string, room: AlarmRoom, data: object = {}) {
  return { action, target: { entity_id: room.entityId }, data, continue_on_error: true };
}

function createVolumeAction(room: AlarmRoom, volume: number) {
  // The integration truncates `volume_level * 100`, which turns 0.29 into 28.
  const volumeLevel = Math.min(1, (volume * 10 + 1) / 1000);
  return createAction('media_player.volume_set', room, { volume_level: volumeLevel });
}

function createAvailabilityCondition(room: AlarmRoom) {
  return { condition: 'state', entity_id: room.entityId, state: AVAILABLE_STATES };
}

/** The volume at the start, then after each step of the fade. */
function getVolumeSteps({ volume, fadeInSeconds }: AlarmDefinition): number[] {
  if (fadeInSeconds === 0) return [volume];
  return Array.from({ length: FADE_STEP_COUNT + 1 }, (_, index) =>
    Math.ceil((volume * (index + 1)) / (FADE_STEP_COUNT + 1)),
  );
}

function createStartSequence(alarm: AlarmDefinition, leader: AlarmRoom, members: AlarmRoom[]) {
  const [startVolume = alarm.volume] = getVolumeSteps(alarm);
  return [
    ...(leader.isGroup ? [] : [createAction('media_player.unjoin', leader)]),
    ...members.map((member) => ({
      if: [createAvailabilityCondition(member)],
      then: [createAction('media_player.join', leader, { group_members: [member.entityId] })],
    })),
    ...[leader, ...members].flatMap((room) => [
      createVolumeAction(room, startVolume),
      createAction('media_player.volume_mute', room, { is_volume_muted: false }),
    ]),
    createAction('music_assistant.play_media', leader, {
      media_id: alarm.media.uri,
      enqueue: 'replace',
    }),
  ];
}

/** The hub silently skips an unavailable target, so the first available room is chosen to lead. */
function createLeaderChoice(alarm: AlarmDefinition, rooms: AlarmRoom[]) {
  return {
    choose: rooms.map((leader, index) => ({
      conditions: [createAvailabilityCondition(leader)],
      sequence: createStartSequence(alarm, leader, rooms.slice(index + 1)),
    })),
  };
}

function createFadeSequence(alarm: AlarmDefinition) {
  return getVolumeSteps(alarm)
    .slice(1)
    .flatMap((volume) => [
      { delay: { seconds: alarm.fadeInSeconds / FADE_STEP_COUNT } },
      ...alarm.roomSets.flat().map((room) => createVolumeAction(room, volume)),
    ]);
}

function createBehavior(alarm: AlarmDefinition) {
  const weekday = alarm.weekdays.map((index) => WEEKDAY_NAMES[index]);
  return {
    triggers: [{ trigger: 'time', at: `${alarm.time}:00`, weekday }],
    conditions: [],
    actions: [
      ...alarm.roomSets.map((rooms) => createLeaderChoice(alarm, rooms)),
      ...createFadeSequence(alarm),
    ],
  };
}

/** Names appear only in `description`, which the hub never evaluates. */
export function encodeAutomation(definition: AlarmDefinition) {
  const alarm = v.parse(alarmDefinitionSchema, definition);
  if (containsTemplate(alarm.media.uri)) throw new HubError('templateInUri');
  return {
    alias: `Music alarm ${alarm.time}`,
    description: DESCRIPTION + MARKER_PREFIX + JSON.stringify(alarm),
    ...createBehavior(alarm),
    // With `single`, a test that is still fading in would suppress the real alarm.
    mode: 'restart',
  };
}

const automationSchema = v.object({
  description: v.pipe(
    v.string(),
    v.transform((description) => description.split(MARKER_PREFIX)[1]?.split('\n')[0]),
    v.string(),
    v.parseJson(),
    alarmDefinitionSchema,
  ),
  triggers: v.optional(v.unknown()),
  conditions: v.optional(v.unknown()),
  actions: v.optional(v.unknown()),
});

/** Returns null for an automation without the app's marker. */
export function decodeAutomation(config: unknown) {
  const result = v.safeParse(automationSchema, config);
  if (!result.success) return null;
  const { description: definition, ...behavior } = result.output;
  const isEditedOnHub = JSON.stringify(behavior) !== JSON.stringify(createBehavior(definition));
  return { ...definition, isEditedOnHub };
}
