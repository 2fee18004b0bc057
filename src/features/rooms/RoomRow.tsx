import Check from 'lucide-react-native/icons/check';
import { getRoomLabel } from '../../connection/rooms';
import { getRoomSelection, useSelectedRoomId } from '../../connection/selected-room';
import { usePlayback, useSession } from '../../connection/session-context';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { describeRoomStatus } from './room-selectors';
import { RoomIcon } from './RoomIcon';

/** A row of the room picker. It selects the room when pressed. */
export function RoomRow({
  roomId,
  onSelect,
}: {
  roomId: string;
  onSelect: (roomId: string) => void;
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
      leading={<RoomIcon roomId={roomId} isSelected={isSelected} />}
      trailing={isSelected && <Icon icon={Check} color="accent" />}
      onPress={() => {
        getRoomSelection(session).selectRoom(roomId);
        onSelect(roomId);
      }}
    />
  );
}
