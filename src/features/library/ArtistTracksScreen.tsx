import type { ScreenParams } from '../../navigation/routes';
import { ArtistFallback } from './ArtistScreen';
import { ArtistTrackRow } from './ArtistTrackRow';
import { useArtistTopTracks } from './detail-queries';
import { ListScreen } from './ListScreen';

export function ArtistTracksScreen({ artist }: ScreenParams['artistTracks']) {
  const query = useArtistTopTracks(artist);
  const tracks = query.data ?? [];
  return (
    <ListScreen
      title={artist.name}
      rows={tracks}
      renderRow={(track, index) => (
        <ArtistTrackRow artistUri={artist.uri} track={track} tracks={tracks} index={index} />
      )}
      fallback={<ArtistFallback query={query} />}
      refetch={query.refetch}
    />
  );
}
