import Music from 'lucide-react-native/icons/music';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '../../connection/QueryFallback';
import { joinArtistNames, type MediaItem } from '../../music-assistant/media-item';
import type { ScreenParams } from '../../navigation/routes';
import { formatTotalDuration } from '../../text/format-duration';
import { joinDetails } from '../../text/join-details';
import { t } from '../../text/translate';
import { EmptyState } from '../../ui/EmptyState';
import { SectionLabel } from '../../ui/SectionLabel';
import { SkeletonRows } from '../../ui/Skeleton';
import { spacing } from '../../ui/tokens';
import { DetailList, PlayButtons, useOpenItem, useWholeItem } from '../media-items';
import { AlbumTrackRow } from './AlbumTrackRow';
import { useAlbumTracks, useProviderName } from './detail-queries';

/** Services number a single disc 0 or 1, or not at all. */
const getDiscNumber = (track: MediaItem) => Math.max(1, track.discNumber ?? 1);

/** The number of the disc that starts at `index`, or null on a single disc and within a disc. */
function findStartingDisc(tracks: MediaItem[], index: number): number | null {
  const discNumbers = tracks.map(getDiscNumber);
  const isStart = new Set(discNumbers).size > 1 && discNumbers[index] !== discNumbers[index - 1];
  return isStart ? (discNumbers[index] ?? null) : null;
}

export function AlbumScreen(params: ScreenParams['album']) {
  const { item: album } = useWholeItem(params.album);
  const query = useAlbumTracks(params.album);
  const providerName = useProviderName(album);
  const openItem = useOpenItem();
  const tracks = query.data ?? [];
  const totalSeconds = tracks.reduce((sum, track) => sum + (track.durationSeconds ?? 0), 0);
  const [artist] = album.artists;

  function renderTrack(track: MediaItem, index: number) {
    const discNumber = findStartingDisc(tracks, index);
    return (
      <View style={styles.row}>
        {discNumber !== null && <SectionLabel>{t('library.disc', { discNumber })}</SectionLabel>}
        <AlbumTrackRow album={album} albumUri={params.album.uri} track={track} index={index} />
      </View>
    );
  }

  return (
    <DetailList
      item={album}
      subtitle={joinArtistNames(album)}
      onSubtitlePress={artist && (() => openItem(artist))}
      details={joinDetails([
        album.year,
        tracks.length > 0 && t('common.trackCount', { count: tracks.length }),
        totalSeconds > 0 && formatTotalDuration(totalSeconds),
        providerName,
      ])}
      rows={tracks}
      renderRow={renderTrack}
      fallback={
        <QueryFallback
          query={query}
          errorTitle={t('library.tracksFailed')}
          skeleton={<SkeletonRows rowCount={8} />}
          empty={
            <EmptyState
              icon={Music}
              title={t('library.noTracks.title')}
              message={t('library.noTracks.message')}
            />
          }
        />
      }
    >
      {query.data?.length !== 0 && <PlayButtons uri={params.album.uri} />}
    </DetailList>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.screen } });
