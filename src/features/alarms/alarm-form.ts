import * as v from 'valibot';
import { alarmTimeSchema, type Alarm } from '../../home-assistant/alarm';
import { containsTemplate } from '../../home-assistant/alarm-automation';
import type { MediaReference } from '../../music-assistant/media-item';
import { t } from '../../text/translate';

/** `playerEntityIds` has the players that the hub can see. */
export function createAlarmFormSchema(playerEntityIds: Record<string, string>) {
  return v.object({
    time: alarmTimeSchema,
    weekdays: v.pipe(v.array(v.number()), v.nonEmpty(t('alarms.errors.weekdayRequired'))),
    media: v.pipe(
      v.nonNullable(
        v.custom<MediaReference | null>(() => true),
        t('alarms.errors.mediaRequired'),
      ),
      v.check(({ uri }) => !containsTemplate(uri), t('hub.errors.templateInUri')),
    ),
    playerIds: v.pipe(
      v.array(v.string()),
      v.nonEmpty(t('alarms.errors.roomRequired')),
      v.everyItem((playerId) => playerId in playerEntityIds, t('hub.errors.unexposedRoom')),
    ),
    volume: v.number(),
    fadeInSeconds: v.number(),
    isEnabled: v.boolean(),
  });
}

export type AlarmSettings = v.InferOutput<ReturnType<typeof createAlarmFormSchema>>;
export type AlarmFormValues = Omit<AlarmSettings, 'media'> & { media: MediaReference | null };

const DEFAULT_VALUES: AlarmFormValues = {
  time: '07:00',
  weekdays: [1, 2, 3, 4, 5],
  media: null,
  playerIds: [],
  volume: 25,
  fadeInSeconds: 0,
  isEnabled: true,
};

export function getFormValues(alarm: Alarm | undefined): AlarmFormValues {
  if (!alarm) return DEFAULT_VALUES;
  const { time, weekdays, media, roomSets, volume, fadeInSeconds, isEnabled } = alarm;
  const playerIds = roomSets.flat().map((room) => room.playerId);
  return { time, weekdays, media, playerIds, volume, fadeInSeconds, isEnabled };
}
