import { act } from '@testing-library/react-native';
import { isDeepStrictEqual } from 'node:util';
import { getSceneService } from '../../src/features/scenes/scene-service';
import { getPlayers } from '../../src/music-assistant/player-commands';
import { getQueues } from '../../src/music-assistant/queue-commands';
import { connectToServer } from '../support/connect-client';
import { findVisibleElements, getText } from './controls';
import type { World } from './world';

/** The server announces a change of these results 30 s later, or never. */
const UNANNOUNCED_QUERY_NAMES: unknown[] = ['search', 'recommendations', 'recentlyPlayed'];

/** Returns the path and both values of the first difference. */
function findDifference(actual, expected, path: string): string[] {
  if (isDeepStrictEqual(actual, expected)) return [];
  if (!actual || !expected || typeof actual !== 'object' || typeof expected !== 'object') {
    const format = (value) => JSON.stringify(value)?.slice(0, 120);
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

/** Reloading the queries of the mounted screens must change nothing. */
async function findCatalogDifferences(world: World) {
  const { queryClient } = world.getSession();
  const queries = queryClient.getQueryCache().findAll({
    type: 'active',
    predicate: ({ queryKey, state }) =>
      state.status === 'success' && !UNANNOUNCED_QUERY_NAMES.includes(queryKey[0]),
  });
  const shownData = queries.map((query) => query.state.data);
  await Promise.all(queries.map((query) => query.fetch().catch(() => undefined)));
  return queries.flatMap((query, index) =>
    findDifference(shownData[index], query.state.data, query.queryHash),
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
