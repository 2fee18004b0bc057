import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ServerArtwork } from '../../connection/ServerArtwork';
import type { MediaReference } from '../../music-assistant/media-item';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { Tint } from '../../ui/tint';
import { radii, shadows, sizes, spacing } from '../../ui/tokens';
import { useViewport } from '../../ui/viewport';

interface DetailHeaderProps {
  item: MediaReference;
  tint: Tint | null;
  subtitle: string;
  details: string;
  /** The buttons below the text. */
  children: ReactNode;
}

export function DetailHeader({ item, tint, subtitle, details, children }: DetailHeaderProps) {
  const { isDark, colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const artworkSize = Math.min(260, Math.round(useViewport().width * 0.54));
  const topColor = (isDark ? tint?.surface : tint?.lightSurface) ?? colors.background;

  return (
    <View
      style={{
        paddingTop,
        backgroundImage: `linear-gradient(180deg, ${topColor}, ${colors.background})`,
      }}
    >
      <View style={styles.content}>
        <View style={styles.artwork}>
          <ServerArtwork
            image={item.image}
            name={item.name}
            size={artworkSize}
            radius={radii.cover}
          />
        </View>
        <Text role="heading" variant="title" isCentered numberOfLines={3}>
          {item.name}
        </Text>
        {subtitle !== '' && (
          <Text variant="button" color="accent" isCentered numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        <Text variant="secondary" color="textSecondary" isCentered style={styles.details}>
          {details || ' '}
        </Text>
        {children}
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
  artwork: { borderRadius: radii.cover, boxShadow: shadows.cover, marginBottom: spacing.md },
  details: { marginBottom: spacing.md },
});
