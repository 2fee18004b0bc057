import { useQueries } from '@tanstack/react-query';
import { useSession } from '../../connection/session-context';
import { useCatalogQuery } from '../../connection/use-catalog-query';
import { useProviders } from '../../connection/use-providers';
import {
  getAlbumTracks,
  getArtistAlbums,
  getArtistTopTracks,
  getPodcastEpisodes,
} from '../../music-assistant/item-contents';
import type { MediaItem } from '../../music-assistant/media-item';
import { describeProvider } from '../media-items';

export function useAlbumTracks(album: MediaItem) {
  return useCatalogQuery(['albumTracks', album.uri], (client) => getAlbumTracks(client, album));
}

export function usePodcastEpisodes(podcast: MediaItem) {
  return useCatalogQuery(['episodes', podcast.uri], (client) =>
    getPodcastEpisodes(client, podcast),
  );
}

export function useArtistTopTracks(artist: MediaItem) {
  return useCatalogQuery(['artistTracks', artist.uri], (client) =>
    getArtistTopTracks(client, artist),
  );
}

export function useArtistAlbums(artist: MediaItem) {
  return useCatalogQuery(['artistAlbums', artist.uri], (client) => getArtistAlbums(client, artist));
}

/** A library artist's albums on the streaming services, which the library's own list can omit. */
export function useArtistServiceAlbums(artist: MediaItem): MediaItem[] {
  const session = useSession();
  const { data: providers = [] } = useProviders();
  const mappings = artist.providerMappings.filter(
    ({ instanceId }) =>
      artist.provider === 'library' &&
      providers.some((provider) => provider.instanceId === instanceId && provider.isStreaming),
  );
  return useQueries({
    queries: mappings.map(({ instanceId, itemId }) => ({
      queryKey: ['artistServiceAlbums', instanceId, itemId],
      queryFn: async () =>
        getArtistAlbums(await session.waitForClient(), { provider: instanceId, itemId }),
    })),
    combine: (results) => results.flatMap((result) => result.data ?? []),
  });
}

/** The name of the first account that holds `item`. */
export function useProviderName(item: MediaItem): string | undefined {
  const { data: providers } = useProviders();
  const provider = providers?.find(({ instanceId }) =>
    item.providerInstanceIds.includes(instanceId),
  );
  return provider && describeProvider(provider);
}
