import type { Client } from '../music-assistant/client';
import { sendTransportCommand } from '../music-assistant/player-commands';
import { clearQueue, playMedia } from '../music-assistant/queue-commands';
import { getQueueItems, playQueueItem } from '../music-assistant/queue-item-commands';
import { getPositionSeconds, getQueueAnchor } from './now-playing';
import type { PlaybackData } from './playback-state';

/** The longest queue that Undo restores. */
export const MAXIMUM_SNAPSHOT_ITEM_COUNT = 200;

export interface QueueSnapshot {
  queueId: string;
  uris: string[];
  currentIndex: number;
  positionSeconds: number;
  wasPlaying: boolean;
}

/**
 * Resolves to null for a queue that is empty or too long, has an item with no URI, or no longer
 * matches `data`. The request is sent synchronously, so it precedes the caller's next command.
 */
export async function readQueueSnapshot(
  client: Client,
  data: PlaybackData,
  queueId: string,
): Promise<QueueSnapshot | null> {
  const queue = data.queues[queueId];
  if (!queue?.itemCount || queue.itemCount > MAXIMUM_SNAPSHOT_ITEM_COUNT) return null;

  const anchor = getQueueAnchor(data, queue);
  const positionSeconds = anchor.durationSeconds ? getPositionSeconds(anchor, Date.now()) : 0;
  const currentIndex = queue.currentIndex ?? 0;
  const items = await getQueueItems(client, queueId, { offset: 0, limit: queue.itemCount + 1 });
  const uris = items.flatMap((item) => item.mediaItem?.uri ?? []);
  if (uris.length !== queue.itemCount) return null;
  if (queue.currentItem && items[currentIndex]?.id !== queue.currentItem.id) return null;

  const wasPlaying = queue.playbackState === 'playing';
  return { queueId, uris, currentIndex, positionSeconds, wasPlaying };
}

/** Shuffle stays off, because turning it on would reorder the restored items. */
export async function restoreQueueSnapshot(client: Client, snapshot: QueueSnapshot): Promise<void> {
  const { queueId, uris, currentIndex, positionSeconds, wasPlaying } = snapshot;
  // `replace` would start the first item before the current one.
  await clearQueue(client, queueId);
  await playMedia(client, queueId, { uris, option: 'add', isShuffled: false });
  if (!wasPlaying && currentIndex === 0 && positionSeconds < 1) return;

  // The server skips items that have become unavailable, which lowers the later indexes.
  const items = await getQueueItems(client, queueId, { offset: 0, limit: currentIndex + 1 });
  const currentItem = items.filter((item) => item.mediaItem?.uri === uris[currentIndex]).at(-1);
  if (currentItem) await playQueueItem(client, queueId, currentItem.id, positionSeconds);
  else await playQueueItem(client, queueId, 0);
  // The protocol cannot set the index or the position without playing.
  if (!wasPlaying) await sendTransportCommand(client, queueId, 'pause');
}
