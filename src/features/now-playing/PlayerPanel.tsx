import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getRoomLabel } from '../../connection/rooms';
import { useSelectedRoomId } from '../../connection/selected-room';
import { ServerArtwork } from '../../connection/ServerArtwork';
import { usePlayback } from '../../connection/session-context';
import { useEntry } from '../../navigation/navigator';
import { joinDetails } from '../../text/join-details';
import { t } from '../../text/translate';
import { useFocusTargetSetter } from '../../ui/accessibility';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { OfflineNotice } from './OfflineNotice';
import { PlayerSurface } from './PlayerSurface';
import { PlayPauseButton } from './PlayPauseButton';
import { PLAYER_TIMING } from './use-expand-gesture';
import { useNowPlaying } from './use-now-playing';

const ARTWORK_SIZE = 56;
const MAXIMUM_TEXT_SCALE = 1.35;
const ENTRY_DISTANCE = 24;
const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 800;

function PanelHeader() {
  const { close } = useEntry();
  const setFocusTarget = useFocusTargetSetter();
  const roomId = useSelectedRoomId();
  const roomLabel = usePlayback((data) => getRoomLabel(data, roomId));
  const nowPlaying = useNowPlaying(roomId);
  return (
    <View style={styles.header}>
      {nowPlaying && (
        <ServerArtwork image={nowPlaying.image} name={nowPlaying.title} size={ARTWORK_SIZE} />
      )}
      <View ref={setFocusTarget} accessible style={styles.fill}>
        <Text variant="button" numberOfLines={1} maxFontSizeMultiplier={MAXIMUM_TEXT_SCALE}>
          {nowPlaying?.title ?? t('nowPlaying.nothingPlaying')}
        </Text>
        <Text
          variant="secondary"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAXIMUM_TEXT_SCALE}
        >
          {joinDetails([roomLabel, nowPlaying?.artist])}
        </Text>
      </View>
      <View style={styles.buttons}>
        {roomId !== null && nowPlaying && (
          <PlayPauseButton roomId={roomId} iconSize={18} diameter={38} />
        )}
        <IconButton
          icon={ChevronDown}
          label={t('common.close')}
          background="surfaceRaised"
          onPress={close}
        />
      </View>
    </View>
  );
}

/** A sheet route that fades in over the player, with the current item in its header. */
export function PlayerPanel({ children }: { children: ReactNode }) {
  const { isOpen, close } = useEntry();
  const visibility = useSharedValue(0);
  const dragY = useSharedValue(0);

  useEffect(() => {
    visibility.set(withTiming(isOpen ? 1 : 0, PLAYER_TIMING));
  }, [isOpen, visibility]);

  const closeGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: (event) => {
      dragY.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      const isSwipe = event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY;
      if (!event.canceled && isSwipe) scheduleOnRN(close);
      else dragY.set(withTiming(0, PLAYER_TIMING));
    },
  });

  const fadeStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragY.get() + (1 - visibility.get()) * ENTRY_DISTANCE }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <PlayerSurface>
        <Animated.View style={[styles.content, slideStyle]}>
          <GestureDetector gesture={closeGesture}>
            <View collapsable={false}>
              <PanelHeader />
            </View>
          </GestureDetector>
          <OfflineNotice />
          {children}
        </Animated.View>
      </PlayerSurface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, width: '100%', maxWidth: sizes.maximumContentWidth, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: ARTWORK_SIZE + 2 * spacing.md,
    paddingLeft: spacing.screen,
    paddingRight: spacing.screen - 3,
  },
  buttons: { flexDirection: 'row', gap: 2 },
});
