import { canJoinGroup } from '../../connection/group-compatibility';
import type { PlaybackData } from '../../connection/playback-state';
import { resolvePlayerId } from '../../connection/rooms';
import type { Player } from '../../music-assistant/player';
import { t } from '../../text/translate';
import type { SceneRoom } from './scene';

export interface PlannedRoom {
  player: Player;
  volume: number;
}

/** The scene's rooms under their current ids and names. Rooms that the server merged become one. */
export function resolveRooms(data: PlaybackData, rooms: SceneRoom[]): SceneRoom[] {
  const roomsById = new Map<string, SceneRoom>();
  for (const room of rooms) {
    const playerId = resolvePlayerId(data, room.playerId);
    const name = data.players[playerId]?.name ?? room.name;
    if (!roomsById.has(playerId)) roomsById.set(playerId, { playerId, name, volume: room.volume });
  }
  return [...roomsById.values()];
}

/** A scene never changes the members of a group player, which are the server's configuration. */
function canPlayWith(data: PlaybackData, leader: Player, player: Player): boolean {
  return leader.isGroup ? leader.memberIds.includes(player.id) : canJoinGroup(data, leader, player);
}

/** The largest set of rooms that can play together, with its leader first. */
function findLargestGroup(data: PlaybackData, rooms: PlannedRoom[]): PlannedRoom[] {
  // Among equals, a room that follows no other leads, which keeps an existing group as it is.
  const leaders = [...rooms.filter(({ player }) => !player.leaderId), ...rooms];
  return leaders
    .map((leader) => [
      leader,
      ...rooms.filter((room) => room !== leader && canPlayWith(data, leader.player, room.player)),
    ])
    .reduce((largest, group) => (group.length > largest.length ? group : largest), []);
}

/** Decides which rooms play. `warnings` has a sentence for each of the others. */
export function planScene(data: PlaybackData, sceneRooms: SceneRoom[]) {
  const warnings: string[] = [];
  const availableRooms: PlannedRoom[] = [];
  for (const { playerId, name, volume } of resolveRooms(data, sceneRooms)) {
    const player = data.players[playerId];
    if (player?.isAvailable) availableRooms.push({ player, volume });
    else warnings.push(t(`scenes.skipReasons.${player ? 'unavailable' : 'missing'}`, { name }));
  }

  const rooms = findLargestGroup(data, availableRooms);
  const leaderName = rooms[0]?.player.name ?? '';
  for (const { player } of availableRooms.filter((room) => !rooms.includes(room))) {
    warnings.push(t('scenes.skipReasons.incompatible', { name: player.name, leaderName }));
  }
  return { rooms, warnings };
}
