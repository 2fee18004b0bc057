import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../ui/Icon';
import { usePlatform } from '../../ui/platform-context';
import { useColors } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';

const REMOVE_DISTANCE = 110;
/** A release removes the row when its velocity would carry it past the distance in this time. */
const PROJECTION_SECONDS = 0.08;
const TIMING = { duration: 160 };

interface SwipeToRemoveProps {
  testID: string;
  /** The row returns to its position when it is recycled for another item. */
  itemId: string;
  isEnabled: boolean;
  onRemove: () => void;
  /** The release of a swipe is not a press, so the row ignores presses while `isSwiping`. */
  children: (isSwiping: boolean) => ReactNode;
}

export function SwipeToRemove({
  testID,
  itemId,
  isEnabled,
  onRemove,
  children,
}: SwipeToRemoveProps) {
  const { haptics } = usePlatform();
  const backgroundColor = useColors().danger;
  const translationX = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);

  useLayoutEffect(() => translationX.set(0), [itemId, translationX]);

  function finishSwipe(shouldRemove: boolean) {
    setTimeout(() => setIsSwiping(false), TIMING.duration);
    if (!shouldRemove) return;
    haptics.playImpact();
    onRemove();
  }

  const swipe = usePanGesture({
    testID,
    enabled: isEnabled,
    activeOffsetX: -12,
    failOffsetY: [-10, 10],
    onActivate: () => {
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate: (event) => {
      translationX.set(Math.min(0, event.translationX));
    },
    onDeactivate: (event) => {
      const projectedX = event.translationX + event.velocityX * PROJECTION_SECONDS;
      scheduleOnRN(finishSwipe, !event.canceled && projectedX < -REMOVE_DISTANCE);
      translationX.set(withTiming(0, TIMING));
    },
  });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translationX.get() }] }));
  const actionStyle = useAnimatedStyle(() => ({
    width: Math.max(0, -translationX.get() - spacing.sm),
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={[styles.action, { backgroundColor }, actionStyle]}>
          <Icon icon={Trash} color="onAccent" />
        </Animated.View>
        <Animated.View style={rowStyle}>{children(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  action: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    right: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    overflow: 'hidden',
  },
});
