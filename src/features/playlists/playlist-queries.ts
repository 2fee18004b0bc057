import { useEffect, useState } from 'react';
import { reloadQueries } from '../../connection/reload-queries';
import { runCommand } from '../../connection/run-command';
import type { Session } from '../../connection/session';
import { useSession } from '../../connection/session-context';
import { useCatalogQuery } from '../../connection/use-catalog-query';
import { useClient } from '../../connection/use-client';
import type { MediaItem, MediaReference } from '../../music-assistant/media-item';
import {
  getLibraryPlaylists,
  getPlaylist,
  getPlaylistTracks,
  subscribeToPlaylistUpdates,
  type PlaylistTrack,
} from '../../music-assistant/playlists';
import { t } from '../../text/translate';
import { createPlaylistEntries, type PlaylistEntry } from './playlist-entries';

interface TrackListing {
  tracks: PlaylistTrack[];
  /** False while only the first pages of a long playlist have loaded. */
  isComplete: boolean;
}

/** A service does not tell the server about edits, so a playlist is read each time it is opened. */
const ALWAYS_STALE = { staleTime: 0 };

const getDetailsKey = (uri: string) => ['playlist', uri, 'details'];
const getTracksKey = (uri: string) => ['playlist', uri, 'tracks'];

/** The playlist's current name and access rules. Returns `listedPlaylist` until they have loaded. */
export function usePlaylistDetails(listedPlaylist: MediaItem): MediaItem {
  const details = useCatalogQuery(
    getDetailsKey(listedPlaylist.uri),
    (client) => getPlaylist(client, listedPlaylist),
    ALWAYS_STALE,
  );
  return details.data ?? listedPlaylist;
}

export function usePlaylistTracks(playlist: MediaReference) {
  const { queryClient } = useSession();
  const queryKey = getTracksKey(playlist.uri);

  function showFirstPages(tracks: PlaylistTrack[]) {
    if (queryClient.getQueryData<TrackListing>(queryKey)?.isComplete) return;
    queryClient.setQueryData<TrackListing>(queryKey, { tracks, isComplete: false });
  }

  return useCatalogQuery(
    queryKey,
    async (client): Promise<TrackListing> => ({
      tracks: await getPlaylistTracks(client, playlist, { onProgress: showFirstPages }),
      isComplete: true,
    }),
    ALWAYS_STALE,
  );
}

export function useLibraryPlaylists() {
  return useCatalogQuery(['library', 'playlist', 'all'], getLibraryPlaylists, ALWAYS_STALE);
}

/** Reloads the playlist when the server reports a change. `client` changes with each connection. */
export function usePlaylistUpdates(uri: string, isEnabled: boolean) {
  const { queryClient } = useSession();
  const client = useClient();

  useEffect(() => {
    if (!client || !isEnabled) return;
    return subscribeToPlaylistUpdates(client, (updatedUri) => {
      if (updatedUri === uri) void reloadQueries(queryClient, ['playlist', uri]);
    });
  }, [client, isEnabled, queryClient, uri]);
}

/** Reads the tracks from the playlist's service, and replaces the cached listing with them. */
export async function reloadEntries(
  session: Session,
  playlist: MediaReference,
): Promise<PlaylistEntry[]> {
  const tracks = await getPlaylistTracks(session.getClient(), playlist, { bypassesCache: true });
  const queryKey = getTracksKey(playlist.uri);
  // A read that began before an edit must not overwrite this listing.
  await session.queryClient.cancelQueries({ queryKey });
  session.queryClient.setQueryData<TrackListing>(queryKey, { tracks, isComplete: true });
  return createPlaylistEntries(tracks);
}

/** The props of a list whose pull-to-refresh reads the playlist from its service. */
export function usePlaylistRefresh(playlist: MediaReference) {
  const session = useSession();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshTracks() {
    setIsRefreshing(true);
    await runCommand(session, {
      failureTitle: t('playlists.refreshFailed'),
      send: async () => {
        await reloadEntries(session, playlist);
      },
    });
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: () => void refreshTracks() };
}

export function invalidatePlaylist({ queryClient }: Session, uri: string) {
  void queryClient.invalidateQueries({ queryKey: ['playlist', uri] });
}

export function storePlaylistDetails({ queryClient }: Session, playlist: MediaItem) {
  queryClient.setQueryData(getDetailsKey(playlist.uri), playlist);
}

/** Reloads the lists that name playlists, after one was created, renamed or deleted. */
export function invalidatePlaylistLists({ queryClient }: Session) {
  void queryClient.invalidateQueries({ queryKey: ['library', 'playlist'] });
  void queryClient.invalidateQueries({ queryKey: ['search'] });
}
