import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBottomInset } from './bottom-inset';
import { sizes, spacing } from './tokens';
import { useScrollEdge } from './use-scroll-edge';

/** A screen's scrolling column, with the screen margin and room for the mini player. */
export function ScrollingContent({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomInset();
  const { edgeStyle, updateEdge } = useScrollEdge();
  return (
    <ScrollView
      style={edgeStyle}
      onScroll={(event) => updateEdge(event.nativeEvent.contentOffset.y)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.maximumContentWidth,
    alignSelf: 'center',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
});
