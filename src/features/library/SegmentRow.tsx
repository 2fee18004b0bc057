import { StyleSheet, View } from 'react-native';
import { createRange } from '../../connection/page-window';
import type { PagedList } from '../../connection/use-paged-list';
import type { MediaItem } from '../../music-assistant/media-item';
import { SkeletonRows } from '../../ui/Skeleton';
import { spacing } from '../../ui/tokens';
import { MediaRow, MediaTile, MediaTileSkeleton } from '../media-items';
import { MalformedTile } from './MalformedTile';
import type { SegmentLayout } from './segment-layout';
import { TileRow } from './TileRow';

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
        if (item === null) return <MalformedTile key={columnIndex} size={tileSize} />;
        return <MediaTile key={columnIndex} item={item} size={tileSize} />;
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

// The touch target of the menu button extends into the screen margin by this much.
const styles = StyleSheet.create({ besideIndexBar: { marginRight: spacing.md } });
