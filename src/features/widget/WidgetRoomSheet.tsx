import Check from 'lucide-react-native/icons/check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getVisiblePlayers } from '../../connection/rooms';
import { usePlayback, useSession } from '../../connection/session-context';
import { useEntry } from '../../navigation/navigator';
import { Sheet } from '../../navigation/Sheet';
import { t } from '../../text/translate';
import { Icon } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { Row } from '../../ui/Row';
import { describeRoomStatus, RoomIcon } from '../rooms';
import { useSaveSetting } from '../settings';
import { getWidgetRoomSetting, useStoredRoomId } from './widget-room';

interface OptionRowProps {
  roomId: string | null;
  title: string;
  subtitle: string;
  leading: ReactNode;
}

function OptionRow({ roomId, ...rowProps }: OptionRowProps) {
  const { close } = useEntry();
  const saveRoomId = useSaveSetting(getWidgetRoomSetting(useSession()));
  const isSelected = useStoredRoomId() === roomId;

  return (
    <Row
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon icon={Check} color="accent" />}
      onPress={() => {
        saveRoomId(roomId);
        close();
      }}
    />
  );
}

function RoomOption({ roomId, isSelected }: { roomId: string; isSelected: boolean }) {
  const name = usePlayback((data) => data.players[roomId]?.name ?? '');
  const status = usePlayback((data) => describeRoomStatus(data, roomId));
  const icon = <RoomIcon roomId={roomId} isSelected={isSelected} />;
  return <OptionRow roomId={roomId} title={name} subtitle={status} leading={icon} />;
}

export function WidgetRoomSheet() {
  const storedId = useStoredRoomId();
  const roomIds = usePlayback(useShallow((data) => getVisiblePlayers(data).map(({ id }) => id)));

  return (
    <Sheet title={t('surfaces.widget.room')} subtitle={t('surfaces.widget.sheetHint')}>
      <OptionRow
        roomId={null}
        title={t('surfaces.widget.followApp')}
        subtitle={t('surfaces.widget.followAppDetail')}
        leading={<IconBadge icon={Smartphone} color={storedId === null ? 'accent' : undefined} />}
      />
      {roomIds.map((roomId) => (
        <RoomOption key={roomId} roomId={roomId} isSelected={roomId === storedId} />
      ))}
    </Sheet>
  );
}
