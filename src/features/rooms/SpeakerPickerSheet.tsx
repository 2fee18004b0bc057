import { useSelector } from '@xstate/react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createActor } from 'xstate';
import { useShallow } from 'zustand/shallow';
import { getGroupSpeakers } from '../../connection/rooms';
import { useSelectedRoomId } from '../../connection/selected-room';
import { ServerArtwork } from '../../connection/ServerArtwork';
import {
  useCanSendCommands,
  useIsOffline,
  usePlayback,
  useSession,
} from '../../connection/session-context';
import { getGroupVolume } from '../../connection/volume';
import { useEntry } from '../../navigation/navigator';
import type { SheetParams } from '../../navigation/routes';
import { Sheet } from '../../navigation/Sheet';
import { t } from '../../text/translate';
import { useAnnouncement } from '../../ui/accessibility';
import { Button } from '../../ui/Button';
import { usePlatform } from '../../ui/platform-context';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';
import { GroupVolume } from '../volume';
import { NoRooms } from './NoRooms';
import { getGroupName } from './room-selectors';
import { speakerPickerMachine } from './speaker-picker-machine';
import { getLockReason, getMemberIds } from './speaker-selection';
import { SpeakerRow } from './SpeakerRow';
import { useSortedIds } from './use-sorted-ids';
import { useTrackSummary } from './use-track-summary';

/** By state of the picker. A failure shows a toast, which is announced. */
const ANNOUNCEMENTS = {
  editing: null,
  pending: t('rooms.picker.waiting'),
  confirmed: t('rooms.picker.confirmed'),
};

/** The actor is never stopped, so a confirmed change finishes and reports after the sheet closes. */
function usePickerActor(roomId: string) {
  const session = useSession();
  const { haptics } = usePlatform();
  const [actor] = useState(() =>
    createActor(speakerPickerMachine, {
      input: { session, roomId, onConfirmed: haptics.playImpact },
    }).start(),
  );
  return actor;
}

/** The group's speakers at opening, then those that could join, then the others. Rows never move. */
function useSpeakerIds(roomId: string, memberIds: string[]): string[] {
  const session = useSession();
  const [initial] = useState(() => ({ roomId, data: session.playback.getState() }));
  const initialMemberIds = getMemberIds(initial.data, initial.roomId);
  const playerIds = useSortedIds((data) =>
    Object.values(data.players).filter(
      ({ id, isHidden, isGroup }) =>
        (!isHidden && !isGroup) || initialMemberIds.includes(id) || memberIds.includes(id),
    ),
  );
  const joinableIds = playerIds.filter((id) => !getLockReason(initial.data, initial.roomId, id));
  const knownMemberIds = initialMemberIds.filter((id) => playerIds.includes(id));
  return [...new Set([...knownMemberIds, ...joinableIds, ...playerIds])];
}

function AllSelectedVolume({ roomId }: { roomId: string }) {
  const backgroundColor = useColors().surfaceRaised;
  const isShown = usePlayback(
    (data) => getGroupSpeakers(data, roomId).length > 1 && getGroupVolume(data, roomId) !== null,
  );
  if (!isShown) return null;
  return (
    <View style={[styles.allSelected, { backgroundColor }]}>
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {t('rooms.picker.allSelected')}
      </Text>
      <GroupVolume roomId={roomId} name={t('rooms.picker.allSelected')} style={styles.volume} />
    </View>
  );
}

export function SpeakerPickerSheet(params: SheetParams['speakerPicker']) {
  const { close } = useEntry();
  const canSendCommands = useCanSendCommands();
  const isOffline = useIsOffline();
  const selectedRoomId = useSelectedRoomId();
  const actor = usePickerActor(params.roomId ?? selectedRoomId ?? '');
  const { value: state, context } = useSelector(actor, (snapshot) => snapshot);
  const { roomId, pendingIds } = context;
  const memberIds = usePlayback(useShallow((data) => getMemberIds(data, roomId)));
  const selectedIds = context.selectedIds ?? memberIds;
  const speakerIds = useSpeakerIds(roomId, memberIds);
  const groupName = usePlayback((data) => getGroupName(data, roomId));
  const track = useTrackSummary(roomId);
  useAnnouncement(ANNOUNCEMENTS[state]);
  const hasSelection = speakerIds.some((id) => selectedIds.includes(id));

  const editingLabel = hasSelection ? t('rooms.picker.confirm') : t('rooms.picker.chooseOne');
  const footer =
    state === 'confirmed' ? (
      <Button label={t('rooms.picker.done')} onPress={close} />
    ) : (
      <Button
        label={state === 'pending' ? t('rooms.picker.waiting') : editingLabel}
        isBusy={state === 'pending'}
        disabled={!hasSelection || !canSendCommands}
        onPress={context.selectedIds ? () => actor.send({ type: 'confirm' }) : close}
      />
    );

  return (
    <Sheet
      title={t('rooms.picker.title')}
      // The sheet can cover the connection banner.
      subtitle={isOffline ? t('common.errors.unreachable') : (track?.description ?? groupName)}
      leading={
        track && <ServerArtwork image={track.image} name={track.title} size={sizes.thumbnail} />
      }
      footer={speakerIds.length > 0 && footer}
    >
      <AllSelectedVolume roomId={roomId} />
      {speakerIds.map((playerId) => (
        <SpeakerRow
          key={playerId}
          roomId={roomId}
          playerId={playerId}
          isChecked={selectedIds.includes(playerId)}
          isPending={pendingIds.includes(playerId)}
          onToggle={() => actor.send({ type: 'toggle', playerId })}
        />
      ))}
      {speakerIds.length === 0 && <NoRooms />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  allSelected: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
  },
  volume: { flex: 1 },
});
