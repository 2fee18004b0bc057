import { useSession } from '../../connection/session-context';
import { renamePlaylist } from '../../music-assistant/playlists';
import { useEntry } from '../../navigation/navigator';
import type { ModalParams } from '../../navigation/routes';
import { t } from '../../text/translate';
import { getEditQueue } from './edit-queue';
import { invalidatePlaylistLists, storePlaylistDetails } from './playlist-queries';
import { PlaylistNameForm } from './PlaylistNameForm';

export function RenamePlaylistScreen({ playlist }: ModalParams['renamePlaylist']) {
  const session = useSession();
  const { close } = useEntry();

  async function submitName(name: string) {
    if (name !== playlist.name) {
      const renamedPlaylist = await getEditQueue(session).enqueueEdit(
        playlist.uri,
        { type: 'rename' },
        () => renamePlaylist(session.getClient(), playlist, name),
      );
      storePlaylistDetails(session, renamedPlaylist);
      invalidatePlaylistLists(session);
    }
    close();
  }

  return (
    <PlaylistNameForm
      title={t('playlists.rename.action')}
      initialName={playlist.name}
      submitLabel={t('playlists.rename.save')}
      failureTitle={t('playlists.rename.failed')}
      onSubmit={submitName}
    />
  );
}
