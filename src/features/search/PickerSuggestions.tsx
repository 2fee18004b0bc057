import Search from 'lucide-react-native/icons/search';
import { Fragment, type ReactNode } from 'react';
import { QueryFallback } from '../../connection/QueryFallback';
import { useCatalogQuery } from '../../connection/use-catalog-query';
import type { Client } from '../../music-assistant/client';
import { getLibraryPage } from '../../music-assistant/library';
import type { MediaItem } from '../../music-assistant/media-item';
import type { SearchableType } from '../../music-assistant/search';
import { t } from '../../text/translate';
import { EmptyState } from '../../ui/EmptyState';
import { SectionHeader } from '../../ui/SectionHeader';
import { SkeletonRows } from '../../ui/Skeleton';
import { getFilterTypes, type SearchFilter } from './search-filter';

export const PICKABLE_TYPES = ['playlist', 'album', 'artist', 'track', 'radio'] as const;

const SUGGESTION_COUNTS = { allTypes: 4, oneType: 30 };

async function getSuggestionGroups(client: Client, mediaTypes: readonly SearchableType[]) {
  const limit = mediaTypes.length > 1 ? SUGGESTION_COUNTS.allTypes : SUGGESTION_COUNTS.oneType;
  const groups = await Promise.all(
    mediaTypes.map(async (mediaType) => {
      const query = { mediaType, sortOrder: 'recentlyPlayed' } as const;
      const page = await getLibraryPage(client, query, { offset: 0, limit });
      return { mediaType, items: page.items.filter((item) => item !== null) };
    }),
  );
  return groups.filter(({ items }) => items.length > 0);
}

interface PickerSuggestionsProps {
  filter: SearchFilter;
  renderItem: (item: MediaItem) => ReactNode;
}

/** What the picker offers before any typing: the library's most recently played items of each type. */
export function PickerSuggestions({ filter, renderItem }: PickerSuggestionsProps) {
  const suggestions = useCatalogQuery(
    ['suggestions', filter],
    (client) => getSuggestionGroups(client, getFilterTypes(filter, PICKABLE_TYPES)),
    { staleTime: 0 },
  );

  if (!suggestions.data?.length) {
    return (
      <QueryFallback
        query={suggestions}
        errorTitle={t('search.picker.failed')}
        skeleton={<SkeletonRows rowCount={8} hasArtwork />}
        empty={
          <EmptyState
            icon={Search}
            title={t('search.picker.empty.title')}
            message={t('search.picker.empty.message')}
          />
        }
      />
    );
  }
  return suggestions.data.map(({ mediaType, items }) => (
    <Fragment key={mediaType}>
      <SectionHeader title={t(`search.filters.${mediaType}`)} />
      {items.map((item) => (
        <Fragment key={item.uri}>{renderItem(item)}</Fragment>
      ))}
    </Fragment>
  ));
}
