import ListMusic from 'lucide-react-native/icons/list-music';
import { QueryFallback } from '../../connection/QueryFallback';
import { useNavigationState, useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { EmptyState } from '../../ui/EmptyState';
import { SkeletonRows } from '../../ui/Skeleton';
import type { usePlaylistTracks } from './playlist-queries';

interface PlaylistFooterProps {
  query: ReturnType<typeof usePlaylistTracks>;
  canEditTracks: boolean;
}

/** What follows the loaded tracks: the state of those that have not loaded, or the empty state. */
export function PlaylistFooter({ query, canEditTracks }: PlaylistFooterProps) {
  const navigator = useNavigator();
  const isSearchTabActive = useNavigationState((state) => state.activeTab === 'search');
  const { data, error, refetch } = query;
  const hasTracks = data !== undefined && data.tracks.length > 0;
  if (data?.isComplete && hasTracks) return null;

  function openSearch() {
    // Selecting the active tab again returns to its root, which has the search field.
    if (!isSearchTabActive) navigator.selectTab('search');
    navigator.selectTab('search');
  }

  return (
    <QueryFallback
      query={{ isPending: !data?.isComplete, error, refetch }}
      errorTitle={hasTracks ? t('playlists.remainderFailed') : t('playlists.tracksFailed')}
      skeleton={<SkeletonRows rowCount={8} hasArtwork />}
      empty={
        <EmptyState
          icon={ListMusic}
          title={t('playlists.empty.title')}
          message={
            canEditTracks ? t('playlists.empty.editableMessage') : t('playlists.empty.message')
          }
          action={
            canEditTracks ? { label: t('playlists.empty.action'), onPress: openSearch } : undefined
          }
        />
      }
    />
  );
}
