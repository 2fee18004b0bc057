import { useEffect, useState } from 'react';
import { reloadQueries } from '../../connection/reload-queries';
import { useSession } from '../../connection/session-context';
import { useClient } from '../../connection/use-client';
import { usePagedList } from '../../connection/use-paged-list';
import { subscribeToPlaybackEvents } from '../../music-assistant/playback-events';
import { getQueuePage } from '../../music-assistant/queue-item-commands';
import type { Move } from '../../ui/reorder/drag-geometry';
import { moveItem, removeItem } from './queue-actions';
import { moveRow, removeRow, retainRow, type DraggedRow, type QueueRows } from './queue-rows';

const PAGE_SIZE = 50;

const getQueryKey = (queueId: string) => ['queueItems', queueId];

/** Reloads the pages when the server changes the items, and drops them when nothing follows them. */
function useQueueInvalidation(queueId: string) {
  const { queryClient } = useSession();
  const client = useClient();

  useEffect(() => {
    if (!client) return;
    return subscribeToPlaybackEvents(client, (event) => {
      if (event.type === 'queueUpdated' && event.haveItemsChanged && event.queue.id === queueId) {
        void reloadQueries(queryClient, getQueryKey(queueId));
      }
    });
  }, [client, queryClient, queueId]);

  useEffect(
    () => () => queryClient.removeQueries({ queryKey: getQueryKey(queueId) }),
    [queryClient, queueId],
  );
}

/** The rows around the visible ones. An edit shows at once, until the server's own order has loaded. */
export function useQueueRows(queueId: string, itemCount: number, initialIndex: number) {
  const session = useSession();
  const list = usePagedList({
    queryKey: getQueryKey(queueId),
    pageSize: PAGE_SIZE,
    loadPage: (client, range) => getQueuePage(client, queueId, range),
    totalCount: itemCount,
    initialIndex,
  });
  useQueueInvalidation(queueId);
  const [editedRows, setEditedRows] = useState<QueueRows | null>(null);
  const [draggedRow, setDraggedRow] = useState<DraggedRow | null>(null);
  const loadedRows = editedRows ?? list;
  const rows = draggedRow ? retainRow(loadedRows, draggedRow) : loadedRows;

  function handleDragChange(index: number | null) {
    const item = index === null ? null : rows.getItem(index);
    setDraggedRow(index !== null && item ? { index, item } : null);
  }

  /** Returns no item for the dragged row's index after an edit has put another item there. */
  function getMovableItem(index: number) {
    const item = rows.getItem(index);
    return index === draggedRow?.index && item?.id !== draggedRow.item.id ? undefined : item;
  }

  async function applyEdit(newRows: QueueRows, command: Promise<boolean>) {
    setEditedRows(newRows);
    if (await command) await list.refetch();
    // A later edit builds on these rows and ends the override itself.
    setEditedRows((currentRows) => (currentRows === newRows ? null : currentRows));
  }

  function handleMove(rowMove: Move) {
    const item = rows.getItem(rowMove.fromIndex);
    if (!item) return;
    const shift = rowMove.toIndex - rowMove.fromIndex;
    void applyEdit(moveRow(rows, rowMove), moveItem(session, queueId, item, shift));
  }

  function handleRemove(index: number) {
    const item = rows.getItem(index);
    if (item) void applyEdit(removeRow(rows, index), removeItem(session, queueId, item, index));
  }

  return { list, rows, getMovableItem, handleDragChange, handleMove, handleRemove };
}
