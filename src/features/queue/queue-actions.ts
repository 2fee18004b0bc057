import { readQueueSnapshot, restoreQueueSnapshot } from '../../connection/queue-snapshot';
import { offerUndo } from '../../connection/queue-undo';
import { getActiveQueue, getRoomLabel, getTargetQueueId } from '../../connection/rooms';
import { runCommand } from '../../connection/run-command';
import { getRoomSelection } from '../../connection/selected-room';
import type { Session } from '../../connection/session';
import type { Client } from '../../music-assistant/client';
import type { QueueItem } from '../../music-assistant/queue';
import { clearQueue, playMedia, transferQueue } from '../../music-assistant/queue-commands';
import {
  deleteQueueItem,
  getQueueItems,
  moveQueueItem,
  playQueueItem,
} from '../../music-assistant/queue-item-commands';
import { t } from '../../text/translate';

/** Covers the current item, the buffered ones and the position at which `next` inserts. */
const INSERTION_WINDOW_SIZE = 10;

export function playItem(session: Session, queueId: string, item: QueueItem): Promise<boolean> {
  return runCommand(session, {
    failureTitle: t('nowPlaying.playFailed'),
    send: (client) => playQueueItem(client, queueId, item.id),
  });
}

export function moveItem(
  session: Session,
  queueId: string,
  item: QueueItem,
  shift: number,
): Promise<boolean> {
  return runCommand(session, {
    failureTitle: t('queue.moveFailed'),
    send: (client) => moveQueueItem(client, queueId, item.id, shift),
  });
}

/** The protocol has no insertion at an index, so this inserts after the locked items and moves. */
async function insertItem(
  client: Client,
  queueId: string,
  { uri, index, currentIndex }: { uri: string; index: number; currentIndex: number },
) {
  const range = { offset: currentIndex, limit: INSERTION_WINDOW_SIZE };
  const previousIds = new Set((await getQueueItems(client, queueId, range)).map(({ id }) => id));
  await playMedia(client, queueId, { uris: [uri], option: 'next' });
  const items = await getQueueItems(client, queueId, range);
  const insertedItem = items.find(({ id }) => !previousIds.has(id));
  if (!insertedItem) return;
  const shift = index - (currentIndex + items.indexOf(insertedItem));
  await moveQueueItem(client, queueId, insertedItem.id, Math.max(0, shift));
}

export function removeItem(
  session: Session,
  queueId: string,
  item: QueueItem,
  index: number,
): Promise<boolean> {
  return runCommand(session, {
    failureTitle: t('queue.removeFailed'),
    async send(client) {
      await deleteQueueItem(client, queueId, item.id);
      const uri = item.mediaItem?.uri;
      if (uri === undefined) return;
      offerUndo(session, client, {
        title: t('queue.removed', { name: item.name }),
        queueIds: [queueId],
        undo(undoClient) {
          const currentIndex = session.playback.getState().queues[queueId]?.currentIndex ?? 0;
          return insertItem(undoClient, queueId, { uri, index, currentIndex });
        },
      });
    },
  });
}

export function clearItems(session: Session, queueId: string): Promise<boolean> {
  return runCommand(session, {
    failureTitle: t('queue.clearFailed'),
    async send(client) {
      const snapshot = await readQueueSnapshot(client, session.playback.getState(), queueId);
      await clearQueue(client, queueId);
      if (!snapshot) return;
      offerUndo(session, client, {
        title: t('queue.cleared'),
        queueIds: [queueId],
        undo: (undoClient) => restoreQueueSnapshot(session, undoClient, snapshot),
      });
    },
  });
}

/** Moves the room's queue to another room and selects that room. Undo restores both queues. */
export function transferPlayback(
  session: Session,
  sourceRoomId: string,
  targetRoomId: string,
): Promise<boolean> {
  const data = session.playback.getState();
  const sourceQueueId = getActiveQueue(data, sourceRoomId)?.id ?? sourceRoomId;
  const targetQueueId = getTargetQueueId(data, targetRoomId);
  const { selectRoom } = getRoomSelection(session);

  return runCommand(session, {
    failureTitle: t('queue.transferFailed'),
    async send(client) {
      const targetSnapshot = await readQueueSnapshot(client, data, targetQueueId);
      await transferQueue(client, sourceQueueId, targetQueueId);
      selectRoom(targetRoomId);
      offerUndo(session, client, {
        title: t('queue.transferred', { room: getRoomLabel(data, targetRoomId) ?? '' }),
        queueIds: [sourceQueueId, targetQueueId],
        async undo(undoClient) {
          await transferQueue(undoClient, targetQueueId, sourceQueueId);
          selectRoom(sourceRoomId);
          if (targetSnapshot) await restoreQueueSnapshot(session, undoClient, targetSnapshot);
        },
      });
    },
  });
}
