import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { usePlatform } from '../platform-context';
import { getAutoScrollStep, type Move } from './drag-geometry';

export const SETTLE_DURATION_MS = 140;

export interface Drag extends Move {
  itemKey: string;
  startScrollOffset: number;
  isReleased: boolean;
}

interface RowDragOptions {
  listRef: RefObject<LegendListRef | null>;
  rowHeight: number;
  headerHeight: number;
  firstIndex: number;
  lastIndex: number;
  onDrop: (drag: Drag) => void;
}

/** Tracks the destination of the dragged row, scrolls the list under it, and settles it on release. */
export function useRowDrag({ listRef, rowHeight, onDrop, ...layout }: RowDragOptions) {
  const { haptics } = usePlatform();
  const [drag, setDrag] = useState<Drag | null>(null);
  const translationY = useSharedValue(0);

  const getScrollOffset = () => listRef.current?.getState().scroll ?? 0;
  const getStartTop = ({ fromIndex, startScrollOffset }: Drag) =>
    layout.headerHeight + fromIndex * rowHeight - startScrollOffset;

  function getDestinationIndex(
    { fromIndex, startScrollOffset }: Drag,
    draggedOffset: number,
  ): number {
    const distance = draggedOffset - startScrollOffset;
    return clamp(fromIndex + Math.round(distance / rowHeight), layout.firstIndex, layout.lastIndex);
  }

  function startDrag(index: number, itemKey: string) {
    haptics.playImpact();
    const startScrollOffset = getScrollOffset();
    setDrag({ fromIndex: index, toIndex: index, itemKey, startScrollOffset, isReleased: false });
  }

  function releaseDrag(isCanceled: boolean) {
    const draggedOffset = getScrollOffset() + translationY.get();
    setDrag(
      (current) =>
        current && {
          ...current,
          toIndex: isCanceled ? current.fromIndex : getDestinationIndex(current, draggedOffset),
          isReleased: true,
        },
    );
  }

  const updateFrame = useEffectEvent(() => {
    if (!drag || !listRef.current) return;
    const { scroll, scrollLength, contentLength } = listRef.current.getState();
    const translation = translationY.get();
    const step = getAutoScrollStep(getStartTop(drag) + translation + rowHeight / 2, scrollLength);
    const offset = clamp(scroll + step, 0, Math.max(0, contentLength - scrollLength));
    // A row that is picked up near an end scrolls only when it moves toward that end.
    if (step * translation > 0 && offset !== scroll) {
      void listRef.current.scrollToOffset({ offset, animated: false });
    }
    const toIndex = getDestinationIndex(drag, scroll + translation);
    if (toIndex !== drag.toIndex) setDrag((current) => current && { ...current, toIndex });
  });

  const settleRow = useEffectEvent(() => {
    if (!drag) return;
    const scrollDistance = getScrollOffset() - drag.startScrollOffset;
    const destination = (drag.toIndex - drag.fromIndex) * rowHeight - scrollDistance;
    translationY.set(withTiming(destination, { duration: SETTLE_DURATION_MS }));
  });

  const finishDrag = useEffectEvent(() => {
    setDrag(null);
    if (drag) onDrop(drag);
  });

  const isDragging = drag?.isReleased === false;
  useEffect(() => {
    if (!isDragging) return;
    let frameId = requestAnimationFrame(function handleFrame() {
      updateFrame();
      frameId = requestAnimationFrame(handleFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDragging]);

  const isSettling = drag?.isReleased === true;
  useEffect(() => {
    if (!isSettling) return;
    settleRow();
    const timer = setTimeout(() => finishDrag(), SETTLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isSettling]);

  return { drag, startTop: drag ? getStartTop(drag) : 0, translationY, startDrag, releaseDrag };
}
