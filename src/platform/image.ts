import type { ImageSourcePropType } from 'react-native';
import type { RequestHeaders } from './socket';

export interface RemoteImageSource {
  uri: string;
  /** Sent only to the origin of `uri`, also when the response is a redirect. */
  headers?: RequestHeaders;
  /** Identifies the image in the disk cache, whichever address it was loaded from. */
  cacheKey: string;
}

interface BundledImageSource {
  asset: ImageSourcePropType;
  cacheKey: string;
}

/** An image that has no URL, because it arrives over a data channel. */
export interface DeferredImageSource {
  loadDataUri: (signal?: AbortSignal) => Promise<string>;
  cacheKey: string;
}

export type ResolvedImageSource = RemoteImageSource | BundledImageSource;

export type ImageSource = ResolvedImageSource | DeferredImageSource;

/** Returns a source that native code can read. */
export async function resolveImageSource(source: ImageSource): Promise<ResolvedImageSource> {
  if (!('loadDataUri' in source)) return source;
  return { uri: await source.loadDataUri(), cacheKey: source.cacheKey };
}

export interface CachedImageProps {
  source: RemoteImageSource;
  /** The displayed width and height, in points. */
  size: number;
  onError: () => void;
}
