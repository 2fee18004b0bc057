import { ConnectionClosedError } from '../music-assistant/errors';
import { getLibraryRights, type LibraryRights } from '../music-assistant/library-rights';
import { useSession } from './session-context';
import { useCatalogQuery } from './use-catalog-query';

/** What the signed-in user may change in the library. Undefined until it has loaded. */
export function useLibraryRights(): LibraryRights | undefined {
  const { connectionActor } = useSession();
  return useCatalogQuery(['libraryRights'], (client) => {
    const { connection } = connectionActor.getSnapshot().context;
    if (!connection) throw new ConnectionClosedError();
    return getLibraryRights(client, connection.user);
  }).data;
}
