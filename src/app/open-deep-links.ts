import { getNowPlaying } from '../connection/now-playing';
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

function showRoomsTab(navigator: Navigator) {
  if (navigator.store.getState().activeTab !== 'rooms') navigator.selectTab('rooms');
}

/** Closes nothing, because a form or a sheet can hold typed text. */
function showRoom(session: Session, navigator: Navigator, roomId: string) {
  getRoomSelection(session).selectRoom(roomId);
  const { modals, sheets } = navigator.store.getState();
  if (modals.length > 0 || sheets.some(({ name }) => name === 'player')) return;
  if (getNowPlaying(session.playback.getState(), roomId)) {
    navigator.openSheet({ name: 'player', params: {} });
  } else {
    showRoomsTab(navigator);
  }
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
      showRoom(session, navigator, roomId);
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
