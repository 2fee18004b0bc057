import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useColors } from '../ui/theme';
import { TRANSITION_DURATION_MS } from '../ui/tokens';
import { useViewport } from '../ui/viewport';
import { useEntry, useNavigator } from './navigator';

const EDGE_WIDTH = 28;
/** A release counts as a swipe when its velocity would carry it past half the width in this time. */
const PROJECTION_SECONDS = 0.2;
const MAXIMUM_SCRIM_OPACITY = 0.35;
const TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** Slides a screen in and out, and closes it on the iOS edge swipe. */
export function StackCard({ children }: { children: ReactNode }) {
  const navigator = useNavigator();
  const { key, isOpen } = useEntry();
  const { width } = useViewport();
  const backgroundColor = useColors().background;
  // 0 is on screen and 1 is beyond the right edge.
  const offset = useSharedValue(1);

  useEffect(() => {
    offset.set(withTiming(isOpen ? 0 : 1, TIMING));
  }, [isOpen, offset]);

  function requestClose() {
    if (!navigator.requestClose(key)) offset.set(withTiming(0, TIMING));
  }

  const edgeSwipe = usePanGesture({
    testID: 'edge-swipe',
    // Android's own edge gesture arrives as the back button.
    enabled: Platform.OS !== 'android',
    hitSlop: { left: 0, width: EDGE_WIDTH },
    activeOffsetX: 8,
    failOffsetY: [-16, 16],
    onUpdate: (event) => {
      offset.set(Math.max(0, event.translationX / width));
    },
    onDeactivate: (event) => {
      const projectedX = event.translationX + event.velocityX * PROJECTION_SECONDS;
      if (!event.canceled && projectedX > width / 2) scheduleOnRN(requestClose);
      else offset.set(withTiming(0, TIMING));
    },
  });

  const scrimStyle = useAnimatedStyle(() => ({
    opacity: (1 - offset.get()) * MAXIMUM_SCRIM_OPACITY,
  }));
  const cardStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() * width }] }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <GestureDetector gesture={edgeSwipe} touchAction="pan-y">
        <Animated.View style={[styles.card, { backgroundColor }, cardStyle]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: '#000000' },
  card: { flex: 1 },
});
