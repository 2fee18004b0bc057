import { ScrollView, StyleSheet, View } from 'react-native';
import { createRange } from '../../connection/page-window';
import { useIsOffline } from '../../connection/session-context';
import { useCatalogQuery } from '../../connection/use-catalog-query';
import { getRecommendationItems, type Recommendation } from '../../music-assistant/browse';
import { Skeleton } from '../../ui/Skeleton';
import { useHasLargeText } from '../../ui/text-system';
import { spacing } from '../../ui/tokens';
import { GRID_GAP, MediaTile, MediaTileSkeleton } from '../media-items';
import { ShelfHeader } from './ShelfHeader';
import { TileRow } from './TileRow';

const TILE_SIZE = 136;
const LARGE_TEXT_TILE_SIZE = 200;
const MAXIMUM_TILE_COUNT = 20;

/** A row of suggestions. It loads when it scrolls into view, and is hidden when it has none. */
export function RecommendationShelf({ recommendation }: { recommendation: Recommendation }) {
  const tileSize = useHasLargeText() ? LARGE_TEXT_TILE_SIZE : TILE_SIZE;
  const isOffline = useIsOffline();
  const { data: items = [], isPending } = useCatalogQuery(
    ['browse', 'recommendation', recommendation],
    (client) => getRecommendationItems(client, recommendation),
  );
  if (isPending ? isOffline : items.length === 0) return null;

  return (
    <View>
      <ShelfHeader title={recommendation.name} />
      {isPending ? (
        <Skeleton>
          <TileRow>
            {createRange(0, 3).map((index) => (
              <MediaTileSkeleton key={index} size={tileSize} />
            ))}
          </TileRow>
        </Skeleton>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tiles}
        >
          {items.slice(0, MAXIMUM_TILE_COUNT).map((item, index) => (
            <MediaTile key={index} item={item} size={tileSize} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tiles: { gap: GRID_GAP, paddingHorizontal: spacing.screen } });
