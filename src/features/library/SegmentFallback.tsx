import Heart from 'lucide-react-native/icons/heart';
import Library from 'lucide-react-native/icons/library';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { createRange } from '../../connection/page-window';
import { QueryFallback } from '../../connection/QueryFallback';
import { useSession } from '../../connection/session-context';
import type { PagedList } from '../../connection/use-paged-list';
import type { LibraryQuery } from '../../music-assistant/library';
import type { MediaItem } from '../../music-assistant/media-item';
import { t } from '../../text/translate';
import { EmptyState } from '../../ui/EmptyState';
import { Skeleton, SkeletonRows } from '../../ui/Skeleton';
import { MediaTileSkeleton } from '../media-items';
import { getLibraryOptions, isFiltered } from './library-options';
import type { SegmentLayout } from './segment-layout';
import { TileRow } from './TileRow';

interface SegmentFallbackProps {
  query: LibraryQuery;
  list: PagedList<MediaItem>;
  layout: SegmentLayout;
}

function SegmentSkeleton({ columnCount, tileSize }: SegmentLayout) {
  if (columnCount === 1) return <SkeletonRows rowCount={10} hasArtwork />;
  return (
    <Skeleton>
      {createRange(0, 3).map((rowIndex) => (
        <TileRow key={rowIndex}>
          {createRange(0, columnCount).map((columnIndex) => (
            <MediaTileSkeleton key={columnIndex} size={tileSize} />
          ))}
        </TileRow>
      ))}
    </Skeleton>
  );
}

function NoMatches({ isFavoritesOnly }: LibraryQuery) {
  const { clearFilter } = getLibraryOptions(useSession());
  return (
    <EmptyState
      icon={isFavoritesOnly ? Heart : ListFilter}
      title={t('library.noMatches.title')}
      message={t(`library.noMatches.${isFavoritesOnly ? 'favoritesMessage' : 'message'}`)}
      action={{ label: t('library.clearFilters'), onPress: clearFilter }}
    />
  );
}

/** A segment without rows: loading, offline, failed, filtered to nothing, or empty. */
export function SegmentFallback({ query, list, layout }: SegmentFallbackProps) {
  return (
    <QueryFallback
      query={list}
      errorTitle={t('library.listFailed')}
      skeleton={<SegmentSkeleton {...layout} />}
      empty={
        isFiltered(query) ? (
          <NoMatches {...query} />
        ) : (
          <EmptyState
            icon={Library}
            title={t(`library.emptyTitles.${query.mediaType}`)}
            message={t('library.emptyMessage')}
            action={{ label: t('library.refresh'), onPress: () => void list.refetch() }}
          />
        )
      }
    />
  );
}
