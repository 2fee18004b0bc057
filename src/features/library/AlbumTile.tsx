import { StyleSheet, View } from 'react-native';
import { ServerArtwork } from '../../connection/ServerArtwork';
import { joinArtistNames, type MediaItem } from '../../music-assistant/media-item';
import { useNavigator } from '../../navigation/navigator';
import { SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export const TILE_CAPTION_HEIGHT = 63;

export function AlbumTile({ album, size }: { album: MediaItem; size: number }) {
  const navigator = useNavigator();
  return (
    <Touchable
      style={[styles.tile, { width: size }]}
      onPress={() => navigator.pushScreen({ name: 'album', params: { album } })}
    >
      <ServerArtwork image={album.image} name={album.name} size={size} radius={radii.cover} />
      <Text variant="row" numberOfLines={1} style={styles.title}>
        {album.name}
      </Text>
      <Text variant="secondary" color="textSecondary" numberOfLines={1}>
        {joinArtistNames(album) || ' '}
      </Text>
    </Touchable>
  );
}

export function AlbumTileSkeleton({ size }: { size: number }) {
  return (
    <View style={[styles.skeleton, { width: size, height: size + TILE_CAPTION_HEIGHT }]}>
      <SkeletonBlock width={size} height={size} radius={radii.cover} />
      <SkeletonBlock width="70%" />
      <SkeletonBlock width="45%" height={10} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: 'center', paddingBottom: spacing.lg },
  title: { marginTop: spacing.sm },
  skeleton: { gap: 10 },
});
