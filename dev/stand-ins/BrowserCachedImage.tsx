import type { CachedImageProps } from '../../src/platform/image';

export function BrowserCachedImage({ source, size, onError }: CachedImageProps) {
  return (
    <img
      alt=""
      src={source.uri}
      width={size}
      height={size}
      draggable={false}
      style={{ objectFit: 'cover', animation: 'fade-in 180ms' }}
      onError={onError}
    />
  );
}
