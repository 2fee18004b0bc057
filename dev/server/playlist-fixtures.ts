import { insertPlaylist } from '../../src/simulated-server/playlists';
import type { ServerState } from '../../src/simulated-server/server-state';
import { createMediaItem } from '../../src/simulated-server/wire-media';

/** Adds a playlist of the user `listener`, whose tracks are named "Song 1" to "Song <trackCount>". */
export function addLongPlaylist(state: ServerState, name: string, trackCount: number) {
  const tracks = Array.from({ length: trackCount }, (_, index) =>
    createMediaItem({
      item_id: `song-${index + 1}`,
      provider: 'builtin',
      media_type: 'track',
      name: `Song ${index + 1}`,
      instanceIds: ['builtin'],
      duration: 200,
    }),
  );
  for (const track of tracks) state.mediaItems.set(track.uri, track);
  const trackUris = tracks.map(({ uri }) => uri);
  return insertPlaylist(state, { name, instanceId: 'builtin', ownerId: 'listener', trackUris });
}
