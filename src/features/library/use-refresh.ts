import { useState } from 'react';
import { useIsOffline, useSession } from '../../connection/session-context';

/** A list's pull-to-refresh props. Offline, a pull retries the connection, which reloads the list. */
export function useRefresh(refetch: () => Promise<unknown>) {
  const session = useSession();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    if (isOffline) {
      session.connectionActor.send({ type: 'connect' });
      return;
    }
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return { refreshing: isRefreshing && !isOffline, onRefresh: handleRefresh };
}
