import { AppRegistry } from 'react-native';
import { PlaybackNotificationManager as notification } from 'react-native-audio-api';
import type { MediaControls } from '../audio';
import { resolveImageSource, type ImageSource } from '../image';
import NativeAudioRoute from '../specs/NativeAudioRoute';
import NativeSurfaces from '../specs/NativeSurfaces';
import { saveArtwork } from './surfaces';

const CONTROL_NAMES = ['play', 'pause', 'nextTrack', 'previousTrack', 'seekTo'] as const;
const COMMANDS_BY_EVENT = [
  ['playbackNotificationPlay', 'play'],
  ['playbackNotificationPause', 'pause'],
  ['playbackNotificationStop', 'pause'],
  ['playbackNotificationNextTrack', 'next'],
  ['playbackNotificationPreviousTrack', 'previous'],
] as const;
/** The library does not reload a path that it already shows, so the file names rotate. */
const ARTWORK_FILE_COUNT = 4;

/** The library loads only a plain URL or a file, so any other image is saved to a file first. */
async function getArtworkLocation(artwork: ImageSource, sequenceNumber: number): Promise<string> {
  if ('uri' in artwork && artwork.uri.startsWith('http') && !artwork.headers) return artwork.uri;
  const fileName = `phone-playback-${sequenceNumber % ARTWORK_FILE_COUNT}.jpg`;
  await saveArtwork(await resolveImageSource(artwork), fileName);
  return NativeSurfaces.getArtworkPath(fileName);
}

export function createMediaControls(): MediaControls {
  let isShown = false;
  let artworkKey: string | undefined;
  let artworkCount = 0;
  // Android runs timers in the background only during a headless task. AudioRouteModule.kt ends it.
  AppRegistry.registerHeadlessTask('PhonePlayback', () => () => new Promise(() => undefined));

  async function showArtwork(artwork: ImageSource) {
    artworkCount += 1;
    const uri = await getArtworkLocation(artwork, artworkCount);
    if (artwork.cacheKey === artworkKey) await notification.show({ artwork: { uri } });
  }

  return {
    async show({ title, artist, artwork, isPlaying, elapsedSeconds, durationSeconds }) {
      NativeAudioRoute.setPlaybackActive(true);
      await notification.show({
        title,
        artist,
        state: isPlaying ? 'playing' : 'paused',
        speed: isPlaying ? 1 : 0,
        elapsedTime: elapsedSeconds,
        duration: durationSeconds ?? 0,
      });
      if (!isShown) for (const name of CONTROL_NAMES) await notification.enableControl(name, true);
      isShown = true;
      if (artwork?.cacheKey === artworkKey) return;
      artworkKey = artwork?.cacheKey;
      // The controls neither wait for the image nor depend on it.
      if (artwork) showArtwork(artwork).catch(() => undefined);
    },

    async hide() {
      isShown = false;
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
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
