import { useLibraryRights } from '../../connection/use-library-rights';
import { useProviders } from '../../connection/use-providers';
import type { LibraryRights } from '../../music-assistant/library-rights';
import type { MediaItem } from '../../music-assistant/media-item';
import { BUILTIN_PROVIDER_ID } from '../../music-assistant/playlists';
import type { Provider } from '../../music-assistant/providers';

export interface PlaylistPermissions {
  canEditTracks: boolean;
  canReorder: boolean;
  canRename: boolean;
  canDelete: boolean;
}

export function findPlaylistProvider(playlist: MediaItem, providers: Provider[] = []) {
  return providers.find(({ instanceId }) => playlist.providerInstanceIds.includes(instanceId));
}

/** An edit needs the consent of the playlist, its service, the user's role and the server version. */
export function getPlaylistPermissions(
  playlist: MediaItem,
  providers: Provider[] | undefined,
  rights: LibraryRights | undefined,
): PlaylistPermissions {
  const provider = findPlaylistProvider(playlist, providers);
  const isEditable = playlist.provider === 'library' && playlist.isEditable;
  if (!isEditable || !provider?.isAvailable || !rights?.canWrite) {
    return { canEditTracks: false, canReorder: false, canRename: false, canDelete: false };
  }

  const { access } = playlist;
  const hasOwnerRights = !access || access.ownerId === rights.userId || rights.canManage;
  const hasEditorRights = hasOwnerRights || access.isCollaborative;
  return {
    canEditTracks: hasEditorRights && provider.canEditPlaylistTracks,
    canReorder: hasEditorRights && provider.canMovePlaylistTracks,
    // The server tells no service about a new name, so a service's playlist would lose it.
    canRename: hasOwnerRights && rights.canRename && provider.instanceId === BUILTIN_PROVIDER_ID,
    canDelete: hasOwnerRights,
  };
}

export function usePlaylistPermissions(playlist: MediaItem): PlaylistPermissions {
  return getPlaylistPermissions(playlist, useProviders().data, useLibraryRights());
}

/** The services on which the user can create a playlist, the server's own first. */
export function usePlaylistServices(): Provider[] {
  const providers = useProviders().data ?? [];
  const canWrite = useLibraryRights()?.canWrite ?? false;
  const isBuiltin = (provider: Provider) => Number(provider.instanceId === BUILTIN_PROVIDER_ID);
  return providers
    .filter((provider) => canWrite && provider.isAvailable && provider.canCreatePlaylists)
    .sort((first, second) => isBuiltin(second) - isBuiltin(first));
}
