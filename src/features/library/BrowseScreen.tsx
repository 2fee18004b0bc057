import { useQueryClient } from '@tanstack/react-query';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { QueryFallback } from '../../connection/QueryFallback';
import { useCatalogQuery } from '../../connection/use-catalog-query';
import { getFolderItems, getRecommendations } from '../../music-assistant/browse';
import { t } from '../../text/translate';
import { EmptyState } from '../../ui/EmptyState';
import { SkeletonRows } from '../../ui/Skeleton';
import { formatInstanceName, MediaRow } from '../media-items';
import { ListScreen } from './ListScreen';
import { RecommendationShelf } from './RecommendationShelf';

function ServiceFolders() {
  const query = useCatalogQuery(['browse', 'services'], (client) => getFolderItems(client, null));
  if (query.data?.length) {
    return query.data.map((folder) => (
      <MediaRow
        key={folder.uri}
        item={{ ...folder, name: formatInstanceName(folder.name) }}
        subtitle=""
      />
    ));
  }
  return (
    <QueryFallback
      query={query}
      errorTitle={t('library.servicesFailed')}
      skeleton={<SkeletonRows rowCount={3} hasArtwork />}
      empty={
        <EmptyState
          icon={FolderOpen}
          title={t('library.noServices.title')}
          message={t('library.noServices.message')}
          action={{ label: t('library.refresh'), onPress: () => void query.refetch() }}
        />
      }
    />
  );
}

/** Each music service's own folders, then the server's recommendations. */
export function BrowseScreen() {
  const queryClient = useQueryClient();
  const query = useCatalogQuery(['browse', 'recommendations'], getRecommendations);
  return (
    <ListScreen
      title={t('library.browse')}
      header={<ServiceFolders />}
      rows={query.data ?? []}
      renderRow={(recommendation) => (
        <RecommendationShelf
          key={`${recommendation.provider}:${recommendation.itemId}`}
          recommendation={recommendation}
        />
      )}
      refetch={() => queryClient.invalidateQueries({ queryKey: ['browse'] })}
      fallback={
        query.error && (
          <QueryFallback
            query={query}
            errorTitle={t('library.recommendationsFailed')}
            skeleton={null}
            empty={null}
          />
        )
      }
    />
  );
}
