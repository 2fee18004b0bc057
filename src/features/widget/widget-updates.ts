import type { Session } from '../../connection/session';
import type { PlaybackSnapshot } from '../../platform/surface-messages';
import type { Surfaces } from '../../platform/surfaces';
import { isSameContent, omitPosition, type SnapshotSource } from '../surfaces';
import { getWidgetRoomId, getWidgetRoomSetting } from './widget-room';

/** iOS grants a widget 40 to 70 reloads a day, so an unchanged snapshot is renewed rarely. */
const RENEWAL_INTERVAL_MS = 5 * 60_000;
const OUTDATED_AFTER_MS = 2 * RENEWAL_INTERVAL_MS;
/** A running app publishes the next track within this time after the end of the current one. */
const TRACK_END_MARGIN_MS = 60_000;

function getOutdatedAt({ track, updatedAt }: PlaybackSnapshot): number {
  const latestTime = updatedAt + OUTDATED_AFTER_MS;
  if (!track?.isPlaying || !track.durationSeconds) return latestTime;
  const trackEndsAt = track.measuredAt + (track.durationSeconds - track.elapsedSeconds) * 1000;
  return Math.round(Math.min(latestTime, Math.max(trackEndsAt, updatedAt) + TRACK_END_MARGIN_MS));
}

/** A seek or a repeated track changes no content, but can move `outdatedAt`. */
function needsRenewal(published: PlaybackSnapshot, current: PlaybackSnapshot): boolean {
  return (
    current.updatedAt - published.updatedAt >= RENEWAL_INTERVAL_MS ||
    published.outdatedAt - current.updatedAt < TRACK_END_MARGIN_MS / 2
  );
}

export function startWidgetUpdates(
  session: Session,
  snapshots: SnapshotSource,
  surfaces: Surfaces,
) {
  let published: PlaybackSnapshot | null | undefined;

  function isPublished(snapshot: PlaybackSnapshot | null): boolean {
    if (published === undefined) return false;
    if (published && snapshot && needsRenewal(published, snapshot)) return false;
    return isSameContent(omitPosition(published), omitPosition(snapshot));
  }

  function updateWidget() {
    if (!snapshots.isReady()) return;
    const options = { hasArtwork: true, hasVolume: false };
    const snapshot = snapshots.getSnapshot(getWidgetRoomId(session), options);
    if (isPublished(snapshot)) return;
    published = snapshot && { ...snapshot, outdatedAt: getOutdatedAt(snapshot) };
    surfaces.publishWidgetSnapshot(published);
  }

  snapshots.subscribe(updateWidget);
  session.onDispose(getWidgetRoomSetting(session).subscribe(updateWidget));
}
