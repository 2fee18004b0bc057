import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Invalidates the queries that a server event has made outdated. `invalidateQueries` alone keeps the
 * reply to a first load in progress, which can be older than the event.
 */
export async function reloadQueries(queryClient: QueryClient, queryKey: QueryKey) {
  const firstLoads = queryClient.getQueryCache().findAll({
    queryKey,
    fetchStatus: 'fetching',
    predicate: (query) => query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey });
  if (firstLoads.length === 0) return;
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}
