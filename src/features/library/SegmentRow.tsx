import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createRange } from '../../connection/page-window';
import type { PagedList } from '../../connection/use-paged-list';
import type { LibraryType } from '../../music-assistant/library';
import type { MediaItem } from '../../music-assistant/media-item';
import { SkeletonRows } from '../../ui/Skeleton';
import { sizes, spacing } from '../../ui/tokens';
import {
  getTileCaptionHeight,
  MediaRow,
  MediaTile,
  MediaTileSkeleton,
  useGridLayout,
} from '../media-items';
import { TileRow } from './TileRow';

const GRID_TYPES: LibraryType[] = ['album', 'podcast', 'audiobook'];
/** Small, because the first page of albums delays the first screen. */
const GRID_PAGE_SIZE = 40;
const LIST_PAGE_SIZE = 80;

export interface SegmentLayout {
  /** 1 for a list of rows. */
  columnCount: number;
  tileSize: number;
  rowHeight: number;
  pageSize: number;
}

export function useSegmentLayout(mediaType: LibraryType): SegmentLayout {
  const { columnCount, tileSize } = useGridLayout();
  const { fontScale } = useWindowDimensions();
  if (!GRID_TYPES.includes(mediaType)) {
    return { columnCount: 1, tileSize, rowHeight: sizes.rowWithArtwork, pageSize: LIST_PAGE_SIZE };
  }
  const rowHeight = tileSize + getTileCaptionHeight(fontScale);
  // A tablet shows many more tiles at once, and a page must cover its screen.
  const pageSize = columnCount > 3 ? 2 * GRID_PAGE_SIZE : GRID_PAGE_SIZE;
  return { columnCount, tileSize, rowHeight, pageSize };
}

interface SegmentRowProps {
  list: PagedList<MediaItem>;
  layout: SegmentLayout;
  rowIndex: number;
  hasIndexBar: boolean;
}

function GridRow({ list, layout: { columnCount, tileSize }, rowIndex }: SegmentRowProps) {
  const startIndex = rowIndex * columnCount;
  const endIndex = Math.min(startIndex + columnCount, list.rowCount);
  return (
    <TileRow>
      {createRange(startIndex, endIndex).map((index, columnIndex) => {
        const item = list.getItem(index);
        if (item === undefined) return <MediaTileSkeleton key={columnIndex} size={tileSize} />;
        return item && <MediaTile key={columnIndex} item={item} size={tileSize} />;
      })}
    </TileRow>
  );
}

/** One row of tiles or one item. An item whose page is loading is a skeleton of the same size. */
export function SegmentRow(props: SegmentRowProps) {
  if (props.layout.columnCount > 1) return <GridRow {...props} />;

  const item = props.list.getItem(props.rowIndex);
  if (item === undefined) return <SkeletonRows rowCount={1} hasArtwork />;
  if (item === null) return <View />;
  return (
    <MediaRow
      item={item}
      // The segment already names the type, which is all that these items would show.
      subtitle={item.mediaType === 'artist' || item.mediaType === 'radio' ? '' : undefined}
      style={props.hasIndexBar && styles.besideIndexBar}
    />
  );
}

const styles = StyleSheet.create({ besideIndexBar: { marginRight: spacing.lg } });
