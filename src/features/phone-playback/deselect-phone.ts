import { getVisiblePlayers } from '../../connection/rooms';
import { getRoomSelection } from '../../connection/selected-room';
import type { Session } from '../../connection/session';
import type { PhoneContext } from './phone-context';

/** Selects the first available room when `playerId` is selected. */
export function selectAnotherRoom(session: Session, playerId: string) {
  const { store, selectRoom } = getRoomSelection(session);
  const room = getVisiblePlayers(session.playback.getState()).find((player) => player.isAvailable);
  if (room && store.getState().roomId === playerId) selectRoom(room.id);
}

/**
 * The setting applies to every account, so a session can start with the player off and its room
 * selected. The phone's id is not loaded then, but no other private player is ever offered.
 */
export function deselectDisabledPhone({ session, settings }: PhoneContext) {
  const { roomId } = getRoomSelection(session).store.getState();
  if (roomId === null || settings.isPhonePlayerEnabled.getState()) return;
  if (session.playback.getState().players[roomId]?.isPrivate) selectAnotherRoom(session, roomId);
}
