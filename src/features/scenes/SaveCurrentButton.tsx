import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { StyleSheet } from 'react-native';
import { useSelectedRoomId } from '../../connection/selected-room';
import { usePlayback } from '../../connection/session-context';
import { useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useHasLargeText } from '../../ui/text-system';
import { useColors } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { getPlayingMedia } from './scene-form';

/** Opens the editor with the selected room's group and music. Renders nothing without music. */
export function SaveCurrentButton() {
  const navigator = useNavigator();
  const borderColor = useColors().border;
  const hasLargeText = useHasLargeText();
  const roomId = useSelectedRoomId();
  const hasMedia = usePlayback((data) => getPlayingMedia(data, roomId) !== null);
  if (roomId === null || !hasMedia) return null;

  return (
    <Touchable
      onPress={() =>
        navigator.openModal({ name: 'sceneEditor', params: { playingRoomId: roomId } })
      }
      style={[styles.button, { borderColor }]}
    >
      {!hasLargeText && <Icon icon={BookmarkPlus} size={18} />}
      <Text variant="label" isCentered style={styles.label}>
        {t('scenes.saveCurrent')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
