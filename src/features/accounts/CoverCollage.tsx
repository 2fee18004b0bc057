import { Image, StyleSheet, View } from 'react-native';
import { bundledCovers } from '../../ui/bundled-covers';
import { useColors } from '../../ui/theme';
import { setAlpha } from '../../ui/tint';
import { radii, spacing } from '../../ui/tokens';
import { useViewport } from '../../ui/viewport';

const COVER_ROWS = [
  ['tide', 'halftone', 'understory'],
  ['tiles', 'blue-hour', 'paper-sun'],
  ['eclipse', 'doorway', 'signal'],
] as const;

/** A tilted grid of covers that fills the free space and fades into the background toward the text. */
export function CoverCollage({ isBesideText }: { isBesideText: boolean }) {
  const { background } = useColors();
  const coverSize = useViewport().width * (isBesideText ? 0.21 : 0.42);
  const clear = setAlpha(background, 0);
  const fade = `linear-gradient(${isBesideText ? 90 : 180}deg, ${setAlpha(background, 0.75)} 0%, ${clear} 22%, ${clear} 55%, ${background} 97%)`;

  return (
    <View aria-hidden style={styles.collage}>
      <View style={styles.grid}>
        {COVER_ROWS.map((names) => (
          <View key={names[0]} style={styles.row}>
            {names.map((name) => (
              <Image
                key={name}
                source={bundledCovers[name]}
                style={{ width: coverSize, height: coverSize, borderRadius: radii.card }}
              />
            ))}
          </View>
        ))}
      </View>
      <View style={[StyleSheet.absoluteFill, { backgroundImage: fade }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  collage: {
    flex: 1,
    minHeight: 160,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  grid: {
    position: 'absolute',
    gap: spacing.md,
    transform: [{ translateY: -spacing.xxl }, { rotate: '-10deg' }],
  },
  row: { flexDirection: 'row', gap: spacing.md },
});
