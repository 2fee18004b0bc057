import Music from 'lucide-react-native/icons/music';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { NowPlaying } from '../../connection/now-playing';
import { getRoomLabel } from '../../connection/rooms';
import { useSelectedRoomId } from '../../connection/selected-room';
import { ServerArtwork } from '../../connection/ServerArtwork';
import { useCanSendCommands, usePlayback, useSession } from '../../connection/session-context';
import { skipToNext } from '../../connection/transport';
import { useNavigator } from '../../navigation/navigator';
import { t } from '../../text/translate';
import { IconBadge } from '../../ui/IconBadge';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { ThemeContext, useColors, useTheme } from '../../ui/theme';
import { createTint } from '../../ui/tint';
import { shadows, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { PlayPauseButton } from './PlayPauseButton';
import { MINI_PLAYER_HEIGHT, useExpandGesture } from './use-expand-gesture';
import { useNowPlaying } from './use-now-playing';
import { useProgress } from './use-progress';

const ARTWORK_SIZE = 46;
/** The height is fixed, so the two lines can grow only this much. */
const MAXIMUM_FONT_SCALE = 1.35;

function ProgressLine({ nowPlaying }: { nowPlaying: NowPlaying }) {
  const progress = useProgress(nowPlaying);
  const backgroundColor = useColors().accent;
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return <Animated.View style={[styles.progress, { backgroundColor }, scaleStyle]} />;
}

function TransportButtons({ roomId, nowPlaying }: { roomId: string; nowPlaying: NowPlaying }) {
  const session = useSession();
  const canSendCommands = useCanSendCommands();
  return (
    <>
      <PlayPauseButton roomId={roomId} iconSize={24} />
      <IconButton
        icon={SkipForward}
        label={t('nowPlaying.next')}
        iconSize={22}
        isFilled
        disabled={!canSendCommands || !nowPlaying.canSkipToNext}
        onPress={() => void skipToNext(session, roomId)}
      />
    </>
  );
}

export function MiniPlayer() {
  const navigator = useNavigator();
  const pageTheme = useTheme();
  const insets = useSafeAreaInsets();
  const roomId = useSelectedRoomId();
  const roomLabel = usePlayback((data) => getRoomLabel(data, roomId));
  const nowPlaying = useNowPlaying(roomId);
  const tint = nowPlaying && createTint(nowPlaying.palette);
  const expandGesture = useExpandGesture(nowPlaying !== null);
  // The border separates the idle card from the cards that scroll beneath it.
  const idleStyle = {
    backgroundColor: pageTheme.colors.surface,
    borderColor: pageTheme.colors.border,
    borderWidth: 1,
  };

  function handlePress() {
    // The release of the drag that opened the player can also arrive as a press.
    if (navigator.store.getState().sheets.length > 0) return;
    navigator.openSheet({ name: nowPlaying ? 'player' : 'roomPicker', params: {} });
  }

  return (
    <ThemeContext value={tint?.theme ?? pageTheme}>
      <View style={[styles.margins, { paddingHorizontal: insets.left + 10 }]}>
        <GestureDetector gesture={expandGesture}>
          <View
            collapsable={false}
            style={[styles.card, tint ? { backgroundColor: tint.surface } : idleStyle]}
          >
            <Touchable
              style={styles.summary}
              aria-label={nowPlaying ? t('nowPlaying.openPlayer') : undefined}
              aria-valuetext={nowPlaying ? [nowPlaying.title, roomLabel].join(', ') : undefined}
              onPress={handlePress}
            >
              {nowPlaying ? (
                <ServerArtwork
                  image={nowPlaying.image}
                  name={nowPlaying.title}
                  size={ARTWORK_SIZE}
                />
              ) : (
                <IconBadge icon={Music} diameter={ARTWORK_SIZE} color="textSecondary" />
              )}
              <View style={styles.text}>
                <Text variant="row" numberOfLines={1} maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
                  {nowPlaying?.title ?? t('nowPlaying.nothingPlaying')}
                </Text>
                <Text
                  variant="secondary"
                  color="accent"
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
                >
                  {roomLabel ?? t('nowPlaying.chooseRoom')}
                </Text>
              </View>
            </Touchable>
            {roomId !== null && nowPlaying && (
              <TransportButtons roomId={roomId} nowPlaying={nowPlaying} />
            )}
            {nowPlaying && <ProgressLine nowPlaying={nowPlaying} />}
          </View>
        </GestureDetector>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  margins: { alignItems: 'center', pointerEvents: 'box-none' },
  card: {
    width: '100%',
    maxWidth: sizes.maximumContentWidth,
    height: MINI_PLAYER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: 18,
    overflow: 'hidden',
    boxShadow: shadows.floating,
  },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.sm,
  },
  text: { flex: 1 },
  progress: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 2,
    transformOrigin: 'left',
  },
});
