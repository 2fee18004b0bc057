import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../ui/tokens';
import { useHasLargeText } from '../../ui/text-system';
import { useViewport } from '../../ui/viewport';

/** From the title to the action row, at a font scale of 1. Controls that do not fit scroll. */
const CONTROLS_HEIGHT = 336;
const LARGE_TEXT_CONTROLS_HEIGHT = 460;
const MINIMUM_ARTWORK_SIZE = 140;

/** The artwork takes the space that the controls leave: above them, or beside them in landscape. */
export function usePlayerLayout() {
  const viewport = useViewport();
  const insets = useSafeAreaInsets();
  const controlsHeight = useHasLargeText() ? LARGE_TEXT_CONTROLS_HEIGHT : CONTROLS_HEIGHT;
  const paddingBottom = Math.max(insets.bottom, spacing.sm);
  const height = viewport.height - insets.top - paddingBottom - sizes.playerHeader;
  const availableWidth = viewport.width - insets.left - insets.right - 2 * spacing.xl;
  const isSideBySide = viewport.width > viewport.height;
  const width = Math.min(availableWidth, sizes.maximumContentWidth * (isSideBySide ? 1.5 : 1));
  const artworkSize = isSideBySide
    ? Math.min(width * 0.42, height - spacing.lg)
    : Math.min(width, height - controlsHeight - spacing.lg);

  return {
    isSideBySide,
    width,
    height,
    paddingBottom,
    artworkSize: Math.floor(Math.max(MINIMUM_ARTWORK_SIZE, artworkSize)),
  };
}
