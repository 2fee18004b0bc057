import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { MediaItem } from '../../music-assistant/media-item';
import { BackButton } from '../../navigation/BackButton';
import { useEntry } from '../../navigation/navigator';
import type { ModalParams } from '../../navigation/routes';
import { t } from '../../text/translate';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { SectionHeader } from '../../ui/SectionHeader';
import { FilterChips } from './FilterChips';
import { ChoiceRow } from './HitRow';
import { PICKABLE_TYPES, PickerSuggestions } from './PickerSuggestions';
import { ResultScrollView } from './ResultScrollView';
import type { SearchFilter } from './search-filter';
import { useSearchInput } from './use-search-input';
import { SearchOverview } from './SearchOverview';
import { SourceResults } from './SourceResults';
import type { SearchSection } from './use-search-sections';

/** Chooses one item to play later, for a scene or an alarm. */
export function MediaPickerScreen({ onSelect }: ModalParams['mediaPicker']) {
  const { close } = useEntry();
  const { text, query, setText, submitText } = useSearchInput();
  const [filter, setFilter] = useState<SearchFilter>('all');
  const [expandedSection, setExpandedSection] = useState<SearchSection | null>(null);

  function changeText(newText: string) {
    setText(newText);
    setExpandedSection(null);
  }

  function selectItem(item: MediaItem) {
    Keyboard.dismiss();
    close();
    onSelect(item);
  }

  const renderHit = (hit: MediaItem) => <ChoiceRow hit={hit} onPress={() => selectItem(hit)} />;
  const resultProps = {
    filter,
    offeredTypes: PICKABLE_TYPES,
    renderHit,
    onClearFilter: () => setFilter('all'),
  };

  return (
    <Screen isFullWidth title={t('search.picker.title')} topBar={<BackButton />}>
      <SearchField
        label={t('search.field')}
        placeholder={t('search.placeholder')}
        clearLabel={t('search.clear')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => submitText(text)}
      />
      <FilterChips mediaTypes={PICKABLE_TYPES} filter={filter} onSelect={setFilter} />
      {query !== null && expandedSection ? (
        <>
          <SectionHeader
            title={expandedSection.title}
            detail={expandedSection.accountLabel}
            action={{ label: t('search.allServices'), onPress: () => setExpandedSection(null) }}
          />
          <SourceResults {...resultProps} query={query} sourceId={expandedSection.sourceId} />
        </>
      ) : (
        <ResultScrollView key={`${filter}:${query ?? ''}`}>
          {query === null ? (
            <PickerSuggestions filter={filter} renderItem={renderHit} />
          ) : (
            <SearchOverview {...resultProps} query={query} onSeeAll={setExpandedSection} />
          )}
        </ResultScrollView>
      )}
    </Screen>
  );
}
