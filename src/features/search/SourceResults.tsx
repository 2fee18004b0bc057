import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../connection/session-context';
import type { MediaItem } from '../../music-assistant/media-item';
import { t } from '../../text/translate';
import { ResultList } from '../../ui/ResultList';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { getFilterTypes } from './search-filter';
import type { SearchResultProps } from './SearchOverview';
import { NoResults, SearchOffline } from './SearchStates';
import { SectionError } from './SectionError';
import { useSearchSections } from './use-search-sections';

/** The server's search has no offset, so this is every hit that the list can reach. */
const HITS_PER_TYPE = 100;

function isTruncated(hits: MediaItem[], mediaTypes: readonly string[]): boolean {
  return mediaTypes.some(
    (type) => hits.filter((hit) => hit.mediaType === type).length >= HITS_PER_TYPE,
  );
}

/** Every hit of the library or of one account. */
export function SourceResults({
  sourceId,
  query,
  filter,
  offeredTypes,
  renderHit,
  onClearFilter,
}: SearchResultProps & { sourceId: string }) {
  const isOffline = useIsOffline();
  const mediaTypes = getFilterTypes(filter, offeredTypes);
  const [section] = useSearchSections({ query, mediaTypes, limit: HITS_PER_TYPE }, sourceId);
  const hits = section?.isLoading ? [] : (section?.hits ?? []);

  function renderFooter() {
    if (section?.isLoading) {
      return isOffline ? <SearchOffline /> : <SkeletonRows rowCount={8} hasArtwork />;
    }
    if (section?.error) return <SectionError section={section} />;
    if (hits.length === 0) {
      return <NoResults query={query} filter={filter} onClearFilter={onClearFilter} />;
    }
    return isTruncated(hits, mediaTypes) ? (
      <Text variant="secondary" color="textSecondary" isCentered style={styles.note}>
        {t('search.truncated')}
      </Text>
    ) : null;
  }

  return (
    <ResultList
      key={filter}
      items={hits}
      renderItem={renderHit}
      ListFooterComponent={renderFooter()}
    />
  );
}

const styles = StyleSheet.create({ note: { padding: spacing.screen } });
