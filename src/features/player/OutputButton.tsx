import Airplay from 'lucide-react-native/icons/airplay';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { getGroupSpeakers, getRoomLabel } from '../../connection/rooms';
import { useCanSendCommands, usePlayback, useSession } from '../../connection/session-context';
import { useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { usePlatform } from '../../ui/platform-context';
import { getPhoneStatusStore } from '../phone-playback';
import { transferPlayback } from '../queue';
import { ActionButton } from './ActionButton';

function RoutePickerButton() {
  const { routePicker } = usePlatform();
  const label = t('phone.output.label');
  if ('openDialog' in routePicker) {
    return <ActionButton icon={Airplay} label={label} onPress={routePicker.openDialog} />;
  }
  return (
    <View style={styles.container}>
      <ActionButton icon={Airplay} label={label} aria-hidden />
      <routePicker.OverlayButton style={StyleSheet.absoluteFill} />
    </View>
  );
}

/** The system's picker routes only the phone's audio, so a room's music must move there first. */
function MoveToPhoneButton({ roomId, phoneId }: { roomId: string; phoneId: string }) {
  const session = useSession();
  const navigator = useNavigator();
  const room = usePlayback((data) => getRoomLabel(data, roomId) ?? '');

  function offerTransfer() {
    navigator.openSheet({
      name: 'confirm',
      params: {
        title: t('phone.output.moveTitle'),
        message: t('phone.output.moveMessage', { room }),
        actionLabel: t('phone.output.moveAction'),
        onConfirm: () => void transferPlayback(session, roomId, phoneId),
      },
    });
  }

  return (
    <ActionButton
      icon={Airplay}
      label={t('phone.output.label')}
      disabled={!useCanSendCommands()}
      onPress={offerTransfer}
    />
  );
}

export function OutputButton({ roomId, canTransfer }: { roomId: string; canTransfer: boolean }) {
  const phoneId = useStore(getPhoneStatusStore(useSession()), (status) => status.playerId);
  const includesPhone = usePlayback((data) =>
    getGroupSpeakers(data, roomId).some(({ id }) => id === phoneId),
  );
  const isPhoneAvailable = usePlayback((data) => data.players[phoneId ?? '']?.isAvailable);
  if (includesPhone) return <RoutePickerButton />;
  if (phoneId === null || !isPhoneAvailable || !canTransfer) return null;
  return <MoveToPhoneButton roomId={roomId} phoneId={phoneId} />;
}

const styles = StyleSheet.create({ container: { flex: 1 } });
