import { useState } from 'react';
import { useImageTint } from '../../connection/use-image-tint';
import type { MediaReference } from '../../music-assistant/media-item';
import { useTheme } from '../../ui/theme';
import { applyTintToTheme } from '../../ui/tint';

/** The scroll offset at which the header's title passes under the top bar. */
const TITLE_SCROLL_OFFSET = 190;

/** The state that `DetailHeader` and `DetailTopBar` share. Provide `theme` around both. */
export function useDetailScreen(item: MediaReference) {
  const tint = useImageTint(item.image);
  const pageTheme = useTheme();
  const [isTitleCovered, setIsTitleCovered] = useState(false);
  return {
    tint,
    theme: tint ? applyTintToTheme(pageTheme, tint) : pageTheme,
    isTitleCovered,
    onScroll: (event: { nativeEvent: { contentOffset: { y: number } } }) =>
      setIsTitleCovered(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET),
  };
}
