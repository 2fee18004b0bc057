import { createStore } from 'zustand';
import type { Session } from '../../connection/session';
import { setPlaying } from '../../connection/transport';
import type { AudioSessionEvent } from '../../platform/audio';
import { t } from '../../text/translate';
import type { OutputController } from './output-controller';
import type { PlayerStateStore } from './player-state-store';
import { createResumeRequest, RESUME_TIMEOUT_MS } from './resume-request';

/** A skip or a seek can end the stream and start another. The output stays open in between. */
const STREAM_RESTART_TIMEOUT_MS = 5000;

/** Decides when the phone is heard, from its stream, its connection and the system's events. */
export function createPlaybackController(
  session: Session,
  playerId: string,
  output: OutputController,
  stateStore: PlayerStateStore,
) {
  const activity = createStore(() => ({ isStreaming: false, isAudible: false }));
  const resumeRequest = createResumeRequest(session, playerId);
  /** How the phone was silenced. A group plays on, so there the phone only mutes itself. */
  let silence: 'paused' | 'muted' | null = null;
  let isInterrupted = false;
  let closeTimer: ReturnType<typeof setTimeout> | undefined;

  function isGrouped(): boolean {
    const player = session.playback.getState().players[playerId];
    return Boolean(player?.leaderId) || (player?.memberIds ?? []).some((id) => id !== playerId);
  }

  function updateOutput(isStreaming = activity.getState().isStreaming, closeDelayMs = 0) {
    const isAudible = isStreaming && silence === null;
    const closeOutput = () => output.setMode(isInterrupted ? 'interrupted' : 'closed');
    clearTimeout(closeTimer);
    // Android grants audio focus in the background only while the media controls are shown.
    activity.setState({ isStreaming, isAudible });
    stateStore.setTemporaryMute(silence === 'muted');
    if (isAudible) output.setMode('open');
    else if (closeDelayMs > 0) closeTimer = setTimeout(closeOutput, closeDelayMs);
    else closeOutput();
  }

  function silencePlayback() {
    if (activity.getState().isAudible) {
      silence = isGrouped() ? 'muted' : 'paused';
      if (silence === 'paused') void setPlaying(session, playerId, false);
    } else if (resumeRequest.isPending()) {
      silence = 'paused';
    }
    resumeRequest.cancel();
    updateOutput();
  }

  function clearSilence() {
    silence = null;
    isInterrupted = false;
    updateOutput();
  }

  function resumePlayback() {
    const isGroupPlaying = silence === 'muted' && activity.getState().isStreaming;
    clearSilence();
    if (isGroupPlaying) return;
    // After a suspension the session can be waiting to retry.
    session.connectionActor.send({ type: 'connect' });
    resumeRequest.requestResume();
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
    handleReady: () => resumeRequest.setPlayerReady(true),

    pausePlayback() {
      isInterrupted = false;
      resumeRequest.cancel();
      void setPlaying(session, playerId, false);
    },

    handleUnmute() {
      if (silence === 'muted') clearSilence();
    },

    handleStreamStart() {
      resumeRequest.cancel();
      if (silence === 'paused' || !isGrouped()) {
        silence = null;
        isInterrupted = false;
      }
      updateOutput(true);
    },

    handleStreamEnd: () => updateOutput(false, STREAM_RESTART_TIMEOUT_MS),

    handleDisconnect() {
      resumeRequest.setPlayerReady(false);
      const { isStreaming, isAudible } = activity.getState();
      if (!isStreaming) return;
      if (isAudible && !isGrouped()) resumeRequest.requestResume();
      // iOS keeps a background app running, and so reconnecting, only while its output is open.
      updateOutput(false, RESUME_TIMEOUT_MS);
    },

    handleSessionEvent(event: AudioSessionEvent) {
      if (event.type === 'interruptionEnded') {
        endInterruption(event.shouldResume);
        return;
      }
      const wasPlaying = activity.getState().isAudible || resumeRequest.isPending();
      // Earbuds that are lost during a call also cancel the resume after it.
      isInterrupted = event.type === 'interruptionBegan' && (isInterrupted || wasPlaying);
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
      resumeRequest.dispose();
      isInterrupted = false;
      updateOutput(false);
    },
  };
}

export type PlaybackController = ReturnType<typeof createPlaybackController>;
