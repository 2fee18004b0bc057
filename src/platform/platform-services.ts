import type { ComponentType } from 'react';
import type { AppLifecycle } from './app-lifecycle';
import type { AuthorizationBrowserProps } from './authorization-browser';
import type { DeepLinks } from './deep-links';
import type { CloudStore } from './cloud-store';
import type { AudioServices } from './audio';
import type { Cryptography } from './cryptography';
import type { CrashReporter } from './crash-reporter';
import type { Haptics } from './haptics';
import type { HttpClient } from './http';
import type { CachedImageProps } from './image';
import type { LocalNetwork } from './local-network';
import type { NetworkMonitor } from './network-monitor';
import type { PeerConnectionFactory } from './peer-connection';
import type { RandomSource } from './random';
import type { RoutePicker } from './route-picker';
import type { ScreenReader } from './screen-reader';
import type { SocketFactory } from './socket';
import type { KeyValueStore, SecureStore } from './storage';
import type { Surfaces } from './surfaces';
import type { TimePickerProps } from './time-picker';

/** Everything that the app needs from the device. Each entry point passes its own implementation. */
export interface PlatformServices extends RandomSource {
  /** Names this device in the server's list of tokens. */
  deviceName: string;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  /** Null on Android. */
  cloudStore: CloudStore | null;
  openSocket: SocketFactory;
  sendHttpRequest: HttpClient;
  appLifecycle: AppLifecycle;
  networkMonitor: NetworkMonitor;
  localNetwork: LocalNetwork;
  /** Holds the images that have no URL, which `CachedImage` cannot load. */
  imageStore: KeyValueStore;
  /** Empties `imageStore` and the disk cache of `CachedImage`. */
  clearImageCache: () => Promise<void>;
  surfaces: Surfaces;
  deepLinks: DeepLinks;
  /** The modules behind these three are evaluated on the first call. */
  loadAudio: () => Promise<AudioServices>;
  loadCryptography: () => Promise<Cryptography>;
  loadWebRtc: () => Promise<PeerConnectionFactory>;
  /** The WebSocket URL of the service that finds a server by its Remote ID. */
  signalingUrl: string;
  routePicker: RoutePicker;
  crashReporter: CrashReporter;
  /** Opens the system's share sheet. */
  shareText: (text: string) => Promise<void>;
  haptics: Haptics;
  screenReader: ScreenReader;
  AuthorizationBrowser: ComponentType<AuthorizationBrowserProps>;
  TimePicker: ComponentType<TimePickerProps>;
  CachedImage: ComponentType<CachedImageProps>;
}
