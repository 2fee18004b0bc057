import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useSelectedRoomId } from '../../connection/selected-room';
import { usePlayback } from '../../connection/session-context';
import { useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScrollingContent } from '../../ui/ScrollingContent';
import { SectionLabel } from '../../ui/SectionLabel';
import { GroupCard } from './GroupCard';
import { IdleRoomRow } from './IdleRoomRow';
import { NoRooms } from './NoRooms';
import { PauseAllButton } from './PauseAllButton';
import { getActiveLeaders, getIdleLeaders } from './room-selectors';
import { RoomsSkeleton } from './RoomsSkeleton';
import { useSortedIds } from './use-sorted-ids';

function GroupSpeakersButton() {
  const navigator = useNavigator();
  const roomId = useSelectedRoomId();
  const isAvailable = usePlayback((data) => data.players[roomId ?? '']?.isAvailable);
  if (!isAvailable) return null;
  return (
    <IconButton
      icon={SlidersHorizontal}
      iconSize={18}
      label={t('rooms.groupSpeakers')}
      background="surfaceRaised"
      onPress={() => navigator.openSheet({ name: 'speakerPicker', params: {} })}
    />
  );
}

export function RoomsScreen() {
  const activeIds = useSortedIds(getActiveLeaders);
  const idleIds = useSortedIds(getIdleLeaders);
  return (
    <Screen
      title={t('common.tabs.rooms')}
      actions={
        <>
          <PauseAllButton />
          <GroupSpeakersButton />
        </>
      }
    >
      <ScrollingContent>
        {activeIds.map((id) => (
          <GroupCard key={id} leaderId={id} />
        ))}
        {idleIds.length > 0 && (
          <>
            <SectionLabel>{t('rooms.notPlaying')}</SectionLabel>
            <Card>
              {idleIds.map((id) => (
                <IdleRoomRow key={id} leaderId={id} />
              ))}
            </Card>
          </>
        )}
        {activeIds.length + idleIds.length === 0 && <NoRooms skeleton={<RoomsSkeleton />} />}
      </ScrollingContent>
    </Screen>
  );
}
