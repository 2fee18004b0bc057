import { AppRegistry } from 'react-native';
import { PlaybackNotificationManager } from 'react-native-audio-api';
import { adaptPlaybackNotification } from '../adapt-playback-notification';
import type { MediaControls } from '../audio';
import NativeAudioRoute from '../specs/NativeAudioRoute';
import NativeSurfaces from '../specs/NativeSurfaces';
import placeholderImage from './artwork-placeholder.jpg';
import { saveArtwork } from './surfaces';

export function createMediaControls(): MediaControls {
  // Android runs timers in the background only during a headless task. AudioRouteModule.kt ends it.
  AppRegistry.registerHeadlessTask('PhonePlayback', () => () => new Promise(() => undefined));

  return adaptPlaybackNotification({
    notification: PlaybackNotificationManager,
    audioRoute: NativeAudioRoute,
    async saveArtwork(source, fileName, pixelSize) {
      await saveArtwork(source, fileName, pixelSize);
      return NativeSurfaces.getArtworkPath(fileName);
    },
    placeholderArtwork: { asset: placeholderImage, cacheKey: 'placeholder' },
  });
}
