import { use, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { FieldError } from './FieldError';
import { MAXIMUM_FONT_SCALE, TextSystemContext } from './text-system';
import { useTheme } from './theme';
import { radii, sizes, spacing, typography } from './tokens';

export interface TextFieldProps extends ComponentProps<typeof TextInput> {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  icon?: IconShape;
  trailing?: ReactNode;
  error?: string;
  errorHint?: string;
}

export function TextField({
  label,
  icon,
  trailing,
  error,
  errorHint,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const { TextInput: SystemTextInput } = use(TextSystemContext);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.textSecondary : colors.border;

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.field,
          !trailing && styles.withoutTrailing,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        {icon && <Icon icon={icon} size={18} color="textSecondary" />}
        <SystemTextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.textPrimary }]}
        />
        {trailing}
      </View>
      {error !== undefined && <FieldError message={error} hint={errorHint} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  withoutTrailing: { paddingRight: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontSize: typography.body.fontSize,
  },
});
