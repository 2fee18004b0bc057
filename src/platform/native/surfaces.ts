import { AppRegistry, Image, Platform } from 'react-native';
import type { ResolvedImageSource } from '../image';
import NativeSurfaces from '../specs/NativeSurfaces';
import type { Surfaces } from '../surfaces';

/** Android runs timers in the background only during a headless task. SurfacesModule.kt ends it. */
const NOTIFICATION_TASK_NAME = 'RoomNotification';
/** The largest presentation is 120 points. ActivityKit does not render oversized images. */
const SURFACE_ARTWORK_PIXEL_SIZE = 300;

export function saveArtwork(source: ResolvedImageSource, fileName: string, pixelSize: number) {
  const { uri = '', headers = {} } =
    'asset' in source ? { uri: Image.resolveAssetSource(source.asset)?.uri } : source;
  return NativeSurfaces.saveArtwork(uri, headers, fileName, pixelSize);
}

export function createSurfaces(): Surfaces {
  AppRegistry.registerHeadlessTask(
    NOTIFICATION_TASK_NAME,
    () => () => new Promise<void>(() => undefined),
  );

  return {
    liveActivity: {
      kind: Platform.OS === 'android' ? 'mediaNotification' : 'liveActivity',
      isRunning: () => NativeSurfaces.isLiveActivityRunning(),
      start: (snapshot) => NativeSurfaces.startLiveActivity(JSON.stringify(snapshot)),
      update: (snapshot) => NativeSurfaces.updateLiveActivity(JSON.stringify(snapshot)),
      end: (dismissAt) => NativeSurfaces.endLiveActivity(dismissAt),
    },
    artwork: {
      save: (source, fileName) => saveArtwork(source, fileName, SURFACE_ARTWORK_PIXEL_SIZE),
      remove: (fileName) => NativeSurfaces.removeArtwork(fileName),
      clear: () => NativeSurfaces.clearArtwork(),
    },
    publishWidgetSnapshot: (snapshot) =>
      NativeSurfaces.publishWidgetSnapshot(snapshot && JSON.stringify(snapshot)),
    publishWatchState: (state) => NativeSurfaces.publishWatchState(JSON.stringify(state)),
    subscribeToCommands(handleCommand) {
      const subscription = NativeSurfaces.onCommand(async ({ requestId, commandJson }) => {
        const state = await handleCommand(commandJson);
        NativeSurfaces.replyToCommand(requestId, JSON.stringify(state));
      });
      NativeSurfaces.startCommandDelivery();
      return () => subscription.remove();
    },
  };
}
