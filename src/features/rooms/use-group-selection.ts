import { useSyncExternalStore } from 'react';
import { getLeader } from '../../connection/rooms';
import { getRoomSelection } from '../../connection/selected-room';
import { useSession } from '../../connection/session-context';

/** Whether the selected room is in the group of `leaderId`, and a function that makes it so. */
export function useGroupSelection(leaderId: string) {
  const session = useSession();
  const { store, selectRoom } = getRoomSelection(session);

  function subscribe(listener: () => void) {
    const unsubscribers = [store.subscribe(listener), session.playback.subscribe(listener)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  const isSelected = useSyncExternalStore(
    subscribe,
    () => getLeader(session.playback.getState(), store.getState().roomId)?.id === leaderId,
  );

  function selectGroup() {
    if (!isSelected) selectRoom(leaderId);
  }

  return { isSelected, selectGroup };
}
