import { getTargetQueueId } from '../../connection/rooms';
import { runCommand } from '../../connection/run-command';
import { getRoomSelection } from '../../connection/selected-room';
import { useSession } from '../../connection/session-context';
import { playMedia, type PlayRequest } from '../../music-assistant/queue-commands';
import { useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';

/** Returns a function that plays in the selected room, or asks for a room when that one cannot play. */
export function usePlayMedia(): (request: PlayRequest) => Promise<void> {
  const session = useSession();
  const navigator = useNavigator();

  async function playInRoom(roomId: string, request: PlayRequest) {
    await runCommand(session, {
      failureTitle: t('nowPlaying.playFailed'),
      send: (client) =>
        playMedia(client, getTargetQueueId(session.playback.getState(), roomId), request),
    });
  }

  return async (request) => {
    const { roomId } = getRoomSelection(session).store.getState();
    const { players, isLive } = session.playback.getState();
    if (roomId !== null && (players[roomId]?.isAvailable || !isLive)) {
      await playInRoom(roomId, request);
      return;
    }
    navigator.openSheet({
      name: 'roomPicker',
      params: { onSelect: (selectedRoomId) => void playInRoom(selectedRoomId, request) },
    });
  };
}
