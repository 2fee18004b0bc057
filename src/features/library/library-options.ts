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
import { createStoredSetting } from '../../storage/stored-setting';
import { t } from '../../text/translate';

interface LibraryFilter {
  providerInstanceId: string | null;
  isFavoritesOnly: boolean;
}

const NO_FILTER: LibraryFilter = { providerInstanceId: null, isFavoritesOnly: false };

/** Each segment's order is stored. The filter is not, so that a launch never hides music. */
export const getLibraryOptions = defineSessionService((session) => {
  const sortOrders = createStoredSetting(session.storage, 'librarySortOrders', {
    version: 1,
    schema: v.record(v.string(), v.string()),
    defaultValue: {},
  });
  const filter = createStore(() => NO_FILTER);

  return {
    sortOrders,
    filter,
    changeFilter: (changes: Partial<LibraryFilter>) => filter.setState(changes),
    clearFilter: () => filter.setState(NO_FILTER),
  };
});

export function useLibraryFilter(): LibraryFilter {
  return useStore(getLibraryOptions(useSession()).filter);
}

export function useSortOrder(mediaType: LibraryType): SortOrder {
  const { sortOrders } = getLibraryOptions(useSession());
  const storedOrder = useStore(sortOrders, (orders) => orders[mediaType]);
  return getSortOrders(mediaType).find((order) => order === storedOrder) ?? 'name';
}

export function useLibraryQuery(mediaType: LibraryType): LibraryQuery {
  return { mediaType, sortOrder: useSortOrder(mediaType), ...useLibraryFilter() };
}

export function isFiltered(filter: Omit<LibraryQuery, 'mediaType'>): boolean {
  return Boolean(filter.providerInstanceId) || Boolean(filter.isFavoritesOnly);
}

export function getSortOrderLabel(mediaType: LibraryType, sortOrder: SortOrder): string {
  const hasTitles = mediaType !== 'artist' && mediaType !== 'radio';
  return t(`library.sortOrders.${sortOrder === 'name' && hasTitles ? 'title' : sortOrder}`);
}
