import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSession } from '../../connection/session-context';
import { SEARCHABLE_TYPES } from '../../music-assistant/search';
import { useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { FilterChips } from './FilterChips';
import { HitRow } from './HitRow';
import { getRecentSearches } from './recent-searches';
import { RecentSearches } from './RecentSearches';
import { ResultScrollView } from './ResultScrollView';
import type { SearchFilter } from './search-filter';
import { useSearchInput } from './use-search-input';
import { SearchOverview } from './SearchOverview';
import { getSourceName } from './use-search-sections';

export function SearchScreen() {
  const navigator = useNavigator();
  const { addQuery } = getRecentSearches(useSession());
  const { text, query, isTooShort, setText, submitText } = useSearchInput();
  const [filter, setFilter] = useState<SearchFilter>('all');

  /** A query is recorded when it is submitted or leads somewhere, not on each keystroke. */
  function acceptQuery(acceptedQuery: string | null) {
    Keyboard.dismiss();
    if (acceptedQuery !== null) addQuery(acceptedQuery);
  }

  return (
    <Screen isFullWidth title={t('common.tabs.search')}>
      <SearchField
        label={t('search.field')}
        placeholder={t('search.placeholder')}
        clearLabel={t('search.clear')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => acceptQuery(submitText(text))}
      />
      <FilterChips mediaTypes={SEARCHABLE_TYPES} filter={filter} onSelect={setFilter} />
      {/* The key returns the list to its top for each new search. */}
      <ResultScrollView key={`${filter}:${query ?? ''}`}>
        {isTooShort && (
          <Text variant="secondary" color="textSecondary" style={styles.hint}>
            {t('search.tooShort')}
          </Text>
        )}
        {query === null ? (
          <RecentSearches onSelect={(recentQuery) => acceptQuery(submitText(recentQuery))} />
        ) : (
          <SearchOverview
            query={query}
            filter={filter}
            offeredTypes={SEARCHABLE_TYPES}
            renderHit={(hit) => <HitRow hit={hit} onOpen={() => acceptQuery(query)} />}
            onClearFilter={() => setFilter('all')}
            onSeeAll={(section) => {
              acceptQuery(query);
              const { sourceId } = section;
              navigator.pushScreen({
                name: 'searchResults',
                params: { query, filter, sourceId, sourceName: getSourceName(section) },
              });
            }}
          />
        )}
      </ResultScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
