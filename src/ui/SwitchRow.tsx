import { Pressable, StyleSheet, View } from 'react-native';
import type { IconShape } from './Icon';
import { IconBadge } from './IconBadge';
import { SwitchTrack, type SwitchProps } from './Switch';
import { Text } from './Text';
import { DISABLED_OPACITY, sizes, spacing } from './tokens';
import { PRESSED_OPACITY } from './Touchable';

interface SwitchRowProps extends SwitchProps {
  description?: string;
  icon?: IconShape;
}

/**
 * A row that toggles wherever it is pressed. Its text is never truncated, and stays legible while
 * the row is disabled, because the description then gives the reason.
 */
export function SwitchRow({ label, description, icon, isOn, onChange, disabled }: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => [styles.row, pressed && { opacity: PRESSED_OPACITY }]}
    >
      {icon && <IconBadge icon={icon} />}
      <View style={styles.text}>
        <Text variant="row">{label}</Text>
        {description ? (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <View style={disabled && { opacity: DISABLED_OPACITY }}>
        <SwitchTrack isOn={isOn} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
});
