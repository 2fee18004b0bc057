import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../connection/describe-error';
import { useCanSendCommands, useSession } from '../../connection/session-context';
import { useProviders } from '../../connection/use-providers';
import type { PlaylistTrack } from '../../music-assistant/playlists';
import type { Provider } from '../../music-assistant/providers';
import type { ScreenParams } from '../../navigation/routes';
import { formatTotalDuration } from '../../text/format-duration';
import { joinDetails } from '../../text/join-details';
import { t } from '../../text/translate';
import { useBottomInset } from '../../ui/bottom-inset';
import { IconButton } from '../../ui/IconButton';
import { InlineError } from '../../ui/InlineError';
import { ReorderableList } from '../../ui/reorder/ReorderableList';
import { ThemeContext } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import {
  describeProvider,
  DetailFallback,
  DetailHeader,
  DetailRow,
  DetailTopBar,
  PlayButtons,
  useDetailScreen,
} from '../media-items';
import { usePendingEdits, type PlaylistEdit } from './edit-queue';
import { PendingEdits } from './PendingEdits';
import {
  applyMove,
  createMove,
  createPlaylistEntries,
  type PlaylistEntry,
} from './playlist-entries';
import { findPlaylistProvider, usePlaylistPermissions } from './playlist-permissions';
import {
  usePlaylistDetails,
  usePlaylistRefresh,
  usePlaylistTracks,
  usePlaylistUpdates,
} from './playlist-queries';
import { PlaylistFooter } from './PlaylistFooter';
import { PlaylistMenuButton } from './PlaylistMenuButton';
import { PlaylistTrackRow } from './PlaylistTrackRow';
import { moveEntry } from './track-edits';

/** "8 tracks · 32 min · Streamly · Family", with only the parts that are known. */
function describePlaylist(tracks: PlaylistTrack[], provider: Provider | undefined): string {
  const totalSeconds = tracks.reduce((sum, track) => sum + (track.durationSeconds ?? 0), 0);
  return joinDetails([
    tracks.length > 0 && t('common.trackCount', { count: tracks.length }),
    totalSeconds > 0 && formatTotalDuration(totalSeconds),
    provider && describeProvider(provider),
  ]);
}

/** Compares the count too: once one of two copies is gone, the other has the first one's key. */
function getPendingEditType(edits: PlaylistEdit[], { key, occurrenceCount }: PlaylistEntry) {
  return edits
    .filter((edit) => edit.type === 'remove' || edit.type === 'move')
    .filter(({ entry }) => entry.key === key && entry.occurrenceCount === occurrenceCount)
    .at(-1)?.type;
}

export function PlaylistScreen(params: ScreenParams['playlist']) {
  const session = useSession();
  const playlist = usePlaylistDetails(params.playlist);
  const tracksQuery = usePlaylistTracks(playlist);
  const refresh = usePlaylistRefresh(playlist);
  const provider = findPlaylistProvider(playlist, useProviders().data);
  const permissions = usePlaylistPermissions(playlist);
  const pendingEdits = usePendingEdits(playlist.uri);
  const canSendCommands = useCanSendCommands();
  const { tint, theme, isTitleCovered, onScroll } = useDetailScreen(playlist);
  const paddingBottom = useBottomInset();
  const [isReordering, setIsReordering] = useState(false);
  // Each edit ends with its own reload.
  usePlaylistUpdates(playlist.uri, pendingEdits.length === 0);

  const { tracks = [], isComplete = false } = tracksQuery.data ?? {};
  const entries = pendingEdits
    .filter((edit) => edit.type === 'move')
    .reduce(applyMove, createPlaylistEntries(tracks));

  function getMovableName(entry: PlaylistEntry) {
    const isRemoving = getPendingEditType(pendingEdits, entry) === 'remove';
    return isReordering && canSendCommands && !isRemoving ? entry.track.name : null;
  }

  return (
    <ThemeContext value={theme}>
      <ReorderableList
        {...refresh}
        showImmediately
        data={entries}
        keyExtractor={(entry) => entry.key}
        getMovableName={getMovableName}
        paddingBottom={paddingBottom}
        onScroll={onScroll}
        onMove={({ fromIndex, toIndex }) => {
          const move = createMove(entries, fromIndex, toIndex);
          if (move) void moveEntry(session, playlist, move);
        }}
        renderRow={(entry, _index, handle) => (
          <DetailRow>
            <PlaylistTrackRow
              playlist={playlist}
              permissions={permissions}
              entry={entry}
              pendingEditType={getPendingEditType(pendingEdits, entry)}
              handle={handle}
            />
          </DetailRow>
        )}
        ListHeaderComponent={
          <DetailHeader
            item={playlist}
            tint={tint}
            subtitle={playlist.owner === provider?.name ? '' : (playlist.owner ?? '')}
            details={describePlaylist(isComplete ? tracks : [], provider)}
          >
            {!(isComplete && tracks.length === 0) && <PlayButtons uri={playlist.uri} />}
            <PendingEdits edits={pendingEdits} />
            {isComplete && tracks.length > 0 && tracksQuery.error && (
              <View style={styles.error}>
                <InlineError
                  message={t('playlists.refreshFailed')}
                  hint={describeError(tracksQuery.error)}
                />
              </View>
            )}
          </DetailHeader>
        }
        ListFooterComponent={
          <DetailFallback>
            <PlaylistFooter query={tracksQuery} canEditTracks={permissions.canEditTracks} />
          </DetailFallback>
        }
      />
      <DetailTopBar
        title={playlist.name}
        isSolid={isTitleCovered}
        actions={
          isReordering ? (
            <IconButton
              icon={Check}
              label={t('playlists.done')}
              color="onAccent"
              background="accent"
              onPress={() => setIsReordering(false)}
            />
          ) : (
            <PlaylistMenuButton
              playlist={playlist}
              provider={provider}
              permissions={permissions}
              onReorder={isComplete && tracks.length > 1 ? () => setIsReordering(true) : undefined}
            />
          )
        }
      />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ error: { alignSelf: 'stretch', marginTop: spacing.md } });
