import * as v from 'valibot';
import { SLOW_COMMAND_TIMEOUT_MS, type Client } from './client';
import { decodeList, decodeValue } from './decoding';
import { getLibraryPage } from './library';
import { encodeItemKey, mediaItemSchema, type MediaItem, type MediaReference } from './media-item';
import { decodeTask, type ServerTask } from './tasks';

/** The instance id of the provider that holds the server's own playlists. */
export const BUILTIN_PROVIDER_ID = 'builtin';

/**
 * A page is one frame of about 1 MB. The server's remote access gateway closes the connection at a
 * frame over 4 MiB, and a slow link must carry a page within the timeout of a probe.
 */
const PAGE_SIZE = 500;
/** Schema 28 resolves every entry before it sends the first: 69 s for 1,100 entries. */
const PLAYLIST_TIMEOUT_MS = 120_000;

/** An entry of a playlist. `position` is 1-based and can skip numbers, so it is not an index. */
export type PlaylistTrack = MediaItem & { position: number };

/** The server expands an album or a playlist into its tracks. */
export function canBeAddedToPlaylist({ mediaType }: MediaReference): boolean {
  return ['track', 'album', 'playlist'].includes(mediaType);
}

/** Returns the library's version of the playlist when there is one. */
export async function getPlaylist(client: Client, playlist: MediaReference): Promise<MediaItem> {
  return decodeValue(
    mediaItemSchema,
    await client.sendCommand(
      'music/playlists/get',
      encodeItemKey(playlist),
      SLOW_COMMAND_TIMEOUT_MS,
    ),
  );
}

export async function getLibraryPlaylists(client: Client): Promise<MediaItem[]> {
  const playlists: MediaItem[] = [];
  for (let offset = 0; ; offset += PAGE_SIZE) {
    const page = await getLibraryPage(
      client,
      { mediaType: 'playlist' },
      { offset, limit: PAGE_SIZE },
    );
    playlists.push(...page.items.filter((playlist) => playlist !== null));
    if (page.isLastPage) return playlists;
  }
}

interface PlaylistTrackOptions {
  /** Makes the server read the playlist from its service, not from its cache. */
  bypassesCache?: boolean;
  /** Receives the tracks loaded so far, after each page but the last. */
  onProgress?: (tracks: PlaylistTrack[]) => void;
}

export async function getPlaylistTracks(
  client: Client,
  playlist: MediaReference,
  { bypassesCache = false, onProgress }: PlaylistTrackOptions = {},
): Promise<PlaylistTrack[]> {
  const isPaged = client.capabilities.canPageDetailLists;
  let tracks: PlaylistTrack[] = [];

  for (let offset = 0; ; offset += PAGE_SIZE) {
    const result = await client.sendCommand(
      'music/playlists/playlist_tracks',
      {
        ...encodeItemKey(playlist),
        // The first page refills the server's cache, and the later pages read that cache.
        force_refresh: bypassesCache && offset === 0,
        ...(isPaged && { offset, limit: PAGE_SIZE }),
      },
      PLAYLIST_TIMEOUT_MS,
    );
    tracks = tracks.concat(
      decodeList(mediaItemSchema, result).map((track, index) => ({
        ...track,
        position: track.position ?? offset + index + 1,
      })),
    );
    if (!isPaged || !Array.isArray(result) || result.length < PAGE_SIZE) return tracks;
    onProgress?.(tracks);
  }
}

export async function createPlaylist(
  client: Client,
  name: string,
  instanceId: string,
): Promise<MediaItem> {
  const result = await client.sendCommand(
    'music/playlists/create_playlist',
    { name, provider_instance_or_domain: instanceId },
    SLOW_COMMAND_TIMEOUT_MS,
  );
  return decodeValue(mediaItemSchema, result);
}

/** Appends. The server skips, with no error, duplicates and tracks that the service lacks. */
export async function addPlaylistTracks(
  client: Client,
  playlist: MediaReference,
  uris: string[],
): Promise<ServerTask | null> {
  const result = await client.sendCommand(
    'music/playlists/add_playlist_tracks',
    { db_playlist_id: playlist.itemId, uris },
    PLAYLIST_TIMEOUT_MS,
  );
  return decodeTask(result);
}

/** Schema 133 refuses when `track.uri` is not at `track.position`. Older servers ignore the URI. */
export async function removePlaylistTrack(
  client: Client,
  playlist: MediaReference,
  track: PlaylistTrack,
): Promise<ServerTask | null> {
  const result = await client.sendCommand(
    'music/playlists/remove_playlist_tracks',
    { db_playlist_id: playlist.itemId, positions_to_remove: [track.position], uris: [track.uri] },
    PLAYLIST_TIMEOUT_MS,
  );
  return decodeTask(result);
}

/** `finalPosition` is the track's position after the move. */
export async function movePlaylistTrack(
  client: Client,
  playlist: MediaReference,
  track: PlaylistTrack,
  finalPosition: number,
): Promise<void> {
  await client.sendCommand(
    'music/playlists/move_playlist_track',
    {
      db_playlist_id: playlist.itemId,
      from_position: track.position,
      to_position: finalPosition,
      uri: track.uri,
    },
    PLAYLIST_TIMEOUT_MS,
  );
}

/** `overwrite` replaces every stored field, so the full item is read and sent back undecoded. */
export async function renamePlaylist(
  client: Client,
  playlist: MediaReference,
  name: string,
): Promise<MediaItem> {
  const fullItem = decodeValue(
    v.looseObject({ item_id: v.string() }),
    await client.sendCommand('music/playlists/get', encodeItemKey(playlist)),
  );
  const result = await client.sendCommand('music/playlists/update', {
    item_id: fullItem.item_id,
    // The server derives a null `sort_name` from the name.
    update: { ...fullItem, name, sort_name: null },
    overwrite: true,
  });
  return decodeValue(mediaItemSchema, result);
}

export async function deletePlaylist(client: Client, playlist: MediaReference): Promise<void> {
  await client.sendCommand('music/library/remove_item', {
    media_type: 'playlist',
    library_item_id: playlist.itemId,
  });
}

/** Calls `listener` with the URI of each playlist that is changed or deleted on the server. */
export function subscribeToPlaylistUpdates(
  client: Client,
  listener: (uri: string) => void,
): () => void {
  return client.subscribeToEvents(({ name, objectId }) => {
    const isChange = name === 'media_item_updated' || name === 'media_item_deleted';
    if (isChange && objectId?.includes('://playlist/')) listener(objectId);
  });
}
