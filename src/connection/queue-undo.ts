import type { Client } from '../music-assistant/client';
import { subscribeToPlaybackEvents } from '../music-assistant/playback-events';
import { getQueueItems } from '../music-assistant/queue-item-commands';
import { t } from '../text/translate';
import type { Toast } from '../ui/toast-store';
import { MAXIMUM_SNAPSHOT_ITEM_COUNT } from './queue-snapshot';
import { getTargetQueueId } from './rooms';
import { runCommand } from './run-command';
import type { Session } from './session';

interface UndoOffer {
  /** Says what happened. */
  title: string;
  /** The queues that `undo` changes. */
  queueIds: string[];
  undo: (client: Client) => Promise<void>;
}

/** The ids of a queue's items from `offset`, without those that autoplay appended by itself. */
async function readItemIds(client: Client, queueId: string, offset: number): Promise<string> {
  const limit = MAXIMUM_SNAPSHOT_ITEM_COUNT + 1;
  const items = await getQueueItems(client, queueId, { offset, limit });
  return items.flatMap((item) => (item.isAddedByAutoplay ? [] : item.id)).join();
}

/** Calls `onChange` when the queue's item ids change or cannot be read. Returns an unsubscribe. */
function watchItemIds(session: Session, client: Client, queueId: string, onChange: () => void) {
  const queue = session.playback.getState().queues[queueId];
  const isLong = queue !== undefined && queue.itemCount > MAXIMUM_SNAPSHOT_ITEM_COUNT;
  const offset = isLong ? (queue.currentIndex ?? 0) : 0;
  const initialIds = readItemIds(client, queueId, offset);
  initialIds.catch(onChange);

  return subscribeToPlaybackEvents(client, (event) => {
    if (event.type !== 'queueUpdated' || event.queue.id !== queueId) return;
    if (!event.haveItemsChanged) return;
    // The event also reports changes that keep the ids, such as new stream details.
    Promise.all([initialIds, readItemIds(client, queueId, offset)]).then(([before, after]) => {
      if (before !== after) onChange();
    }, onChange);
  });
}

/** Shows a toast with Undo, and withdraws it when one of the queues changes for another reason. */
export function offerUndo(session: Session, client: Client, { title, queueIds, undo }: UndoOffer) {
  const toast: Toast = {
    title,
    action: {
      label: t('queue.undo'),
      onPress: () => void runCommand(session, { failureTitle: t('queue.undoFailed'), send: undo }),
    },
  };
  const withdrawOffer = () => session.toasts.hideToast(toast);
  session.toasts.showToast(toast);

  const unsubscribers = [
    ...queueIds.map((queueId) => watchItemIds(session, client, queueId, withdrawOffer)),
    session.playback.subscribe((data) => {
      // A command to a room that has joined a group would act on that group's music.
      const hasJoinedGroup = queueIds.some((id) => getTargetQueueId(data, id) !== id);
      // A change that is made while offline sends no event.
      if (hasJoinedGroup || !data.isLive) withdrawOffer();
    }),
    session.toasts.store.subscribe(() => unsubscribers.forEach((unsubscribe) => unsubscribe())),
  ];
}
