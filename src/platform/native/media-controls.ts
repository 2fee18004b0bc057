import { AppRegistry } from 'react-native';
import { PlaybackNotificationManager as notification } from 'react-native-audio-api';
import type { MediaControls } from '../audio';
import type { ImageSource } from '../image';
import NativeAudioRoute from '../specs/NativeAudioRoute';

const CONTROL_NAMES = ['play', 'pause', 'nextTrack', 'previousTrack', 'seekTo'] as const;
const COMMANDS_BY_EVENT = [
  ['playbackNotificationPlay', 'play'],
  ['playbackNotificationPause', 'pause'],
  ['playbackNotificationStop', 'pause'],
  ['playbackNotificationNextTrack', 'next'],
  ['playbackNotificationPreviousTrack', 'previous'],
] as const;

/** The library downloads artwork itself and cannot send request headers. */
function getArtworkUrl(artwork: ImageSource | null): string | undefined {
  return artwork && 'uri' in artwork && !artwork.headers ? artwork.uri : undefined;
}

export function createMediaControls(): MediaControls {
  let isShown = false;
  let shownArtworkKey: string | undefined;
  // Android runs timers in the background only during a headless task. AudioRouteModule.kt ends it.
  AppRegistry.registerHeadlessTask('PhonePlayback', () => () => new Promise(() => undefined));

  return {
    async show({ title, artist, artwork, isPlaying, elapsedSeconds, durationSeconds }) {
      NativeAudioRoute.setPlaybackActive(true);
      // Android downloads the artwork again whenever the key is present.
      const artworkUrl = artwork?.cacheKey === shownArtworkKey ? undefined : getArtworkUrl(artwork);
      await notification.show({
        title,
        artist,
        ...(artworkUrl !== undefined && { artwork: artworkUrl }),
        state: isPlaying ? 'playing' : 'paused',
        speed: isPlaying ? 1 : 0,
        elapsedTime: elapsedSeconds,
        duration: durationSeconds ?? 0,
      });
      shownArtworkKey = artwork?.cacheKey;
      if (isShown) return;
      isShown = true;
      for (const name of CONTROL_NAMES) await notification.enableControl(name, true);
    },

    async hide() {
      isShown = false;
      shownArtworkKey = undefined;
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
