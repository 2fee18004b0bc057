import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import { useSession } from '../../connection/session-context';
import { BUILTIN_PROVIDER_ID, createPlaylist } from '../../music-assistant/playlists';
import type { Provider } from '../../music-assistant/providers';
import { useEntry, useNavigator } from '../../navigation/navigator';
import type { ModalParams } from '../../navigation/routes';
import { t } from '../../text/translate';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { SectionLabel } from '../../ui/SectionLabel';
import { describeProvider } from '../media-items';
import { usePlaylistServices } from './playlist-permissions';
import { invalidatePlaylistLists } from './playlist-queries';
import { PlaylistNameForm } from './PlaylistNameForm';

function describeScope({ instanceId }: Provider): string {
  return instanceId === BUILTIN_PROVIDER_ID
    ? t('playlists.create.anyService')
    : t('playlists.create.thisServiceOnly');
}

export function CreatePlaylistScreen({ onCreate }: ModalParams['createPlaylist']) {
  const session = useSession();
  const navigator = useNavigator();
  const { close } = useEntry();
  const services = usePlaylistServices();
  const [chosenInstanceId, setChosenInstanceId] = useState<string | null>(null);
  const instanceId = chosenInstanceId ?? services[0]?.instanceId ?? BUILTIN_PROVIDER_ID;

  async function submitPlaylist(name: string) {
    const playlist = await createPlaylist(session.getClient(), name, instanceId);
    invalidatePlaylistLists(session);
    close();
    if (onCreate) onCreate(playlist);
    else navigator.pushScreen({ name: 'playlist', params: { playlist } });
  }

  return (
    <PlaylistNameForm
      title={t('playlists.create.title')}
      initialName=""
      submitLabel={t('playlists.create.action')}
      failureTitle={t('playlists.create.failed')}
      onSubmit={submitPlaylist}
    >
      {services.length > 1 && (
        <View role="radiogroup" aria-label={t('playlists.create.service')}>
          <SectionLabel>{t('playlists.create.service')}</SectionLabel>
          <Card>
            {services.map((service) => (
              <Row
                key={service.instanceId}
                role="radio"
                aria-checked={service.instanceId === instanceId}
                title={describeProvider(service)}
                subtitle={describeScope(service)}
                subtitleLineCount={2}
                trailing={service.instanceId === instanceId && <Icon icon={Check} color="accent" />}
                onPress={() => setChosenInstanceId(service.instanceId)}
              />
            ))}
          </Card>
        </View>
      )}
    </PlaylistNameForm>
  );
}
