import { getNowPlaying } from '../../connection/now-playing';
import { getRoomLabel } from '../../connection/rooms';
import { getRoomSelection } from '../../connection/selected-room';
import type { Session } from '../../connection/session';
import { getGroupVolume } from '../../connection/volume';
import { createRoomLink } from '../../navigation/deep-links';
import { SURFACE_MESSAGE_VERSION, type PlaybackSnapshot } from '../../platform/surface-messages';
import type { ArtworkStore } from '../../platform/surfaces';
import { createArtworkFiles } from './artwork-files';
import { createSnapshotTrack, getSnapshotColors, limitText } from './snapshot';
import { subscribeToSession } from './subscribe-to-session';

const OUTDATED_AFTER_MS = 60_000;

interface SnapshotOptions {
  hasArtwork: boolean;
  hasVolume: boolean;
}

/** Creates the snapshots of one session's rooms and reports when they may have changed. */
export function createSnapshotSource(session: Session, artworkStore: ArtworkStore) {
  const listeners = new Set<() => void>();
  const artworkFiles = createArtworkFiles(session, artworkStore, notifyListeners);
  let hasBeenLive = session.playback.getState().isLive;

  function notifyListeners() {
    hasBeenLive ||= session.playback.getState().isLive;
    for (const listener of listeners) listener();
  }

  /** Returns null when the server has no player `roomId`. */
  function getSnapshot(roomId: string | null, options: SnapshotOptions): PlaybackSnapshot | null {
    const data = session.playback.getState();
    const roomName = getRoomLabel(data, roomId);
    if (roomId === null || roomName === null) return null;

    const nowPlaying = getNowPlaying(data, roomId);
    const image = options.hasArtwork ? (nowPlaying?.image ?? null) : null;
    const updatedAt = session.lastContactAt.getState() ?? 0;
    return {
      version: SURFACE_MESSAGE_VERSION,
      accountId: session.id,
      roomId,
      roomName: limitText(roomName),
      link: createRoomLink(roomId),
      track: nowPlaying && createSnapshotTrack(nowPlaying, artworkFiles.getFileName(image)),
      volume: options.hasVolume ? getGroupVolume(data, roomId) : null,
      colors: getSnapshotColors(nowPlaying?.palette ?? undefined),
      updatedAt,
      outdatedAt: updatedAt + OUTDATED_AFTER_MS,
      isOutdated: !data.isLive,
    };
  }

  session.onDispose(subscribeToSession(session, notifyListeners));
  session.onDispose(session.lastContactAt.subscribe(notifyListeners));
  session.onDispose(getRoomSelection(session).store.subscribe(notifyListeners));

  return {
    getSnapshot,
    /** False until the first load. A surface's snapshot from an earlier launch is the best one then. */
    isReady: () => hasBeenLive,
    /** The subscription ends with the session. */
    subscribe: (listener: () => void) => void listeners.add(listener),
  };
}

export type SnapshotSource = ReturnType<typeof createSnapshotSource>;
