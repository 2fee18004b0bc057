import { hashKey, type QueryKey } from '@tanstack/react-query';
import { reloadQueries } from '../../connection/reload-queries';
import { defineSessionService } from '../../connection/session-service';
import { subscribeToCatalogEvents, type CatalogEvent } from '../../music-assistant/catalog-events';
import { LIBRARY_TYPES } from '../../music-assistant/library';

/** A library sync sends thousands of events. They cost one reload of the open lists per interval. */
const BATCH_INTERVAL_MS = 1000;

/** The detail lists that can contain an item, by its media type. */
const CONTAINING_LIST_KEYS: Partial<Record<string, QueryKey[]>> = {
  album: [['artistAlbums']],
  track: [['albumTracks'], ['artistTracks']],
  podcast: [['episodes']],
};

/** One of the recommendation rows lists favorites. */
const RECOMMENDATION_KEYS = [
  ['browse', 'recommendations'],
  ['browse', 'recommendation'],
];

/** Playing a track also counts for its album and its artist, so a play affects every type. */
const PLAY_HISTORY_KEYS = [
  ['recentlyPlayed'],
  ['browse', 'recommendation', { followsPlayHistory: true }],
  ...LIBRARY_TYPES.flatMap((mediaType) => [
    ['library', mediaType, 'list', { sortOrder: 'recentlyPlayed' }],
    ['library', mediaType, 'list', { sortOrder: 'mostPlayed' }],
  ]),
];

function getOutdatedKeys(event: CatalogEvent): QueryKey[] {
  switch (event.type) {
    case 'itemChanged':
      return [
        ['library', event.mediaType],
        ['item', event.mediaType],
        ...(CONTAINING_LIST_KEYS[event.mediaType] ?? []),
        // Older servers report a changed favorite only through this event.
        ...(event.isFavorite === null ? [] : RECOMMENDATION_KEYS),
      ];
    case 'favoriteChanged':
      return [['library', event.mediaType], ['item', event.mediaType], ...RECOMMENDATION_KEYS];
    case 'itemPlayed':
      if (event.mediaType === 'podcast_episode') return [...PLAY_HISTORY_KEYS, ['episodes']];
      if (event.mediaType === 'audiobook') return [...PLAY_HISTORY_KEYS, ['item', 'audiobook']];
      return PLAY_HISTORY_KEYS;
    case 'libraryChanged':
      return [['library']];
    case 'providersChanged':
      return [['providers'], ['library'], ['browse']];
  }
}

/** Reloads what the server's events make outdated. Only queries on screen are requested again. */
export const followCatalogUpdates = defineSessionService((session) => {
  const outdatedKeys = new Map<string, QueryKey>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleReload() {
    if (outdatedKeys.size > 0) timer ??= setTimeout(() => void reloadBatch(), BATCH_INTERVAL_MS);
  }

  /** The next batch waits for this one, so that a slow reply is not canceled again and again. */
  async function reloadBatch() {
    const queryKeys = [...outdatedKeys.values()];
    outdatedKeys.clear();
    await Promise.all(queryKeys.map((queryKey) => reloadQueries(session.queryClient, queryKey)));
    timer = undefined;
    scheduleReload();
  }

  session.onConnection(({ client }) =>
    subscribeToCatalogEvents(client, (event) => {
      for (const queryKey of getOutdatedKeys(event)) outdatedKeys.set(hashKey(queryKey), queryKey);
      scheduleReload();
    }),
  );
  session.onDispose(() => {
    outdatedKeys.clear();
    clearTimeout(timer);
  });
  return {};
});
