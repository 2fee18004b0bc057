import { acceptsMember } from '../music-assistant/grouping';
import type { Player } from '../music-assistant/player';
import type { PlaybackData } from './playback-state';
import { getGroupSpeakers, getLeader } from './rooms';

/** The members other than the leader itself. */
export function getFollowerIds(leader: Player | undefined): string[] {
  return leader?.memberIds.filter((id) => id !== leader.id) ?? [];
}

/**
 * Tests whether `candidate` can follow `leader` once both have left their current groups. The server
 * gives a follower no compatible players and omits a playing leader from every list, so the other
 * speakers of their groups stand in for them.
 */
export function canJoinGroup(data: PlaybackData, leader: Player, candidate: Player): boolean {
  if (!leader.canSetMembers || !candidate.isAvailable) return false;
  if (acceptsMember(leader, candidate) || leader.memberIds.includes(candidate.id)) return true;
  if (leader.isGroup || candidate.isGroup) return false;

  const currentLeader = getLeader(data, leader.id) ?? leader;
  const candidateSpeakers = getGroupSpeakers(data, candidate.id);
  return (
    candidateSpeakers.includes(leader) ||
    candidateSpeakers.some((speaker) => acceptsMember(currentLeader, speaker))
  );
}
