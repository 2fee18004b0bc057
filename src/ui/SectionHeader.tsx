import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { sizes, spacing, typography } from './tokens';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  /** Smaller text after the title, such as an account's name. */
  detail?: string | null;
  action?: { label: string; accessibleName?: string; disabled?: boolean; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, detail, action, style }: SectionHeaderProps) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="section" numberOfLines={2} style={styles.title}>
        {title}
        {detail ? (
          <Text variant="secondary" color="textSecondary" style={styles.detail}>
            {`  ${detail}`}
          </Text>
        ) : null}
      </Text>
      {action && (
        <Touchable
          aria-label={action.accessibleName}
          disabled={action.disabled}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="label" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  // Nested text would otherwise impose its own, smaller line height on the title.
  detail: { lineHeight: typography.section.lineHeight, letterSpacing: 0 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
