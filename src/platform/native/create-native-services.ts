import { Platform, Share } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import TurboImage from 'react-native-turbo-image';
import { adaptWebSocket } from '../adapt-web-socket';
import type { PlatformServices } from '../platform-services';
import { sendFetchRequest } from '../send-fetch-request';
import { appLifecycle } from './app-lifecycle';
import { deepLinks } from './deep-links';
import { createCrashReporter } from './crash-reporter';
import { NativeAuthorizationBrowser } from './NativeAuthorizationBrowser';
import { NativeCachedImage } from './NativeCachedImage';
import { createCloudStore } from './cloud-store';
import { clearImageStore, imageStore } from './image-store';
import { createKeyValueStore } from './key-value-store';
import { localNetwork } from './local-network';
import { NativeTimePicker } from './NativeTimePicker';
import { createNetworkMonitor } from './network-monitor';
import { getRandomBytes } from './random';
import { routePicker } from './route-picker';
import { createScreenReader } from './screen-reader';
import { secureStore } from './secure-store';
import { createSurfaces } from './surfaces';

function getDeviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createNativeServices({ signalingUrl }: { signalingUrl: string }): PlatformServices {
  return {
    deviceName: getDeviceName(),
    keyValueStore: createKeyValueStore(),
    secureStore,
    cloudStore: Platform.OS === 'ios' ? createCloudStore() : null,
    openSocket: (url, listener, headers = {}) =>
      adaptWebSocket(new WebSocket(url, null, { headers }), listener),
    sendHttpRequest: sendFetchRequest,
    getRandomBytes,
    appLifecycle,
    networkMonitor: createNetworkMonitor(),
    localNetwork,
    imageStore,
    async clearImageCache() {
      clearImageStore();
      await TurboImage.clearDiskCache();
    },
    surfaces: createSurfaces(),
    deepLinks,
    loadAudio: async () => (await import('./audio-services')).audioServices,
    loadCryptography: async () => (await import('./cryptography')).cryptography,
    signalingUrl,
    loadWebRtc: async () => (await import('./peer-connection')).createPeerConnection,
    routePicker,
    crashReporter: createCrashReporter(),
    async shareText(message) {
      await Share.share({ message });
    },
    haptics: { playImpact: () => trigger('impactLight') },
    screenReader: createScreenReader(),
    AuthorizationBrowser: NativeAuthorizationBrowser,
    TimePicker: NativeTimePicker,
    CachedImage: NativeCachedImage,
  };
}
