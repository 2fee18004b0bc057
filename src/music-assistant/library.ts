import * as v from 'valibot';
import { SLOW_COMMAND_TIMEOUT_MS, type Client } from './client';
import { decodeList, decodeValue } from './decoding';
import { mediaItemSchema, type MediaItem, type MediaReference } from './media-item';
import type { PageRange } from './paging';

export interface LibraryPage {
  items: MediaItem[];
  /** Derived from the reply's length, because `items` omits malformed elements. */
  isLastPage: boolean;
}

export async function getLibraryAlbums(client: Client, range: PageRange): Promise<LibraryPage> {
  const result = await client.sendCommand('music/albums/library_items', {
    ...range,
    order_by: 'sort_name',
  });
  return {
    items: decodeList(mediaItemSchema, result),
    isLastPage: !Array.isArray(result) || result.length < range.limit,
  };
}

export async function getAlbumCount(client: Client): Promise<number> {
  return decodeValue(v.number(), await client.sendCommand('music/albums/count'));
}

export async function getAlbumTracks(client: Client, album: MediaReference): Promise<MediaItem[]> {
  const result = await client.sendCommand(
    'music/albums/album_tracks',
    {
      item_id: album.itemId,
      provider_instance_id_or_domain: album.provider,
      // A limit of 0 requests every track.
      ...(client.capabilities.canPageDetailLists && { limit: 0 }),
    },
    SLOW_COMMAND_TIMEOUT_MS,
  );
  return decodeList(mediaItemSchema, result);
}
