import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface PillButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Drawn filled. */
  icon?: IconShape;
  /** Uses the text color as the background, for a tinted card. */
  isInverted?: boolean;
  /** The default suits a button that shares its row with other content. */
  maxFontSizeMultiplier?: number;
}

/** A small button for a header or a card. */
export function PillButton({
  label,
  icon,
  isInverted = false,
  isBusy = false,
  maxFontSizeMultiplier = 1.3,
  ...props
}: PillButtonProps) {
  const colors = useColors();
  const color = isInverted ? 'background' : 'textPrimary';
  const backgroundColor = isInverted ? colors.textPrimary : colors.surfaceRaised;
  return (
    <Touchable aria-label={label} isBusy={isBusy} {...props} style={styles.target}>
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon icon={icon} size={14} color={color} isFilled />}
        <Text
          variant="label"
          color={color}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={isBusy && styles.invisible}
        >
          {label}
        </Text>
        {isBusy && (
          <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: 3 },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  invisible: { opacity: 0 },
});
