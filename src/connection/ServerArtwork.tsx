import { PixelRatio } from 'react-native';
import { useStore } from 'zustand';
import { getImageSource, type ImageReference } from '../music-assistant/images';
import { Artwork, type ArtworkProps } from '../ui/Artwork';
import { useSession } from './session-context';

interface ServerArtworkProps extends Omit<ArtworkProps, 'source'> {
  image: ImageReference | null;
}

/** Artwork at the displayed size, from the address in use. */
export function ServerArtwork({ image, ...props }: ServerArtworkProps) {
  const session = useSession();
  const endpoint = useStore(session.endpoint);
  const source =
    image && getImageSource(endpoint, image, PixelRatio.getPixelSizeForLayoutSize(props.size));
  // Two servers can use the same path for different images.
  const cacheKey = `${session.serverId}:${source?.cacheKey ?? ''}`;
  return <Artwork {...props} source={source && { ...source, cacheKey }} />;
}
