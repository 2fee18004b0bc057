import { t } from '../../text/translate';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { ScrollingContent } from '../../ui/ScrollingContent';
import { NoRooms } from './NoRooms';
import { RoomRow } from './RoomRow';
import { useRoomIds } from './use-room-ids';

export function RoomsScreen() {
  const roomIds = useRoomIds();
  return (
    <Screen title={t('common.tabs.rooms')}>
      <ScrollingContent>
        {roomIds.length === 0 ? (
          <NoRooms />
        ) : (
          <Card>
            {roomIds.map((roomId) => (
              <RoomRow key={roomId} roomId={roomId} />
            ))}
          </Card>
        )}
      </ScrollingContent>
    </Screen>
  );
}
