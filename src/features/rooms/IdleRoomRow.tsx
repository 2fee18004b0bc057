import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import type { PlaybackData } from '../../connection/playback-state';
import { getActiveQueue } from '../../connection/rooms';
import { useCanSendCommands, usePlayback, useSession } from '../../connection/session-context';
import { setPlaying } from '../../connection/transport';
import { t } from '../../text/translate';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { spacing } from '../../ui/tokens';
import { PowerButton } from './PowerButton';
import { describeRoomStatus, getGroupName } from './room-selectors';
import { RoomIcon } from './RoomIcon';
import { useGroupSelection } from './use-group-selection';

function describeIdleRoom(data: PlaybackData, leaderId: string) {
  const isAvailable = data.players[leaderId]?.isAvailable ?? false;
  return {
    name: getGroupName(data, leaderId),
    status: describeRoomStatus(data, leaderId),
    isAvailable,
    lastTitle: isAvailable ? getActiveQueue(data, leaderId)?.currentItem?.name : undefined,
  };
}

export function IdleRoomRow({ leaderId }: { leaderId: string }) {
  const session = useSession();
  const canSendCommands = useCanSendCommands();
  const { isSelected, selectGroup } = useGroupSelection(leaderId);
  const { name, status, isAvailable, lastTitle } = usePlayback(
    useShallow((data) => describeIdleRoom(data, leaderId)),
  );

  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      title={name}
      subtitle={lastTitle === undefined ? status : t('rooms.playAgain', { title: lastTitle })}
      disabled={!isAvailable}
      leading={<RoomIcon roomId={leaderId} isSelected={isSelected} />}
      trailing={
        isSelected && (
          <View style={styles.check}>
            <Icon icon={Check} color="accent" />
          </View>
        )
      }
      onPress={selectGroup}
      style={styles.row}
      accessory={
        <>
          <PowerButton playerId={leaderId} />
          {lastTitle !== undefined && (
            <IconButton
              icon={Play}
              isFilled
              label={t('rooms.playAgainIn', { title: lastTitle, name })}
              disabled={!canSendCommands}
              onPress={() => void setPlaying(session, leaderId, true)}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.sm },
  check: { marginRight: 11 },
});
