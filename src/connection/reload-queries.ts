import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Invalidates the queries that a server event has made outdated. `invalidateQueries` alone does not
 * restart a first load or the load of an inactive query, whose reply can be older than the event.
 */
export async function reloadQueries(queryClient: QueryClient, queryKey: QueryKey) {
  const earlierLoads = queryClient.getQueryCache().findAll({
    queryKey,
    fetchStatus: 'fetching',
    predicate: (query) => query.state.data === undefined || !query.isActive(),
  });
  const earlierReplies = Promise.allSettled(earlierLoads.flatMap(({ promise }) => promise ?? []));
  await Promise.all([queryClient.invalidateQueries({ queryKey }), earlierReplies]);
  if (earlierLoads.length === 0) return;
  await queryClient.invalidateQueries({ predicate: (query) => earlierLoads.includes(query) });
}
