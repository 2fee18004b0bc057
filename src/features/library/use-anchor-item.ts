import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Keeps the first visible item in view when `columnCount` changes, which moves it to another row.
 * Returns a function to call with the index of each new first visible item.
 */
export function useAnchorItem(columnCount: number, jumpToItem: (itemIndex: number) => void) {
  const anchor = useRef({ itemIndex: 0, columnCount });

  const restoreAnchor = useEffectEvent(() => {
    if (anchor.current.itemIndex > 0) jumpToItem(anchor.current.itemIndex);
  });
  useEffect(() => {
    anchor.current.columnCount = columnCount;
    restoreAnchor();
  }, [columnCount]);

  return (itemIndex: number) => {
    // The list can report its old row with the new `columnCount` before the effect has run.
    if (anchor.current.columnCount === columnCount) anchor.current.itemIndex = itemIndex;
  };
}
