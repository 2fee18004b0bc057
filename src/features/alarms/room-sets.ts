import { canJoinGroup } from '../../connection/group-compatibility';
import type { PlaybackData } from '../../connection/playback-state';
import type { AlarmRoom } from '../../home-assistant/alarm';
import { HubError } from '../../home-assistant/errors';

function canPlayInSync(data: PlaybackData, leaderId: string, memberId: string): boolean {
  const leader = data.players[leaderId];
  const member = data.players[memberId];
  if (!leader || !member) return false;
  if (leader.isAvailable && member.isAvailable) return canJoinGroup(data, leader, member);
  // The server does not say what an offline speaker can join.
  return leader.provider === member.provider && !leader.isGroup && !member.isGroup;
}

/** Partitions the players, in order, into sets that can play in sync. */
export function createRoomSets(
  data: PlaybackData,
  playerIds: string[],
  playerEntityIds: Record<string, string>,
): AlarmRoom[][] {
  const roomSets: [AlarmRoom, ...AlarmRoom[]][] = [];
  for (const playerId of playerIds) {
    const entityId = playerEntityIds[playerId];
    if (entityId === undefined) throw new HubError('unexposedRoom');
    const room = { playerId, entityId, isGroup: data.players[playerId]?.isGroup ?? false };
    const roomSet = roomSets.find(([leader]) => canPlayInSync(data, leader.playerId, playerId));
    if (roomSet) roomSet.push(room);
    else roomSets.push([room]);
  }
  return roomSets;
}
