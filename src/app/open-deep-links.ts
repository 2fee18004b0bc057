import { resolvePlayerId } from '../connection/rooms';
import { getRoomSelection } from '../connection/selected-room';
import type { Session } from '../connection/session';
import { waitUntil } from '../connection/wait-until';
import { parseRoomLink } from '../navigation/deep-links';
import type { Navigator } from '../navigation/navigator';
import { t } from '../text/translate';
import type { AppServices } from './app-services';

const LOAD_TIMEOUT_MS = 10_000;

function findRoomId(session: Session, linkedId: string): string | undefined {
  const data = session.playback.getState();
  const roomId = resolvePlayerId(data, linkedId);
  return Object.hasOwn(data.players, roomId) ? roomId : undefined;
}

/** Closes nothing, because a form or a sheet can hold typed text. */
function showRoomsTab(navigator: Navigator) {
  if (navigator.store.getState().activeTab !== 'rooms') navigator.selectTab('rooms');
}

/** Any app can open a link, so a link only navigates. Returns the unsubscribe function. */
export function openDeepLinks({ platform, accounts, navigator }: AppServices): () => void {
  async function openRoom(session: Session, linkedId: string) {
    const { playback } = session;
    const isDecided = () =>
      findRoomId(session, linkedId) !== undefined || playback.getState().isLive;
    await waitUntil(playback.subscribe, isDecided, LOAD_TIMEOUT_MS);
    if (accounts.store.getState().session !== session) return;

    const roomId = findRoomId(session, linkedId);
    if (roomId !== undefined) {
      getRoomSelection(session).selectRoom(roomId);
      showRoomsTab(navigator);
    } else if (playback.getState().isLive) {
      showRoomsTab(navigator);
      session.toasts.showToast({
        title: t('surfaces.unknownRoom.title'),
        detail: t('surfaces.unknownRoom.detail'),
      });
    }
  }

  return platform.deepLinks.subscribe((url) => {
    const linkedId = parseRoomLink(url);
    const { session } = accounts.store.getState();
    if (linkedId !== null && session) void openRoom(session, linkedId);
  });
}
