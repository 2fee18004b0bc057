import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Speaker from 'lucide-react-native/icons/speaker';
import { StyleSheet, View } from 'react-native';
import { getRoomLabel } from '../../connection/rooms';
import { usePlayback } from '../../connection/session-context';
import { useEntry, useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

function SpeakersButton({ roomId }: { roomId: string }) {
  const navigator = useNavigator();
  const backgroundColor = useColors().surfaceRaised;
  const roomLabel = usePlayback((data) => getRoomLabel(data, roomId));
  if (roomLabel === null) return null;
  return (
    <Touchable
      aria-label={t('player.speakers')}
      aria-valuetext={roomLabel}
      style={styles.roomTarget}
      onPress={() => navigator.openSheet({ name: 'speakerPicker', params: { roomId } })}
    >
      <View style={[styles.room, { backgroundColor }]}>
        <Icon icon={Speaker} size={16} />
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.roomLabel}
        >
          {roomLabel}
        </Text>
        <Icon icon={ChevronDown} size={16} />
      </View>
    </Touchable>
  );
}

export function PlayerHeader({ roomId }: { roomId: string | null }) {
  const { close } = useEntry();
  const navigator = useNavigator();
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronDown}
        label={t('player.closePlayer')}
        background="surfaceRaised"
        onPress={close}
      />
      {roomId !== null && <SpeakersButton roomId={roomId} />}
      <IconButton
        icon={Ellipsis}
        label={t('player.more')}
        background="surfaceRaised"
        onPress={() => navigator.openSheet({ name: 'playerMenu', params: {} })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.playerHeader,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen - 3,
  },
  roomTarget: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  room: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.round,
  },
  roomLabel: { flexShrink: 1 },
});
