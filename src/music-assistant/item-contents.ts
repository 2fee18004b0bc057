import { SLOW_COMMAND_TIMEOUT_MS, type Client } from './client';
import { decodeList, decodeValue } from './decoding';
import { CommandError } from './errors';
import { encodeItemKey, mediaItemSchema, type ItemKey, type MediaItem } from './media-item';

/** Requests a whole detail list. Servers that page these lists read a limit of 0 as "all". */
export async function getWholeList(client: Client, command: string, args: object) {
  const result = await client.sendCommand(
    command,
    { ...args, ...(client.capabilities.canPageDetailLists && { limit: 0 }) },
    SLOW_COMMAND_TIMEOUT_MS,
  );
  return decodeList(mediaItemSchema, result);
}

function getContents(client: Client, command: string, item: ItemKey): Promise<MediaItem[]> {
  return getWholeList(client, command, encodeItemKey(item));
}

/** Returns the library's version of the item when there is one, whose `uri` differs. */
export async function getItemByUri(client: Client, uri: string): Promise<MediaItem> {
  const result = await client.sendCommand('music/item_by_uri', { uri }, SLOW_COMMAND_TIMEOUT_MS);
  return decodeValue(mediaItemSchema, result);
}

export function getAlbumTracks(client: Client, album: ItemKey) {
  return getContents(client, 'music/albums/album_tracks', album);
}

export function getPodcastEpisodes(client: Client, podcast: ItemKey) {
  return getContents(client, 'music/podcasts/podcast_episodes', podcast);
}

export function getArtistAlbums(client: Client, artist: ItemKey) {
  return getContents(client, 'music/artists/artist_albums', artist);
}

/** The services' ranking, or the artist's tracks when no service ranks them. */
export async function getArtistTopTracks(client: Client, artist: ItemKey): Promise<MediaItem[]> {
  try {
    const topTracks = client.capabilities.canReadTopTracks
      ? await getContents(client, 'music/artists/top_tracks', artist)
      : [];
    if (topTracks.length > 0) return topTracks;
  } catch (error) {
    // A service that refuses must not hide the library's own tracks.
    if (!(error instanceof CommandError)) throw error;
  }
  return getContents(client, 'music/artists/artist_tracks', artist);
}
