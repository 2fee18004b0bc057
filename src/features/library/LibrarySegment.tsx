import { LegendList } from '@legendapp/list/react-native';
import { useQueryClient } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../connection/describe-error';
import type { LibraryQuery, LibraryType } from '../../music-assistant/library';
import { t } from '../../text/translate';
import { Banner } from '../../ui/Banner';
import { useBottomInset } from '../../ui/bottom-inset';
import { spacing } from '../../ui/tokens';
import { createIndexEntries } from './index-entries';
import { IndexBar } from './IndexBar';
import { useLibraryQuery } from './library-options';
import { useLibraryList } from './library-queries';
import { usePageSize, useSegmentLayout } from './segment-layout';
import { SegmentFallback } from './SegmentFallback';
import { SegmentHeader } from './SegmentHeader';
import { SegmentRow } from './SegmentRow';
import { useAnchorItem } from './use-anchor-item';
import { useRefresh } from './use-refresh';
import { getRowKey, useRowBlock } from './use-row-block';

interface SegmentListProps {
  query: LibraryQuery;
  onLoad: () => void;
}

function SegmentList({ query, onLoad }: SegmentListProps) {
  const queryClient = useQueryClient();
  const pageSize = usePageSize(query.mediaType);
  const { list, letters, hasLoaded, totalCount } = useLibraryList(query, pageSize);
  const indexEntries = createIndexEntries(letters, hasLoaded ? totalCount : 0);
  const hasIndexBar = indexEntries.length > 0;
  const layout = useSegmentLayout(query.mediaType, hasIndexBar);
  const { columnCount, paddingRight } = layout;
  const itemCount = hasLoaded ? list.rowCount : 0;
  const { listRef, listKey, rowIndexes, initialScrollIndex, followRow, jumpToRow } = useRowBlock(
    Math.ceil(itemCount / columnCount),
  );
  const isFirstBlock = (rowIndexes[0] ?? 0) === 0;
  const paddingBottom = useBottomInset();
  const refresh = useRefresh(() =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: ['library'] }),
      queryClient.invalidateQueries({ queryKey: ['recentlyPlayed'] }),
    ]),
  );

  function jumpToItem(itemIndex: number) {
    list.setFirstVisibleIndex(itemIndex);
    jumpToRow(Math.floor(itemIndex / columnCount));
  }
  const setAnchorItem = useAnchorItem(columnCount, jumpToItem);

  useEffect(() => {
    if (hasLoaded) onLoad();
  }, [hasLoaded, onLoad]);

  const renderRow = ({ item: rowIndex }: { item: number }) => (
    <SegmentRow list={list} layout={layout} rowIndex={rowIndex} hasIndexBar={hasIndexBar} />
  );

  return (
    <View style={styles.fill}>
      <LegendList
        {...refresh}
        key={listKey}
        ref={listRef}
        data={rowIndexes}
        extraData={renderRow}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        estimatedItemSize={layout.rowHeight}
        initialScrollIndex={initialScrollIndex}
        maintainVisibleContentPosition
        recycleItems
        showImmediately
        showsVerticalScrollIndicator={!hasIndexBar}
        onFirstVisibleItemChanged={({ item: rowIndex }) => {
          list.setFirstVisibleIndex(rowIndex * columnCount);
          setAnchorItem(rowIndex * columnCount);
          followRow(rowIndex);
        }}
        contentContainerStyle={{ paddingBottom, paddingRight }}
        ListHeaderComponent={
          isFirstBlock ? (
            <SegmentHeader
              query={query}
              hasLoaded={hasLoaded}
              tileSize={layout.tileSize}
              itemCount={hasLoaded && list.isRowCountFinal ? list.rowCount : undefined}
            />
          ) : null
        }
        ListEmptyComponent={<SegmentFallback query={query} list={list} layout={layout} />}
      />
      {hasIndexBar && (
        <IndexBar entries={indexEntries} onSelect={({ offset }) => jumpToItem(offset)} />
      )}
      {list.error && itemCount > 0 && (
        <View style={[styles.banner, { bottom: paddingBottom, marginRight: paddingRight }]}>
          <Banner
            icon={CircleAlert}
            title={t('library.pageFailed')}
            detail={describeError(list.error)}
            action={{ label: t('common.retry'), onPress: () => void list.refetch() }}
          />
        </View>
      )}
    </View>
  );
}

interface LibrarySegmentProps {
  mediaType: LibraryType;
  /** Called once the first page is on screen. */
  onLoad: () => void;
}

/** One media type of the library. A change of filter or order starts a new list at the top. */
export function LibrarySegment({ mediaType, onLoad }: LibrarySegmentProps) {
  const query = useLibraryQuery(mediaType);
  return <SegmentList key={JSON.stringify(query)} query={query} onLoad={onLoad} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: { position: 'absolute', left: spacing.screen, right: spacing.screen },
});
