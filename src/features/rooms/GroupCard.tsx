import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { ServerArtwork } from '../../connection/ServerArtwork';
import { useCanSendCommands, usePlayback, useSession } from '../../connection/session-context';
import { setPlaying } from '../../connection/transport';
import { t } from '../../text/translate';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { createTint } from '../../ui/tint';
import { TintedCard } from '../../ui/TintedCard';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { GroupMembers } from './GroupMembers';
import { PowerButton } from './PowerButton';
import { getGroupName } from './room-selectors';
import { useGroupSelection } from './use-group-selection';
import { useTrackSummary } from './use-track-summary';

const ARTWORK_SIZE = 56;

/** A group or single room that is playing or paused. Pressing its header selects it. */
export function GroupCard({ leaderId }: { leaderId: string }) {
  const session = useSession();
  const canSendCommands = useCanSendCommands();
  const borderColor = useColors().accent;
  const { isSelected, selectGroup } = useGroupSelection(leaderId);
  const name = usePlayback((data) => getGroupName(data, leaderId));
  const track = useTrackSummary(leaderId);
  if (!track) return null;

  return (
    <TintedCard tint={createTint(track.palette)} style={styles.card}>
      <View style={styles.header}>
        <Touchable
          role="radio"
          aria-checked={isSelected}
          onPress={selectGroup}
          style={styles.summary}
        >
          <ServerArtwork image={track.image} name={track.title} size={ARTWORK_SIZE} />
          <View style={styles.text}>
            <Text variant="cardTitle" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="secondary" color="textSecondary" numberOfLines={1}>
              {track.description}
            </Text>
          </View>
        </Touchable>
        <PowerButton playerId={leaderId} />
        {track.canPlayPause && (
          <IconButton
            icon={track.isPlaying ? Pause : Play}
            isFilled
            label={t(track.isPlaying ? 'rooms.pauseRoom' : 'rooms.playRoom', { name })}
            color="background"
            background="textPrimary"
            diameter={sizes.touchTarget}
            disabled={!canSendCommands}
            onPress={() => void setPlaying(session, leaderId, !track.isPlaying)}
          />
        )}
      </View>
      <GroupMembers leaderId={leaderId} name={name} />
      {isSelected && <View style={[styles.outline, { borderColor }]} />}
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: 10 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2, marginRight: spacing.xs },
  outline: {
    position: 'absolute',
    inset: -spacing.xs,
    borderWidth: 2,
    borderRadius: radii.card + spacing.xs,
    pointerEvents: 'none',
  },
});
