import type { ImageSourcePropType } from 'react-native';
import type { RequestHeaders } from './socket';

export interface RemoteImageSource {
  uri: string;
  headers?: RequestHeaders;
  /** Identifies the image in the disk cache, whichever address it was loaded from. */
  cacheKey: string;
}

interface BundledImageSource {
  asset: ImageSourcePropType;
  cacheKey: string;
}

export type ImageSource = RemoteImageSource | BundledImageSource;

export interface CachedImageProps {
  source: RemoteImageSource;
  /** The displayed width and height, in points. */
  size: number;
  onError: () => void;
}
