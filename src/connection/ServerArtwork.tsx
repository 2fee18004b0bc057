import { PixelRatio } from 'react-native';
import { useStore } from 'zustand';
import { getImageSource, type ImageReference } from '../music-assistant/images';
import { Artwork, type ArtworkProps } from '../ui/Artwork';
import { useSession } from './session-context';

interface ServerArtworkProps extends Omit<ArtworkProps, 'source' | 'fallbackSource' | 'retryKey'> {
  image: ImageReference | null;
  /** Drawn when `image` is null or fails to load, such as the cover of a track's album. */
  fallbackImage?: ImageReference | null;
  /** The size to load, by default `size`. Keeping it constant lets `size` change with no request. */
  sourceSize?: number;
}

/** Artwork at the displayed size, from the address in use. Each connection retries a failed load. */
export function ServerArtwork({ image, fallbackImage, sourceSize, ...props }: ServerArtworkProps) {
  const session = useSession();
  const endpoint = useStore(session.endpoint);
  const pixelSize = PixelRatio.getPixelSizeForLayoutSize(sourceSize ?? props.size);

  function getSource(reference: ImageReference | null | undefined) {
    const source = reference ? getImageSource(endpoint, reference, pixelSize) : null;
    // Two servers can use the same path for different images.
    return source && { ...source, cacheKey: `${session.serverId}:${source.cacheKey}` };
  }

  return (
    <Artwork
      {...props}
      retryKey={endpoint}
      source={getSource(image)}
      fallbackSource={getSource(fallbackImage)}
    />
  );
}
