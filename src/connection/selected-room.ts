import * as v from 'valibot';
import { createStore, useStore } from 'zustand';
import { openStoredRecord } from '../storage/stored-record';
import type { PlaybackData } from './playback-state';
import { getVisiblePlayers } from './rooms';
import { useSession } from './session-context';
import { defineSessionService } from './session-service';

/** An account's first room: one that is playing, else the first available one. */
function findInitialRoomId(data: PlaybackData): string | null {
  const rooms = getVisiblePlayers(data).filter((player) => player.isAvailable && !player.leaderId);
  return (rooms.find((room) => room.playbackState === 'playing') ?? rooms[0])?.id ?? null;
}

/** The room that the mini player shows and Play targets. Once set, only the user changes it. */
export const getRoomSelection = defineSessionService((session) => {
  const record = openStoredRecord(session.storage, 'selectedRoom', {
    version: 1,
    schema: v.string(),
  });
  const store = createStore<{ roomId: string | null }>(() => ({ roomId: record.read() ?? null }));

  function selectRoom(roomId: string) {
    store.setState({ roomId });
    try {
      record.write(roomId);
    } catch {
      // With storage full, the selection holds until the app exits.
    }
  }

  function selectInitialRoom(data: PlaybackData) {
    const roomId = store.getState().roomId === null ? findInitialRoomId(data) : null;
    if (roomId !== null) selectRoom(roomId);
  }

  selectInitialRoom(session.playback.getState());
  session.onDispose(session.playback.subscribe(selectInitialRoom));
  return { store, selectRoom };
});

export function useSelectedRoomId(): string | null {
  return useStore(getRoomSelection(useSession()).store, (state) => state.roomId);
}
