import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { PlaybackData } from '../../connection/playback-state';
import { usePlayback } from '../../connection/session-context';
import { useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { Row } from '../../ui/Row';
import { SectionLabel } from '../../ui/SectionLabel';
import { useChosenRoomId } from './widget-room';

function describeChoice(data: PlaybackData, roomId: string | null): string {
  if (roomId === null) return t('surfaces.widget.followApp');
  return data.players[roomId]?.name ?? t(data.isLoaded ? 'rooms.missing' : 'common.loading');
}

export function WidgetSection() {
  const navigator = useNavigator();
  const roomId = useChosenRoomId();
  const choice = usePlayback((data) => describeChoice(data, roomId));

  return (
    <>
      <SectionLabel>{t('surfaces.widget.section')}</SectionLabel>
      <Card>
        <Row
          leading={<IconBadge icon={LayoutGrid} />}
          title={t('surfaces.widget.room')}
          subtitle={choice}
          trailing={<Icon icon={ChevronRight} size={18} color="textSecondary" />}
          onPress={() => navigator.openSheet({ name: 'widgetRoom', params: {} })}
        />
      </Card>
    </>
  );
}
