import type { SearchableType } from '../../music-assistant/search';
import { t } from '../../text/translate';
import { ChipGroup } from '../../ui/ChipGroup';
import type { SearchFilter } from './search-filter';

interface FilterChipsProps {
  mediaTypes: readonly SearchableType[];
  filter: SearchFilter;
  onSelect: (filter: SearchFilter) => void;
}

export function FilterChips({ mediaTypes, filter, onSelect }: FilterChipsProps) {
  const filters: SearchFilter[] = ['all', ...mediaTypes];
  return (
    <ChipGroup
      label={t('search.filter')}
      options={filters.map((value) => ({ value, label: t(`search.filters.${value}`) }))}
      selectedValue={filter}
      onSelect={onSelect}
    />
  );
}
