import type { ImageReference } from '../music-assistant/images';
import { getImagePalette } from '../music-assistant/palette';
import { createTint, type Tint } from '../ui/tint';
import { useCatalogQuery } from './use-catalog-query';

/** The tint of an image. Returns null while its palette is loading. */
export function useImageTint(image: ImageReference | null): Tint | null {
  const { data, isLoading } = useCatalogQuery(
    ['palette', image?.proxyId],
    async (client) => image && getImagePalette(client, image),
    { enabled: Boolean(image?.proxyId), staleTime: Infinity },
  );
  return isLoading ? null : createTint(data ?? null);
}
