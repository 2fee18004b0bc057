import Speaker from 'lucide-react-native/icons/speaker';
import { getRoomLabel } from '../../connection/rooms';
import { useSelectedRoomId } from '../../connection/selected-room';
import { ServerArtwork } from '../../connection/ServerArtwork';
import { usePlayback } from '../../connection/session-context';
import { useEntry, useNavigator } from '../../navigation/navigator';
import { Sheet } from '../../navigation/Sheet';
import { t } from '../../text/translate';
import { Icon } from '../../ui/Icon';
import { MenuRows } from '../../ui/MenuRows';
import { Row } from '../../ui/Row';
import { sizes } from '../../ui/tokens';
import { ItemLinkRows } from '../media-items';
import { useNowPlaying } from '../now-playing';

export function PlayerMenuSheet() {
  const { close } = useEntry();
  const navigator = useNavigator();
  const roomId = useSelectedRoomId();
  const roomLabel = usePlayback((data) => getRoomLabel(data, roomId));
  const nowPlaying = useNowPlaying(roomId);
  const item = nowPlaying?.mediaItem;

  return (
    <Sheet
      title={nowPlaying?.title ?? t('nowPlaying.nothingPlaying')}
      subtitle={nowPlaying?.artist}
      leading={
        nowPlaying && (
          <ServerArtwork image={nowPlaying.image} name={nowPlaying.title} size={sizes.thumbnail} />
        )
      }
    >
      <MenuRows>
        {item && <ItemLinkRows item={item} />}
        <Row
          title={t('player.switchRoom')}
          subtitle={roomLabel ?? undefined}
          leading={<Icon icon={Speaker} />}
          onPress={() => {
            close();
            navigator.openSheet({ name: 'roomPicker', params: {} });
          }}
        />
      </MenuRows>
    </Sheet>
  );
}
