import { act } from '@testing-library/react-native';
import { isDeepStrictEqual } from 'node:util';
import { getFavorites } from '../../src/connection/favorites';
import { getSceneService } from '../../src/features/scenes/scene-service';
import { getPlayers } from '../../src/music-assistant/player-commands';
import { getQueues } from '../../src/music-assistant/queue-commands';
import { connectToServer } from '../support/connect-client';
import { findVisibleElements, getText } from './controls';
import type { World } from './world';

/**
 * Searches, and the lists that follow play history, which the app does not reorder under the user.
 * On 2.7 the one `recommendations` reply contains such a list.
 */
const UNFOLLOWED_QUERY_PATTERN =
  /"(search|recommendations|recently_played|in_progress|recentlyPlayed|mostPlayed)"/;

/** Returns the path and both values of the first difference. */
function findDifference(actual, expected, path: string): string[] {
  if (isDeepStrictEqual(actual, expected)) return [];
  if (!actual || !expected || typeof actual !== 'object' || typeof expected !== 'object') {
    const format = (value) => JSON.stringify(value ?? null).slice(0, 120);
    return [`${path} is ${format(actual)} in the app and ${format(expected)} on the server`];
  }
  return Object.keys({ ...actual, ...expected })
    .flatMap((key) => findDifference(actual[key], expected[key], `${path}.${key}`))
    .slice(0, 1);
}

/** Two measurements of one position differ, and the app keeps favorites apart from the queues. */
const IGNORED_FIELD_PATTERN = /^(elapsed|isFavorite)/;

const omitIgnoredFields = (value: unknown) =>
  JSON.parse(
    JSON.stringify(value, (key, field) => (IGNORED_FIELD_PATTERN.test(key) ? undefined : field)),
  );

const indexById = (entities) => Object.fromEntries(entities.map((entity) => [entity.id, entity]));

async function findPlaybackDifferences(world: World) {
  const { client } = await connectToServer(world.getActiveSite().server);
  const players = indexById(await getPlayers(client));
  const queues = indexById(await getQueues(client));
  client.close();
  const data = world.getSession().playback.getState();
  return findDifference(
    omitIgnoredFields({ isLive: data.isLive, players: data.players, queues: data.queues }),
    omitIgnoredFields({ isLive: true, players, queues }),
    'playback',
  );
}

/**
 * A screen draws an item's favorite state from the favorites store where that has one. The server
 * marks only the library's copy of a service's item, so only that copy can be compared.
 */
function applyFavorites(data: unknown, world: World) {
  const { confirmed } = getFavorites(world.getSession()).store.getState();
  const applyFavorite = (_key: string, value) =>
    value?.provider === 'library' && value.uri in confirmed && 'isFavorite' in value
      ? { ...value, isFavorite: confirmed[value.uri] }
      : value;
  return JSON.parse(JSON.stringify(data, applyFavorite));
}

/** Reloading the queries of the mounted screens must change nothing. */
async function findCatalogDifferences(world: World) {
  const { queryClient } = world.getSession();
  const queries = queryClient.getQueryCache().findAll({
    type: 'active',
    predicate: ({ queryHash, state }) =>
      state.status === 'success' && !UNFOLLOWED_QUERY_PATTERN.test(queryHash),
  });
  const shownData = queries.map((query) => applyFavorites(query.state.data, world));
  await Promise.all(queries.map((query) => query.fetch().catch(() => undefined)));
  return queries.flatMap((query, index) =>
    findDifference(shownData[index], JSON.parse(JSON.stringify(query.state.data)), query.queryHash),
  );
}

export async function findStateDifferences(world: World): Promise<string[]> {
  return act(async () => [
    ...(await findPlaybackDifferences(world)),
    ...(await findCatalogDifferences(world)),
  ]);
}

/** What the app still waits for: on a socket, in its query cache, or visibly on the screen. */
export function findPendingWork(world: World): string[] {
  const session = world.getSession();
  const socketCount = world.sites.reduce((sum, { host }) => sum + host.getOpenSocketCount(), 0);
  const { sceneId } = getSceneService(session, world.platform).application.getState();
  return [
    ...(session.playback.getState().isLive ? [] : ['the connection']),
    ...(socketCount > 1 ? [`${socketCount} open sockets`] : []),
    ...(sceneId === null ? [] : [`scene ${sceneId}`]),
    ...world.sites.flatMap(({ host }) => host.getPendingCommands()),
    ...session.queryClient
      .getQueryCache()
      .findAll({ fetchStatus: 'fetching' })
      .map((query) => query.queryHash),
    ...findVisibleElements()
      .filter(({ props }) => props['aria-busy'] || props.accessibilityState?.busy)
      .map((element) => `the busy element "${getText(element)}"`),
  ];
}
