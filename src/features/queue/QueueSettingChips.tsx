import InfinityIcon from 'lucide-react-native/icons/infinity';
import { StyleSheet, View } from 'react-native';
import { toggleAutoplay } from '../../connection/queue-settings';
import { usePlayback, useSession } from '../../connection/session-context';
import { t } from '../../text/translate';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useQueueSettings, type SettingControl } from '../now-playing';

function SettingChip({ icon, label, valueText, isOn, ...props }: SettingControl) {
  const colors = useColors();
  const color = isOn ? 'background' : 'textPrimary';
  const backgroundColor = isOn ? colors.textPrimary : colors.surfaceRaised;
  return (
    <Touchable
      {...props}
      aria-label={label}
      aria-selected={isOn}
      aria-valuetext={valueText}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        <Icon icon={icon} size={16} color={color} />
        <Text variant="label" color={color} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function QueueSettingChips({ roomId, queueId }: { roomId: string; queueId: string }) {
  const session = useSession();
  const settings = useQueueSettings(roomId);
  const isAutoplayEnabled = usePlayback((data) => data.queues[queueId]?.isAutoplayEnabled ?? false);
  if (!settings) return null;

  const { shuffle, repeat } = settings;
  return (
    <View style={styles.row}>
      <SettingChip {...shuffle} />
      <SettingChip {...repeat} />
      <SettingChip
        icon={InfinityIcon}
        label={t('queue.autoplay')}
        isOn={isAutoplayEnabled}
        // A repeating queue has no end to continue from, so the server refuses autoplay.
        disabled={repeat.disabled || repeat.isOn}
        onPress={() => void toggleAutoplay(session, { id: queueId, isAutoplayEnabled })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: spacing.screen },
  target: { flexGrow: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: radii.round,
  },
});
