import { StyleSheet, View } from 'react-native';
import { useCatalogQuery } from '../../connection/use-catalog-query';
import { getRecentlyPlayed } from '../../music-assistant/library';
import type { MediaItem } from '../../music-assistant/media-item';
import { t } from '../../text/translate';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { GRID_GAP, ItemArtwork, useItemMenu, useOpenItem } from '../media-items';

const ITEM_COUNT = 4;

function RecentItem({ item, width }: { item: MediaItem; width: number }) {
  const openItem = useOpenItem();
  const { onLongPress } = useItemMenu({ item });
  const backgroundColor = useColors().surface;
  // A second line would break a single long word in the middle.
  const lineCount = item.name.includes(' ') ? 2 : 1;
  return (
    <Touchable
      onPress={() => openItem(item)}
      onLongPress={onLongPress}
      style={[styles.item, { width, backgroundColor }]}
    >
      <ItemArtwork item={item} size={sizes.thumbnail} radius={0} />
      <Text
        variant="label"
        numberOfLines={lineCount}
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {item.name}
      </Text>
    </Touchable>
  );
}

/** A shortcut, so it stays hidden while it is loading, has failed or is empty. */
export function RecentlyPlayed({ canLoad, tileSize }: { canLoad: boolean; tileSize: number }) {
  const { data: items = [] } = useCatalogQuery(
    ['recentlyPlayed'],
    (client) => getRecentlyPlayed(client, ITEM_COUNT),
    { enabled: canLoad },
  );
  if (items.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionLabel>{t('library.recentlyPlayed')}</SectionLabel>
      <View style={styles.items}>
        {items.map((item, index) => (
          <RecentItem key={index} item={item} width={Math.floor(tileSize)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.xs, marginBottom: spacing.xs },
  items: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: GRID_GAP,
    rowGap: spacing.sm,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.cover,
    overflow: 'hidden',
  },
  name: { flex: 1, paddingLeft: 10, paddingRight: spacing.sm },
});
