import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useImageTint } from '../../connection/use-image-tint';
import type { MediaReference } from '../../music-assistant/media-item';
import { useTheme } from '../../ui/theme';
import { applyTintToTheme } from '../../ui/tint';
import { spacing } from '../../ui/tokens';
import { useViewport } from '../../ui/viewport';

/** The header's title reaches the top bar when all but this height of the artwork has scrolled. */
const ARTWORK_REMAINDER_HEIGHT = 22;

export function useDetailArtworkSize(): number {
  const { width, height } = useViewport();
  return Math.round(Math.min(260, width * 0.54, height * 0.33));
}

/** The distance above the top bar's buttons. A phone in landscape has no top inset. */
export function useDetailTopInset(): number {
  return Math.max(useSafeAreaInsets().top, spacing.xs);
}

/** The state that `DetailHeader` and `DetailTopBar` share. Provide `theme` around both. */
export function useDetailScreen(item: MediaReference) {
  const tint = useImageTint(item.image);
  const pageTheme = useTheme();
  const [isTitleCovered, setIsTitleCovered] = useState(false);
  const titleScrollOffset = useDetailArtworkSize() - ARTWORK_REMAINDER_HEIGHT;
  return {
    tint,
    theme: tint ? applyTintToTheme(pageTheme, tint) : pageTheme,
    isTitleCovered,
    onScroll: (event: { nativeEvent: { contentOffset: { y: number } } }) =>
      setIsTitleCovered(event.nativeEvent.contentOffset.y > titleScrollOffset),
  };
}
