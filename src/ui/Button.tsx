import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { useHasLargeText } from './text-system';
import { useColors } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  filled: { background: 'accent', content: 'onAccent' },
  tonal: { background: 'surfaceRaised', content: 'textPrimary' },
  destructive: { background: 'surfaceRaised', content: 'danger' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A screen has one filled button. */
  variant?: keyof typeof VARIANTS;
  icon?: IconShape;
  isIconFilled?: boolean;
  /** Draws a circle around `icon`. `label` is then only the accessible name. */
  isIconOnly?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  isIconFilled,
  isIconOnly = false,
  isBusy = false,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  // A large label needs the icon's width.
  const hasIcon = !isBusy && (isIconOnly || !hasLargeText);
  const { background, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      isBusy={isBusy}
      {...props}
      style={[
        styles.button,
        isIconOnly && styles.circle,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} size={18} />}
      {hasIcon && icon && <Icon icon={icon} size={18} color={content} isFilled={isIconFilled} />}
      {!isIconOnly && (
        <Text
          variant="button"
          color={content}
          isCentered
          numberOfLines={hasLargeText ? 2 : 1}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  circle: { width: sizes.button, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
