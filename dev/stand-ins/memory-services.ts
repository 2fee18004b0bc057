import { createElement } from 'react';
import type { PeerConnectionFactory } from '../../src/platform/peer-connection';
import type { PlatformServices } from '../../src/platform/platform-services';
import type { KeyValueStore, SecureStore } from '../../src/platform/storage';
import { createMemoryStore } from '../../src/storage/memory-store';
import { createMemoryCloudStore } from './memory-cloud-store';
import { createMemoryAudio } from './memory-audio';
import { createMemoryCrashReporter } from './memory-crash-reporter';
import { createMemoryLifecycle, createMemoryNetworkMonitor } from './memory-device';
import { createMemoryLocalNetwork } from './memory-local-network';
import { createMemoryNetwork } from './memory-network';
import { createMemoryScreenReader } from './memory-screen-reader';
import { createMemoryDeepLinks, createMemorySurfaces } from './memory-surfaces';

export function createSecureStore(store: KeyValueStore): SecureStore {
  return {
    get: (key) => Promise.resolve(store.get(key) ?? null),
    set: (key, secret) => Promise.resolve().then(() => store.set(key, secret)),
    remove: (key) => Promise.resolve().then(() => store.remove(key)),
    getKeys: () => Promise.resolve(store.getKeys()),
  };
}

/** A stand-in for every platform service, with no I/O. Tests use the extra members to inspect them. */
export function createMemoryServices() {
  const network = createMemoryNetwork();
  const audio = createMemoryAudio();
  const sharedTexts: string[] = [];
  const secrets = createMemoryStore();
  const imageStore = createMemoryStore();
  const appLifecycle = createMemoryLifecycle();
  const services = {
    deviceName: 'Test phone',
    keyValueStore: createMemoryStore(),
    secureStore: createSecureStore(secrets),
    cloudStore: createMemoryCloudStore(),
    openSocket: network.openSocket,
    sendHttpRequest: network.sendHttpRequest,
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    appLifecycle,
    surfaces: createMemorySurfaces(appLifecycle),
    deepLinks: createMemoryDeepLinks(),
    networkMonitor: createMemoryNetworkMonitor(),
    localNetwork: createMemoryLocalNetwork(),
    imageStore,
    clearImageCache: () =>
      Promise.resolve().then(() => imageStore.getKeys().forEach(imageStore.remove)),
    loadAudio: () => Promise.resolve(audio.services),
    loadCryptography: async () => (await import('./portable-cryptography')).portableCryptography,
    loadWebRtc: (): Promise<PeerConnectionFactory> =>
      Promise.reject(new Error('No WebRTC stand-in is installed.')),
    signalingUrl: 'ws://signaling.invalid/ws',
    routePicker: { openDialog: () => undefined },
    crashReporter: createMemoryCrashReporter(),
    shareText: (text) => Promise.resolve(void sharedTexts.push(text)),
    haptics: { playImpact: () => undefined },
    screenReader: createMemoryScreenReader(),
    AuthorizationBrowser: (props) => createElement('Browser', { testID: 'browser', ...props }),
    TimePicker: (props) => createElement('TimePicker', { testID: 'time-picker', ...props }),
    CachedImage: (props) => createElement('CachedImage', { testID: 'cached-image', ...props }),
  } satisfies PlatformServices;

  return { ...services, audio, network, secrets, sharedTexts };
}
