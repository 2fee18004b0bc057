import { runCommand } from '../../connection/run-command';
import type { Session } from '../../connection/session';
import { ConnectionClosedError } from '../../music-assistant/errors';
import type { MediaReference } from '../../music-assistant/media-item';
import { t } from '../../text/translate';
import type { Toast } from '../../ui/toast-store';
import { getEditQueue, type PlaylistEdit } from './edit-queue';
import type { PlaylistEntry } from './playlist-entries';
import { invalidatePlaylist, reloadEntries } from './playlist-queries';

interface TrackEdit {
  edit: PlaylistEdit;
  failureTitle: string;
  /** Receives the playlist as it is just before the edit, and returns the toast for the outcome. */
  run: (entries: PlaylistEntry[]) => Promise<Toast | null>;
}

/** The server accepted an edit, and the listing that would show its result failed to load. */
class UnverifiedEditError extends Error {
  override readonly name = 'UnverifiedEditError';
}

/** Unlike the edit itself, this read is repeated when the socket closes. */
export async function reloadAfterEdit(
  session: Session,
  playlist: MediaReference,
): Promise<PlaylistEntry[]> {
  await session.waitForClient();
  try {
    return await reloadEntries(session, playlist);
  } catch (error) {
    if (error instanceof ConnectionClosedError) return reloadAfterEdit(session, playlist);
    throw new UnverifiedEditError(`Reloading "${playlist.uri}" after an edit failed.`);
  }
}

/** Runs one addition, removal or move in the playlist's queue, and reports its outcome. */
export function runTrackEdit(
  session: Session,
  playlist: MediaReference,
  { edit, failureTitle, run }: TrackEdit,
) {
  async function runAndReport() {
    try {
      const toast = await run(await reloadEntries(session, playlist));
      if (toast) session.toasts.showToast(toast);
    } catch (error) {
      // The server may have applied an edit whose reply was lost.
      invalidatePlaylist(session, playlist.uri);
      if (!(error instanceof UnverifiedEditError)) throw error;
      session.toasts.showToast({
        title: t('playlists.unverified.title', { playlist: playlist.name }),
        detail: t('playlists.unverified.detail'),
      });
    }
  }

  return runCommand(session, {
    failureTitle,
    send: () => getEditQueue(session).enqueueEdit(playlist.uri, edit, runAndReport),
  });
}
