import Check from 'lucide-react-native/icons/check';
import Speaker from 'lucide-react-native/icons/speaker';
import { getNowPlaying } from '../../connection/now-playing';
import type { PlaybackData } from '../../connection/playback-state';
import { getRoomLabel } from '../../connection/rooms';
import { getRoomSelection, useSelectedRoomId } from '../../connection/selected-room';
import { usePlayback, useSession } from '../../connection/session-context';
import { t } from '../../text/translate';
import { Icon } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { Row } from '../../ui/Row';

function describeRoomStatus(data: PlaybackData, roomId: string): string {
  if (!data.players[roomId]?.isAvailable) return t('rooms.unavailable');
  const nowPlaying = getNowPlaying(data, roomId);
  if (!nowPlaying || nowPlaying.playbackState === 'idle') return t('rooms.ready');
  return t(`rooms.${nowPlaying.playbackState}`, { title: nowPlaying.title });
}

/** Selects the room when pressed. */
export function RoomRow({
  roomId,
  onSelect,
}: {
  roomId: string;
  onSelect?: (roomId: string) => void;
}) {
  const session = useSession();
  const isSelected = useSelectedRoomId() === roomId;
  const label = usePlayback((data) => getRoomLabel(data, roomId) ?? '');
  const status = usePlayback((data) => describeRoomStatus(data, roomId));
  const isAvailable = usePlayback((data) => data.players[roomId]?.isAvailable ?? false);

  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      title={label}
      subtitle={status}
      disabled={!isAvailable}
      leading={<IconBadge icon={Speaker} color={isSelected ? 'accent' : 'textPrimary'} />}
      trailing={isSelected && <Icon icon={Check} color="accent" />}
      onPress={() => {
        getRoomSelection(session).selectRoom(roomId);
        onSelect?.(roomId);
      }}
    />
  );
}
