import * as v from 'valibot';
import { defineCommand } from '../../src/simulated-server/server-context';
import type { TestServer } from '../server/test-server';

/** Adds the commands that Home Assistant's Music Assistant integration sends and the app does not. */
export function addIntegrationCommands({ commands }: TestServer) {
  commands['providers/manifests'] = () => [];
  commands['dashboard/dashboards'] = () => [];
  commands['dashboard/sessions'] = () => [];

  commands['config/players'] = ({ state }) =>
    [...state.players.values()].map(({ player_id, provider }) => ({
      player_id,
      provider,
      values: {},
    }));

  commands['music/verify_item_uri'] = defineCommand({ uri: v.string() }, ({ state }, { uri }) =>
    state.mediaItems.has(uri),
  );

  commands['players/cmd/group_many'] = defineCommand(
    { target_player: v.string(), child_player_ids: v.array(v.string()) },
    (server, { target_player, child_player_ids }, connection) =>
      commands['players/cmd/set_members']?.(
        server,
        { target_player, player_ids_to_add: child_player_ids },
        connection,
      ),
  );
}
