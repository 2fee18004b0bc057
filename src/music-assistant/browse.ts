import * as v from 'valibot';
import { SLOW_COMMAND_TIMEOUT_MS, type Client } from './client';
import { createListSchema, decodeList, optionalBoolean } from './decoding';
import { getWholeList } from './item-contents';
import { mediaItemSchema, type MediaItem } from './media-item';

const PARENT_FOLDER_NAME = '..';
const PLAY_HISTORY_ROW_IDS = ['in_progress', 'recently_played'];

const recommendationSchema = v.pipe(
  v.object({
    item_id: v.string(),
    provider: v.string(),
    name: v.string(),
    enabled_by_default: optionalBoolean,
    items: createListSchema(mediaItemSchema),
  }),
  v.transform((wire) => ({
    itemId: wire.item_id,
    provider: wire.provider,
    name: wire.name,
    isEnabled: wire.enabled_by_default ?? true,
    followsPlayHistory: PLAY_HISTORY_ROW_IDS.includes(wire.item_id),
    items: wire.items,
  })),
);

/** A named row of items. Read them with `getRecommendationItems`. */
export type Recommendation = v.InferOutput<typeof recommendationSchema>;

/** Lists a service's folder, or the services themselves when `path` is null. */
export async function getFolderItems(client: Client, path: string | null): Promise<MediaItem[]> {
  const items = await getWholeList(client, 'music/browse', { path });
  return items.filter((item) => item.mediaType !== 'folder' || item.name !== PARENT_FOLDER_NAME);
}

export async function getRecommendations(client: Client): Promise<Recommendation[]> {
  const result = await client.sendCommand('music/recommendations', {}, SLOW_COMMAND_TIMEOUT_MS);
  return decodeList(recommendationSchema, result).filter(({ isEnabled }) => isEnabled);
}

export async function getRecommendationItems(
  client: Client,
  recommendation: Recommendation,
): Promise<MediaItem[]> {
  if (!client.capabilities.canLoadRecommendationItems) return recommendation.items;
  const result = await client.sendCommand(
    'music/recommendations/items',
    { provider: recommendation.provider, item_id: recommendation.itemId },
    SLOW_COMMAND_TIMEOUT_MS,
  );
  return decodeList(mediaItemSchema, result);
}
