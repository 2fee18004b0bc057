import { StyleSheet } from 'react-native';
import { Icon, type IconShape } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable, type TouchableProps } from '../../ui/Touchable';

interface ActionButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconShape;
  label: string;
  isActive?: boolean;
}

/** An icon above its label, in the player's bottom row. */
export function ActionButton({ icon, label, isActive, ...props }: ActionButtonProps) {
  const color = isActive ? 'accent' : 'textSecondary';
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, isActive && styles.wide]}>
      <Icon icon={icon} color={color} />
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.rowWithArtwork,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  // An active button's label is its value, such as "1 h 30 min".
  wide: { flex: 1.25 },
});
