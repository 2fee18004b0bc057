import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../navigation/BackButton';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { sizes, spacing } from '../../ui/tokens';
import { useDetailTopInset } from './use-detail-screen';

const BAR_MARGIN = spacing.screen - 3;

interface DetailTopBarProps {
  title: string;
  isSolid: boolean;
  /** Buttons at the end of the bar. */
  actions?: ReactNode;
}

/** Floats over a detail screen. It gains a background and the title once the header has scrolled. */
export function DetailTopBar({ title, isSolid, actions }: DetailTopBarProps) {
  const insets = useSafeAreaInsets();
  const paddingTop = useDetailTopInset();
  const backgroundColor = useColors().background;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSolid ? 1 : 0, { duration: 160 }),
  }));

  return (
    <View
      style={[
        styles.bar,
        {
          paddingTop,
          paddingLeft: insets.left + BAR_MARGIN,
          paddingRight: insets.right + BAR_MARGIN,
        },
      ]}
    >
      <Animated.View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          styles.background,
          { backgroundColor, paddingTop },
          isSolid ? styles.capturesTouches : styles.ignoresTouches,
          fadeStyle,
        ]}
      >
        <Text variant="button" isCentered numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </Animated.View>
      <BackButton />
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  background: {
    justifyContent: 'center',
    paddingBottom: spacing.xs,
    paddingHorizontal: sizes.touchTarget + spacing.xl,
  },
  capturesTouches: { pointerEvents: 'auto' },
  ignoresTouches: { pointerEvents: 'none' },
});
