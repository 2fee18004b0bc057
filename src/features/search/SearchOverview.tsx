import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../connection/session-context';
import type { MediaItem } from '../../music-assistant/media-item';
import type { SearchableType } from '../../music-assistant/search';
import { t } from '../../text/translate';
import { joinSentences, useAnnouncement } from '../../ui/accessibility';
import { SectionHeader } from '../../ui/SectionHeader';
import { SkeletonRows } from '../../ui/Skeleton';
import { getFilterTypes, type SearchFilter } from './search-filter';
import { selectPreview } from './search-hits';
import { NoResults, SearchOffline } from './SearchStates';
import { SectionError } from './SectionError';
import { getSourceName, useSearchSections, type SearchSection } from './use-search-sections';

const HITS_PER_TYPE = 25;
const PREVIEW_ROW_COUNT = 4;

export interface SearchResultProps {
  query: string;
  filter: SearchFilter;
  /** The types that the filter `all` stands for. */
  offeredTypes: readonly SearchableType[];
  renderHit: (hit: MediaItem) => ReactNode;
  onClearFilter: () => void;
}

interface SearchOverviewProps extends SearchResultProps {
  onSeeAll: (section: SearchSection) => void;
}

function SectionPreview({
  section,
  shownUris,
  renderHit,
  onSeeAll,
}: { section: SearchSection; shownUris: Set<string> } & Pick<
  SearchOverviewProps,
  'renderHit' | 'onSeeAll'
>) {
  const sourceName = getSourceName(section);
  const seeAllAction = {
    label: t('search.seeAll'),
    accessibleName: t('search.seeAllIn', { source: sourceName }),
    onPress: () => onSeeAll(section),
  };
  const hasMore = !section.isLoading && section.hits.length > PREVIEW_ROW_COUNT;

  return (
    <View role="group" aria-label={sourceName}>
      <SectionHeader
        title={section.title}
        detail={section.accountLabel}
        action={hasMore ? seeAllAction : undefined}
      />
      {section.isLoading ? (
        <SkeletonRows rowCount={2} hasArtwork />
      ) : (
        <>
          {selectPreview(section.hits, shownUris, PREVIEW_ROW_COUNT).map((hit) => (
            <Fragment key={hit.uri}>{renderHit(hit)}</Fragment>
          ))}
          {section.error && <SectionError section={section} />}
        </>
      )}
    </View>
  );
}

/** Null until every section has loaded. It is short, because it follows each typed character. */
function describeOutcome(sections: SearchSection[]): string | null {
  if (sections.some((section) => section.isLoading)) return null;
  const count = new Set(sections.flatMap(({ hits }) => hits.map(({ uri }) => uri))).size;
  return joinSentences([
    count === 0 ? t('search.noResults.title') : t('search.resultCount', { count }),
    ...sections
      .filter((section) => section.error)
      .map((section) => t('search.failedIn', { source: getSourceName(section) })),
  ]);
}

/** The first hits of the library and of each account. A section with no hits is omitted. */
export function SearchOverview({ query, filter, offeredTypes, ...props }: SearchOverviewProps) {
  const isOffline = useIsOffline();
  const mediaTypes = getFilterTypes(filter, offeredTypes);
  const allSections = useSearchSections({ query, mediaTypes, limit: HITS_PER_TYPE });
  useAnnouncement(describeOutcome(allSections));
  const sections = allSections.filter((section) =>
    section.isLoading ? !isOffline : section.hits.length > 0 || section.error,
  );

  if (sections.length === 0) {
    return allSections.some((section) => section.isLoading) ? (
      <SearchOffline />
    ) : (
      <NoResults query={query} filter={filter} onClearFilter={props.onClearFilter} />
    );
  }

  const [librarySection] = allSections;
  const libraryUris = librarySection?.hits.slice(0, PREVIEW_ROW_COUNT).map(({ uri }) => uri);
  return sections.map((section) => (
    <SectionPreview
      key={section.sourceId}
      section={section}
      shownUris={new Set(section === librarySection ? [] : libraryUris)}
      renderHit={props.renderHit}
      onSeeAll={props.onSeeAll}
    />
  ));
}
