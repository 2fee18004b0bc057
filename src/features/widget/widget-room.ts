import * as v from 'valibot';
import { useStore } from 'zustand';
import { resolvePlayerId } from '../../connection/rooms';
import { getRoomSelection } from '../../connection/selected-room';
import type { Session } from '../../connection/session';
import { usePlayback, useSession } from '../../connection/session-context';
import { defineSessionService } from '../../connection/session-service';
import { createStoredSetting } from '../../storage/stored-setting';

/** A player id, or null for a widget that follows the selected room. */
export const getWidgetRoomSetting = defineSessionService((session) =>
  createStoredSetting(session.storage, 'widgetRoom', {
    version: 1,
    schema: v.nullable(v.string()),
    defaultValue: null,
  }),
);

export function getWidgetRoomId(session: Session): string | null {
  const storedId = getWidgetRoomSetting(session).getState();
  return storedId === null
    ? getRoomSelection(session).store.getState().roomId
    : resolvePlayerId(session.playback.getState(), storedId);
}

/** The current id of the room chosen in Settings, or null. */
export function useStoredRoomId(): string | null {
  const storedId = useStore(getWidgetRoomSetting(useSession()));
  return usePlayback((data) => (storedId === null ? null : resolvePlayerId(data, storedId)));
}
