import { playInRoom } from '../../connection/play-in-room';
import { getRoomSelection } from '../../connection/selected-room';
import { useSession } from '../../connection/session-context';
import type { PlayRequest } from '../../music-assistant/queue-commands';
import { useNavigator } from '../../navigation/navigator';

/** Returns a function that plays in the selected room, or asks for a room when that one cannot play. */
export function usePlayMedia(): (request: PlayRequest) => Promise<void> {
  const session = useSession();
  const navigator = useNavigator();

  return async (request) => {
    const { roomId } = getRoomSelection(session).store.getState();
    const { players, isLive } = session.playback.getState();
    if (roomId !== null && (players[roomId]?.isAvailable || !isLive)) {
      await playInRoom(session, roomId, request);
      return;
    }
    navigator.openSheet({
      name: 'roomPicker',
      params: { onSelect: (selectedRoomId) => void playInRoom(session, selectedRoomId, request) },
    });
  };
}
