import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from './tokens';

/** The height of whatever floats over the bottom of a screen, or null when nothing does. */
export const BottomOverlayContext = createContext<number | null>(null);

/** The bottom padding that keeps scrolling content clear of the mini player or the home bar. */
export function useBottomInset(): number {
  const safeAreaBottom = useSafeAreaInsets().bottom;
  return (use(BottomOverlayContext) ?? safeAreaBottom) + spacing.lg;
}
