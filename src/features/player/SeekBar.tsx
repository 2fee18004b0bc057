import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PositionAnchor } from '../../connection/now-playing';
import { useColors } from '../../ui/theme';
import { setAlpha } from '../../ui/tint';
import { radii, sizes } from '../../ui/tokens';
import { useProgress } from '../now-playing';

const TRACK_HEIGHT = 7;
const DRAGGED_TRACK_HEIGHT = 12;
const TOUCH_SLOP = 8;
const TIMING = { duration: 120 };

interface SeekBarProps {
  anchor: PositionAnchor;
  isEnabled: boolean;
  /** Called with each new second during a drag, and with null when the drag ends. */
  onScrub: (positionSeconds: number | null) => void;
  onSeek: (positionSeconds: number) => void;
}

/** The fill advances on the UI thread. A drag is relative to its start, and seeks once on release. */
export function SeekBar({ anchor, isEnabled, onScrub, onSeek }: SeekBarProps) {
  const { textPrimary } = useColors();
  const progress = useProgress(anchor);
  const durationSeconds = anchor.durationSeconds ?? 0;
  const width = useSharedValue(1);
  const startProgress = useSharedValue(0);
  const dragProgress = useSharedValue<number | null>(null);

  function finishDrag(positionSeconds: number | null) {
    if (positionSeconds !== null) onSeek(positionSeconds);
    onScrub(null);
    // By the next frame `progress` shows the new position, so the fill does not jump back.
    requestAnimationFrame(() => dragProgress.set(null));
  }

  const drag = usePanGesture({
    testID: 'seek-drag',
    enabled: isEnabled,
    activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
    onActivate: () => {
      startProgress.set(progress.get());
      dragProgress.set(progress.get());
    },
    onUpdate: (event) => {
      const previousSecond = Math.floor((dragProgress.get() ?? 0) * durationSeconds);
      const newProgress = clamp(startProgress.get() + event.translationX / width.get(), 0, 1);
      const second = Math.floor(newProgress * durationSeconds);
      dragProgress.set(newProgress);
      if (second !== previousSecond) scheduleOnRN(onScrub, second);
    },
    onDeactivate: (event) => {
      scheduleOnRN(finishDrag, event.canceled ? null : (dragProgress.get() ?? 0) * durationSeconds);
    },
  });

  const tap = useTapGesture({
    enabled: isEnabled,
    maxDistance: TOUCH_SLOP,
    onActivate: (event) => {
      scheduleOnRN(onSeek, (event.x / width.get()) * durationSeconds);
    },
  });

  const gesture = useCompetingGestures(drag, tap);
  const trackStyle = useAnimatedStyle(() => ({
    height: withTiming(dragProgress.get() === null ? TRACK_HEIGHT : DRAGGED_TRACK_HEIGHT, TIMING),
  }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: dragProgress.get() ?? progress.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        testID="seek-bar"
        collapsable={false}
        style={styles.target}
        onLayout={(event) => width.set(event.nativeEvent.layout.width)}
      >
        <Animated.View
          style={[styles.track, { backgroundColor: setAlpha(textPrimary, 0.18) }, trackStyle]}
        >
          <Animated.View
            testID="seek-fill"
            style={[styles.fill, { backgroundColor: textPrimary }, fillStyle]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  track: { borderRadius: radii.round, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
