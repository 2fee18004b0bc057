import { getNowPlaying } from '../../connection/now-playing';
import { getRoomSelection } from '../../connection/selected-room';
import type { Session } from '../../connection/session';
import type { PlatformServices } from '../../platform/platform-services';
import type { AppSettings } from '../../storage/app-settings';
import { getPhoneStatusStore } from '../phone-playback';
import type { SnapshotSource } from '../surfaces';
import { getWidgetRoomId, getWidgetRoomSetting } from '../widget';
import { createActivityPresenter } from './activity-presenter';

interface Dependencies {
  snapshots: SnapshotSource;
  settings: AppSettings;
  platform: Pick<PlatformServices, 'surfaces' | 'appLifecycle'>;
}

/** Decides when the live activity starts, which watched room it shows, and when it ends. */
export function startLiveActivityUpdates(
  session: Session,
  { snapshots, settings, platform: { surfaces, appLifecycle } }: Dependencies,
) {
  const presenter = createActivityPresenter(surfaces.liveActivity);
  const phoneStatus = getPhoneStatusStore(session);
  let isDisposed = false;
  /** The system or the user can remove an activity unnoticed, so each foreground starts it again. */
  let needsRestart = false;
  /** The room of the last pressed button, which identifies the room of an adopted activity. */
  let commandRoomId: string | undefined;

  const isPlaying = (roomId: string | null) =>
    getNowPlaying(session.playback.getState(), roomId)?.playbackState === 'playing';

  /** A playing room, the selected one first. Otherwise the shown room, while it is watched. */
  function selectRoomId(): string | null {
    const selectedId = getRoomSelection(session).store.getState().roomId;
    const watchedIds = [selectedId, getWidgetRoomId(session)];
    const shownId = presenter.getShownRoomId() ?? commandRoomId ?? selectedId;
    return watchedIds.find(isPlaying) ?? (watchedIds.includes(shownId) ? shownId : null);
  }

  function updateActivity(mayStart = appLifecycle.isActive()) {
    if (isDisposed) return;
    if (!settings.isLiveActivityEnabled.getState() || phoneStatus.getState().ownsMediaControls) {
      presenter.endActivity();
      return;
    }
    if (!snapshots.isReady()) return;

    const roomId = selectRoomId();
    const shouldStart =
      mayStart &&
      (needsRestart || !presenter.isRunning()) &&
      session.playback.getState().isLive &&
      isPlaying(roomId);
    if (!shouldStart && !presenter.isRunning()) return;

    const hasVolume = settings.areVolumeKeysEnabled.getState();
    const snapshot = snapshots.getSnapshot(roomId, { hasArtwork: true, hasVolume });
    if (!snapshot) {
      presenter.endActivity();
    } else if (shouldStart) {
      needsRestart = false;
      presenter.startActivity(snapshot);
    } else {
      presenter.updateActivity(snapshot);
    }
  }

  const handleChange = () => updateActivity();
  snapshots.subscribe(handleChange);
  for (const store of [
    settings.isLiveActivityEnabled,
    settings.areVolumeKeysEnabled,
    getWidgetRoomSetting(session),
    phoneStatus,
  ]) {
    session.onDispose(store.subscribe(handleChange));
  }

  session.onDispose(
    appLifecycle.subscribe((isActive) => {
      needsRestart = isActive;
      if (isActive) updateActivity();
      else presenter.delegateIdleTimeout();
    }),
  );
  session.onDispose(() => {
    isDisposed = true;
    presenter.cancelIdleTimeout();
  });

  void surfaces.liveActivity.isRunning().then((isRunning) => {
    if (!isRunning || isDisposed) return;
    presenter.adoptActivity();
    updateActivity();
  });

  return {
    /** Runs the command of an activity's button, during which iOS allows a background start. */
    async runButtonCommand<Result>(roomId: string | undefined, run: () => Promise<Result>) {
      commandRoomId = roomId;
      const result = await run();
      updateActivity(true);
      return result;
    },
  };
}
