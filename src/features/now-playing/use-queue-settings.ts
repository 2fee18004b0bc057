import Repeat from 'lucide-react-native/icons/repeat';
import Repeat1 from 'lucide-react-native/icons/repeat-1';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useShallow } from 'zustand/shallow';
import { cycleRepeatMode, toggleShuffle } from '../../connection/queue-settings';
import { getActiveQueue } from '../../connection/rooms';
import { useCanSendCommands, usePlayback, useSession } from '../../connection/session-context';
import { t } from '../../text/translate';
import type { IconShape } from '../../ui/Icon';

/** A setting of the queue, which the player draws as an icon and the queue as a chip. */
export interface SettingControl {
  icon: IconShape;
  label: string;
  /** Names the state of a setting that has more than two. */
  valueText?: string;
  isOn: boolean;
  disabled: boolean;
  onPress: () => void;
}

/** Returns null when the room has no queue. */
export function useQueueSettings(
  roomId: string,
): { shuffle: SettingControl; repeat: SettingControl } | null {
  const session = useSession();
  const canSendCommands = useCanSendCommands();
  const queue = usePlayback(
    useShallow((data) => {
      const activeQueue = getActiveQueue(data, roomId);
      if (!activeQueue) return null;
      const { id, isShuffled, repeatMode, isDynamic } = activeQueue;
      return { id, isShuffled, repeatMode, isDynamic };
    }),
  );
  if (!queue) return null;

  const disabled = !canSendCommands || queue.isDynamic;
  return {
    shuffle: {
      icon: Shuffle,
      label: t('nowPlaying.shuffle'),
      isOn: queue.isShuffled,
      disabled,
      onPress: () => void toggleShuffle(session, queue),
    },
    repeat: {
      icon: queue.repeatMode === 'one' ? Repeat1 : Repeat,
      label: t('nowPlaying.repeat'),
      valueText: t(`nowPlaying.repeatModes.${queue.repeatMode}`),
      isOn: queue.repeatMode !== 'off',
      disabled,
      onPress: () => void cycleRepeatMode(session, queue),
    },
  };
}
