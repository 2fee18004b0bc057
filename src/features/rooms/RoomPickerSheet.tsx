import { useEntry } from '../../navigation/navigator';
import type { SheetParams } from '../../navigation/routes';
import { Sheet } from '../../navigation/Sheet';
import { t } from '../../text/translate';
import { NoRooms } from './NoRooms';
import { getListedPlayers } from './room-selectors';
import { RoomRow } from './RoomRow';
import { useSortedIds } from './use-sorted-ids';

export function RoomPickerSheet({ onSelect }: SheetParams['roomPicker']) {
  const { close } = useEntry();
  const roomIds = useSortedIds(getListedPlayers);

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
