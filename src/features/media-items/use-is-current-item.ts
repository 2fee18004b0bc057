import { getActiveQueue } from '../../connection/rooms';
import { useSelectedRoomId } from '../../connection/selected-room';
import { usePlayback } from '../../connection/session-context';

/** Whether `uri` is the current item of the selected room's queue. */
export function useIsCurrentItem(uri: string): boolean {
  const roomId = useSelectedRoomId();
  return usePlayback((data) => getActiveQueue(data, roomId)?.currentItem?.mediaItem?.uri === uri);
}
