import type { LibraryType } from '../../music-assistant/library';
import { useFontScale } from '../../ui/text-system';
import { sizes, spacing } from '../../ui/tokens';
import { useViewport } from '../../ui/viewport';
import { getTileCaptionHeight, useGridLayout } from '../media-items';

const GRID_TYPES: LibraryType[] = ['album', 'podcast', 'audiobook'];
/** Small, because the first page of albums delays the first screen. */
const PHONE_GRID_PAGE_SIZE = 40;
const PAGE_SIZE = 80;
const MINIMUM_TABLET_SIZE = 600;

export interface SegmentLayout {
  /** 1 for a list of rows. */
  columnCount: number;
  tileSize: number;
  rowHeight: number;
  /** Keeps the list's content clear of the index bar. */
  paddingRight: number;
}

/** The same in both orientations, so that a rotation keeps the loaded pages. */
export function usePageSize(mediaType: LibraryType): number {
  const { width, height } = useViewport();
  const isPhone = Math.min(width, height) < MINIMUM_TABLET_SIZE;
  return isPhone && GRID_TYPES.includes(mediaType) ? PHONE_GRID_PAGE_SIZE : PAGE_SIZE;
}

export function useSegmentLayout(mediaType: LibraryType, hasIndexBar: boolean): SegmentLayout {
  const paddingRight = hasIndexBar ? sizes.touchTarget - spacing.screen : 0;
  const { columnCount, tileSize } = useGridLayout(paddingRight);
  const fontScale = useFontScale();
  return GRID_TYPES.includes(mediaType)
    ? { columnCount, tileSize, rowHeight: tileSize + getTileCaptionHeight(fontScale), paddingRight }
    : { columnCount: 1, tileSize, rowHeight: sizes.rowWithArtwork, paddingRight };
}
