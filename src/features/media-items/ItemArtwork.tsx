import Folder from 'lucide-react-native/icons/folder';
import { StyleSheet, View } from 'react-native';
import { ServerArtwork } from '../../connection/ServerArtwork';
import type { MediaReference } from '../../music-assistant/media-item';
import { Icon } from '../../ui/Icon';
import { useColors } from '../../ui/theme';
import { radii } from '../../ui/tokens';

interface ItemArtworkProps {
  item: MediaReference & { album?: MediaReference | null };
  size: number;
  radius?: number;
}

/** An item's own image, else its album's, else a placeholder. Artists are round. */
export function ItemArtwork({ item, size, radius = radii.thumbnail }: ItemArtworkProps) {
  const backgroundColor = useColors().surfaceRaised;
  if (item.mediaType === 'folder' && !item.image) {
    return (
      <View
        style={[
          styles.folder,
          { width: size, height: size, borderRadius: radius, backgroundColor },
        ]}
      >
        <Icon icon={Folder} size={size * 0.44} color="accent" />
      </View>
    );
  }
  return (
    <ServerArtwork
      image={item.image}
      fallbackImage={item.album?.image}
      name={item.album?.name ?? item.name}
      size={size}
      radius={item.mediaType === 'artist' ? radii.round : radius}
    />
  );
}

const styles = StyleSheet.create({ folder: { alignItems: 'center', justifyContent: 'center' } });
