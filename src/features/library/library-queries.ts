import { useState } from 'react';
import { useCatalogQuery } from '../../connection/use-catalog-query';
import { usePagedList, type PagedListOptions } from '../../connection/use-paged-list';
import {
  getLetterIndex,
  getLibraryCount,
  getLibraryPage,
  type LibraryQuery,
} from '../../music-assistant/library';
import type { MediaItem } from '../../music-assistant/media-item';

export function useLibraryCount(query: LibraryQuery, enabled: boolean): number | undefined {
  const { mediaType, providerInstanceId = null, isFavoritesOnly = false } = query;
  const { data } = useCatalogQuery(
    ['library', mediaType, 'count', providerInstanceId, isFavoritesOnly],
    (client) => getLibraryCount(client, query),
    { enabled },
  );
  return data ?? undefined;
}

export function getListOptions(query: LibraryQuery, pageSize: number): PagedListOptions<MediaItem> {
  return {
    queryKey: ['library', query.mediaType, 'list', query, pageSize],
    pageSize,
    loadPage: (client, range) => getLibraryPage(client, query, range),
  };
}

/** One segment's items. Its count and letter index are requested after its first page. */
export function useLibraryList(query: LibraryQuery, pageSize: number) {
  const [hasLoaded, setHasLoaded] = useState(false);
  const totalCount = useLibraryCount(query, hasLoaded);
  const { data: letters = [] } = useCatalogQuery(
    ['library', query.mediaType, 'letters', query],
    (client) => getLetterIndex(client, query),
    { enabled: hasLoaded },
  );
  const list = usePagedList({ ...getListOptions(query, pageSize), totalCount });
  if (!hasLoaded && !list.isPending) setHasLoaded(true);

  return { list, letters, hasLoaded, totalCount };
}
