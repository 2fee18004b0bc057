import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { useColors } from './theme';
import { sizes, spacing } from './tokens';

interface ScreenProps {
  title: string;
  /** A row above the title, for the back button of a pushed screen. */
  topBar?: ReactNode;
  /** Buttons beside the title. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen with a large title, clear of the status bar and of a notch at either side. */
export function Screen({ title, topBar, actions, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const backgroundColor = useColors().background;
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {topBar && <View style={styles.topBar}>{topBar}</View>}
      <View style={styles.header}>
        <Text
          role="heading"
          variant="largeTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  topBar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screen - 3,
  },
  header: {
    minHeight: sizes.touchTarget + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.screen,
    paddingRight: spacing.screen - 3,
  },
  title: { flex: 1 },
});
