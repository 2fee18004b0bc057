import type { SearchableType } from '../../music-assistant/search';

export type SearchFilter = SearchableType | 'all';

export function getFilterTypes(
  filter: SearchFilter,
  offeredTypes: readonly SearchableType[],
): readonly SearchableType[] {
  return filter === 'all' ? offeredTypes : [filter];
}
