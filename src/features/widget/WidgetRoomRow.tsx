import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { PlaybackData } from '../../connection/playback-state';
import { usePlayback } from '../../connection/session-context';
import { useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { LinkRow } from '../settings';
import { useStoredRoomId } from './widget-room';

function describeSelection(data: PlaybackData, roomId: string | null): string {
  if (roomId === null) return t('surfaces.widget.followApp');
  return data.players[roomId]?.name ?? t(data.isLoaded ? 'rooms.missing' : 'common.loading');
}

export function WidgetRoomRow() {
  const navigator = useNavigator();
  const roomId = useStoredRoomId();
  const choice = usePlayback((data) => describeSelection(data, roomId));

  return (
    <LinkRow
      icon={LayoutGrid}
      title={t('surfaces.widget.room')}
      subtitle={choice}
      onPress={() => navigator.openSheet({ name: 'widgetRoom', params: {} })}
    />
  );
}
