import TurboImage from 'react-native-turbo-image';
import type { CachedImageProps } from '../image';

const FADE_DURATION_MS = 180;

export function NativeCachedImage({ source, size, onError }: CachedImageProps) {
  return (
    <TurboImage
      source={source}
      style={{ width: size, height: size }}
      resizeMode="cover"
      cachePolicy="dataCache"
      fadeDuration={FADE_DURATION_MS}
      onFailure={onError}
    />
  );
}
