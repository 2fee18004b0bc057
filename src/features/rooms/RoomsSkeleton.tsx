import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { useColors } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

const ARTWORK_SIZE = 56;
const TITLE_WIDTHS = ['62%', '44%', '54%'] as const;

/** The loading Rooms tab, with the measurements of `GroupCard`. */
export function RoomsSkeleton() {
  const backgroundColor = useColors().surface;
  return (
    <Skeleton style={styles.cards}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <View key={titleWidth} style={[styles.card, { backgroundColor }]}>
          <View style={styles.summary}>
            <SkeletonBlock width={ARTWORK_SIZE} height={ARTWORK_SIZE} radius={radii.thumbnail} />
            <View style={styles.lines}>
              <SkeletonBlock width={titleWidth} />
              <SkeletonBlock width="32%" height={10} />
            </View>
          </View>
          <SkeletonBlock width="100%" height={7} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  card: {
    borderRadius: radii.card,
    padding: spacing.lg,
    paddingBottom: spacing.xl,
    gap: spacing.xl,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
