import type { Client } from '../music-assistant/client';
import type { Queue, RepeatMode } from '../music-assistant/queue';
import { setAutoplay, setRepeatMode, setShuffle } from '../music-assistant/queue-commands';
import { t } from '../text/translate';
import { updateQueue } from './playback-state';
import { runCommand } from './run-command';
import type { Session } from './session';

type QueueSetting = 'isShuffled' | 'repeatMode' | 'isAutoplayEnabled';

const NEXT_REPEAT_MODES: Record<RepeatMode, RepeatMode> = { off: 'all', all: 'one', one: 'off' };

function changeSetting<Setting extends QueueSetting>(
  session: Session,
  queueId: string,
  [setting, value]: [Setting, Queue[Setting]],
  send: (client: Client, queueId: string, value: Queue[Setting]) => Promise<void>,
): Promise<boolean> {
  const settingName: QueueSetting = setting;
  return runCommand(session, {
    failureTitle: t(`queue.settingFailed.${settingName}`),
    optimisticChange: {
      key: `${setting}:${queueId}`,
      apply: (data) => updateQueue(data, queueId, { [setting]: value }),
      isConfirmed: (data) => data.queues[queueId]?.[setting] === value,
    },
    send: (client) => send(client, queueId, value),
  });
}

export function toggleShuffle(session: Session, queue: Pick<Queue, 'id' | 'isShuffled'>) {
  return changeSetting(session, queue.id, ['isShuffled', !queue.isShuffled], setShuffle);
}

export function cycleRepeatMode(session: Session, queue: Pick<Queue, 'id' | 'repeatMode'>) {
  const repeatMode = NEXT_REPEAT_MODES[queue.repeatMode];
  return changeSetting(session, queue.id, ['repeatMode', repeatMode], setRepeatMode);
}

export function toggleAutoplay(session: Session, queue: Pick<Queue, 'id' | 'isAutoplayEnabled'>) {
  const isEnabled = !queue.isAutoplayEnabled;
  return changeSetting(session, queue.id, ['isAutoplayEnabled', isEnabled], setAutoplay);
}
