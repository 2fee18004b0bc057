import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { PlaybackData } from '../../connection/playback-state';
import { ServerArtwork } from '../../connection/ServerArtwork';
import { useCanSendCommands, usePlayback } from '../../connection/session-context';
import { useImageTint } from '../../connection/use-image-tint';
import { useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { PillButton } from '../../ui/PillButton';
import { Text } from '../../ui/Text';
import { createTint } from '../../ui/tint';
import { TintedCard } from '../../ui/TintedCard';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useHasLargeText } from '../../ui/text-system';
import { useIsNarrowViewport } from '../../ui/viewport';
import { resolveRooms } from './plan-scene';
import type { Scene } from './scene';
import { useSceneService } from './scene-service';

const ARTWORK_SIZE = 84;
const SMALL_ARTWORK_SIZE = 56;
const NO_BREAK_SPACE = '\u00a0';

/** "Kitchen 30 · Study 50", or the count of a longer list. */
function describeRooms(data: PlaybackData, scene: Scene): string {
  const rooms = resolveRooms(data, scene.rooms);
  return rooms.length > 2
    ? t('scenes.roomCount', { roomCount: rooms.length })
    : rooms
        .map(({ name, volume }) => `${name} ${volume}`.replaceAll(' ', NO_BREAK_SPACE))
        .join(' · ');
}

export function SceneCard({ sceneId, scene }: { sceneId: string; scene: Scene }) {
  const navigator = useNavigator();
  const canSendCommands = useCanSendCommands();
  const { application, startScene } = useSceneService();
  const applyingId = useStore(application, (state) => state.sceneId);
  const roomDescription = usePlayback((data) => describeRooms(data, scene));
  const { name, media } = scene;
  const tint = useImageTint(media.image) ?? createTint(null);
  const isStacked = useHasLargeText();
  const artworkSize = useIsNarrowViewport() || isStacked ? SMALL_ARTWORK_SIZE : ARTWORK_SIZE;

  return (
    <TintedCard tint={tint} style={[styles.card, isStacked ? styles.stacked : styles.inline]}>
      <Touchable
        accessibilityHint={t('scenes.editHint')}
        onPress={() => navigator.openModal({ name: 'sceneEditor', params: { sceneId } })}
        style={[styles.summary, isStacked ? styles.stackedSummary : styles.inlineSummary]}
      >
        <ServerArtwork
          image={media.image}
          name={media.name}
          size={artworkSize}
          radius={radii.cover}
        />
        <View style={styles.text}>
          <Text variant="cardTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {scene.shuffle ? t('scenes.shuffled', { name: media.name }) : media.name}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {roomDescription}
          </Text>
        </View>
      </Touchable>
      <PillButton
        label={t('scenes.apply')}
        aria-label={t('scenes.applyScene', { name })}
        isInverted
        maxFontSizeMultiplier={2}
        isBusy={applyingId === sceneId}
        disabled={!canSendCommands || (applyingId !== null && applyingId !== sceneId)}
        onPress={() => void startScene(sceneId, scene)}
      />
    </TintedCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: 10, marginBottom: spacing.md },
  inline: { flexDirection: 'row', alignItems: 'center' },
  stacked: { alignItems: 'flex-end', paddingBottom: 10 },
  inlineSummary: { flex: 1 },
  stackedSummary: { alignSelf: 'stretch', paddingBottom: spacing.xs },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    paddingRight: 2,
  },
  text: { flex: 1, gap: 2 },
});
