import type { Capabilities } from '../music-assistant/capabilities';
import { useCatalogQuery } from './use-catalog-query';
import { useClient } from './use-client';

/** The server's capabilities. Offline they come from the cache, so that controls dim and do not vanish. */
export function useCapabilities(): Capabilities | undefined {
  const stored = useCatalogQuery(['capabilities'], (client) =>
    Promise.resolve(client.capabilities),
  );
  return useClient()?.capabilities ?? stored.data;
}
