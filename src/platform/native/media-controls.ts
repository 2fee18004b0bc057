import { AppRegistry } from 'react-native';
import { PlaybackNotificationManager as notification } from 'react-native-audio-api';
import type { MediaControls, MediaControlsState } from '../audio';
import { resolveImageSource, type ImageSource } from '../image';
import NativeAudioRoute from '../specs/NativeAudioRoute';
import NativeSurfaces from '../specs/NativeSurfaces';
import placeholderImage from './artwork-placeholder.jpg';
import { saveArtwork } from './surfaces';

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
/** The library cannot remove artwork, so a track without any would show the previous track's. */
const PLACEHOLDER_ARTWORK: ImageSource = { asset: placeholderImage, cacheKey: 'placeholder' };

async function configureControls() {
  for (const name of ENABLED_CONTROLS) await notification.enableControl(name, true);
  for (const name of DISABLED_CONTROLS) await notification.enableControl(name, false);
}

/** The library loads only a plain URL or a file, so any other image is saved to a file first. */
async function getArtworkLocation(artwork: ImageSource, sequenceNumber: number): Promise<string> {
  if ('uri' in artwork && artwork.uri.startsWith('http') && !artwork.headers) return artwork.uri;
  const fileName = `phone-playback-${sequenceNumber % ARTWORK_FILE_COUNT}.jpg`;
  await saveArtwork(await resolveImageSource(artwork), fileName);
  return NativeSurfaces.getArtworkPath(fileName);
}

export function createMediaControls(): MediaControls {
  let shownState: MediaControlsState | null = null;
  let artworkKey: string | undefined;
  let artworkCount = 0;
  // Android runs timers in the background only during a headless task. AudioRouteModule.kt ends it.
  AppRegistry.registerHeadlessTask('PhonePlayback', () => () => new Promise(() => undefined));

  async function showArtwork(artwork: ImageSource) {
    artworkCount += 1;
    const sequenceNumber = artworkCount;
    const uri = await getArtworkLocation(artwork, sequenceNumber).catch(() =>
      getArtworkLocation(PLACEHOLDER_ARTWORK, sequenceNumber),
    );
    if (artwork.cacheKey === artworkKey) await notification.show({ artwork: { uri } });
  }

  return {
    async show(state) {
      const { title, artist, isPlaying, elapsedSeconds, durationSeconds } = state;
      NativeAudioRoute.setPlaybackActive(true);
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
      const artwork = state.artwork ?? PLACEHOLDER_ARTWORK;
      if (artwork.cacheKey === artworkKey) return;
      artworkKey = artwork.cacheKey;
      // The controls neither wait for the image nor depend on it.
      showArtwork(artwork).catch(() => undefined);
    },

    async hide() {
      shownState = null;
      artworkKey = undefined;
      NativeAudioRoute.setPlaybackActive(false);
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
        NativeAudioRoute.onTogglePlayPause(() =>
          listener({ type: shownState?.isPlaying ? 'pause' : 'play' }),
        ),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
