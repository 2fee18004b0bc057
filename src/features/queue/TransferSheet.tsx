import Speaker from 'lucide-react-native/icons/speaker';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { getNowPlaying } from '../../connection/now-playing';
import type { PlaybackData } from '../../connection/playback-state';
import { getLeader, getRoomLabel, getVisiblePlayers } from '../../connection/rooms';
import { useCanSendCommands, usePlayback, useSession } from '../../connection/session-context';
import { useEntry } from '../../navigation/navigator';
import type { SheetParams } from '../../navigation/routes';
import { Sheet } from '../../navigation/Sheet';
import { t } from '../../text/translate';
import { useAnnouncement } from '../../ui/accessibility';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { useColors } from '../../ui/theme';
import { describeRoomStatus, RoomIcon } from '../rooms';
import { transferPlayback } from './queue-actions';

/** One room for each other group. A transfer to a member would take it out of its group. */
function getTargetRoomIds(data: PlaybackData, sourceRoomId: string): string[] {
  const sourceLeaderId = getLeader(data, sourceRoomId)?.id;
  return getVisiblePlayers(data)
    .filter((player) => player.isAvailable && !player.leaderId && player.id !== sourceLeaderId)
    .map((player) => player.id);
}

function describeTarget(data: PlaybackData, roomId: string): string {
  const nowPlaying = getNowPlaying(data, roomId);
  if (!nowPlaying || nowPlaying.playbackState === 'idle') return describeRoomStatus(data, roomId);
  return t('queue.roomBusy', { title: nowPlaying.title });
}

interface TargetRowProps {
  roomId: string;
  isPending: boolean;
  disabled: boolean;
  onPress: () => void;
}

function TargetRow({ roomId, isPending, ...props }: TargetRowProps) {
  const { accent } = useColors();
  const label = usePlayback((data) => getRoomLabel(data, roomId) ?? '');
  const status = usePlayback((data) => describeTarget(data, roomId));
  useAnnouncement(isPending ? t('queue.transferring', { room: label }) : null);
  return (
    <Row
      {...props}
      title={label}
      subtitle={status}
      aria-busy={isPending}
      leading={<RoomIcon roomId={roomId} isSelected={false} />}
      accessory={isPending && <ActivityIndicator aria-hidden color={accent} />}
    />
  );
}

export function TransferSheet({ roomId }: SheetParams['transfer']) {
  const { close } = useEntry();
  const session = useSession();
  const canSendCommands = useCanSendCommands();
  const targetIds = usePlayback(useShallow((data) => getTargetRoomIds(data, roomId)));
  const [pendingRoomId, setPendingRoomId] = useState<string | null>(null);

  async function transferTo(targetRoomId: string) {
    setPendingRoomId(targetRoomId);
    if (await transferPlayback(session, roomId, targetRoomId)) close();
    else setPendingRoomId(null);
  }

  return (
    <Sheet title={t('queue.transferToRoom')}>
      {targetIds.map((targetId) => (
        <TargetRow
          key={targetId}
          roomId={targetId}
          isPending={targetId === pendingRoomId}
          disabled={!canSendCommands || pendingRoomId !== null}
          onPress={() => void transferTo(targetId)}
        />
      ))}
      {targetIds.length === 0 && (
        <EmptyState
          icon={Speaker}
          title={t('queue.noOtherRooms.title')}
          message={t('queue.noOtherRooms.message')}
        />
      )}
    </Sheet>
  );
}
