import { sendTransportCommand } from '../music-assistant/player-commands';
import { t } from '../text/translate';
import { getNowPlaying, getPositionSeconds } from './now-playing';
import { getServerTime, updatePlayer, updateQueue, type PlaybackData } from './playback-state';
import { getActiveQueue, getLeader } from './rooms';
import { runCommand } from './run-command';
import type { Session } from './session';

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
  const nowPlaying = getNowPlaying(dataAtPress, playerId);
  const playbackState = isPlaying ? 'playing' : 'paused';
  const position = {
    elapsedSeconds: nowPlaying ? getPositionSeconds(nowPlaying, Date.now()) : 0,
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
