import type { SimulatedServer } from '../../src/simulated-server/create-server';
import { downgradePlayer, emulateOldestGrouping } from './oldest-players';
import { emulateOldestCatalog } from './oldest-catalog';
import { emulateOldestPlaylists, splitIntoBatches } from './oldest-playlists';
import { emulateOldestPreferences } from './oldest-preferences';

const NEWER_COMMANDS = [
  'time',
  'metadata/get_track_lyrics',
  'player_queues/save_as_playlist',
  'players/sleep_timer/clear',
  'players/sleep_timer/set',
  'metadata/get_image_palette',
];

/** Arguments that 2.7 ignores, by command. */
const NEWER_ARGUMENTS: Record<string, string[]> = {
  'music/search': ['providers'],
  'player_queues/play_media': ['shuffle'],
};

/** Lists that 2.7 returns whole, whatever `limit` and `offset` say. */
const UNPAGED_COMMANDS = [
  'music/albums/album_tracks',
  'music/artists/artist_albums',
  'music/artists/artist_tracks',
  'music/browse',
  'music/podcasts/podcast_episodes',
  'music/playlists/playlist_tracks',
];

const NEWER_FIELDS = new Set([
  'access',
  'last_locked_index',
  'legacy_ids',
  'palette',
  'playback_speed',
  'proxy_id',
  'sleep_timer_expires_at',
  'sources',
  'translation_key',
]);

function rewriteArguments(server: SimulatedServer, name: string, changes: object) {
  const command = server.commands[name];
  if (!command) throw new Error(`The simulated server has no command "${name}".`);
  server.commands[name] = (context, args, connection) =>
    command(context, { ...(args as object), ...changes }, connection);
}

/** Makes `server` answer like 2.7.0. Its frames must also pass through `downgradeFrame`. */
export function emulateOldestServer(server: SimulatedServer) {
  Object.assign(server.state.info, { server_version: '2.7.0', schema_version: 28 });
  emulateOldestGrouping(server);
  emulateOldestCatalog(server);
  emulateOldestPlaylists(server);
  emulateOldestPreferences(server);
  for (const name of NEWER_COMMANDS) Reflect.deleteProperty(server.commands, name);
  for (const name of UNPAGED_COMMANDS) rewriteArguments(server, name, { limit: 0, offset: 0 });
  for (const [name, argumentNames] of Object.entries(NEWER_ARGUMENTS)) {
    rewriteArguments(
      server,
      name,
      Object.fromEntries(argumentNames.map((argument) => [argument, null])),
    );
  }
}

/** Returns the frames that 2.7.0 sends in place of the 2.11 frame `text`. */
export function downgradeFrame(text: string): string[] {
  return splitIntoBatches(JSON.parse(text) as object).map((frame) =>
    JSON.stringify(frame, (key, value: unknown) =>
      NEWER_FIELDS.has(key) ? undefined : downgradePlayer(value),
    ),
  );
}
