import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { runCommand } from '../../connection/run-command';
import { useSession } from '../../connection/session-context';
import type { MediaItem } from '../../music-assistant/media-item';
import { BUILTIN_PROVIDER_ID, deletePlaylist } from '../../music-assistant/playlists';
import type { Provider } from '../../music-assistant/providers';
import { useEntry, useNavigator } from '../../navigation/navigator';
import type { MenuAction } from '../../navigation/routes';
import { t } from '../../text/translate';
import { usePlatform } from '../../ui/platform-context';
import { ItemMenuButton } from '../media-items';
import { getEditQueue } from './edit-queue';
import type { PlaylistPermissions } from './playlist-permissions';
import { invalidatePlaylistLists } from './playlist-queries';

interface PlaylistMenuButtonProps {
  playlist: MediaItem;
  provider: Provider | undefined;
  permissions: PlaylistPermissions;
  /** Omitted when there is nothing to reorder. */
  onReorder?: () => void;
}

/** The item menu of the playlist screen, with the edits that `permissions` allows. */
export function PlaylistMenuButton({ playlist, provider, ...props }: PlaylistMenuButtonProps) {
  const session = useSession();
  const navigator = useNavigator();
  const { screenReader } = usePlatform();
  const { close } = useEntry();
  const { permissions, onReorder } = props;
  const { name } = playlist;

  async function deleteAndClose() {
    screenReader.announceMessage(t('playlists.pending.delete'));
    const isDeleted = await runCommand(session, {
      failureTitle: t('playlists.delete.failed', { name }),
      send: () =>
        getEditQueue(session).enqueueEdit(playlist.uri, { type: 'delete' }, () =>
          deletePlaylist(session.getClient(), playlist),
        ),
    });
    if (!isDeleted) return;
    close();
    invalidatePlaylistLists(session);
    session.toasts.showToast({ title: t('playlists.delete.deleted', { name }) });
  }

  function confirmDeletion() {
    navigator.openSheet({
      name: 'confirm',
      params: {
        title: t('playlists.delete.title', { name }),
        message:
          provider && provider.instanceId !== BUILTIN_PROVIDER_ID
            ? t('playlists.delete.serviceMessage', { service: provider.serviceName })
            : t('playlists.delete.message'),
        actionLabel: t('playlists.delete.confirm'),
        isDestructive: true,
        onConfirm: () => void deleteAndClose(),
      },
    });
  }

  const actions: MenuAction[] = [];
  if (permissions.canReorder && onReorder) {
    actions.push({ label: t('playlists.reorder'), icon: ArrowUpDown, onPress: onReorder });
  }
  if (permissions.canRename) {
    actions.push({
      label: t('playlists.rename.action'),
      icon: Pencil,
      onPress: () => navigator.openModal({ name: 'renamePlaylist', params: { playlist } }),
    });
  }
  if (permissions.canDelete) {
    actions.push({
      label: t('playlists.delete.action'),
      icon: Trash,
      isDestructive: true,
      onPress: confirmDeletion,
    });
  }
  return <ItemMenuButton item={playlist} extraActions={actions} isInTopBar />;
}
