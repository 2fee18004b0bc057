import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useColors } from './theme';
import { radii, sizes } from './tokens';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 50;
const THUMB_DIAMETER = 24;
const THUMB_MARGIN = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_DIAMETER - 2 * THUMB_MARGIN;
const TIMING = { duration: 160 };

export interface SwitchProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** The drawing of a switch, for a control that supplies the role and the touch target. */
export function SwitchTrack({ isOn }: { isOn: boolean }) {
  const colors = useColors();
  const thumbColor = isOn ? colors.onAccent : colors.switchThumb;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.switchTrack }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
    </View>
  );
}

/** A switch on its own. `SwitchRow` makes a whole row the target. */
export function Switch({ label, isOn, onChange, disabled }: SwitchProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { width: TRACK_WIDTH, padding: THUMB_MARGIN, borderRadius: radii.round },
  thumb: { width: THUMB_DIAMETER, height: THUMB_DIAMETER, borderRadius: radii.round },
});
