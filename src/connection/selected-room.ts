import * as v from 'valibot';
import { createStore, useStore } from 'zustand';
import { openStoredRecord } from '../storage/stored-record';
import type { PlaybackData } from './playback-state';
import { getVisiblePlayers, resolvePlayerId } from './rooms';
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

  /** Selects the first room, or follows the selected one to its new id. */
  function resolveSelectedRoom(data: PlaybackData) {
    const { roomId } = store.getState();
    const resolvedId = roomId === null ? findInitialRoomId(data) : resolvePlayerId(data, roomId);
    if (resolvedId !== null && resolvedId !== roomId) selectRoom(resolvedId);
  }

  resolveSelectedRoom(session.playback.getState());
  session.onDispose(session.playback.subscribe(resolveSelectedRoom));
  return { store, selectRoom };
});

export function useSelectedRoomId(): string | null {
  return useStore(getRoomSelection(useSession()).store, (state) => state.roomId);
}
