import { createStore } from 'zustand';
import { getNowPlaying } from '../../connection/now-playing';
import type { PlaybackData } from '../../connection/playback-state';
import { defineSessionService } from '../../connection/session-service';
import { setPlaying } from '../../connection/transport';
import { getActiveLeaders } from './room-selectors';

function isPlaying(data: PlaybackData, leaderId: string): boolean {
  return getNowPlaying(data, leaderId)?.playbackState === 'playing';
}

export function getPausableIds(data: PlaybackData): string[] {
  return getActiveLeaders(data)
    .map(({ id }) => id)
    .filter((id) => isPlaying(data, id) && getNowPlaying(data, id)?.canPlayPause);
}

/** A pause becomes idle on the server after 30 s, and the room can still resume. */
function canResume(data: PlaybackData, leaderId: string): boolean {
  return getNowPlaying(data, leaderId) !== null && !isPlaying(data, leaderId);
}

/** Pause all, and Resume for the rooms that the last Pause all paused and that have not played since. */
export const getPauseAll = defineSessionService((session) => {
  const store = createStore<{ pausedIds: string[] }>(() => ({ pausedIds: [] }));

  function pauseAll() {
    const pausedIds = getPausableIds(session.playback.getState());
    // The pauses apply optimistically, so these rooms can resume by the time that they are recorded.
    for (const id of pausedIds) void setPlaying(session, id, false);
    store.setState({ pausedIds });
  }

  function resumeAll() {
    const { players } = session.playback.getState();
    for (const id of store.getState().pausedIds) {
      if (players[id]?.isAvailable) void setPlaying(session, id, true);
    }
  }

  session.onDispose(
    session.playback.subscribe((data) => {
      const { pausedIds } = store.getState();
      const remainingIds = pausedIds.filter((id) => canResume(data, id));
      if (remainingIds.length < pausedIds.length) store.setState({ pausedIds: remainingIds });
    }),
  );
  return { store, pauseAll, resumeAll };
});
