import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import type { MediaItem } from '../../music-assistant/media-item';
import { useBottomInset } from '../../ui/bottom-inset';
import { ThemeContext } from '../../ui/theme';
import { sizes } from '../../ui/tokens';
import { DetailFallback } from './DetailFallback';
import { DetailHeader } from './DetailHeader';
import { DetailRow } from './DetailRow';
import { DetailTopBar } from './DetailTopBar';
import { ItemMenuButton } from './ItemMenuButton';
import { useDetailScreen } from './use-detail-screen';

interface DetailListProps<Row> {
  item: MediaItem;
  subtitle: string;
  onSubtitlePress?: () => void;
  details: string;
  rows: Row[];
  renderRow: (row: Row, index: number) => ReactElement;
  /** Shown while there are no rows. */
  fallback: ReactElement | null;
  /** The buttons of the header. */
  children: ReactNode;
}

/** A whole detail screen. The header is drawn from `item`, without waiting for `rows`. */
export function DetailList<Row>({ rows, renderRow, fallback, ...header }: DetailListProps<Row>) {
  const { item } = header;
  const { tint, theme, isTitleCovered, onScroll } = useDetailScreen(item);
  const paddingBottom = useBottomInset();

  return (
    <ThemeContext value={theme}>
      <LegendList
        data={rows}
        extraData={renderRow}
        keyExtractor={(_row, index) => String(index)}
        renderItem={({ item: row, index }) => <DetailRow>{renderRow(row, index)}</DetailRow>}
        estimatedItemSize={sizes.rowWithArtwork}
        recycleItems
        showImmediately
        contentContainerStyle={{ paddingBottom }}
        onScroll={onScroll}
        ListHeaderComponent={<DetailHeader {...header} tint={tint} />}
        ListEmptyComponent={<DetailFallback>{fallback}</DetailFallback>}
      />
      <DetailTopBar
        title={item.name}
        isSolid={isTitleCovered}
        actions={<ItemMenuButton item={item} isInTopBar />}
      />
    </ThemeContext>
  );
}
