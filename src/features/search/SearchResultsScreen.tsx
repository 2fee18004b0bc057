import { useState } from 'react';
import { SEARCHABLE_TYPES } from '../../music-assistant/search';
import { BackButton } from '../../navigation/BackButton';
import type { ScreenParams } from '../../navigation/routes';
import { t } from '../../text/translate';
import { Screen } from '../../ui/Screen';
import { FilterChips } from './FilterChips';
import { HitRow } from './HitRow';
import { SourceResults } from './SourceResults';

/** "See all" for one section of a search. */
export function SearchResultsScreen({ query, sourceId, ...props }: ScreenParams['searchResults']) {
  const [filter, setFilter] = useState(props.filter);
  return (
    <Screen
      isFullWidth
      title={props.sourceName}
      subtitle={t('search.resultsFor', { query })}
      topBar={<BackButton />}
    >
      <FilterChips mediaTypes={SEARCHABLE_TYPES} filter={filter} onSelect={setFilter} />
      <SourceResults
        sourceId={sourceId}
        query={query}
        filter={filter}
        offeredTypes={SEARCHABLE_TYPES}
        renderHit={(hit) => <HitRow hit={hit} />}
        onClearFilter={() => setFilter('all')}
      />
    </Screen>
  );
}
