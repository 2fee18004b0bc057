import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from './theme';
import { sizes, spacing } from './tokens';

/** Room below the focused field for its error message. */
const ERROR_MESSAGE_HEIGHT = 56;

/** Scrolling fields above a footer, which stays visible above the keyboard. */
export function FormLayout({ children, footer }: { children: ReactNode; footer: ReactNode }) {
  const bottomInset = useSafeAreaInsets().bottom;
  const backgroundColor = useColors().background;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottomInset + ERROR_MESSAGE_HEIGHT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.column, { paddingBottom: footerHeight }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }} style={{ backgroundColor }}>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.column, styles.footer, { paddingBottom: bottomInset + spacing.md }]}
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
  footer: { paddingTop: spacing.md, gap: spacing.md },
});
