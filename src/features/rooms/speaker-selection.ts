import {
  formGroup,
  transferLeadership,
  runGroupChange,
  type GroupChange,
} from '../../connection/group-change';
import { canJoinGroup, getFollowerIds } from '../../connection/group-compatibility';
import { getNowPlaying } from '../../connection/now-playing';
import type { PlaybackData } from '../../connection/playback-state';
import { getActiveQueue, getLeader } from '../../connection/rooms';
import { getRoomSelection } from '../../connection/selected-room';
import type { Session } from '../../connection/session';
import { t } from '../../text/translate';

/** The picker's checked rows as the server has them. A group player is not one of its own speakers. */
export function getMemberIds(data: PlaybackData, roomId: string): string[] {
  const leader = getLeader(data, roomId);
  if (!leader) return [];
  return leader.isGroup ? leader.memberIds : [leader.id, ...getFollowerIds(leader)];
}

/** Why the speaker can neither join nor leave the room's group. Returns null when it can. */
export function getLockReason(data: PlaybackData, roomId: string, playerId: string): string | null {
  const leader = getLeader(data, roomId);
  const player = data.players[playerId];
  if (!leader || !player) return t('rooms.unavailable');
  const { name } = leader;

  if (player === leader) {
    const hasExternalSource = !getActiveQueue(data, roomId) && getNowPlaying(data, roomId);
    return hasExternalSource ? t('rooms.picker.source') : null;
  }
  if (leader.memberIds.includes(playerId)) {
    const isPermanent = !leader.canSetMembers || leader.staticMemberIds.includes(playerId);
    return isPermanent ? t('rooms.picker.permanent', { name }) : null;
  }
  if (!player.isAvailable) return t('rooms.unavailable');
  return canJoinGroup(data, leader, player) ? null : t('rooms.picker.incompatible', { name });
}

/** A speaker that leads another ad hoc group leaves it, and that group's music continues without it. */
async function releaseLeaders(change: GroupChange, addedIds: string[]) {
  for (const id of addedIds) {
    const { players } = change.playback.getState();
    if (players[id]?.leaderId) continue;
    const remainingIds = getFollowerIds(players[id]).filter(
      (followerId) => !addedIds.includes(followerId) && players[followerId]?.isAvailable,
    );
    if (remainingIds.length > 0) await transferLeadership(change, id, remainingIds);
  }
}

/**
 * Makes `selectedIds` the speakers of the room's group. Resolves to a room of the resulting group,
 * or to null after a failure.
 */
export async function applySpeakerSelection(
  session: Session,
  roomId: string,
  selectedIds: string[],
): Promise<string | null> {
  const data = session.playback.getState();
  const leader = getLeader(data, roomId);
  if (!leader) return null;
  const memberIds = getMemberIds(data, roomId);
  const addedIds = selectedIds.filter((id) => !memberIds.includes(id));
  const availableIds = selectedIds.filter((id) => data.players[id]?.isAvailable);
  const successorId = leader.isGroup || selectedIds.includes(leader.id) ? null : availableIds[0];
  const newLeaderId = successorId ?? leader.id;

  const isConfirmed = await runGroupChange(session, async (change) => {
    await releaseLeaders(change, addedIds);
    if (successorId) await transferLeadership(change, leader.id, availableIds);
    else await formGroup(change, leader.id, selectedIds);
  });
  if (!isConfirmed) return null;

  // A user who removes the selected room from its group keeps controlling the music.
  const { store, selectRoom } = getRoomSelection(session);
  const hasLeft = (id: string) => memberIds.includes(id) && !selectedIds.includes(id);
  if (hasLeft(store.getState().roomId ?? '')) selectRoom(newLeaderId);
  return newLeaderId;
}
