import AudioLines from 'lucide-react-native/icons/audio-lines';
import { StyleSheet, View } from 'react-native';
import { joinArtistNames, type MediaItem } from '../../music-assistant/media-item';
import { formatClockTime } from '../../text/format-duration';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { ItemMenuButton, useIsCurrentItem, useItemMenu } from '../media-items';
import { usePlayMedia } from '../now-playing';

interface AlbumTrackRowProps {
  album: MediaItem;
  /** The URI that listed `track`. `album` can be the library's version, with another URI. */
  albumUri: string;
  track: MediaItem;
  index: number;
}

export function AlbumTrackRow({ album, albumUri, track, index }: AlbumTrackRowProps) {
  const playMedia = usePlayMedia();
  const isCurrent = useIsCurrentItem(track.uri);
  const menuParams = { item: track, parentUri: track.album?.uri };
  const { onLongPress } = useItemMenu(menuParams);
  const borderBottomColor = useColors().separator;
  const artistNames = joinArtistNames(track);
  const hasOwnArtists = album.artists.length > 0 && artistNames !== joinArtistNames(album);

  return (
    <Row
      title={track.name}
      titleColor={isCurrent ? 'accent' : 'textPrimary'}
      aria-selected={isCurrent}
      subtitle={hasOwnArtists ? artistNames : undefined}
      onPress={() =>
        void playMedia({
          uris: [albumUri],
          option: 'replace',
          startUri: track.uri,
          isShuffled: false,
        })
      }
      onLongPress={onLongPress}
      style={[styles.row, { borderBottomColor }]}
      leading={
        <View style={styles.number}>
          {isCurrent ? (
            <Icon icon={AudioLines} size={18} color="accent" />
          ) : (
            <Text color="textSecondary" isTabular>
              {track.trackNumber || index + 1}
            </Text>
          )}
        </View>
      }
      trailing={
        track.durationSeconds !== null && (
          <Text variant="secondary" color="textSecondary" isTabular>
            {formatClockTime(track.durationSeconds)}
          </Text>
        )
      }
      accessory={<ItemMenuButton {...menuParams} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  number: { minWidth: 22 },
});
