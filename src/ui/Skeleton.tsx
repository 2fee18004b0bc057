import { useEffect, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { t } from '../text/translate';
import { useColors } from './theme';
import { radii, sizes, spacing } from './tokens';

const PULSE_DURATION_MS = 900;

/** Announces a loading area and pulses the blocks inside it. */
export function Skeleton({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({ width, height = 12, radius = radii.round }: SkeletonBlockProps) {
  const backgroundColor = useColors().surfaceRaised;
  return <View style={{ width, height, borderRadius: radius, backgroundColor }} />;
}

const TITLE_WIDTHS = ['62%', '48%', '70%', '54%'] as const;

/** A loading list, with the measurements of `Row`. */
export function SkeletonRows({
  rowCount,
  hasArtwork = false,
}: {
  rowCount: number;
  hasArtwork?: boolean;
}) {
  return (
    <Skeleton style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          style={[styles.row, { height: hasArtwork ? sizes.rowWithArtwork : sizes.row }]}
        >
          {hasArtwork && (
            <SkeletonBlock
              width={sizes.thumbnail}
              height={sizes.thumbnail}
              radius={radii.thumbnail}
            />
          )}
          <View style={styles.lines}>
            <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length] ?? '60%'} />
            {hasArtwork && <SkeletonBlock width="32%" height={10} />}
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: spacing.screen },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
