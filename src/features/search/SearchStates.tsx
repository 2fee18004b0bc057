import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { t } from '../../text/translate';
import { EmptyState } from '../../ui/EmptyState';
import type { SearchFilter } from './search-filter';

interface NoResultsProps {
  query: string;
  filter: SearchFilter;
  onClearFilter: () => void;
}

export function NoResults({ query, filter, onClearFilter }: NoResultsProps) {
  const isFiltered = filter !== 'all';
  return (
    <EmptyState
      icon={SearchX}
      title={t('search.noResults.title')}
      message={
        isFiltered
          ? t('search.noResults.filteredMessage', { query, filter: t(`search.filters.${filter}`) })
          : t('search.noResults.message', { query })
      }
      action={
        isFiltered ? { label: t('search.noResults.action'), onPress: onClearFilter } : undefined
      }
    />
  );
}

export function SearchOffline() {
  return (
    <EmptyState
      isAnnounced
      icon={WifiOff}
      title={t('search.offline.title')}
      message={t('search.offline.message')}
    />
  );
}
