import { getConnectionStatus } from '../../connection/connection-machine';
import { getNowPlaying } from '../../connection/now-playing';
import { getVisiblePlayers } from '../../connection/rooms';
import { getRoomSelection } from '../../connection/selected-room';
import type { Session } from '../../connection/session';
import { SURFACE_MESSAGE_VERSION, type WatchState } from '../../platform/surface-messages';
import type { Surfaces } from '../../platform/surfaces';
import { t } from '../../text/translate';
import { isSameContent, limitText, omitPosition, type SnapshotSource } from '../surfaces';

/** Joins the changes of a volume drag or an event burst into one message. */
const PUBLISH_DELAY_MS = 200;

/** A state with nothing of any account. The watch shows `notice`. */
export function createEmptyWatchState(notice: string): WatchState {
  return {
    version: SURFACE_MESSAGE_VERSION,
    createdAt: Date.now(),
    accountId: null,
    notice,
    commandError: null,
    snapshot: null,
    rooms: [],
  };
}

const getStatus = (session: Session) => getConnectionStatus(session.connectionActor.getSnapshot());

export function createWatchState(session: Session, snapshots: SnapshotSource): WatchState {
  const data = session.playback.getState();
  if (getStatus(session) === 'needsSignIn') {
    return createEmptyWatchState(t('surfaces.notices.needsSignIn'));
  }
  if (!data.isLive) return createEmptyWatchState(t('common.errors.unreachable'));

  const rooms = getVisiblePlayers(data)
    .filter((player) => player.isAvailable)
    .map(({ id, name }) => ({
      id,
      name: limitText(name),
      isPlaying: getNowPlaying(data, id)?.playbackState === 'playing',
    }));
  if (rooms.length === 0) return createEmptyWatchState(t('surfaces.notices.noRooms'));

  // Without a snapshot the watch shows the list of rooms.
  const { roomId } = getRoomSelection(session).store.getState();
  const availableRoomId = roomId !== null && data.players[roomId]?.isAvailable ? roomId : null;
  return {
    version: SURFACE_MESSAGE_VERSION,
    createdAt: Date.now(),
    accountId: session.id,
    notice: null,
    commandError: null,
    snapshot: snapshots.getSnapshot(availableRoomId, { hasArtwork: false, hasVolume: true }),
    rooms,
  };
}

/** Publishes the watch's state whenever something that the watch displays has changed. */
export function startWatchUpdates(session: Session, snapshots: SnapshotSource, surfaces: Surfaces) {
  let publishedContent: unknown;
  let publishTimer: ReturnType<typeof setTimeout> | undefined;

  function publishChangedState() {
    publishTimer = undefined;
    const isConnecting = ['connecting', 'connected'].includes(getStatus(session));
    if (isConnecting && !session.playback.getState().isLive) return;
    const state = createWatchState(session, snapshots);
    const content = [state.notice, state.rooms, omitPosition(state.snapshot)];
    if (isSameContent(content, publishedContent)) return;
    publishedContent = content;
    surfaces.publishWatchState(state);
  }

  snapshots.subscribe(() => {
    publishTimer ??= setTimeout(publishChangedState, PUBLISH_DELAY_MS);
  });
  session.onDispose(() => clearTimeout(publishTimer));
}
