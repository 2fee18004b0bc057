import { StyleSheet, View } from 'react-native';
import type { MediaItem } from '../../music-assistant/media-item';
import { SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useHasLargeText } from '../../ui/text-system';
import { radii, spacing, typography } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { describeItem } from './describe-item';
import { ItemArtwork } from './ItemArtwork';
import { useItemMenu } from './use-item-menu';
import { useOpenItem } from './use-open-item';

/** The height of a tile below its artwork, with a title of one line. */
export function getTileCaptionHeight(fontScale: number): number {
  const textHeight = typography.row.lineHeight + typography.secondary.lineHeight;
  return spacing.sm + Math.ceil(textHeight * fontScale) + spacing.lg;
}

interface MediaTileProps {
  item: MediaItem;
  size: number;
  subtitle?: string;
}

/** Any item as a cover with a caption. A long press opens its menu. */
export function MediaTile({ item, size, subtitle }: MediaTileProps) {
  const openItem = useOpenItem();
  const { onLongPress } = useItemMenu({ item });
  const titleLineCount = useHasLargeText() ? 2 : 1;
  const isCentered = item.mediaType === 'artist';
  return (
    <Touchable
      style={[styles.tile, { width: size }]}
      onPress={() => openItem(item)}
      onLongPress={onLongPress}
    >
      <ItemArtwork item={item} size={size} radius={radii.cover} />
      <Text
        variant="row"
        numberOfLines={titleLineCount}
        isCentered={isCentered}
        style={styles.title}
      >
        {item.name}
      </Text>
      <Text variant="secondary" color="textSecondary" numberOfLines={1} isCentered={isCentered}>
        {subtitle ?? describeItem(item)}
      </Text>
    </Touchable>
  );
}

export function MediaTileSkeleton({ size }: { size: number }) {
  return (
    <View style={[styles.skeleton, { width: size, height: size + getTileCaptionHeight(1) }]}>
      <SkeletonBlock width={size} height={size} radius={radii.cover} />
      <SkeletonBlock width="70%" />
      <SkeletonBlock width="45%" height={10} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { paddingBottom: spacing.lg },
  title: { marginTop: spacing.sm },
  skeleton: { gap: 10 },
});
