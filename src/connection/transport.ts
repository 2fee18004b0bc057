import { sendTransportCommand } from '../music-assistant/player-commands';
import { sendSeek } from '../music-assistant/queue-commands';
import { playQueueItem } from '../music-assistant/queue-item-commands';
import { t } from '../text/translate';
import { getNowPlaying, getPositionSeconds } from './now-playing';
import { getServerTime, updatePlayer, updateQueue, type PlaybackData } from './playback-state';
import { getActiveQueue, getLeader } from './rooms';
import { runCommand } from './run-command';
import type { Session } from './session';

/** Later than this, Previous restarts the item. Servers use 5 s, or never restart. */
const RESTART_THRESHOLD_SECONDS = 3;
/** A reported position this close to the requested one confirms a seek. */
const SEEK_TOLERANCE_SECONDS = 3;

function getRoomPosition(data: PlaybackData, playerId: string): number {
  const nowPlaying = getNowPlaying(data, playerId);
  return nowPlaying ? getPositionSeconds(nowPlaying, Date.now()) : 0;
}

function isRoomPlaying(data: PlaybackData, playerId: string): boolean {
  return getNowPlaying(data, playerId)?.playbackState === 'playing';
}

/** Plays or pauses the room. The command is absolute, so a repeated press cannot invert it. */
export function setPlaying(
  session: Session,
  playerId: string,
  isPlaying: boolean,
): Promise<boolean> {
  const dataAtPress = session.playback.getState();
  const leaderId = getLeader(dataAtPress, playerId)?.id ?? playerId;
  const queueId = getActiveQueue(dataAtPress, playerId)?.id;
  const playbackState = isPlaying ? 'playing' : 'paused';
  const position = {
    elapsedSeconds: getRoomPosition(dataAtPress, playerId),
    elapsedMeasuredAt: getServerTime(dataAtPress),
  };

  return runCommand(session, {
    failureTitle: isPlaying ? t('nowPlaying.playFailed') : t('nowPlaying.pauseFailed'),
    optimisticChange: {
      key: `playbackState:${leaderId}`,
      apply: (data) =>
        queueId === undefined
          ? updatePlayer(data, leaderId, { playbackState })
          : updateQueue(data, queueId, { playbackState, ...position }),
      isConfirmed: (data) => isRoomPlaying(data, playerId) === isPlaying,
    },
    send: (client) => sendTransportCommand(client, playerId, isPlaying ? 'play' : 'pause'),
  });
}

export function skipToNext(session: Session, playerId: string): Promise<boolean> {
  return runCommand(session, {
    failureTitle: t('nowPlaying.skipFailed'),
    send: (client) => sendTransportCommand(client, playerId, 'next'),
  });
}

/** Seeks to a whole second within the current item. */
export function seekTo(
  session: Session,
  playerId: string,
  positionSeconds: number,
): Promise<boolean> {
  const dataAtPress = session.playback.getState();
  const leaderId = getLeader(dataAtPress, playerId)?.id ?? playerId;
  const queue = getActiveQueue(dataAtPress, playerId);
  const durationSeconds = getNowPlaying(dataAtPress, playerId)?.durationSeconds ?? 0;
  const elapsedSeconds = Math.floor(Math.max(0, Math.min(positionSeconds, durationSeconds - 1)));
  const position = { elapsedSeconds, elapsedMeasuredAt: getServerTime(dataAtPress) };

  function applyPosition(data: PlaybackData): PlaybackData {
    if (queue) {
      const isSameItem = data.queues[queue.id]?.currentItem?.id === queue.currentItem?.id;
      return isSameItem ? updateQueue(data, queue.id, position) : data;
    }
    const media = data.players[leaderId]?.currentMedia;
    return media ? updatePlayer(data, leaderId, { currentMedia: { ...media, ...position } }) : data;
  }

  return runCommand(session, {
    failureTitle: t('nowPlaying.seekFailed'),
    optimisticChange: {
      key: `position:${leaderId}`,
      apply: applyPosition,
      isConfirmed: (data) =>
        Math.abs(getRoomPosition(data, playerId) - elapsedSeconds) < SEEK_TOLERANCE_SECONDS,
    },
    send: (client) => sendSeek(client, playerId, elapsedSeconds),
  });
}

export function seekBy(
  session: Session,
  playerId: string,
  offsetSeconds: number,
): Promise<boolean> {
  const position = getRoomPosition(session.playback.getState(), playerId);
  return seekTo(session, playerId, position + offsetSeconds);
}

/** Restarts the item after 3 s, and otherwise plays the prior one. An external source decides itself. */
export function skipToPrevious(session: Session, playerId: string): Promise<boolean> {
  const data = session.playback.getState();
  const queue = getActiveQueue(data, playerId);
  const currentIndex = queue?.currentIndex ?? 0;
  const isPastThreshold = getRoomPosition(data, playerId) > RESTART_THRESHOLD_SECONDS;
  if (queue && getNowPlaying(data, playerId)?.canSeek && (isPastThreshold || currentIndex === 0)) {
    return seekTo(session, playerId, 0);
  }
  return runCommand(session, {
    failureTitle: t('nowPlaying.skipFailed'),
    send: (client) =>
      queue
        ? playQueueItem(client, queue.id, Math.max(0, currentIndex - 1))
        : sendTransportCommand(client, playerId, 'previous'),
  });
}
