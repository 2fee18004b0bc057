import { StyleSheet } from 'react-native';
import { QueryFallback } from '../../connection/QueryFallback';
import type { Chapter } from '../../music-assistant/media-details';
import { joinArtistNames } from '../../music-assistant/media-item';
import type { ScreenParams } from '../../navigation/routes';
import { formatClockTime } from '../../text/format-duration';
import { joinDetails } from '../../text/join-details';
import { t } from '../../text/translate';
import { Row } from '../../ui/Row';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { DetailList, PlayButtons, useWholeItem } from '../media-items';
import { usePlayMedia } from '../now-playing';
import { describeProgress, isInProgress } from './describe-progress';
import { Description } from './Description';

interface ChapterRowProps {
  audiobookUri: string;
  chapter: Chapter;
  isCurrent: boolean;
}

function ChapterRow({ audiobookUri, chapter, isCurrent }: ChapterRowProps) {
  const playMedia = usePlayMedia();
  const borderBottomColor = useColors().separator;
  return (
    <Row
      title={chapter.name}
      titleColor={isCurrent ? 'accent' : 'textPrimary'}
      aria-selected={isCurrent}
      trailing={
        <Text variant="secondary" color="textSecondary" isTabular>
          {formatClockTime(chapter.startSeconds)}
        </Text>
      }
      // For an audiobook, the server reads the start item as a chapter's position.
      onPress={() =>
        void playMedia({
          uris: [audiobookUri],
          option: 'replace',
          startUri: String(chapter.position),
        })
      }
      style={[styles.chapter, { borderBottomColor }]}
    />
  );
}

export function AudiobookScreen(params: ScreenParams['audiobook']) {
  // A library list omits the description and the chapters.
  const { item: audiobook, query } = useWholeItem(params.audiobook, true);
  const { chapters = [], narratorNames = [], resumePositionSeconds = 0 } = audiobook;
  const isResuming = isInProgress(audiobook);
  const startedChapters = chapters.filter(
    (chapter) => isResuming && chapter.startSeconds <= resumePositionSeconds,
  );

  return (
    <DetailList
      item={audiobook}
      subtitle={joinArtistNames(audiobook)}
      details={joinDetails([
        narratorNames.length > 0 && t('library.readBy', { names: narratorNames.join(', ') }),
        describeProgress(audiobook),
      ])}
      rows={chapters}
      renderRow={(chapter) => (
        <ChapterRow
          audiobookUri={audiobook.uri}
          chapter={chapter}
          isCurrent={chapter === startedChapters.at(-1)}
        />
      )}
      fallback={
        <QueryFallback
          query={query}
          errorTitle={t('library.chaptersFailed')}
          skeleton={<SkeletonRows rowCount={6} />}
          empty={null}
        />
      }
    >
      <PlayButtons uri={audiobook.uri} canShuffle={false} isResuming={isResuming} />
      <Description text={audiobook.description} />
    </DetailList>
  );
}

const styles = StyleSheet.create({
  chapter: { marginHorizontal: spacing.screen, borderBottomWidth: 1 },
});
