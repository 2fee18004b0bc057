import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ListMusic from 'lucide-react-native/icons/list-music';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet, View } from 'react-native';
import type { NowPlaying } from '../../connection/now-playing';
import { useCanSendCommands } from '../../connection/session-context';
import { useCapabilities } from '../../connection/use-capabilities';
import { useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { spacing } from '../../ui/tokens';
import { ActionButton } from './ActionButton';
import { OutputButton } from './OutputButton';
import { useSleepTimerRemaining } from './sleep-timer';

function SleepTimerButton({ roomId, disabled }: { roomId: string; disabled: boolean }) {
  const navigator = useNavigator();
  const remaining = useSleepTimerRemaining(roomId);
  if (!useCapabilities()?.canSetSleepTimer) return null;
  return (
    <ActionButton
      icon={Moon}
      label={remaining ?? t('player.sleepTimer.short')}
      aria-label={t('player.sleepTimer.title')}
      aria-valuetext={remaining ?? undefined}
      isActive={remaining !== null}
      disabled={disabled}
      onPress={() => navigator.openSheet({ name: 'sleepTimer', params: { roomId } })}
    />
  );
}

export function ActionRow({ roomId, nowPlaying }: { roomId: string; nowPlaying: NowPlaying }) {
  const navigator = useNavigator();
  const canSendCommands = useCanSendCommands();
  const hasQueue = nowPlaying.kind !== 'external';

  return (
    <View style={styles.row}>
      {nowPlaying.mediaItem?.mediaType === 'track' && (
        <ActionButton
          icon={MessageSquareQuote}
          label={t('player.lyrics.title')}
          onPress={() => navigator.openSheet({ name: 'lyrics', params: {} })}
        />
      )}
      <SleepTimerButton roomId={roomId} disabled={!canSendCommands} />
      {hasQueue && (
        <ActionButton
          icon={ArrowRightLeft}
          label={t('queue.transfer')}
          disabled={!canSendCommands}
          onPress={() => navigator.openSheet({ name: 'transfer', params: { roomId } })}
        />
      )}
      <OutputButton roomId={roomId} canTransfer={hasQueue} />
      {hasQueue && (
        <ActionButton
          icon={ListMusic}
          label={t('queue.title')}
          onPress={() => navigator.openSheet({ name: 'queue', params: {} })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', marginHorizontal: -spacing.sm } });
