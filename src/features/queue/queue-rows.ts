import type { QueueItem } from '../../music-assistant/queue';
import { getRowShift, type Move } from '../../ui/reorder/drag-geometry';

/** A sparse view of a queue. An edit maps indexes, so its cost does not depend on the length. */
export interface QueueRows {
  rowCount: number;
  /** Returns undefined for a row that is not loaded. */
  getItem: (index: number) => QueueItem | null | undefined;
}

export interface DraggedRow {
  index: number;
  item: QueueItem;
}

/** Keeps the dragged row's item after its page has left the loaded window. */
export function retainRow({ rowCount, getItem }: QueueRows, row: DraggedRow): QueueRows {
  return {
    rowCount,
    getItem: (index) => (index === row.index ? (getItem(index) ?? row.item) : getItem(index)),
  };
}

export function removeRow({ rowCount, getItem }: QueueRows, removedIndex: number): QueueRows {
  return {
    rowCount: rowCount - 1,
    getItem: (index) => getItem(index < removedIndex ? index : index + 1),
  };
}

export function moveRow({ rowCount, getItem }: QueueRows, { fromIndex, toIndex }: Move): QueueRows {
  const inverseMove = { fromIndex: toIndex, toIndex: fromIndex };
  return {
    rowCount,
    getItem: (index) =>
      getItem(index === toIndex ? fromIndex : index + getRowShift(index, inverseMove)),
  };
}

/** The duration from `firstIndex` to the end, or null when a row is not loaded or has no duration. */
export function getRemainingSeconds(rows: QueueRows, firstIndex: number): number | null {
  let totalSeconds = 0;
  for (let index = firstIndex; index < rows.rowCount; index += 1) {
    const durationSeconds = rows.getItem(index)?.durationSeconds;
    if (!durationSeconds) return null;
    totalSeconds += durationSeconds;
  }
  return totalSeconds;
}
