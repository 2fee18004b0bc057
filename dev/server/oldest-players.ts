import { ErrorCode } from '../../src/music-assistant/errors';
import { CommandRefusal } from '../../src/simulated-server/command';
import type { SimulatedServer } from '../../src/simulated-server/create-server';
import type { WirePlayer } from '../../src/simulated-server/wire-player';

/** 2.7 refuses to remove a leader from its own group. */
export function emulateOldestGrouping(server: SimulatedServer) {
  const setMembers = server.commands['players/cmd/set_members'];
  server.commands['players/cmd/set_members'] = (context, args, connection) => {
    const request = args as { target_player: string; player_ids_to_remove?: string[] };
    if (request.player_ids_to_remove?.includes(request.target_player)) {
      throw new CommandRefusal(ErrorCode.unsupportedFeature, 'Cannot remove a player from itself.');
    }
    return setMembers?.(context, args, connection);
  };
}

/** Returns a player object as 2.7 sends it, and any other value unchanged. */
export function downgradePlayer(value: unknown): unknown {
  if (typeof value !== 'object' || value === null || !('can_group_with' in value)) return value;
  const { hide_in_ui, ...player } = value as WirePlayer;
  return {
    ...player,
    hide_player_in_ui: hide_in_ui ? ['always'] : ['when_unavailable'],
    can_group_with: player.supported_features.includes('set_members') ? [player.provider] : [],
  };
}
