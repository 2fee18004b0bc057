import * as v from 'valibot';
import { createStore, useStore } from 'zustand';
import { useSession } from '../../connection/session-context';
import { defineSessionService } from '../../connection/session-service';
import {
  getSortOrders,
  type LibraryQuery,
  type LibraryType,
  type SortOrder,
} from '../../music-assistant/library';
import { openStoredRecord } from '../../storage/stored-record';
import { t } from '../../text/translate';

interface LibraryFilter {
  providerInstanceId: string | null;
  isFavoritesOnly: boolean;
}

const NO_FILTER: LibraryFilter = { providerInstanceId: null, isFavoritesOnly: false };

/** Each segment's order is stored. The filter is not, so that a launch never hides music. */
export const getLibraryOptions = defineSessionService((session) => {
  const record = openStoredRecord(session.storage, 'librarySortOrders', {
    version: 1,
    schema: v.record(v.string(), v.string()),
  });
  const store = createStore(() => ({ filter: NO_FILTER, sortOrders: record.read() ?? {} }));

  function setSortOrder(mediaType: LibraryType, sortOrder: SortOrder) {
    const sortOrders = { ...store.getState().sortOrders, [mediaType]: sortOrder };
    store.setState({ sortOrders });
    try {
      record.write(sortOrders);
    } catch {
      // With storage full, the order holds until the app exits.
    }
  }

  return {
    store,
    setSortOrder,
    changeFilter: (changes: Partial<LibraryFilter>) =>
      store.setState({ filter: { ...store.getState().filter, ...changes } }),
    clearFilter: () => store.setState({ filter: NO_FILTER }),
  };
});

export function useLibraryFilter(): LibraryFilter {
  return useStore(getLibraryOptions(useSession()).store, (state) => state.filter);
}

export function useSortOrder(mediaType: LibraryType): SortOrder {
  const { store } = getLibraryOptions(useSession());
  const storedOrder = useStore(store, (state) => state.sortOrders[mediaType]);
  return getSortOrders(mediaType).find((order) => order === storedOrder) ?? 'name';
}

export function isFiltered(filter: Omit<LibraryQuery, 'mediaType'>): boolean {
  return Boolean(filter.providerInstanceId) || Boolean(filter.isFavoritesOnly);
}

export function getSortOrderLabel(mediaType: LibraryType, sortOrder: SortOrder): string {
  const hasTitles = mediaType !== 'artist' && mediaType !== 'radio';
  return t(`library.sortOrders.${sortOrder === 'name' && hasTitles ? 'title' : sortOrder}`);
}
