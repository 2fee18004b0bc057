import type { Client } from '../music-assistant/client';
import { playMedia, type PlayRequest } from '../music-assistant/queue-commands';
import { t } from '../text/translate';
import { readQueueSnapshot, restoreQueueSnapshot } from './queue-snapshot';
import { offerUndo } from './queue-undo';
import { getRoomLabel, getTargetQueueId } from './rooms';
import { runCommand } from './run-command';
import type { Session } from './session';

async function replaceQueue(
  session: Session,
  client: Client,
  queueId: string,
  request: PlayRequest,
) {
  // Both requests are in flight together, so Undo adds no round trip before the music starts.
  const [snapshot] = await Promise.all([
    readQueueSnapshot(client, session.playback.getState(), queueId).catch(() => null),
    playMedia(client, queueId, request),
  ]);
  if (!snapshot) return;
  offerUndo(session, client, {
    title: t('queue.replaced'),
    queueIds: [queueId],
    undo: (undoClient) => restoreQueueSnapshot(session, undoClient, snapshot),
  });
}

/** Plays or enqueues in the room's group. Replacing offers Undo, and enqueuing shows a toast. */
export function playInRoom(
  session: Session,
  roomId: string,
  request: PlayRequest,
): Promise<boolean> {
  const data = session.playback.getState();
  const queueId = getTargetQueueId(data, roomId);
  const { option } = request;
  const isEnqueuing = option === 'next' || option === 'add';

  return runCommand(session, {
    failureTitle: isEnqueuing ? t('queue.addFailed') : t('nowPlaying.playFailed'),
    async send(client) {
      if (option === 'replace') await replaceQueue(session, client, queueId, request);
      else await playMedia(client, queueId, request);
      if (!isEnqueuing) return;
      const detail = getRoomLabel(data, roomId) ?? undefined;
      session.toasts.showToast({ title: t(`queue.added.${option}`), detail });
    },
  });
}
