import { createStore, useStore } from 'zustand';
import { reloadQueries } from '../../connection/reload-queries';
import { runCommand } from '../../connection/run-command';
import { useSession } from '../../connection/session-context';
import { defineSessionService } from '../../connection/session-service';
import { subscribeToCatalogEvents, type CatalogEvent } from '../../music-assistant/catalog-events';
import { setFavorite } from '../../music-assistant/favorites';
import type { MediaItem } from '../../music-assistant/media-item';
import { t } from '../../text/translate';
import { getItemKey, useWholeItem } from './use-whole-item';

/** Favorite states by URI. They are newer than the `isFavorite` of any loaded item. */
type FavoriteStates = Partial<Record<string, boolean>>;

export const getFavorites = defineSessionService((session) => {
  const store = createStore<Record<'confirmed' | 'requested', FavoriteStates>>(() => ({
    confirmed: {},
    requested: {},
  }));
  /** The server runs commands concurrently, so the changes to one item are sent in sequence. */
  const lastCommands = new Map<string, Promise<unknown>>();

  function recordState(source: 'confirmed' | 'requested', uri: string, isFavorite?: boolean) {
    store.setState((state) => ({ [source]: { ...state[source], [uri]: isFavorite } }));
  }

  function handleEvent(event: CatalogEvent) {
    if (event.type === 'favoriteChanged') recordState('confirmed', event.uri, event.isFavorite);
    if (event.type !== 'itemChanged' || event.isFavorite === null) return;
    // A library sync reports every item, and most are no favorites.
    if (event.isFavorite || event.uri in store.getState().confirmed) {
      recordState('confirmed', event.uri, event.isFavorite);
    }
  }

  session.onConnection(({ client }) => {
    store.setState({ confirmed: {} });
    subscribeToCatalogEvents(client, handleEvent);
  });

  /** Shows the change at once, and withdraws it with a toast when the server refuses. */
  async function changeFavorite(item: MediaItem, isFavorite: boolean) {
    recordState('requested', item.uri, isFavorite);
    const command = Promise.resolve(lastCommands.get(item.uri)).then(() =>
      runCommand(session, {
        failureTitle: t('mediaItems.favoriteFailed'),
        send: (client) => setFavorite(client, item, isFavorite),
      }),
    );
    lastCommands.set(item.uri, command);

    // The reply can be older than another client's change, so the state is read again.
    if (await command) await reloadQueries(session.queryClient, getItemKey(item));
    if (lastCommands.get(item.uri) !== command) return;
    lastCommands.delete(item.uri);
    recordState('requested', item.uri, undefined);
  }

  return { store, changeFavorite };
});

/** Offer the control only when `canBeFavorite(item)`. */
export function useFavorite(item: MediaItem) {
  const { store, changeFavorite } = getFavorites(useSession());
  // The server marks only the library's version of a service's item, and updates no queued item.
  const { item: currentItem } = useWholeItem(item, true);
  const isFavorite = useStore(
    store,
    ({ requested, confirmed }) =>
      requested[item.uri] ?? confirmed[currentItem.uri] ?? currentItem.isFavorite,
  );
  return { isFavorite, toggleFavorite: () => void changeFavorite(item, !isFavorite) };
}
