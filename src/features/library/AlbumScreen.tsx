import { LegendList } from '@legendapp/list/react-native';
import Music from 'lucide-react-native/icons/music';
import { useState } from 'react';
import { QueryFallback } from '../../connection/QueryFallback';
import { useImageTint } from '../../connection/use-image-tint';
import { joinArtistNames, type MediaItem } from '../../music-assistant/media-item';
import type { Provider } from '../../music-assistant/providers';
import type { ScreenParams } from '../../navigation/routes';
import { formatTotalDuration } from '../../text/format-duration';
import { t } from '../../text/translate';
import { useBottomInset } from '../../ui/bottom-inset';
import { EmptyState } from '../../ui/EmptyState';
import { SkeletonRows } from '../../ui/Skeleton';
import { ThemeContext, useTheme } from '../../ui/theme';
import { applyTintToTheme } from '../../ui/tint';
import { sizes } from '../../ui/tokens';
import { usePlayMedia } from '../now-playing';
import { AlbumTrackRow } from './AlbumTrackRow';
import { DetailHeader } from './DetailHeader';
import { DetailTopBar } from './DetailTopBar';
import { useAlbumTracks, useProviders } from './library-queries';
import { PlayButtons } from './PlayButtons';

/** The scroll offset at which the header's title passes under the top bar. */
const TITLE_SCROLL_OFFSET = 190;

/** "2024 · 11 tracks · 44 min · Home library", with only the parts that are known. */
function describeAlbum(
  album: MediaItem,
  tracks: MediaItem[] = [],
  providers: Provider[] = [],
): string {
  const totalSeconds = tracks.reduce((sum, track) => sum + (track.durationSeconds ?? 0), 0);
  return [
    album.year,
    tracks.length > 0 && t('library.trackCount', { count: tracks.length }),
    totalSeconds > 0 && formatTotalDuration(totalSeconds),
    providers.find(({ instanceId }) => album.providerInstanceIds.includes(instanceId))?.name,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function AlbumScreen({ album }: ScreenParams['album']) {
  const tracks = useAlbumTracks(album);
  const providers = useProviders();
  const tint = useImageTint(album.image);
  const pageTheme = useTheme();
  const playMedia = usePlayMedia();
  const paddingBottom = useBottomInset();
  const [isTitleCovered, setIsTitleCovered] = useState(false);

  return (
    <ThemeContext value={tint ? applyTintToTheme(pageTheme, tint) : pageTheme}>
      <LegendList
        data={tracks.data ?? []}
        keyExtractor={(track, index) => `${index}:${track.uri}`}
        estimatedItemSize={sizes.row}
        recycleItems
        showImmediately
        contentContainerStyle={{ paddingBottom }}
        onScroll={(event) =>
          setIsTitleCovered(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
        renderItem={({ item: track, index }) => (
          <AlbumTrackRow
            track={track}
            index={index}
            onPress={() =>
              void playMedia({
                uris: [album.uri],
                option: 'replace',
                startUri: track.uri,
                isShuffled: false,
              })
            }
          />
        )}
        ListHeaderComponent={
          <DetailHeader
            item={album}
            tint={tint}
            subtitle={joinArtistNames(album)}
            details={describeAlbum(album, tracks.data, providers.data)}
          >
            <PlayButtons uri={album.uri} />
          </DetailHeader>
        }
        ListEmptyComponent={
          <QueryFallback
            query={tracks}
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
      />
      <DetailTopBar title={album.name} isSolid={isTitleCovered} />
    </ThemeContext>
  );
}
