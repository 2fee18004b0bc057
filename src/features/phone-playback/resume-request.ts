import { getNowPlaying } from '../../connection/now-playing';
import type { Session } from '../../connection/session';
import { setPlaying } from '../../connection/transport';

/** Later than this, music that starts by itself would be a surprise. */
export const RESUME_TIMEOUT_MS = 30_000;

/** A Play for the phone that waits, for a limited time, until the phone is a player again. */
export function createResumeRequest(session: Session, playerId: string) {
  let deadline = 0;
  let isPlayerReady = false;

  const isPending = () => Date.now() < deadline;
  const cancel = () => void (deadline = 0);

  function sendIfPossible() {
    if (!isPending() || !isPlayerReady) return;
    const data = session.playback.getState();
    if (!data.isLive || !data.players[playerId]?.isAvailable) return;
    if (!getNowPlaying(data, playerId)) return;
    cancel();
    void setPlaying(session, playerId, true);
  }

  return {
    isPending,
    cancel,
    dispose: session.playback.subscribe(sendIfPossible),
    requestResume() {
      deadline = Date.now() + RESUME_TIMEOUT_MS;
      sendIfPossible();
    },
    setPlayerReady(isReady: boolean) {
      isPlayerReady = isReady;
      sendIfPossible();
    },
  };
}
