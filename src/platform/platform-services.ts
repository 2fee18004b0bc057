import type { ComponentType } from 'react';
import type { Haptics } from './haptics';
import type { CachedImageProps } from './image';
import type { SocketFactory } from './socket';
import type { KeyValueStore, SecureStore } from './storage';

/** Everything that the app needs from the device. Each entry point passes its own implementation. */
export interface PlatformServices {
  /** Names this device in the server's list of tokens. */
  deviceName: string;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  openSocket: SocketFactory;
  haptics: Haptics;
  CachedImage: ComponentType<CachedImageProps>;
}
