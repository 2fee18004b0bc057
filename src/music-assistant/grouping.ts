import { SLOW_COMMAND_TIMEOUT_MS, type Client } from './client';
import type { Player } from './player';

/** Tests whether the server lists `candidate` among the players that may join `leader` now. */
export function acceptsMember(leader: Player, candidate: Player): boolean {
  return leader.compatibleIds.some(
    (id) =>
      id === candidate.id ||
      // Schema 28 lists provider instances and `*` in place of players.
      (!candidate.isGroup && (id === candidate.provider || id === '*')),
  );
}

/** A successful result confirms nothing: the server silently skips players that cannot join. */
export async function sendMemberChange(
  client: Client,
  leaderId: string,
  change: { addedIds?: string[]; removedIds?: string[] },
): Promise<void> {
  await client.sendCommand(
    'players/cmd/set_members',
    {
      target_player: leaderId,
      player_ids_to_add: change.addedIds,
      player_ids_to_remove: change.removedIds,
    },
    SLOW_COMMAND_TIMEOUT_MS,
  );
}

export async function sendUngroup(client: Client, playerId: string): Promise<void> {
  await client.sendCommand('players/cmd/ungroup', { player_id: playerId }, SLOW_COMMAND_TIMEOUT_MS);
}
