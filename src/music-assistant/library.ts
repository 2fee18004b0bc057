import * as v from 'valibot';
import type { Client } from './client';
import { decodeList, decodeValue } from './decoding';
import { mediaItemSchema, type MediaItem } from './media-item';
import { decodePage, type Page, type PageRange } from './paging';

export const LIBRARY_TYPES = [
  'album',
  'artist',
  'playlist',
  'track',
  'radio',
  'podcast',
  'audiobook',
] as const;

export type LibraryType = (typeof LIBRARY_TYPES)[number];

const ORDER_KEYS = {
  name: 'sort_name',
  artist: 'artist_name',
  year: 'year_desc',
  recentlyAdded: 'timestamp_added_desc',
  recentlyPlayed: 'last_played_desc',
  mostPlayed: 'play_count_desc',
} as const;

export type SortOrder = keyof typeof ORDER_KEYS;

export interface LibraryQuery {
  mediaType: LibraryType;
  sortOrder?: SortOrder;
  providerInstanceId?: string | null;
  isFavoritesOnly?: boolean;
}

const letterOffsetSchema = v.object({ letter: v.string(), offset: v.number() });

export type LetterOffset = v.InferOutput<typeof letterOffsetSchema>;

const TYPES_WITH_LETTER_INDEX: LibraryType[] = ['album', 'artist', 'track'];

/** The orders that the server offers for `mediaType`. It refuses the others. */
export function getSortOrders(mediaType: LibraryType): SortOrder[] {
  const commonOrders: SortOrder[] = ['recentlyAdded', 'recentlyPlayed', 'mostPlayed'];
  if (mediaType === 'album') return ['name', 'artist', 'year', ...commonOrders];
  if (mediaType === 'track') return ['name', 'artist', ...commonOrders];
  return ['name', ...commonOrders];
}

function getFilterArguments(query: LibraryQuery) {
  return {
    provider: query.providerInstanceId ?? undefined,
    // `false` would select the disliked items.
    favorite: query.isFavoritesOnly ? true : undefined,
  };
}

export async function getLibraryPage(
  client: Client,
  query: LibraryQuery,
  range: PageRange,
): Promise<Page<MediaItem>> {
  const result = await client.sendCommand(`music/${query.mediaType}s/library_items`, {
    ...range,
    ...getFilterArguments(query),
    order_by: ORDER_KEYS[query.sortOrder ?? 'name'],
  });
  return decodePage(mediaItemSchema, result, range);
}

/** Returns null under a provider filter, which the server's count ignores. */
export async function getLibraryCount(client: Client, query: LibraryQuery): Promise<number | null> {
  if (query.providerInstanceId) return null;
  const args = { favorite_only: query.isFavoritesOnly };
  return decodeValue(v.number(), await client.sendCommand(`music/${query.mediaType}s/count`, args));
}

/** Where each initial starts in the list. Empty when the server has no index for `query`. */
export async function getLetterIndex(client: Client, query: LibraryQuery): Promise<LetterOffset[]> {
  const hasIndex =
    client.capabilities.canReadLetterIndex &&
    TYPES_WITH_LETTER_INDEX.includes(query.mediaType) &&
    (query.sortOrder ?? 'name') === 'name';
  if (!hasIndex) return [];
  const args = { ...getFilterArguments(query), sort_field: ORDER_KEYS.name };
  const result = await client.sendCommand(`music/${query.mediaType}s/letter_index`, args);
  return decodeList(letterOffsetSchema, result);
}

/** What the user last started, newest first. Single tracks and episodes are left out. */
export async function getRecentlyPlayed(client: Client, limit: number): Promise<MediaItem[]> {
  const result = await client.sendCommand('music/recently_played_items', {
    limit,
    media_types: LIBRARY_TYPES.filter((mediaType) => mediaType !== 'track'),
    fully_played_only: false,
    // Without this, each played track also lists its artists.
    user_initiated_only: true,
    always_include_media_types: ['podcast', 'audiobook'],
  });
  return decodeList(mediaItemSchema, result);
}
