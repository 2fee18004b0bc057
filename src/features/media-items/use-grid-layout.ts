import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../ui/tokens';
import { useViewport } from '../../ui/viewport';

const MAXIMUM_TILE_SIZE = 210;
export const GRID_GAP = spacing.md;

export function useGridLayout() {
  const insets = useSafeAreaInsets();
  const availableWidth = useViewport().width - insets.left - insets.right - 2 * spacing.screen;
  const columnCount = Math.max(2, Math.ceil(availableWidth / (MAXIMUM_TILE_SIZE + GRID_GAP)));
  return { columnCount, tileSize: (availableWidth - GRID_GAP * (columnCount - 1)) / columnCount };
}
