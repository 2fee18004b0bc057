import * as v from 'valibot';
import type { Client } from './client';
import { allowMissing, decodeValue, optionalBoolean, optionalString } from './decoding';
import type { WireEvent } from './frames';

export type CatalogEvent =
  /** `isFavorite` is null when the event does not state it. */
  | { type: 'itemChanged'; uri: string; mediaType: string; isFavorite: boolean | null }
  | { type: 'favoriteChanged'; uri: string; mediaType: string; isFavorite: boolean }
  | { type: 'itemPlayed'; mediaType: string }
  | { type: 'libraryChanged' | 'providersChanged' };

const itemDataSchema = allowMissing(v.object({ uri: optionalString, favorite: optionalBoolean }));

/** The URI has the form `provider://media_type/item_id`. The data of a deletion can be null. */
function decodeItemData({ objectId, data }: WireEvent) {
  const item = decodeValue(itemDataSchema, data);
  const uri = item?.uri ?? objectId ?? '';
  return { uri, mediaType: uri.split('/')[2] ?? '', isFavorite: item?.favorite ?? null };
}

function decodeCatalogEvent(event: WireEvent): CatalogEvent | null {
  switch (event.name) {
    case 'media_item_added':
    case 'media_item_updated':
    case 'media_item_deleted':
      return { type: 'itemChanged', ...decodeItemData(event) };
    case 'favorite_updated': {
      const item = decodeItemData(event);
      return { type: 'favoriteChanged', ...item, isFavorite: item.isFavorite ?? false };
    }
    case 'media_item_played':
      return { type: 'itemPlayed', mediaType: decodeItemData(event).mediaType };
    case 'music_sync_completed':
      return { type: 'libraryChanged' };
    case 'providers_updated':
      return { type: 'providersChanged' };
    default:
      return null;
  }
}

/** The subscription ends when the client closes. */
export function subscribeToCatalogEvents(client: Client, listener: (event: CatalogEvent) => void) {
  client.subscribeToEvents((wireEvent) => {
    const event = decodeCatalogEvent(wireEvent);
    if (event) listener(event);
  });
}
