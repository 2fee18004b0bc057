import Podcast from 'lucide-react-native/icons/podcast';
import { QueryFallback } from '../../connection/QueryFallback';
import { joinArtistNames, type MediaItem } from '../../music-assistant/media-item';
import type { ScreenParams } from '../../navigation/routes';
import { joinDetails } from '../../text/join-details';
import { t } from '../../text/translate';
import { EmptyState } from '../../ui/EmptyState';
import { SkeletonRows } from '../../ui/Skeleton';
import { DetailList, MediaRow, PlayButtons, useWholeItem } from '../media-items';
import { describeProgress, isInProgress } from './describe-progress';
import { Description } from './Description';
import { usePodcastEpisodes, useProviderName } from './detail-queries';

/** Returns 0 for a missing or malformed date. */
const getReleaseTime = (episode: MediaItem) => Date.parse(episode.releaseDate ?? '') || 0;

function describeEpisode(episode: MediaItem): string {
  const releaseTime = getReleaseTime(episode);
  return joinDetails([
    releaseTime !== 0 && t('library.releaseDate', { date: new Date(releaseTime) }),
    describeProgress(episode),
  ]);
}

export function PodcastScreen(params: ScreenParams['podcast']) {
  // A library list omits the description.
  const { item: podcast } = useWholeItem(params.podcast, true);
  const query = usePodcastEpisodes(params.podcast);
  const providerName = useProviderName(podcast);
  const episodes = [...(query.data ?? [])].sort(
    (first, second) => getReleaseTime(second) - getReleaseTime(first),
  );
  const startedEpisode = episodes.find(isInProgress);
  const nextEpisode =
    startedEpisode ?? episodes.find((episode) => !episode.isFullyPlayed) ?? episodes[0];

  return (
    <DetailList
      item={podcast}
      subtitle={joinArtistNames(podcast)}
      details={joinDetails([
        episodes.length > 0 && t('library.episodeCount', { count: episodes.length }),
        providerName,
      ])}
      rows={episodes}
      renderRow={(episode) => (
        <MediaRow
          item={episode}
          parentUri={episode.album?.uri}
          subtitle={describeEpisode(episode)}
        />
      )}
      fallback={
        <QueryFallback
          query={query}
          errorTitle={t('library.episodesFailed')}
          skeleton={<SkeletonRows rowCount={6} hasArtwork />}
          empty={
            <EmptyState
              icon={Podcast}
              title={t('library.noEpisodes.title')}
              message={t('library.noEpisodes.message')}
            />
          }
        />
      }
    >
      {query.data?.length !== 0 && (
        <PlayButtons
          uri={(nextEpisode ?? podcast).uri}
          canShuffle={false}
          isResuming={startedEpisode !== undefined}
        />
      )}
      <Description text={podcast.description} />
    </DetailList>
  );
}
