import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../connection/session-context';
import type { MediaReference } from '../../music-assistant/media-item';
import { useFocusTargetSetter } from '../../ui/accessibility';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { Tint } from '../../ui/tint';
import { radii, shadows, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsShortViewport } from '../../ui/viewport';
import { ItemArtwork } from './ItemArtwork';
import { useDetailArtworkSize, useDetailTopInset } from './use-detail-screen';

interface DetailHeaderProps {
  item: MediaReference;
  tint: Tint | null;
  subtitle: string;
  onSubtitlePress?: () => void;
  details: string;
  /** The buttons below the text. */
  children: ReactNode;
}

function Subtitle({ text, onPress }: { text: string; onPress?: () => void }) {
  const label = (
    <Text variant="button" color="accent" isCentered numberOfLines={2}>
      {text}
    </Text>
  );
  if (!onPress) return label;
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      {label}
    </Touchable>
  );
}

export function DetailHeader(props: DetailHeaderProps) {
  const { item, tint, subtitle, onSubtitlePress, details, children } = props;
  const { isDark, colors } = useTheme();
  const setFocusTarget = useFocusTargetSetter();
  const paddingTop = useDetailTopInset() + spacing.sm;
  const artworkSize = useDetailArtworkSize();
  const isSideBySide = useIsShortViewport();
  const topColor = (isDark ? tint?.surface : tint?.lightSurface) ?? colors.background;
  // Below the offline banner the tint fades in, where it would otherwise start with an edge.
  const topStops = useIsOffline() ? `${colors.background}, ${topColor} 30%` : topColor;

  return (
    <View
      style={{
        paddingTop,
        backgroundImage: `linear-gradient(180deg, ${topStops}, ${colors.background})`,
      }}
    >
      <View style={[styles.content, isSideBySide && styles.sideBySide]}>
        <View style={[styles.artwork, item.mediaType === 'artist' && styles.round]}>
          <ItemArtwork item={item} size={artworkSize} radius={radii.cover} />
        </View>
        <View style={[styles.summary, isSideBySide && styles.fill]}>
          <Text
            ref={setFocusTarget}
            role="heading"
            variant="title"
            isCentered
            numberOfLines={isSideBySide ? 2 : 3}
          >
            {item.name}
          </Text>
          {subtitle !== '' && <Subtitle text={subtitle} onPress={onSubtitlePress} />}
          <Text variant="secondary" color="textSecondary" isCentered style={styles.details}>
            {details || ' '}
          </Text>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.maximumContentWidth,
    alignSelf: 'center',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: spacing.xxl,
    gap: spacing.xl,
  },
  summary: { alignSelf: 'stretch', alignItems: 'center', gap: 3 },
  fill: { flex: 1 },
  artwork: { borderRadius: radii.cover, boxShadow: shadows.cover, marginBottom: spacing.md },
  round: { borderRadius: radii.round },
  // The padding reaches the touch target's height, and the margin keeps it out of the layout.
  link: { paddingVertical: spacing.md, marginVertical: -spacing.md, zIndex: 1 },
  details: { marginBottom: spacing.md },
});
