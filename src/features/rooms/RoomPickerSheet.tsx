import { useEntry } from '../../navigation/navigator';
import type { SheetParams } from '../../navigation/routes';
import { Sheet } from '../../navigation/Sheet';
import { t } from '../../text/translate';
import { NoRooms } from './NoRooms';
import { RoomRow } from './RoomRow';
import { useRoomIds } from './use-room-ids';

export function RoomPickerSheet({ onSelect }: SheetParams['roomPicker']) {
  const { close } = useEntry();
  const roomIds = useRoomIds();

  function handleSelect(roomId: string) {
    close();
    onSelect?.(roomId);
  }

  return (
    <Sheet title={t('rooms.chooseRoom')}>
      {roomIds.map((roomId) => (
        <RoomRow key={roomId} roomId={roomId} onSelect={handleSelect} />
      ))}
      {roomIds.length === 0 && <NoRooms />}
    </Sheet>
  );
}
