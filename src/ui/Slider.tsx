import { useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createSliderProps } from './accessibility';
import { usePlatform } from './platform-context';
import { useColors } from './theme';
import { setAlpha } from './tint';
import { DISABLED_OPACITY, radii, sizes, type ColorName } from './tokens';

const MAXIMUM_VALUE = 100;
const TRACK_HEIGHT = 7;
const DRAGGED_TRACK_HEIGHT = 12;
/** A finger must move this far before the movement counts as a drag or as a scroll. */
const TOUCH_SLOP = 8;
/** A narrower slider still needs this distance for its whole range, which limits its sensitivity. */
const MINIMUM_RANGE_DISTANCE = 200;
const TIMING = { duration: 120 };

export interface SliderProps {
  /** The accessible name. The gestures have the test ids `<label> drag` and `<label> tap`. */
  label: string;
  /** An integer from 0 to 100. */
  value: number;
  /** Called with each new integer during a drag, and once for a tap or an accessibility action. */
  onChange: (value: number) => void;
  /** The change for a tap or an accessibility action. */
  step?: number;
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function clampValue(value: number): number {
  'worklet';
  return Math.min(MAXIMUM_VALUE, Math.max(0, value));
}

/** A slider that cannot jump: a drag is relative to its start, and a tap moves one step. */
export function Slider({
  label,
  value,
  onChange,
  step = 2,
  color = 'textPrimary',
  disabled = false,
  style,
}: SliderProps) {
  const colors = useColors();
  const { haptics } = usePlatform();
  const [isDragging, setIsDragging] = useState(false);
  const width = useSharedValue(0);
  const displayedValue = useSharedValue(value);
  const dragStartValue = useSharedValue(value);
  const trackHeight = useSharedValue(TRACK_HEIGHT);

  useEffect(() => {
    if (!isDragging) displayedValue.set(value);
  }, [displayedValue, isDragging, value]);

  function reportValue(newValue: number) {
    if (newValue === 0 || newValue === MAXIMUM_VALUE) haptics.playImpact();
    onChange(newValue);
  }

  function moveByStep(direction: number) {
    const newValue = clampValue(value + direction * step);
    if (!disabled && newValue !== value) reportValue(newValue);
  }

  const drag = usePanGesture({
    testID: `${label} drag`,
    enabled: !disabled,
    activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
    onActivate: () => {
      dragStartValue.set(displayedValue.get());
      trackHeight.set(withTiming(DRAGGED_TRACK_HEIGHT, TIMING));
      scheduleOnRN(setIsDragging, true);
    },
    onUpdate: (event) => {
      const fraction = event.translationX / Math.max(width.get(), MINIMUM_RANGE_DISTANCE);
      const newValue = clampValue(dragStartValue.get() + fraction * MAXIMUM_VALUE);
      const hasChanged = Math.round(newValue) !== Math.round(displayedValue.get());
      displayedValue.set(newValue);
      if (hasChanged) scheduleOnRN(reportValue, Math.round(newValue));
    },
    onDeactivate: () => {
      trackHeight.set(withTiming(TRACK_HEIGHT, TIMING));
      scheduleOnRN(setIsDragging, false);
    },
  });

  const tap = useTapGesture({
    testID: `${label} tap`,
    enabled: !disabled,
    maxDistance: TOUCH_SLOP,
    onActivate: (event) => {
      const valueX = (displayedValue.get() / MAXIMUM_VALUE) * width.get();
      scheduleOnRN(moveByStep, event.x > valueX ? 1 : -1);
    },
  });

  const gesture = useCompetingGestures(drag, tap);
  const trackStyle = useAnimatedStyle(() => ({ height: trackHeight.get() }));
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: displayedValue.get() / MAXIMUM_VALUE }],
  }));

  return (
    <View
      {...createSliderProps(moveByStep)}
      aria-label={label}
      aria-disabled={disabled}
      aria-valuemin={0}
      aria-valuemax={MAXIMUM_VALUE}
      aria-valuenow={value}
      onLayout={(event) => width.set(event.nativeEvent.layout.width)}
      style={[disabled && { opacity: DISABLED_OPACITY }, style]}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.target}>
          <Animated.View
            style={[
              styles.track,
              { backgroundColor: setAlpha(colors.textPrimary, 0.18) },
              trackStyle,
            ]}
          >
            <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  track: { borderRadius: radii.round, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
