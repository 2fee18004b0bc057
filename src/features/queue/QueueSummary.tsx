import { StyleSheet, View } from 'react-native';
import { MAXIMUM_SNAPSHOT_ITEM_COUNT } from '../../connection/queue-snapshot';
import { useCanSendCommands, useSession } from '../../connection/session-context';
import { useCapabilities } from '../../connection/use-capabilities';
import { useNavigator } from '../../navigation/navigator';
import { formatTotalDuration } from '../../text/format-duration';
import { joinDetails } from '../../text/join-details';
import { t } from '../../text/translate';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { clearItems } from './queue-actions';

interface QueueSummaryProps {
  queueId: string;
  itemCount: number;
  remainingCount: number;
  /** Null unless every remaining item is loaded. */
  remainingSeconds: number | null;
}

function describeRemaining(count: number, seconds: number | null): string {
  if (count === 0) return t('queue.nothingNext');
  const time = seconds && t('common.timeLeft', { duration: formatTotalDuration(seconds) });
  return joinDetails([t('common.trackCount', { count }), time]);
}

function TextButton({
  text,
  label,
  onPress,
}: {
  text: string;
  label: string;
  onPress: () => void;
}) {
  const canSendCommands = useCanSendCommands();
  return (
    <Touchable
      aria-label={label}
      disabled={!canSendCommands}
      onPress={onPress}
      style={styles.button}
    >
      <Text variant="button" color="accent" maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </Touchable>
  );
}

export function QueueSummary({
  queueId,
  itemCount,
  remainingCount,
  remainingSeconds,
}: QueueSummaryProps) {
  const session = useSession();
  const navigator = useNavigator();
  const canSave = useCapabilities()?.canSaveQueueAsPlaylist;

  function requestClear() {
    const clear = () => void clearItems(session, queueId);
    if (itemCount <= MAXIMUM_SNAPSHOT_ITEM_COUNT) {
      clear();
      return;
    }
    navigator.openSheet({
      name: 'confirm',
      params: {
        title: t('queue.confirmClear.title', { count: itemCount }),
        message: t('queue.confirmClear.message'),
        actionLabel: t('queue.clear'),
        isDestructive: true,
        onConfirm: clear,
      },
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text role="heading" variant="section" maxFontSizeMultiplier={1.4}>
          {t('queue.upNext')}
        </Text>
        <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {describeRemaining(remainingCount, remainingSeconds)}
        </Text>
      </View>
      {canSave && (
        <TextButton
          text={t('queue.save')}
          label={t('queue.saveAsPlaylist')}
          onPress={() => navigator.openModal({ name: 'saveQueue', params: { queueId } })}
        />
      )}
      <TextButton text={t('queue.clear')} label={t('queue.clearQueue')} onPress={requestClear} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screen,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  button: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm, justifyContent: 'center' },
});
