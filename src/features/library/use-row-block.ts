import type { LegendListRef } from '@legendapp/list/react-native';
import { useRef, useState } from 'react';
import { useRowIndexes } from '../../connection/use-paged-list';

/**
 * A list keeps a position for each row of its data, and native layout loses precision beyond
 * 16 million pixels. A longer list is therefore given one block of its rows at a time.
 */
const BLOCK_ROW_COUNT = 4000;
/** The block moves when the first visible row comes this close to one of its ends. */
const EDGE_ROW_COUNT = 500;

/**
 * A list retains the measured size of every key that it has seen. Keys therefore repeat, with a
 * period that keeps them unique across a block and the next one.
 */
export function getRowKey(rowIndex: number): string {
  return String(rowIndex % (2 * BLOCK_ROW_COUNT));
}

/** The rows to give a list of `rowCount` rows. The list must maintain its visible content position. */
export function useRowBlock(rowCount: number) {
  const listRef = useRef<LegendListRef>(null);
  const [centerRowIndex, setCenterRowIndex] = useState(0);
  const [jump, setJump] = useState<{ key: number; scrollIndex?: number }>({ key: 0 });

  const getStartIndex = (rowIndex: number) =>
    Math.max(0, Math.min(rowIndex - BLOCK_ROW_COUNT / 2, rowCount - BLOCK_ROW_COUNT));
  const startIndex = getStartIndex(centerRowIndex);
  const endIndex = Math.min(rowCount, startIndex + BLOCK_ROW_COUNT);
  const rowIndexes = useRowIndexes(startIndex, endIndex);

  const needsNewBlock = (rowIndex: number) =>
    (startIndex > 0 && rowIndex < startIndex + EDGE_ROW_COUNT) ||
    (endIndex < rowCount && rowIndex >= endIndex - EDGE_ROW_COUNT);

  function followRow(rowIndex: number) {
    if (needsNewBlock(rowIndex)) setCenterRowIndex(rowIndex);
  }

  function jumpToRow(requestedRowIndex: number) {
    const rowIndex = Math.min(requestedRowIndex, rowCount - 1);
    if (needsNewBlock(rowIndex)) {
      setCenterRowIndex(rowIndex);
      setJump({ key: jump.key + 1, scrollIndex: rowIndex - getStartIndex(rowIndex) });
    } else {
      void listRef.current?.scrollToIndex({ index: rowIndex - startIndex, animated: false });
    }
  }

  return {
    listRef,
    /** Changes on a jump to another block, which mounts a new list at `initialScrollIndex`. */
    listKey: jump.key,
    initialScrollIndex: jump.scrollIndex,
    rowIndexes,
    followRow,
    jumpToRow,
  };
}
