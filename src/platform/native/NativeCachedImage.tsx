import { Platform } from 'react-native';
import TurboImage from 'react-native-turbo-image';
import type { CachedImageProps } from '../image';

const FADE_DURATION_MS = 180;
/**
 * Both cache by `cacheKey` with no expiry. On iOS only `urlCache` selects the pipeline that
 * ImageLoading.swift configures; the library's other one forwards headers on a redirect.
 */
const CACHE_POLICY = Platform.OS === 'ios' ? 'urlCache' : 'dataCache';

export function NativeCachedImage({ source, size, onError }: CachedImageProps) {
  return (
    <TurboImage
      source={source}
      style={{ width: size, height: size }}
      resizeMode="cover"
      cachePolicy={CACHE_POLICY}
      fadeDuration={FADE_DURATION_MS}
      onFailure={onError}
    />
  );
}
