import { StyleSheet, View } from 'react-native';
import type { PlaybackData } from '../../connection/playback-state';
import { getNowPlaying } from '../../connection/now-playing';
import { useCanSendCommands, usePlayback } from '../../connection/session-context';
import { t } from '../../text/translate';
import { Row } from '../../ui/Row';
import { useHasLargeText } from '../../ui/text-system';
import { spacing } from '../../ui/tokens';
import { SpeakerVolume } from '../volume';
import { CHECK_MARK_SIZE, CheckMark } from './CheckMark';
import { describeRoomStatus } from './room-selectors';
import { getLockReason, getMemberIds } from './speaker-selection';

interface SpeakerRowProps {
  /** Any room of the group that the picker edits. */
  roomId: string;
  playerId: string;
  isChecked: boolean;
  isPending: boolean;
  onToggle: () => void;
}

/** The sheet's header already names the group's track, so a member shows only its state. */
function describeSpeakerStatus(data: PlaybackData, roomId: string, playerId: string): string {
  const playbackState = getNowPlaying(data, roomId)?.playbackState ?? 'idle';
  return playbackState !== 'idle' && getMemberIds(data, roomId).includes(playerId)
    ? t(`rooms.picker.${playbackState}`)
    : describeRoomStatus(data, playerId);
}

export function SpeakerRow({ roomId, playerId, isChecked, isPending, onToggle }: SpeakerRowProps) {
  const canSendCommands = useCanSendCommands();
  const isStacked = useHasLargeText();
  const name = usePlayback((data) => data.players[playerId]?.name ?? '');
  const status = usePlayback((data) => describeSpeakerStatus(data, roomId, playerId));
  // A pending row passes through groups in which it would be locked.
  const lockReason = usePlayback((data) =>
    isPending ? null : getLockReason(data, roomId, playerId),
  );
  const isDisabled = lockReason !== null || !canSendCommands;

  return (
    <View style={!isStacked && styles.inline}>
      <Row
        role="checkbox"
        aria-checked={isPending ? 'mixed' : isChecked}
        aria-busy={isPending}
        title={name}
        subtitle={isPending ? t('rooms.picker.pending') : (lockReason ?? status)}
        subtitleLineCount={lockReason === null ? 1 : 2}
        leading={<CheckMark isChecked={isChecked} isPending={isPending} />}
        disabled={isDisabled}
        onPress={onToggle}
        style={!isStacked && styles.inlineRow}
      />
      {(lockReason === null || isChecked) && (
        <SpeakerVolume
          playerId={playerId}
          isCompact
          style={isStacked ? styles.stackedVolume : styles.inlineVolume}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inlineRow: { flex: 1 },
  inlineVolume: { width: '44%' },
  stackedVolume: { marginLeft: CHECK_MARK_SIZE + spacing.md },
});
