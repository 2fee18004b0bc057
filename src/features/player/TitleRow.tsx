import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View } from 'react-native';
import type { NowPlaying } from '../../connection/now-playing';
import { useCanSendCommands } from '../../connection/session-context';
import { useLibraryRights } from '../../connection/use-library-rights';
import { canBeFavorite } from '../../music-assistant/favorites';
import type { MediaItem } from '../../music-assistant/media-item';
import { useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { useFocusTargetSetter } from '../../ui/accessibility';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsShortViewport } from '../../ui/viewport';
import { useFavorite } from '../media-items';

function FavoriteButton({ item }: { item: MediaItem }) {
  const { isFavorite, toggleFavorite } = useFavorite(item);
  const canSendCommands = useCanSendCommands();
  if (useLibraryRights()?.canWrite === false) return null;

  return (
    <IconButton
      icon={Heart}
      label={t('mediaItems.favorite')}
      aria-selected={isFavorite}
      iconSize={24}
      color={isFavorite ? 'accent' : 'textSecondary'}
      isFilled={isFavorite}
      disabled={!canSendCommands}
      onPress={toggleFavorite}
      style={styles.favorite}
    />
  );
}

/** A press on the names opens the menu, which links to the album and the artists. */
export function TitleRow({ nowPlaying }: { nowPlaying: NowPlaying }) {
  const navigator = useNavigator();
  const setFocusTarget = useFocusTargetSetter();
  const { title, artist, mediaItem } = nowPlaying;
  const titleLineCount = useIsShortViewport() ? 1 : 2;
  return (
    <View style={styles.row}>
      <Touchable
        ref={setFocusTarget}
        style={styles.names}
        onPress={() => navigator.openSheet({ name: 'playerMenu', params: {} })}
      >
        <Text variant="title" numberOfLines={titleLineCount}>
          {title}
        </Text>
        {artist !== '' && (
          <Text color="textSecondary" numberOfLines={1}>
            {artist}
          </Text>
        )}
      </Touchable>
      {mediaItem && canBeFavorite(mediaItem) && <FavoriteButton item={mediaItem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flex: 1, minHeight: 52, justifyContent: 'center' },
  favorite: { marginRight: -10 },
});
