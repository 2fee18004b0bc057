import { SLOW_COMMAND_TIMEOUT_MS, type Client } from './client';
import { decodePage, type Page, type PageRange } from './paging';
import { queueItemSchema, type QueueItem } from './queue';

export async function getQueuePage(
  client: Client,
  queueId: string,
  range: PageRange,
): Promise<Page<QueueItem>> {
  const result = await client.sendCommand('player_queues/items', { queue_id: queueId, ...range });
  return decodePage(queueItemSchema, result, range);
}

/** Omits malformed items. */
export async function getQueueItems(
  client: Client,
  queueId: string,
  range: PageRange,
): Promise<QueueItem[]> {
  return (await getQueuePage(client, queueId, range)).items.filter((item) => item !== null);
}

/** `item` is a queue item id or an index. An index that is out of range stops playback. */
export async function playQueueItem(
  client: Client,
  queueId: string,
  item: string | number,
  positionSeconds = 0,
): Promise<void> {
  await client.sendCommand(
    'player_queues/play_index',
    { queue_id: queueId, index: item, seek_position: Math.floor(positionSeconds) },
    SLOW_COMMAND_TIMEOUT_MS,
  );
}

/** Moves the item by `shift` rows. A shift of 0 sends nothing: the server reads it as "play next". */
export async function moveQueueItem(
  client: Client,
  queueId: string,
  itemId: string,
  shift: number,
): Promise<void> {
  if (shift === 0) return;
  await client.sendCommand('player_queues/move_item', {
    queue_id: queueId,
    queue_item_id: itemId,
    pos_shift: shift,
  });
}

export async function deleteQueueItem(
  client: Client,
  queueId: string,
  itemId: string,
): Promise<void> {
  await client.sendCommand('player_queues/delete_item', {
    queue_id: queueId,
    item_id_or_index: itemId,
  });
}
