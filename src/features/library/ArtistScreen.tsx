import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ComponentProps } from 'react';
import { QueryFallback } from '../../connection/QueryFallback';
import { useNavigator } from '../../navigation/navigator';
import type { ScreenParams } from '../../navigation/routes';
import { joinDetails } from '../../text/join-details';
import { t } from '../../text/translate';
import { EmptyState } from '../../ui/EmptyState';
import { SkeletonRows } from '../../ui/Skeleton';
import { DetailList, MediaTile, PlayButtons, useGridLayout, useWholeItem } from '../media-items';
import { createArtistRows, type ArtistRow } from './artist-rows';
import { ArtistTrackRow } from './ArtistTrackRow';
import {
  useArtistAlbums,
  useArtistServiceAlbums,
  useArtistTopTracks,
  useProviderName,
} from './detail-queries';
import { ShelfHeader } from './ShelfHeader';
import { TileRow } from './TileRow';

export function ArtistFallback({ query }: Pick<ComponentProps<typeof QueryFallback>, 'query'>) {
  return (
    <QueryFallback
      query={query}
      errorTitle={t('library.artistFailed')}
      skeleton={<SkeletonRows rowCount={5} hasArtwork />}
      empty={
        <EmptyState
          icon={MicVocal}
          title={t('library.noArtistMusic.title')}
          message={t('library.noArtistMusic.message')}
        />
      }
    />
  );
}

export function ArtistScreen(params: ScreenParams['artist']) {
  const navigator = useNavigator();
  const { item: artist } = useWholeItem(params.artist);
  const tracks = useArtistTopTracks(params.artist);
  const albums = useArtistAlbums(params.artist);
  const serviceAlbums = useArtistServiceAlbums(artist);
  const providerName = useProviderName(artist);
  const { columnCount, tileSize } = useGridLayout();
  const albumCount = albums.data?.length ?? 0;
  const rows = createArtistRows(
    { tracks: tracks.data, albums: albums.data, serviceAlbums },
    columnCount,
  );
  const hasNoMusic = tracks.data !== undefined && rows.length === 0;
  const openAllTracks = () => navigator.pushScreen({ name: 'artistTracks', params });

  function renderRow(row: ArtistRow) {
    switch (row.type) {
      case 'heading':
        return (
          <ShelfHeader title={row.title} onSeeAll={row.hasMoreTracks ? openAllTracks : undefined} />
        );
      case 'track':
        return (
          <ArtistTrackRow
            artistUri={artist.uri}
            track={row.track}
            tracks={tracks.data ?? []}
            index={row.index}
          />
        );
      case 'albums':
        return (
          <TileRow>
            {row.albums.map((album) => (
              <MediaTile
                key={album.uri}
                item={album}
                size={tileSize}
                subtitle={album.year?.toString()}
              />
            ))}
          </TileRow>
        );
      case 'pendingTracks':
        return <ArtistFallback query={tracks} />;
      case 'pendingAlbums':
        return <ArtistFallback query={albums} />;
    }
  }

  return (
    <DetailList
      item={artist}
      subtitle=""
      details={joinDetails([
        albumCount > 0 && t('library.counts.album', { count: albumCount }),
        providerName,
      ])}
      rows={rows}
      renderRow={renderRow}
      fallback={
        <ArtistFallback
          query={{
            isPending: tracks.isPending,
            error: tracks.error ?? albums.error,
            refetch: () => Promise.all([tracks.refetch(), albums.refetch()]),
          }}
        />
      }
    >
      {!hasNoMusic && <PlayButtons uri={params.artist.uri} />}
    </DetailList>
  );
}
