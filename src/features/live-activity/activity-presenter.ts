import type { PlaybackSnapshot } from '../../platform/surface-messages';
import type { LiveActivity } from '../../platform/surfaces';
import { isSameContent } from '../surfaces';

const IDLE_TIMEOUT_MS = 5 * 60_000;

/** Tracks the state of the system's activity, sends it only changes, and ends it after idling. */
export function createActivityPresenter(liveActivity: LiveActivity) {
  /** `dismissing` is an ended activity that stays visible until its idle timeout. */
  let status: 'none' | 'running' | 'dismissing' = 'none';
  let shownSnapshot: PlaybackSnapshot | null = null;
  let idleTimeout: { endsAt: number; timer: ReturnType<typeof setTimeout> } | null = null;

  function cancelIdleTimeout() {
    if (idleTimeout) clearTimeout(idleTimeout.timer);
    idleTimeout = null;
  }

  function endActivity() {
    cancelIdleTimeout();
    if (status !== 'none') liveActivity.end(Date.now());
    status = 'none';
    shownSnapshot = null;
  }

  /** An outdated snapshot counts as idle, because the room is not known to play. */
  function trackIdleTime(snapshot: PlaybackSnapshot | null) {
    if (snapshot?.track?.isPlaying && !snapshot.isOutdated) {
      cancelIdleTimeout();
      return;
    }
    idleTimeout ??= {
      endsAt: Date.now() + IDLE_TIMEOUT_MS,
      timer: setTimeout(endActivity, IDLE_TIMEOUT_MS),
    };
  }

  return {
    isRunning: () => status === 'running',
    /** Null for an activity of an earlier launch that has had no update yet. */
    getShownRoomId: () => shownSnapshot?.roomId ?? null,
    endActivity,
    cancelIdleTimeout,

    /** Takes over the activity of an earlier launch. */
    adoptActivity() {
      if (status !== 'none') return;
      status = 'running';
      trackIdleTime(null);
    },

    startActivity(snapshot: PlaybackSnapshot) {
      status = 'running';
      shownSnapshot = snapshot;
      trackIdleTime(snapshot);
      liveActivity.start(snapshot);
    },

    updateActivity(snapshot: PlaybackSnapshot) {
      if (isSameContent(snapshot, shownSnapshot)) return;
      shownSnapshot = snapshot;
      trackIdleTime(snapshot);
      liveActivity.update(snapshot);
    },

    /** iOS suspends the app with its timers, so the system has to remove an idle activity. */
    delegateIdleTimeout() {
      if (liveActivity.kind !== 'liveActivity' || status !== 'running' || !idleTimeout) return;
      status = 'dismissing';
      liveActivity.end(idleTimeout.endsAt);
    },
  };
}
