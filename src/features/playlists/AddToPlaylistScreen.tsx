import ListMusic from 'lucide-react-native/icons/list-music';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { QueryFallback } from '../../connection/QueryFallback';
import { useCanSendCommands, useSession } from '../../connection/session-context';
import { useLibraryRights } from '../../connection/use-library-rights';
import { useProviders } from '../../connection/use-providers';
import type { MediaItem } from '../../music-assistant/media-item';
import { BackButton } from '../../navigation/BackButton';
import { useEntry } from '../../navigation/navigator';
import type { ModalParams } from '../../navigation/routes';
import { foldText } from '../../text/fold-text';
import { t } from '../../text/translate';
import { EmptyState } from '../../ui/EmptyState';
import { ResultList } from '../../ui/ResultList';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { SkeletonRows } from '../../ui/Skeleton';
import { sizes, spacing } from '../../ui/tokens';
import { describeProvider, ItemArtwork } from '../media-items';
import { NewPlaylistRow } from './NewPlaylistRow';
import { findPlaylistProvider, getPlaylistPermissions } from './playlist-permissions';
import { useLibraryPlaylists } from './playlist-queries';
import { addItem } from './track-edits';

/** A shorter list fits on one screen and needs no filter field. */
const FILTER_THRESHOLD = 8;

export function AddToPlaylistScreen({ item }: ModalParams['addToPlaylist']) {
  const session = useSession();
  const { close } = useEntry();
  const playlistsQuery = useLibraryPlaylists();
  const providersQuery = useProviders();
  const rights = useLibraryRights();
  const canSendCommands = useCanSendCommands();
  const [filterText, setFilterText] = useState('');

  const editablePlaylists = (playlistsQuery.data ?? []).filter(
    (playlist) =>
      playlist.uri !== item.uri &&
      getPlaylistPermissions(playlist, providersQuery.data, rights).canEditTracks,
  );
  const playlists = editablePlaylists.filter(({ name }) =>
    foldText(name).includes(foldText(filterText)),
  );
  const emptyCause = editablePlaylists.length === 0 ? 'none' : 'noMatch';

  function choosePlaylist(playlist: MediaItem) {
    Keyboard.dismiss();
    close();
    void addItem(session, playlist, item);
  }

  function renderPlaylist(playlist: MediaItem) {
    const provider = findPlaylistProvider(playlist, providersQuery.data);
    return (
      <Row
        title={playlist.name}
        subtitle={provider && describeProvider(provider)}
        leading={<ItemArtwork item={playlist} size={sizes.thumbnail} />}
        disabled={!canSendCommands}
        onPress={() => choosePlaylist(playlist)}
        style={styles.row}
      />
    );
  }

  return (
    <Screen
      isFullWidth
      title={t('playlists.add.title')}
      subtitle={canSendCommands ? item.name : t('common.errors.unreachable')}
      topBar={<BackButton />}
    >
      {editablePlaylists.length > FILTER_THRESHOLD && (
        <SearchField
          label={t('playlists.add.filter')}
          clearLabel={t('search.clear')}
          value={filterText}
          onChangeText={setFilterText}
        />
      )}
      <View style={styles.row}>
        <NewPlaylistRow onCreate={choosePlaylist} />
      </View>
      <ResultList
        items={playlists}
        renderItem={renderPlaylist}
        ListEmptyComponent={
          <QueryFallback
            query={providersQuery.data ? playlistsQuery : providersQuery}
            errorTitle={t('playlists.add.listFailed')}
            skeleton={<SkeletonRows rowCount={6} hasArtwork />}
            empty={
              <EmptyState
                icon={ListMusic}
                title={t(`playlists.add.${emptyCause}.title`)}
                message={t(`playlists.add.${emptyCause}.message`)}
              />
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.screen } });
