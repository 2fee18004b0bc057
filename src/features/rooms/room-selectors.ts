import { getNowPlaying } from '../../connection/now-playing';
import type { PlaybackData } from '../../connection/playback-state';
import { getGroupSpeakers, getLeader, getRoomLabel } from '../../connection/rooms';
import type { Player } from '../../music-assistant/player';
import { t } from '../../text/translate';

export function getListedPlayers(data: PlaybackData): Player[] {
  return Object.values(data.players).filter((player) => !player.isHidden);
}

/** One player for each group or single room. A hidden leader is included for its listed followers. */
function getGroupLeaders(data: PlaybackData): Player[] {
  return [...new Set(getListedPlayers(data).map((player) => getLeader(data, player.id) ?? player))];
}

function isActive(data: PlaybackData, leader: Player): boolean {
  return leader.isAvailable && (getNowPlaying(data, leader.id)?.playbackState ?? 'idle') !== 'idle';
}

/** The leaders that are playing or paused. */
export function getActiveLeaders(data: PlaybackData): Player[] {
  return getGroupLeaders(data).filter((leader) => isActive(data, leader));
}

export function getIdleLeaders(data: PlaybackData): Player[] {
  return getGroupLeaders(data).filter((leader) => !isActive(data, leader));
}

/** Names both rooms of a pair, "Kitchen + Study", and counts the others of a larger group. */
export function getGroupName(data: PlaybackData, leaderId: string): string {
  const speakers = getGroupSpeakers(data, leaderId);
  return speakers.length === 2 && !data.players[leaderId]?.isGroup
    ? speakers.map(({ name }) => name).join(' + ')
    : (getRoomLabel(data, leaderId) ?? '');
}

export function describeRoomStatus(data: PlaybackData, roomId: string): string {
  const player = data.players[roomId];
  if (!player) return t('rooms.missing');
  if (!player.isAvailable) return t('rooms.unavailable');
  const nowPlaying = getNowPlaying(data, roomId);
  if (nowPlaying && nowPlaying.playbackState !== 'idle') {
    return t(`rooms.${nowPlaying.playbackState}`, { title: nowPlaying.title });
  }
  return player.canSetPower && !player.isPowered ? t('rooms.off') : t('rooms.ready');
}
