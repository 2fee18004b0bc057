import { describeError } from '../../connection/describe-error';
import type { Session } from '../../connection/session';
import { useSession } from '../../connection/session-context';
import { saveQueueAsPlaylist } from '../../music-assistant/queue-commands';
import { waitForTask, type ServerTask } from '../../music-assistant/tasks';
import { useEntry } from '../../navigation/navigator';
import type { ModalParams } from '../../navigation/routes';
import { t } from '../../text/translate';
import { invalidatePlaylistLists, PlaylistNameForm } from '../playlists';

/** The server adds the tracks in a task, which can take a minute and can still fail. */
async function reportTask(session: Session, task: ServerTask | null, name: string) {
  const { showToast } = session.toasts;
  showToast({ title: t('queue.saving', { name }) });
  try {
    await waitForTask(task, session.waitForClient);
    showToast({ title: t('queue.saved', { name }) });
  } catch (error) {
    // A disposed session's failure belongs to an account that is no longer on screen.
    if (session.connectionActor.getSnapshot().status !== 'active') return;
    showToast({ title: t('queue.saveFailed'), detail: describeError(error) });
  }
  invalidatePlaylistLists(session);
}

export function SaveQueueScreen({ queueId }: ModalParams['saveQueue']) {
  const session = useSession();
  const { close } = useEntry();

  async function saveQueue(name: string) {
    const task = await saveQueueAsPlaylist(session.getClient(), queueId, name);
    close();
    void reportTask(session, task, name);
  }

  return (
    <PlaylistNameForm
      title={t('queue.saveAsPlaylist')}
      initialName=""
      submitLabel={t('queue.save')}
      failureTitle={t('queue.saveFailed')}
      onSubmit={saveQueue}
    />
  );
}
