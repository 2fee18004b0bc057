import ListX from 'lucide-react-native/icons/list-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../connection/session-context';
import type { MediaItem } from '../../music-assistant/media-item';
import { t } from '../../text/translate';
import { useAnnouncement } from '../../ui/accessibility';
import { Row } from '../../ui/Row';
import { DISABLED_OPACITY, sizes, spacing } from '../../ui/tokens';
import { describeItem, ItemArtwork, MediaRow } from '../media-items';
import { usePlayMedia } from '../now-playing';
import { PendingIndicator } from './PendingIndicator';
import type { PlaylistEntry } from './playlist-entries';
import type { PlaylistPermissions } from './playlist-permissions';
import { removeEntry } from './track-edits';

interface PlaylistTrackRowProps {
  playlist: MediaItem;
  permissions: PlaylistPermissions;
  entry: PlaylistEntry;
  pendingEditType: 'remove' | 'move' | undefined;
  /** The drag handle, while the playlist is being reordered. */
  handle: ReactNode;
}

export function PlaylistTrackRow({
  playlist,
  permissions,
  entry,
  ...props
}: PlaylistTrackRowProps) {
  const session = useSession();
  const playMedia = usePlayMedia();
  const { track } = entry;
  const { pendingEditType, handle } = props;
  // The list announces a move itself.
  useAnnouncement(pendingEditType === 'remove' ? t('playlists.pending.remove') : null);

  if (pendingEditType || handle) {
    return (
      <Row
        isFixedHeight
        title={track.name}
        titleColor={pendingEditType === 'remove' ? 'textSecondary' : 'textPrimary'}
        subtitle={pendingEditType ? t(`playlists.pending.${pendingEditType}`) : describeItem(track)}
        leading={
          <View style={pendingEditType === 'remove' && styles.dimmed}>
            <ItemArtwork item={track} size={sizes.thumbnail} />
          </View>
        }
        trailing={pendingEditType && <PendingIndicator />}
        accessory={handle && <View style={styles.handle}>{handle}</View>}
        style={styles.row}
      />
    );
  }

  const removeAction = {
    label: t('playlists.remove.action'),
    icon: ListX,
    isDestructive: true,
    onPress: () => void removeEntry(session, playlist, entry, permissions.canReorder),
  };
  return (
    <MediaRow
      item={track}
      extraActions={permissions.canEditTracks ? [removeAction] : []}
      onPress={() =>
        void playMedia({
          uris: [playlist.uri],
          option: 'replace',
          startUri: track.uri,
          isShuffled: false,
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.screen },
  dimmed: { opacity: DISABLED_OPACITY },
  // The icon, not its touch target, aligns with the screen margin.
  handle: { marginRight: -spacing.md },
});
