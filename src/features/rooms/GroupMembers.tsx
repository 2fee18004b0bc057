import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { getGroupSpeakers } from '../../connection/rooms';
import { usePlayback } from '../../connection/session-context';
import { getPlayerVolume } from '../../connection/volume';
import { t } from '../../text/translate';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { useHasLargeText } from '../../ui/text-system';
import { GroupVolume, SpeakerVolume } from '../volume';

function MemberRow({ playerId }: { playerId: string }) {
  const name = usePlayback((data) => data.players[playerId]?.name);
  const hasVolume = usePlayback((data) => getPlayerVolume(data.players[playerId]) !== null);
  const isStacked = useHasLargeText();
  const volumeStyle = !isStacked && styles.volume;
  return (
    <View style={!isStacked && styles.row}>
      <Text
        variant="label"
        numberOfLines={2}
        style={[styles.name, !isStacked && styles.inlineName]}
      >
        {name}
      </Text>
      {hasVolume ? (
        <SpeakerVolume playerId={playerId} style={volumeStyle} />
      ) : (
        <Text
          variant="secondary"
          color="textSecondary"
          style={isStacked ? styles.stackedNote : styles.volume}
        >
          {t('rooms.fixedVolume')}
        </Text>
      )}
    </View>
  );
}

/** A volume for each speaker of a group, or one volume when no speaker has its own. */
export function GroupMembers({ leaderId, name }: { leaderId: string; name: string }) {
  const speakerIds = usePlayback(
    useShallow((data) => getGroupSpeakers(data, leaderId).map(({ id }) => id)),
  );
  const hasSpeakerVolumes = usePlayback((data) =>
    getGroupSpeakers(data, leaderId).some((speaker) => getPlayerVolume(speaker) !== null),
  );
  const isGroup = speakerIds.length > 1;

  return (
    <>
      {isGroup && speakerIds.map((id) => <MemberRow key={id} playerId={id} />)}
      {(!isGroup || !hasSpeakerVolumes) && <GroupVolume roomId={leaderId} name={name} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  name: { fontWeight: '500' },
  inlineName: { width: '28%' },
  volume: { flex: 1 },
  stackedNote: { marginBottom: spacing.sm },
});
