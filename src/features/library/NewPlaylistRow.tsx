import Plus from 'lucide-react-native/icons/plus';
import { useCanSendCommands } from '../../connection/session-context';
import { useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { IconBadge } from '../../ui/IconBadge';
import { Row } from '../../ui/Row';
import { sizes } from '../../ui/tokens';
import { usePlaylistServices } from '../playlists';

/** Hidden when no service lets the user create a playlist. */
export function NewPlaylistRow() {
  const navigator = useNavigator();
  const canSendCommands = useCanSendCommands();
  if (usePlaylistServices().length === 0) return null;
  return (
    <Row
      title={t('playlists.create.title')}
      titleColor="accent"
      leading={<IconBadge icon={Plus} diameter={sizes.thumbnail} color="accent" />}
      disabled={!canSendCommands}
      onPress={() => navigator.openModal({ name: 'createPlaylist', params: {} })}
    />
  );
}
