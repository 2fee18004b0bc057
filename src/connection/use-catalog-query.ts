import { useQuery, type QueryKey } from '@tanstack/react-query';
import type { Client } from '../music-assistant/client';
import { useSession } from './session-context';

/** Reads from the server through the account's cache. Offline, it keeps the cached data and waits. */
export function useCatalogQuery<Data>(
  queryKey: QueryKey,
  load: (client: Client) => Promise<Data>,
  options: { enabled?: boolean; staleTime?: number } = {},
) {
  const session = useSession();
  return useQuery({
    queryKey,
    queryFn: async () => load(await session.waitForClient()),
    ...options,
  });
}
