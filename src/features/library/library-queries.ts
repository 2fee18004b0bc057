import { useInfiniteQuery } from '@tanstack/react-query';
import { useSession } from '../../connection/session-context';
import { useCatalogQuery } from '../../connection/use-catalog-query';
import { getAlbumCount, getAlbumTracks, getLibraryAlbums } from '../../music-assistant/library';
import type { MediaReference } from '../../music-assistant/media-item';
import { getProviders } from '../../music-assistant/providers';

const PAGE_SIZE = 40;

export function useAlbums() {
  const session = useSession();
  return useInfiniteQuery({
    queryKey: ['library', 'album', 'pages'],
    queryFn: async ({ pageParam: offset }) =>
      getLibraryAlbums(await session.waitForClient(), { offset, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.isLastPage ? null : offset + PAGE_SIZE),
    select: (data) => data.pages.flatMap((page) => page.items),
  });
}

export function useAlbumCount(options: { enabled: boolean }) {
  return useCatalogQuery(['library', 'album', 'count'], getAlbumCount, options);
}

export function useAlbumTracks(album: MediaReference) {
  return useCatalogQuery(['albumTracks', album.uri], (client) => getAlbumTracks(client, album));
}

export function useProviders() {
  return useCatalogQuery(['providers'], getProviders);
}
