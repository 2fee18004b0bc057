import * as v from 'valibot';
import { SLOW_COMMAND_TIMEOUT_MS, type Client } from './client';
import { createListSchema, decodeList, decodeValue } from './decoding';
import { TimeoutError } from './errors';
import { mediaItemSchema, type MediaItem } from './media-item';

export const SEARCHABLE_TYPES = [
  'track',
  'artist',
  'album',
  'playlist',
  'radio',
  'podcast',
  'audiobook',
] as const;

export type SearchableType = (typeof SEARCHABLE_TYPES)[number];

export interface SearchRequest {
  query: string;
  mediaTypes: readonly SearchableType[];
  /** The highest number of hits of each media type. */
  limit: number;
}

/** The server waits 8 s for a service, and then replies with no hits and no error. */
const SERVICE_TIMEOUT_THRESHOLD_MS = 7500;

const hitListSchema = createListSchema(mediaItemSchema);

const resultSchema = v.pipe(
  v.object({
    artists: hitListSchema,
    albums: hitListSchema,
    tracks: hitListSchema,
    playlists: hitListSchema,
    radio: hitListSchema,
    podcasts: hitListSchema,
    audiobooks: hitListSchema,
  }),
  v.transform((hitsByType) => Object.values(hitsByType).flat()),
);

async function sendSearch(client: Client, request: SearchRequest, sourceArguments: object) {
  const result = await client.sendCommand(
    'music/search',
    {
      search_query: request.query,
      media_types: request.mediaTypes,
      limit: request.limit,
      ...sourceArguments,
    },
    SLOW_COMMAND_TIMEOUT_MS,
  );
  return decodeValue(resultSchema, result ?? {});
}

async function searchLibraryPlaylists(client: Client, { query, limit }: SearchRequest) {
  const result = await client.sendCommand('music/playlists/library_items', {
    search: query,
    limit,
  });
  return decodeList(mediaItemSchema, result);
}

/**
 * A query of the server's database, which waits for no service. Playlists have their own request:
 * the server caches `music/search` for 10 minutes, and would list deleted and renamed ones.
 */
export async function searchLibrary(client: Client, request: SearchRequest): Promise<MediaItem[]> {
  const otherTypes = request.mediaTypes.filter((mediaType) => mediaType !== 'playlist');
  const sourceArguments = client.capabilities.canSearchOneProvider
    ? { providers: ['library'] }
    : { library_only: true };
  const [otherHits, playlists] = await Promise.all([
    otherTypes.length > 0
      ? sendSearch(client, { ...request, mediaTypes: otherTypes }, sourceArguments)
      : [],
    request.mediaTypes.includes('playlist') ? searchLibraryPlaylists(client, request) : [],
  ]);
  return [...otherHits, ...playlists];
}

/** One merged list from the library and every service, for a server without `canSearchOneProvider`. */
export function searchAllProviders(client: Client, request: SearchRequest): Promise<MediaItem[]> {
  return sendSearch(client, request, {});
}

/**
 * Searches one account. A search that the server stopped waiting for continues and is cached, so it
 * is repeated once, unless `signal` is aborted. A second such reply throws `TimeoutError`.
 */
export async function searchProvider(
  client: Client,
  request: SearchRequest,
  instanceId: string,
  signal?: AbortSignal,
): Promise<MediaItem[]> {
  async function attemptSearch() {
    const startTime = Date.now();
    const hits = await sendSearch(client, request, { providers: [instanceId] });
    const hasTimedOut = hits.length === 0 && Date.now() - startTime >= SERVICE_TIMEOUT_THRESHOLD_MS;
    return hasTimedOut ? null : hits;
  }

  const hits = (await attemptSearch()) ?? (signal?.aborted ? null : await attemptSearch());
  if (!hits) throw new TimeoutError('music/search', SERVICE_TIMEOUT_THRESHOLD_MS);
  return hits;
}
