import { SLOW_COMMAND_TIMEOUT_MS, type Client } from './client';
import { getItemByUri } from './item-contents';
import { LIBRARY_TYPES } from './library';
import type { MediaReference } from './media-item';

/** Only the types that the library stores can be favorites. */
export function canBeFavorite(item: MediaReference): boolean {
  return LIBRARY_TYPES.some((mediaType) => mediaType === item.mediaType);
}

async function removeFavorite(client: Client, item: MediaReference): Promise<void> {
  const libraryItem = item.provider === 'library' ? item : await getItemByUri(client, item.uri);
  // An item outside the library is no favorite, and its id could name another library item.
  if (libraryItem.provider !== 'library') return;
  await client.sendCommand('music/favorites/remove_item', {
    media_type: libraryItem.mediaType,
    library_item_id: libraryItem.itemId,
  });
}

/** Making a service's item a favorite also adds it to the library. */
export async function setFavorite(client: Client, item: MediaReference, isFavorite: boolean) {
  if (client.capabilities.canSetFavorite) {
    // `false` would record a dislike.
    const args = { item: item.uri, favorite: isFavorite ? true : null };
    await client.sendCommand('music/favorites/set_item', args, SLOW_COMMAND_TIMEOUT_MS);
  } else if (isFavorite) {
    const args = { item: item.uri };
    await client.sendCommand('music/favorites/add_item', args, SLOW_COMMAND_TIMEOUT_MS);
  } else {
    await removeFavorite(client, item);
  }
}
