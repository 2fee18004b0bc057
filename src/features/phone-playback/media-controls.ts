import { shallow } from 'zustand/shallow';
import { getNowPlaying, getPositionSeconds, type NowPlaying } from '../../connection/now-playing';
import { getRoomSelection } from '../../connection/selected-room';
import type { Session } from '../../connection/session';
import { seekTo, skipToNext, skipToPrevious } from '../../connection/transport';
import { getImageSource } from '../../music-assistant/images';
import {
  MEDIA_CONTROLS_ARTWORK_PIXEL_SIZE,
  type MediaControls,
  type MediaControlsCommand,
} from '../../platform/audio';
import { getPhoneStatusStore } from './phone-status';
import type { PlaybackController } from './playback-controller';

/** How long paused playback stays on the lock screen. */
const PAUSE_TIMEOUT_MS = 10 * 60_000;

/** Mirrors the phone's playback in the system's media controls. Returns a function that ends it. */
export function connectMediaControls(
  session: Session,
  playerId: string,
  controls: MediaControls,
  playback: PlaybackController,
): () => void {
  const status = getPhoneStatusStore(session);
  const selection = getRoomSelection(session).store;
  let shown: (NowPlaying & { isAudible: boolean }) | null = null;
  let hideTimer: ReturnType<typeof setTimeout> | undefined;
  let lastUpdate = Promise.resolve();

  function enqueueUpdate(update: () => Promise<void>) {
    // Android refuses a notification from the background. Audio does not depend on it.
    lastUpdate = lastUpdate.then(update).catch(() => undefined);
  }

  function hideControls() {
    clearTimeout(hideTimer);
    if (!shown) return;
    shown = null;
    status.setState({ ownsMediaControls: false });
    enqueueUpdate(controls.hide);
  }

  function showControls(nowPlaying: NowPlaying, isAudible: boolean) {
    if (shallow(shown, { ...nowPlaying, isAudible })) return;
    shown = { ...nowPlaying, isAudible };
    status.setState({ ownsMediaControls: true });
    const { title, artist, image, durationSeconds } = nowPlaying;
    enqueueUpdate(() =>
      controls.show({
        title,
        artist,
        artwork:
          image &&
          getImageSource(session.endpoint.getState(), image, MEDIA_CONTROLS_ARTWORK_PIXEL_SIZE),
        isPlaying: isAudible,
        elapsedSeconds: getPositionSeconds(nowPlaying, Date.now()),
        durationSeconds,
      }),
    );
  }

  function updateControls() {
    const { isStreaming, isAudible } = playback.activity.getState();
    if (!isStreaming && !shown) return;
    const data = session.playback.getState();
    // A server can drop a disconnected phone from its list. The controls then keep the last track.
    const nowPlaying = data.players[playerId] ? getNowPlaying(data, playerId) : shown;
    if (nowPlaying) showControls(nowPlaying, isAudible);
    else if (!isStreaming) hideControls();
  }

  function handleActivityChange() {
    clearTimeout(hideTimer);
    updateControls();
    if (shown && !playback.activity.getState().isStreaming) {
      hideTimer = setTimeout(hideControls, PAUSE_TIMEOUT_MS);
    }
  }

  function handleRoomChange({ roomId }: { roomId: string | null }) {
    if (roomId !== playerId && !playback.activity.getState().isStreaming) hideControls();
  }

  function handleCommand(command: MediaControlsCommand) {
    if (!shown) return;
    if (command.type === 'seek') void seekTo(session, playerId, command.positionSeconds);
    else if (command.type === 'play') playback.resumePlayback();
    else if (command.type === 'pause') playback.pausePlayback();
    else if (command.type === 'next') void skipToNext(session, playerId);
    else void skipToPrevious(session, playerId);
  }

  const subscriptions = [
    session.playback.subscribe(updateControls),
    playback.activity.subscribe(handleActivityChange),
    selection.subscribe(handleRoomChange),
    controls.subscribe(handleCommand),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    hideControls();
  };
}
