import { StyleSheet, View } from 'react-native';
import { usePlayback, useSession } from '../../connection/session-context';
import type { Alarm } from '../../home-assistant/alarm';
import { useNavigator } from '../../navigation/navigator';
import { joinDetails } from '../../text/join-details';
import { t } from '../../text/translate';
import { Switch } from '../../ui/Switch';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { getAlarmService } from './alarm-service';
import { formatAlarmTime, formatWeekdays } from './format-alarm';

interface AlarmRowProps {
  alarm: Alarm;
  playerEntityIds: Record<string, string>;
  isHubReachable: boolean;
}

function getWarning(alarm: Alarm, playerEntityIds: Record<string, string>): string | null {
  if (alarm.isEditedOnHub) return t('alarms.editedOnHub');
  const hasOutdatedRoom = alarm.roomSets
    .flat()
    .some(({ playerId, entityId }) => playerEntityIds[playerId] !== entityId);
  return hasOutdatedRoom ? t('alarms.roomsChanged') : null;
}

export function AlarmRow({ alarm, playerEntityIds, isHubReachable }: AlarmRowProps) {
  const navigator = useNavigator();
  const { setEnabled } = getAlarmService(useSession());
  const rooms = alarm.roomSets.flat();
  const firstRoomName = usePlayback(({ players }) =>
    rooms.map(({ playerId }) => players[playerId]?.name).find(Boolean),
  );
  const roomLabel =
    firstRoomName && rooms.length > 1
      ? t('common.roomWithOthers', { name: firstRoomName, otherCount: rooms.length - 1 })
      : firstRoomName;
  const time = formatAlarmTime(alarm.time);
  const summary = joinDetails([formatWeekdays(alarm.weekdays), roomLabel, alarm.media.name]);
  const warning = getWarning(alarm, playerEntityIds);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('alarms.editLabel', { time, summary })}
        accessibilityHint={warning ?? undefined}
        onPress={() => navigator.openModal({ name: 'alarmEditor', params: { alarm } })}
        style={styles.text}
      >
        <Text variant="title" color={alarm.isEnabled ? 'textPrimary' : 'textSecondary'} isTabular>
          {time}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={2}>
          {summary}
        </Text>
        {warning !== null && (
          <Text variant="secondary" color="danger">
            {warning}
          </Text>
        )}
      </Touchable>
      <Switch
        label={t('alarms.switchLabel', { time })}
        isOn={alarm.isEnabled}
        disabled={!isHubReachable}
        onChange={(isEnabled) => void setEnabled(alarm, isEnabled)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, paddingVertical: spacing.md },
});
