import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { t } from '../../text/translate';
import { usePlatform } from '../platform-context';
import { useFontScale } from '../text-system';
import { useColors } from '../theme';
import { radii, shadows, sizes, spacing } from '../tokens';
import { getRowShift, type Move } from './drag-geometry';
import { HandleIcon, ReorderHandle } from './ReorderHandle';
import { SETTLE_DURATION_MS, useRowDrag, type Drag } from './use-row-drag';

/** The height of a row's two lines of text at a font scale of 1. */
const TEXT_HEIGHT = 40;

type ForwardedProps<Item> = Pick<
  LegendListProps<Item>,
  | 'initialScrollIndex'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'ListHeaderComponent'
  | 'onFirstVisibleItemChanged'
  | 'onRefresh'
  | 'onScroll'
  | 'onViewableItemsChanged'
  | 'refreshing'
  | 'showImmediately'
>;

interface ReorderableListProps<Item> extends ForwardedProps<Item> {
  data: readonly Item[];
  keyExtractor: (item: Item, index: number) => string;
  /** Names the row's handle. Return null for a row that cannot be moved. */
  getMovableName: (item: Item, index: number) => string | null;
  /** The row supplies its horizontal margin and shows `handle`, which is null when it cannot move. */
  renderRow: (item: Item, index: number, handle: ReactNode) => ReactNode;
  /** `toIndex` is the final index, never `fromIndex`. The row returns unless `data` changes at once. */
  onMove: (move: Move) => void;
  /** Called with the row's index when a drag starts, and with null after the drop. */
  onDragChange?: (index: number | null) => void;
  /** The lowest index that a row can be moved to. */
  firstMovableIndex?: number;
  paddingBottom: number;
}

/** The height of a row with artwork, which grows with the font scale. */
function useRowHeight(): number {
  const fontScale = useFontScale();
  return sizes.rowWithArtwork + Math.round(TEXT_HEIGHT * (fontScale - 1));
}

/** Hides the dragged row and displaces the rows between its origin and its destination. */
function getDragStyle(drag: Drag | null, index: number, rowHeight: number) {
  return {
    opacity: index === drag?.fromIndex ? 0 : 1,
    transform: [{ translateY: drag ? getRowShift(index, drag) * rowHeight : 0 }],
    transitionProperty: drag ? ('transform' as const) : ('none' as const),
    transitionDuration: `${SETTLE_DURATION_MS}ms` as const,
  };
}

/** A list of equally tall rows that the user reorders by dragging a handle. It fills its parent. */
export function ReorderableList<Item>({
  data,
  keyExtractor,
  getMovableName,
  renderRow,
  onMove,
  onDragChange,
  firstMovableIndex = 0,
  paddingBottom,
  ...listProps
}: ReorderableListProps<Item>) {
  const colors = useColors();
  const { screenReader } = usePlatform();
  const rowHeight = useRowHeight();
  const [handlesByIndex] = useState(() => new Map<number, HostInstance | null>());
  const listRef = useRef<LegendListRef>(null);
  const [headerHeight, setHeaderHeight] = useState(0);

  function moveRow({ fromIndex, toIndex }: Move) {
    if (toIndex === fromIndex || toIndex < firstMovableIndex || toIndex >= data.length) return;
    onMove({ fromIndex, toIndex });
    screenReader.announceMessage(t('reorder.moved', { position: toIndex + 1 }));
  }

  /** The focus follows the item, because a list whose keys are indexes moves no view. */
  function stepRow(move: Move) {
    moveRow(move);
    requestAnimationFrame(() => {
      const handle = handlesByIndex.get(move.toIndex);
      if (handle) screenReader.focusElement(handle);
    });
  }

  /** Returns undefined when the drag's origin now has another item, or one that cannot be moved. */
  function getDraggedItem({ fromIndex, itemKey }: Drag): Item | undefined {
    const item = data[fromIndex];
    if (item === undefined || keyExtractor(item, fromIndex) !== itemKey) return undefined;
    return getMovableName(item, fromIndex) === null ? undefined : item;
  }

  const { drag, startTop, translationY, startDrag, releaseDrag } = useRowDrag({
    listRef,
    rowHeight,
    headerHeight,
    firstIndex: firstMovableIndex,
    lastIndex: data.length - 1,
    onDrop: (droppedDrag) => {
      if (getDraggedItem(droppedDrag) !== undefined) moveRow(droppedDrag);
      onDragChange?.(null);
    },
  });
  const draggedItem = drag ? getDraggedItem(drag) : undefined;
  // A handle that unmounts reports no end of its gesture.
  const mustCancelDrag = drag?.isReleased === false && draggedItem === undefined;
  useEffect(() => {
    if (mustCancelDrag) releaseDrag(true);
  }, [mustCancelDrag, releaseDrag]);

  const followStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translationY.get() }] }));

  function renderItem({ item, index }: { item: Item; index: number }) {
    const name = getMovableName(item, index);
    const handle = name !== null && (
      <ReorderHandle
        ref={(element) => void handlesByIndex.set(index, element)}
        name={name}
        canMoveUp={index > firstMovableIndex}
        canMoveDown={index < data.length - 1}
        translationY={translationY}
        onDragStart={() => {
          onDragChange?.(index);
          startDrag(index, keyExtractor(item, index));
        }}
        onDragEnd={releaseDrag}
        onStep={(step) => stepRow({ fromIndex: index, toIndex: index + step })}
      />
    );
    return (
      <Animated.View
        testID="reorderable-row"
        style={[styles.row, { height: rowHeight }, getDragStyle(drag, index, rowHeight)]}
      >
        {renderRow(item, index, handle || null)}
      </Animated.View>
    );
  }

  return (
    <View style={styles.container}>
      <LegendList
        {...listProps}
        ref={listRef}
        style={styles.list}
        data={data}
        extraData={renderItem}
        keyExtractor={keyExtractor}
        renderItem={renderItem}
        getFixedItemSize={() => rowHeight}
        estimatedItemSize={rowHeight}
        recycleItems
        // Recycling the dragged row would end its gesture.
        alwaysRender={drag ? { keys: [drag.itemKey] } : undefined}
        contentContainerStyle={{ paddingBottom }}
        onMetricsChange={({ headerSize }) => setHeaderHeight(headerSize)}
      />
      {drag && draggedItem !== undefined && (
        <Animated.View
          aria-hidden
          style={[styles.row, styles.draggedRow, { top: startTop, height: rowHeight }, followStyle]}
        >
          <View style={[styles.card, styles.shadow, { backgroundColor: colors.background }]} />
          <View style={[styles.card, { backgroundColor: colors.surfaceRaised }]} />
          {renderRow(draggedItem, drag.fromIndex, <HandleIcon />)}
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  list: { flex: 1 },
  row: { justifyContent: 'center' },
  draggedRow: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  card: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.field,
  },
  shadow: { boxShadow: shadows.floating },
});
