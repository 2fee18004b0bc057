import AudioLines from 'lucide-react-native/icons/audio-lines';
import { StyleSheet, View } from 'react-native';
import { getActiveQueue } from '../../connection/rooms';
import { useSelectedRoomId } from '../../connection/selected-room';
import { usePlayback } from '../../connection/session-context';
import type { MediaItem } from '../../music-assistant/media-item';
import { formatClockTime } from '../../text/format-duration';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

interface AlbumTrackRowProps {
  track: MediaItem;
  index: number;
  onPress: () => void;
}

export function AlbumTrackRow({ track, index, onPress }: AlbumTrackRowProps) {
  const roomId = useSelectedRoomId();
  const isCurrent = usePlayback(
    (data) => getActiveQueue(data, roomId)?.currentItem?.mediaItem?.uri === track.uri,
  );
  const borderBottomColor = useColors().separator;

  return (
    <Row
      title={track.name}
      titleColor={isCurrent ? 'accent' : 'textPrimary'}
      onPress={onPress}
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
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.screen, borderBottomWidth: 1 },
  number: { minWidth: 22 },
});
