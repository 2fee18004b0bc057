import { useCatalogQuery } from '../../connection/use-catalog-query';
import { getItemByUri } from '../../music-assistant/item-contents';
import type { MediaItem } from '../../music-assistant/media-item';

export const getItemKey = (item: MediaItem) => ['item', item.mediaType, item.uri];

/**
 * Returns `item` at once, and the server's whole item when it has loaded. By default only a
 * reference, which has no artists and no favorite state, is loaded.
 */
export function useWholeItem(
  item: MediaItem,
  shouldLoad = item.providerMappings.length === 0 && item.mediaType !== 'folder',
) {
  const query = useCatalogQuery(getItemKey(item), (client) => getItemByUri(client, item.uri), {
    enabled: shouldLoad,
  });
  return { item: (shouldLoad ? query.data : undefined) ?? item, query };
}
