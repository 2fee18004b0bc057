import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlayback } from '../../connection/session-context';
import { t } from '../../text/translate';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { spacing } from '../../ui/tokens';
import { CHECK_MARK_SIZE, CheckMark } from './CheckMark';
import { NoRooms } from './NoRooms';
import { useSortedIds } from './use-sorted-ids';

interface RoomChecklistProps {
  selectedIds: string[];
  /** Receives the selection in the order in which the rooms were checked. */
  onChange: (selectedIds: string[]) => void;
  /** Content below a selected room, such as its volume. */
  renderDetail?: (roomId: string) => ReactNode;
  /** The last known name of a selected room that the server no longer has. */
  getMissingName?: (roomId: string) => string | undefined;
  /** The reason why a room cannot be checked. A checked one can still be unchecked. */
  getRestriction?: (roomId: string) => string | undefined;
}

function ChecklistRow({ roomId, ...list }: RoomChecklistProps & { roomId: string }) {
  const name = usePlayback((data) => data.players[roomId]?.name);
  const note = usePlayback(({ players, isLoaded }) => {
    if (!players[roomId]) return isLoaded ? t('rooms.missing') : undefined;
    return players[roomId].isAvailable ? undefined : t('rooms.unavailable');
  });
  const restriction = list.getRestriction?.(roomId);
  const isChecked = list.selectedIds.includes(roomId);
  const otherIds = list.selectedIds.filter((id) => id !== roomId);

  return (
    <View>
      <Row
        role="checkbox"
        aria-checked={isChecked}
        title={name ?? list.getMissingName?.(roomId) ?? t('rooms.missingRoom')}
        subtitle={restriction ?? note}
        disabled={restriction !== undefined && !isChecked}
        leading={<CheckMark isChecked={isChecked} />}
        onPress={() => list.onChange(isChecked ? otherIds : [...otherIds, roomId])}
      />
      {isChecked && list.renderDetail && (
        <View style={styles.detail}>{list.renderDetail(roomId)}</View>
      )}
    </View>
  );
}

/** A form field that chooses rooms. Unavailable rooms can be chosen, since the form is for later. */
export function RoomChecklist(props: RoomChecklistProps) {
  const { selectedIds } = props;
  const knownIds = useSortedIds((data) =>
    Object.values(data.players).filter(({ id, isHidden }) => !isHidden || selectedIds.includes(id)),
  );
  const roomIds = [...new Set([...knownIds, ...selectedIds])];
  if (roomIds.length === 0) return <NoRooms />;

  return (
    <Card>
      {roomIds.map((roomId) => (
        <ChecklistRow key={roomId} roomId={roomId} {...props} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ detail: { paddingLeft: CHECK_MARK_SIZE + spacing.md } });
