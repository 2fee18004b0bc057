import { createStore } from 'zustand';
import { getNowPlaying } from '../../connection/now-playing';
import type { PlaybackData } from '../../connection/playback-state';
import type { Session } from '../../connection/session';
import type { AudioSessionEvent } from '../../platform/audio';
import { t } from '../../text/translate';
import { createDeferredTransport } from './deferred-transport';
import type { OutputController } from './output-controller';
import type { PlayerStateStore } from './player-state-store';

/** A skip or a seek can end the stream and start another. The output stays open in between. */
const STREAM_RESTART_TIMEOUT_MS = 5000;
/** The server keeps playing to a lost phone for this long, and resumes the stream if it returns. */
const RECONNECT_TIMEOUT_MS = 180_000;

/** Decides when the phone is heard, from its stream, its connection and the system's events. */
export function createPlaybackController(
  session: Session,
  playerId: string,
  output: OutputController,
  stateStore: PlayerStateStore,
) {
  /** A stream lasts through a lost connection, because the buffer plays on. */
  const activity = createStore(() => ({ isStreaming: false, isAudible: false }));
  const transport = createDeferredTransport(session, playerId);
  const unsubscribe = session.playback.subscribe(endLostStreamIfStopped);
  /** How the phone was silenced. A group plays on, so there the phone only mutes itself. */
  let silence: 'paused' | 'muted' | null = null;
  let isInterrupted = false;
  let closeTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  const isPlaying = () => activity.getState().isAudible || transport.isPlayPending();

  function isGrouped(): boolean {
    const player = session.playback.getState().players[playerId];
    return Boolean(player?.leaderId) || (player?.memberIds ?? []).some((id) => id !== playerId);
  }

  function updateOutput(isStreaming = activity.getState().isStreaming, closeDelayMs = 0) {
    const isAudible = isStreaming && silence === null;
    const closeOutput = () => output.setMode(isInterrupted ? 'interrupted' : 'closed');
    clearTimeout(closeTimer);
    activity.setState({ isStreaming, isAudible });
    stateStore.setTemporaryMute(silence === 'muted');
    if (isAudible) output.setMode('open');
    else if (closeDelayMs > 0) closeTimer = setTimeout(closeOutput, closeDelayMs);
    else closeOutput();
  }

  function setStreaming(isStreaming: boolean, closeDelayMs = 0) {
    clearTimeout(reconnectTimer);
    reconnectTimer = undefined;
    updateOutput(isStreaming, closeDelayMs);
  }

  function endLostStreamIfStopped(data: PlaybackData) {
    if (reconnectTimer === undefined || !data.isLive) return;
    if (getNowPlaying(data, playerId)?.playbackState !== 'playing') setStreaming(false);
  }

  function silencePlayback() {
    if (isPlaying()) {
      silence = isGrouped() ? 'muted' : 'paused';
      if (silence === 'paused') transport.requestPause();
    }
    updateOutput();
  }

  function clearSilence() {
    silence = null;
    isInterrupted = false;
    updateOutput();
  }

  function resumePlayback() {
    clearSilence();
    // After a suspension the session can be waiting to retry.
    session.connectionActor.send({ type: 'connect' });
    transport.requestPlay();
  }

  function endInterruption(shouldResume: boolean) {
    if (!isInterrupted) return;
    isInterrupted = false;
    if (!shouldResume) updateOutput();
    else if (silence === 'muted') clearSilence();
    else resumePlayback();
  }

  return {
    activity,
    isGrouped,
    resumePlayback,
    handleReady: () => transport.setPlayerReady(true),

    pausePlayback() {
      isInterrupted = false;
      silence = 'paused';
      transport.requestPause();
      updateOutput();
    },

    handleUnmute() {
      if (silence === 'muted') clearSilence();
    },

    handleStreamStart() {
      transport.handleStreamStart();
      const staysSilent = silence === 'muted' ? isGrouped() : transport.isPausePending();
      if (!staysSilent) {
        silence = null;
        isInterrupted = false;
      }
      setStreaming(true);
    },

    handleStreamEnd: () => {
      transport.handleStreamEnd();
      setStreaming(false, STREAM_RESTART_TIMEOUT_MS);
    },

    /** The output stays open: iOS keeps a background app running, and reconnecting, only then. */
    handleDisconnect() {
      transport.setPlayerReady(false);
      if (!activity.getState().isStreaming) return;
      reconnectTimer ??= setTimeout(() => {
        silencePlayback();
        setStreaming(false);
      }, RECONNECT_TIMEOUT_MS);
    },

    handleSessionEvent: (event: AudioSessionEvent) => {
      if (event.type === 'interruptionEnded') {
        endInterruption(event.shouldResume);
        return;
      }
      // Earbuds that are lost during a call also cancel the resume after it.
      isInterrupted = event.type === 'interruptionBegan' && (isInterrupted || isPlaying());
      silencePlayback();
    },

    handleOutputRefusal() {
      silencePlayback();
      session.toasts.showToast({
        title: t('phone.outputRefused'),
        detail: t('phone.outputRefusedDetail'),
      });
    },

    dispose() {
      unsubscribe();
      transport.dispose();
      isInterrupted = false;
      setStreaming(false);
    },
  };
}

export type PlaybackController = ReturnType<typeof createPlaybackController>;
