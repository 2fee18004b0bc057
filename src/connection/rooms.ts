import type { Player } from '../music-assistant/player';
import type { Queue } from '../music-assistant/queue';
import { compareNames } from '../text/compare-names';
import { t } from '../text/translate';
import type { PlaybackData } from './playback-state';

/** Follows `leaderId` to the player that owns the music. An ungrouped player is its own leader. */
export function getLeader(data: PlaybackData, playerId: string | null): Player | undefined {
  const visitedIds = new Set<string>();
  let player = playerId === null ? undefined : data.players[playerId];
  while (player?.leaderId && !visitedIds.has(player.id)) {
    visitedIds.add(player.id);
    const leader = data.players[player.leaderId];
    if (!leader) break;
    player = leader;
  }
  return player;
}

/** Returns undefined when an external source, such as Spotify Connect, has the player. */
export function getActiveQueue(data: PlaybackData, playerId: string | null): Queue | undefined {
  const leader = getLeader(data, playerId);
  return leader && data.queues[leader.activeSourceId ?? leader.id];
}

/** The queue that new music for `playerId` must be sent to, so that its group stays together. */
export function getTargetQueueId(data: PlaybackData, playerId: string): string {
  const leader = getLeader(data, playerId);
  return leader?.leaderId ?? leader?.id ?? playerId;
}

/** Names the room and counts the others in its group: "Kitchen + 1". */
export function getRoomLabel(data: PlaybackData, playerId: string | null): string | null {
  const leader = getLeader(data, playerId);
  const player = playerId === null ? undefined : data.players[playerId];
  if (!leader || !player) return null;
  if (leader.isGroup) return leader.name;
  const otherCount = leader.memberIds.filter((id) => id !== player.id).length;
  return otherCount === 0
    ? player.name
    : t('common.roomWithOthers', { name: player.name, otherCount });
}

/** The players that a picker offers, by name. */
export function getVisiblePlayers(data: PlaybackData): Player[] {
  return Object.values(data.players)
    .filter((player) => !player.isHidden)
    .sort((first, second) => compareNames(first.name, second.name));
}

/** The physical speakers that play together with `playerId`, hidden ones included, leader first. */
export function getGroupSpeakers(data: PlaybackData, playerId: string | null): Player[] {
  const leader = getLeader(data, playerId);
  // A Set visits the elements that are added during the iteration, which expands nested groups.
  const players = new Set(leader ? [leader] : []);
  for (const player of players) {
    for (const memberId of player.memberIds) {
      const member = data.players[memberId];
      if (member) players.add(member);
    }
  }
  return [...players].filter((player) => !player.isGroup);
}

/** The current id for a stored `playerId`, which differs after the server has merged players. */
export function resolvePlayerId(data: PlaybackData, playerId: string): string {
  if (data.players[playerId]) return playerId;
  return (
    Object.values(data.players).find(({ legacyIds }) => legacyIds.includes(playerId))?.id ??
    playerId
  );
}
