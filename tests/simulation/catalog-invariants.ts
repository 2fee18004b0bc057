import type { Query } from '@tanstack/react-query';
import * as v from 'valibot';
import { getNowPlaying } from '../../src/connection/now-playing';
import { getRoomSelection } from '../../src/connection/selected-room';
import { getFavorites } from '../../src/features/media-items/favorites';
import { alarmDefinitionSchema } from '../../src/home-assistant/alarm';
import { findLibraryVersion } from '../../src/simulated-server/catalog';
import { findVisibleElements, getText } from './controls';
import { copyData, findDifference } from './find-difference';
import type { World } from './world';

/** The server marks only the library's version of a service's item. */
function isFavoriteOnServer(world: World, uri: string): boolean {
  const { state } = world.getActiveSite().server;
  const item = state.mediaItems.get(uri);
  return Boolean(item && findLibraryVersion(state, item)?.favorite);
}

/** The heart of the open item menu or player shows the server's state. */
function findHeartDifference(world: World): string[] {
  const session = world.getSession();
  const sheet = world.getServices().navigator.store.getState().sheets.at(-1);
  const { roomId } = getRoomSelection(session).store.getState();
  const item =
    sheet?.name === 'itemMenu'
      ? sheet.params.item
      : getNowPlaying(session.playback.getState(), roomId)?.mediaItem;
  const heart = findVisibleElements().find(
    (element) => element.props.onClick && /^(Remove from )?favorites?$/i.test(getText(element)),
  );
  if (!heart || !['itemMenu', 'playerMenu', 'player'].includes(sheet?.name)) return [];
  const isFilled =
    getText(heart) !== 'Favorite' || Boolean(heart.props.accessibilityState.selected);
  return findDifference(isFilled, isFavoriteOnServer(world, item.uri), `The heart of ${item.uri}`);
}

/** Returns the part of a query's data that must equal the server's. */
function getComparedData(world: World, { queryKey, state }: Query) {
  const { version, initialUris } = world.getActiveSite();
  const { confirmed } = getFavorites(world.getSession()).store.getState();
  const [name] = queryKey;

  return copyData(state.data, (key, value) => {
    // The screen sorts the alarms itself.
    if (key === 'alarms') return Object.fromEntries(value.map((alarm) => [alarm.id, alarm]));
    // A saved alarm holds the whole picked item until it reloads. Its type is the reference alone.
    if (name === 'alarms' && key === 'media') {
      return v.parse(alarmDefinitionSchema.entries.media, value);
    }
    // A search shows the hits of the time of typing, so the items that users change are left out.
    if (name === 'search' && Array.isArray(value) && value[0]?.uri) {
      return value.filter(({ uri, mediaType }) => initialUris.has(uri) && mediaType !== 'playlist');
    }
    // 2.7 sends all rows in one reply. A reload at each play would reshuffle its random rows.
    if (version === '2.7' && value?.followsPlayHistory) return value.name;
    if (value?.isFavorite === undefined) return value;
    // The store ignores 2.7's events for items that are no favorites, which a sync sends for every
    // item. A list's flag is drawn only until the `item` query has loaded.
    if (version === '2.7' && name !== 'item') return { ...value, isFavorite: undefined };
    return { ...value, isFavorite: confirmed[value.uri] ?? value.isFavorite };
  });
}

/** Reloading the queries of the mounted screens must change nothing. */
async function findQueryDifferences(world: World) {
  const queries = world
    .getSession()
    .queryClient.getQueryCache()
    .findAll({
      type: 'active',
      // The picker loads its suggestions when it opens, and does not reorder them during the choice.
      predicate: ({ queryKey, state }) =>
        state.status === 'success' && queryKey[0] !== 'suggestions',
    });
  const shownData = queries.map((query) => getComparedData(world, query));
  await Promise.all(queries.map((query) => query.fetch().catch(() => undefined)));
  return queries.flatMap((query, index) =>
    findDifference(shownData[index], getComparedData(world, query), query.queryHash.slice(0, 200)),
  );
}

export async function findCatalogDifferences(world: World): Promise<string[]> {
  const { confirmed } = getFavorites(world.getSession()).store.getState();
  return [
    ...Object.entries(confirmed).flatMap(([uri, isFavorite]) =>
      findDifference(isFavorite, isFavoriteOnServer(world, uri), `favorites.${uri}`),
    ),
    ...findHeartDifference(world),
    ...(await findQueryDifferences(world)),
  ];
}
