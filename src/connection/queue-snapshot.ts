import type { Client } from '../music-assistant/client';
import { sendTransportCommand } from '../music-assistant/player-commands';
import { clearQueue, playMedia } from '../music-assistant/queue-commands';
import { getQueueItems, playQueueItem } from '../music-assistant/queue-item-commands';
import { getPositionSeconds, getQueueAnchor } from './now-playing';
import type { PlaybackData } from './playback-state';
import { getTargetQueueId } from './rooms';
import type { Session } from './session';
import { runMuted } from './temporary-mute';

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
  if (items.length !== queue.itemCount) return null;
  if (queue.currentItem && items[currentIndex]?.id !== queue.currentItem.id) return null;

  // Restored items count as the user's, so later additions would play after autoplay's whole batch.
  const keptItems = items.filter((item, index) => index <= currentIndex || !item.isAddedByAutoplay);
  const uris = keptItems.flatMap((item) => item.mediaItem?.uri ?? []);
  if (uris.length !== keptItems.length) return null;

  const wasPlaying = queue.playbackState === 'playing';
  return { queueId, uris, currentIndex, positionSeconds, wasPlaying };
}

/** Shuffle stays off, because turning it on would reorder the restored items. */
export async function restoreQueueSnapshot(
  session: Session,
  client: Client,
  snapshot: QueueSnapshot,
): Promise<void> {
  const { queueId, uris, currentIndex, positionSeconds, wasPlaying } = snapshot;
  // `replace` would start the first item before the current one.
  await clearQueue(client, queueId);
  await playMedia(client, queueId, { uris, option: 'add', isShuffled: false });
  if (!wasPlaying && currentIndex === 0 && positionSeconds < 1) return;

  // The server skips items that have become unavailable, which lowers the later indexes.
  const items = await getQueueItems(client, queueId, { offset: 0, limit: currentIndex + 1 });
  // A room that has joined a group by now would start, mute and pause that group.
  if (getTargetQueueId(session.playback.getState(), queueId) !== queueId) return;
  const currentItem = items.filter((item) => item.mediaItem?.uri === uris[currentIndex]).at(-1);
  const playCurrentItem = () =>
    playQueueItem(client, queueId, currentItem?.id ?? 0, currentItem ? positionSeconds : 0);
  if (wasPlaying) return playCurrentItem();

  // The protocol cannot set the index or the position without playing.
  await runMuted(session, client, queueId, async () => {
    await playCurrentItem();
    await sendTransportCommand(client, queueId, 'pause');
  });
}
