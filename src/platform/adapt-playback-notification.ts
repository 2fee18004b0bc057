import {
  MEDIA_CONTROLS_ARTWORK_PIXEL_SIZE,
  type MediaControls,
  type MediaControlsState,
} from './audio';
import { resolveImageSource, type ImageSource, type ResolvedImageSource } from './image';

const ENABLED_CONTROLS = ['play', 'pause', 'nextTrack', 'previousTrack', 'seekTo'] as const;
/** The library enables these on iOS, where they replace Previous and Next on the lock screen. */
const DISABLED_CONTROLS = ['skipForward', 'skipBackward'] as const;
const COMMANDS_BY_EVENT = [
  ['playbackNotificationPlay', 'play'],
  ['playbackNotificationPause', 'pause'],
  ['playbackNotificationStop', 'pause'],
  ['playbackNotificationNextTrack', 'next'],
  ['playbackNotificationPreviousTrack', 'previous'],
] as const;
/** The library does not reload a path that it already shows, so the file names rotate. */
const ARTWORK_FILE_COUNT = 4;

type ControlName = (typeof ENABLED_CONTROLS | typeof DISABLED_CONTROLS)[number];
type CommandEvent = (typeof COMMANDS_BY_EVENT)[number][0];

interface Subscription {
  remove: () => void;
}

/** The members of react-native-audio-api's `PlaybackNotificationManager` that the app uses. */
interface PlaybackNotification {
  /** Omitted fields keep their values. */
  show: (fields: {
    title?: string;
    artist?: string;
    artwork?: { uri: string };
    state?: 'playing' | 'paused';
    speed?: number;
    elapsedTime?: number;
    duration?: number;
  }) => Promise<void>;
  hide: () => Promise<void>;
  enableControl: (name: ControlName, isEnabled: boolean) => Promise<void>;
  addEventListener: ((event: CommandEvent, listener: () => void) => Subscription) &
    ((
      event: 'playbackNotificationSeekTo',
      listener: (event: { value: number }) => void,
    ) => Subscription);
}

interface NativeDependencies {
  notification: PlaybackNotification;
  audioRoute: {
    setPlaybackActive: (isActive: boolean) => void;
    onTogglePlayPause: (listener: () => void) => Subscription;
  };
  /** Resolves to the path of the file. */
  saveArtwork: (
    source: ResolvedImageSource,
    fileName: string,
    pixelSize: number,
  ) => Promise<string>;
  /** The library cannot remove artwork, so a track without any would show the previous track's. */
  placeholderArtwork: ImageSource;
}

export function adaptPlaybackNotification({
  notification,
  audioRoute,
  saveArtwork,
  placeholderArtwork,
}: NativeDependencies): MediaControls {
  let shownState: MediaControlsState | null = null;
  let artworkKey: string | undefined;
  let artworkCount = 0;

  async function configureControls() {
    for (const name of ENABLED_CONTROLS) await notification.enableControl(name, true);
    for (const name of DISABLED_CONTROLS) await notification.enableControl(name, false);
  }

  /** The library loads only a plain URL or a file, so any other image is saved to a file first. */
  async function getArtworkLocation(artwork: ImageSource, sequenceNumber: number) {
    if ('uri' in artwork && artwork.uri.startsWith('http') && !artwork.headers) return artwork.uri;
    const fileName = `phone-playback-${sequenceNumber % ARTWORK_FILE_COUNT}.jpg`;
    const source = await resolveImageSource(artwork);
    return saveArtwork(source, fileName, MEDIA_CONTROLS_ARTWORK_PIXEL_SIZE);
  }

  async function showArtwork(artwork: ImageSource) {
    artworkCount += 1;
    const sequenceNumber = artworkCount;
    const location = await getArtworkLocation(artwork, sequenceNumber).catch(() => null);
    const uri = location ?? (await getArtworkLocation(placeholderArtwork, sequenceNumber));
    if (artwork.cacheKey !== artworkKey) return;
    // After a failed download, the next update requests the image again.
    if (location === null) artworkKey = placeholderArtwork.cacheKey;
    await notification.show({ artwork: { uri } });
  }

  return {
    async show(state) {
      const { title, artist, isPlaying, elapsedSeconds, durationSeconds } = state;
      audioRoute.setPlaybackActive(true);
      await notification.show({
        title,
        artist,
        state: isPlaying ? 'playing' : 'paused',
        speed: isPlaying ? 1 : 0,
        elapsedTime: elapsedSeconds,
        duration: durationSeconds ?? 0,
      });
      if (!shownState) await configureControls();
      shownState = state;
      const artwork = state.artwork ?? placeholderArtwork;
      if (artwork.cacheKey === artworkKey) return;
      artworkKey = artwork.cacheKey;
      // The controls neither wait for the image nor depend on it.
      showArtwork(artwork).catch(() => undefined);
    },

    async hide() {
      shownState = null;
      artworkKey = undefined;
      audioRoute.setPlaybackActive(false);
      await notification.hide();
    },

    subscribe(listener) {
      const subscriptions = [
        ...COMMANDS_BY_EVENT.map(([event, type]) =>
          notification.addEventListener(event, () => listener({ type })),
        ),
        notification.addEventListener('playbackNotificationSeekTo', ({ value }) =>
          listener({ type: 'seek', positionSeconds: value }),
        ),
        audioRoute.onTogglePlayPause(() =>
          listener({ type: shownState?.isPlaying ? 'pause' : 'play' }),
        ),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
