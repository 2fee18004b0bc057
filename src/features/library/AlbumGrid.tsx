import { LegendList } from '@legendapp/list/react-native';
import Disc3 from 'lucide-react-native/icons/disc-3';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '../../connection/QueryFallback';
import { t } from '../../text/translate';
import { useBottomInset } from '../../ui/bottom-inset';
import { EmptyState } from '../../ui/EmptyState';
import { SectionLabel } from '../../ui/SectionLabel';
import { Skeleton } from '../../ui/Skeleton';
import { spacing } from '../../ui/tokens';
import { AlbumTile, AlbumTileSkeleton, TILE_CAPTION_HEIGHT } from './AlbumTile';
import { useAlbumCount, useAlbums } from './library-queries';
import { GRID_GAP, useGridLayout } from './use-grid-layout';

/** Each tile is centered in a cell that includes half a gap on either side. */
const GRID_MARGIN = spacing.screen - GRID_GAP / 2;

function GridSkeleton({ rowCount }: { rowCount: number }) {
  const { columnCount, tileSize } = useGridLayout();
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: columnCount * rowCount }, (_, index) => (
        <AlbumTileSkeleton key={index} size={tileSize} />
      ))}
    </Skeleton>
  );
}

export function AlbumGrid() {
  const albums = useAlbums();
  const { data: count } = useAlbumCount({ enabled: albums.isSuccess });
  const { columnCount, tileSize } = useGridLayout();
  const paddingBottom = useBottomInset();

  return (
    <LegendList
      key={columnCount}
      data={albums.data ?? []}
      extraData={tileSize}
      numColumns={columnCount}
      keyExtractor={(album) => album.uri}
      renderItem={({ item }) => <AlbumTile album={item} size={tileSize} />}
      estimatedItemSize={tileSize + TILE_CAPTION_HEIGHT}
      recycleItems
      showImmediately
      onEndReachedThreshold={2}
      onEndReached={() => {
        if (albums.hasNextPage) void albums.fetchNextPage({ cancelRefetch: false });
      }}
      contentContainerStyle={{ paddingLeft: GRID_MARGIN, paddingRight: GRID_MARGIN, paddingBottom }}
      ListHeaderComponent={
        <View style={styles.header}>
          <SectionLabel>{count ? t('library.albumCount', { count }) : ' '}</SectionLabel>
        </View>
      }
      ListFooterComponent={albums.isFetchingNextPage ? <GridSkeleton rowCount={1} /> : null}
      ListEmptyComponent={
        <QueryFallback
          query={albums}
          errorTitle={t('library.albumsFailed')}
          skeleton={<GridSkeleton rowCount={3} />}
          empty={
            <EmptyState
              icon={Disc3}
              title={t('library.noAlbums.title')}
              message={t('library.noAlbums.message')}
              action={{ label: t('library.refresh'), onPress: () => void albums.refetch() }}
            />
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GRID_GAP / 2, marginTop: -spacing.md },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
