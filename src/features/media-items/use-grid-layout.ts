import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../ui/tokens';
import { useViewport } from '../../ui/viewport';

const MAXIMUM_TILE_SIZE = 210;
export const GRID_GAP = spacing.md;

/** `reservedWidth` narrows the tiles, and does not change `columnCount`. */
export function useGridLayout(reservedWidth = 0) {
  const insets = useSafeAreaInsets();
  const availableWidth = useViewport().width - insets.left - insets.right - 2 * spacing.screen;
  const columnCount = Math.max(2, Math.ceil(availableWidth / (MAXIMUM_TILE_SIZE + GRID_GAP)));
  const totalGapWidth = GRID_GAP * (columnCount - 1);
  return { columnCount, tileSize: (availableWidth - reservedWidth - totalGapWidth) / columnCount };
}
