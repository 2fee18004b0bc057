import FolderOpen from 'lucide-react-native/icons/folder-open';
import { QueryFallback } from '../../connection/QueryFallback';
import { useCatalogQuery } from '../../connection/use-catalog-query';
import { getFolderItems } from '../../music-assistant/browse';
import type { ScreenParams } from '../../navigation/routes';
import { t } from '../../text/translate';
import { EmptyState } from '../../ui/EmptyState';
import { SkeletonRows } from '../../ui/Skeleton';
import { ItemMenuButton, MediaRow } from '../media-items';
import { ListScreen } from './ListScreen';

export function FolderScreen({ folder }: ScreenParams['folder']) {
  const path = folder.path ?? folder.uri;
  const query = useCatalogQuery(['folder', path], (client) => getFolderItems(client, path));
  return (
    <ListScreen
      title={folder.name}
      action={folder.isPlayable && <ItemMenuButton item={folder} isInTopBar />}
      rows={query.data ?? []}
      renderRow={(item) => (
        <MediaRow item={item} subtitle={item.mediaType === 'folder' ? '' : undefined} />
      )}
      refetch={query.refetch}
      fallback={
        <QueryFallback
          query={query}
          errorTitle={t('library.folderFailed')}
          skeleton={<SkeletonRows rowCount={8} hasArtwork />}
          empty={
            <EmptyState
              icon={FolderOpen}
              title={t('library.emptyFolder.title')}
              message={t('library.emptyFolder.message')}
            />
          }
        />
      }
    />
  );
}
