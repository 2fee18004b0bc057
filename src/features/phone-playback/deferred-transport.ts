import { getNowPlaying } from '../../connection/now-playing';
import type { Session } from '../../connection/session';
import { setPlaying } from '../../connection/transport';

/** Later than this after its request, music that starts would be a surprise. */
const PLAY_TIMEOUT_MS = 30_000;

/** Play and pause for the phone, held back while it is not connected as a player. */
export function createDeferredTransport(session: Session, playerId: string) {
  let isPlayerReady = false;
  let playDeadline = 0;
  let hasSentPlay = false;
  let isPausePending = false;

  const isPlayPending = () => Date.now() < playDeadline;

  /** After a suspension a dead socket looks open, so a failed play repeats on the next connection. */
  async function sendPendingPlay() {
    if (!isPlayPending() || !isPlayerReady || hasSentPlay) return;
    const data = session.playback.getState();
    if (!data.isLive || !data.players[playerId]?.isAvailable) return;
    hasSentPlay = true;
    const isQueueEmpty = getNowPlaying(data, playerId) === null;
    if (isQueueEmpty || (await setPlaying(session, playerId, true))) playDeadline = 0;
  }

  async function sendPendingPause() {
    if (!isPausePending || !isPlayerReady) return;
    if (await setPlaying(session, playerId, false)) isPausePending = false;
  }

  return {
    isPlayPending,
    /** True until the server has paused. A stream that starts until then must stay silent. */
    isPausePending: () => isPausePending,
    dispose: session.playback.subscribe(() => void sendPendingPlay()),

    requestPlay() {
      isPausePending = false;
      playDeadline = Date.now() + PLAY_TIMEOUT_MS;
      hasSentPlay = false;
      void sendPendingPlay();
    },

    requestPause() {
      playDeadline = 0;
      isPausePending = true;
      void sendPendingPause();
    },

    handleStreamStart: () => void (playDeadline = 0),
    handleStreamEnd: () => void (isPausePending = false),

    setPlayerReady(isReady: boolean) {
      isPlayerReady = isReady;
      const nowPlaying = getNowPlaying(session.playback.getState(), playerId);
      // The server has stopped by itself while the phone was away.
      if (isReady && nowPlaying?.playbackState !== 'playing') isPausePending = false;
      hasSentPlay = false;
      void sendPendingPlay();
      void sendPendingPause();
    },
  };
}
