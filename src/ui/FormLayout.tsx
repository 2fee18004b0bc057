import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldErrorScrollingContext, useFieldErrorScrolling } from './field-error-scrolling';
import { useFontScale } from './text-system';
import { useColors } from './theme';
import { sizes, spacing } from './tokens';
import { useScrollEdge } from './use-scroll-edge';
import { useIsShortViewport } from './viewport';

/** Room below the focused field for its error message, at a font scale of 1. */
const ERROR_MESSAGE_HEIGHT = 56;

interface FormLayoutProps {
  footer: ReactNode;
  /** Each increase scrolls to the first error again, also when the errors are unchanged. */
  submitCount?: number;
  children: ReactNode;
}

/** Scrolling fields above a footer, which stays visible above the keyboard. */
export function FormLayout({ children, footer, submitCount = 0 }: FormLayoutProps) {
  const bottomInset = useSafeAreaInsets().bottom;
  const colors = useColors();
  const footerPadding = useIsShortViewport() ? spacing.xs : spacing.md;
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const errorHeight = ERROR_MESSAGE_HEIGHT * useFontScale();
  const { scrollViewRef, contentRef, setScrollOffset, onLayout, viewportHeight, scrolling } =
    useFieldErrorScrolling(submitCount);
  const { edgeStyle, updateEdge } = useScrollEdge();
  const borderTopColor = contentHeight > viewportHeight ? colors.separator : colors.background;

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        style={edgeStyle}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          setScrollOffset(contentOffset.y);
          updateEdge(contentOffset.y);
        }}
        onLayout={onLayout}
        bottomOffset={footerHeight - bottomInset + errorHeight}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.column, { paddingBottom: footerHeight }]}
      >
        <View
          ref={contentRef}
          collapsable={false}
          onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
        >
          <FieldErrorScrollingContext value={scrolling}>{children}</FieldErrorScrollingContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        style={[styles.footerBar, { backgroundColor: colors.background, borderTopColor }]}
      >
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.column, styles.footer, { paddingBottom: bottomInset + footerPadding }]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.maximumContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
  },
  footerBar: { borderTopWidth: 1 },
  footer: { paddingTop: spacing.sm, gap: spacing.md },
});
