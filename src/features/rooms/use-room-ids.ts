import { useShallow } from 'zustand/shallow';
import { getVisiblePlayers } from '../../connection/rooms';
import { usePlayback } from '../../connection/session-context';

/** The ids of the visible rooms: the available ones first, each part by name. */
export function useRoomIds(): string[] {
  return usePlayback(
    useShallow((data) =>
      getVisiblePlayers(data)
        .sort((first, second) => Number(second.isAvailable) - Number(first.isAvailable))
        .map((player) => player.id),
    ),
  );
}
