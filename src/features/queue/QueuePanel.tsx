import ListMusic from 'lucide-react-native/icons/list-music';
import { useShallow } from 'zustand/shallow';
import type { PlaybackData } from '../../connection/playback-state';
import { getActiveQueue } from '../../connection/rooms';
import { useSelectedRoomId } from '../../connection/selected-room';
import { usePlayback } from '../../connection/session-context';
import { t } from '../../text/translate';
import { EmptyState } from '../../ui/EmptyState';
import { PlayerPanel } from '../now-playing';
import { QueueList } from './QueueList';
import { QueueSettingChips } from './QueueSettingChips';

function getQueueExtent(data: PlaybackData, roomId: string | null) {
  const queue = getActiveQueue(data, roomId);
  if (!queue?.itemCount) return null;
  const { id: queueId, itemCount, currentIndex, lastLockedIndex } = queue;
  return { queueId, itemCount, currentIndex: currentIndex ?? -1, lastLockedIndex };
}

/** The selected room's queue. */
export function QueuePanel() {
  const roomId = useSelectedRoomId();
  const extent = usePlayback(useShallow((data) => getQueueExtent(data, roomId)));

  return (
    <PlayerPanel>
      {roomId !== null && extent ? (
        <>
          <QueueSettingChips roomId={roomId} queueId={extent.queueId} />
          <QueueList key={extent.queueId} {...extent} />
        </>
      ) : (
        <EmptyState
          icon={ListMusic}
          title={t('queue.empty.title')}
          message={t('queue.empty.message')}
        />
      )}
    </PlayerPanel>
  );
}
