import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusTargetSetter } from './accessibility';
import { Text } from './Text';
import { useColors } from './theme';
import { sizes, spacing } from './tokens';
import { useIsShortViewport } from './viewport';

interface ScreenProps {
  title: string;
  /** One line below the title, or after it in landscape. */
  subtitle?: string;
  /** A row above the title, for the back button of a pushed screen and at most one action. */
  topBar?: ReactNode;
  /** Buttons beside the title. */
  actions?: ReactNode;
  /** For a list or a grid. Otherwise the header aligns with a centered column of content. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** A screen with a large title, clear of the status bar and of a notch at either side. */
export function Screen(props: ScreenProps) {
  const { title, subtitle, topBar, actions, isFullWidth = false, children } = props;
  const insets = useSafeAreaInsets();
  const setFocusTarget = useFocusTargetSetter();
  const backgroundColor = useColors().background;
  const isTitleInTopBar = useIsShortViewport() && topBar !== undefined;
  const subtitleText = subtitle !== undefined && (
    <Text
      color="textSecondary"
      numberOfLines={1}
      style={isTitleInTopBar ? styles.inlineSubtitle : styles.subtitle}
    >
      {subtitle}
    </Text>
  );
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
      <View style={!isFullWidth && styles.column}>
        {topBar && (
          <View style={[styles.topBar, isTitleInTopBar && styles.overlaidTopBar]}>{topBar}</View>
        )}
        <View style={[styles.header, isTitleInTopBar && styles.headerBetweenButtons]}>
          <Text
            ref={setFocusTarget}
            role="heading"
            variant={isTitleInTopBar ? 'title' : 'largeTitle'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={isTitleInTopBar ? styles.inlineTitle : styles.title}
          >
            {title}
          </Text>
          {isTitleInTopBar && subtitleText}
          {actions}
        </View>
        {!isTitleInTopBar && subtitleText}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.maximumContentWidth, alignSelf: 'center' },
  topBar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screen - 3,
  },
  overlaidTopBar: { position: 'absolute', top: spacing.xs, left: 0, right: 0 },
  header: {
    minHeight: sizes.touchTarget + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.screen,
    paddingRight: spacing.screen - 3,
  },
  headerBetweenButtons: {
    marginHorizontal: sizes.touchTarget + spacing.screen,
    paddingLeft: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.xs },
  inlineTitle: { flexShrink: 1 },
  subtitle: { paddingHorizontal: spacing.screen, marginTop: -spacing.sm, marginBottom: spacing.sm },
  inlineSubtitle: { flex: 1, marginLeft: spacing.md, marginTop: spacing.xs },
});
