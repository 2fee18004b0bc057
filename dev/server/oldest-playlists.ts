import * as v from 'valibot';
import { ErrorCode } from '../../src/music-assistant/errors';
import { CommandRefusal } from '../../src/simulated-server/command';
import { getAuthentication } from '../../src/simulated-server/commands/authentication';
import { playlistCommands } from '../../src/simulated-server/commands/playlists';
import type { SimulatedServer } from '../../src/simulated-server/create-server';
import {
  appendTracks,
  getLibraryPlaylist,
  removeTracks,
} from '../../src/simulated-server/playlists';
import { defineCommand } from '../../src/simulated-server/server-context';

const BATCH_SIZE = 500;

/** On 2.7, edits finish before the reply, nothing can be moved, and only an admin can rename. */
export function emulateOldestPlaylists({ commands, state }: SimulatedServer) {
  for (const provider of state.providers) {
    provider.supported_features = provider.supported_features.filter(
      (feature) => feature !== 'playlist_tracks_move',
    );
  }
  Reflect.deleteProperty(commands, 'music/playlists/move_playlist_track');
  Reflect.deleteProperty(commands, 'tasks/get');

  commands['music/playlists/add_playlist_tracks'] = defineCommand(
    { db_playlist_id: v.string(), uris: v.array(v.string()) },
    (server, args) =>
      appendTracks(server, getLibraryPlaylist(state, args.db_playlist_id), args.uris),
  );
  commands['music/playlists/remove_playlist_tracks'] = defineCommand(
    { db_playlist_id: v.string(), positions_to_remove: v.array(v.number()) },
    (server, args) =>
      removeTracks(
        server,
        getLibraryPlaylist(state, args.db_playlist_id),
        args.positions_to_remove,
      ),
  );
  commands['music/playlists/update'] = (server, args, connection) => {
    if (getAuthentication(connection).user.role !== 'admin') {
      throw new CommandRefusal(ErrorCode.insufficientPermissions, 'Admin access required');
    }
    return playlistCommands['music/playlists/update']?.(server, args, connection);
  };
}

/** Splits a reply that lists playlist entries into `partial` batches. Other frames are unchanged. */
export function splitIntoBatches(frame: { result?: unknown }): object[] {
  const { result } = frame;
  if (!Array.isArray(result) || !v.is(v.object({ position: v.number() }), result[0]))
    return [frame];
  const partialBatchCount = Math.floor(result.length / BATCH_SIZE);
  return Array.from({ length: partialBatchCount + 1 }, (_, index) => ({
    ...frame,
    result: result.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
    partial: index < partialBatchCount,
  }));
}
