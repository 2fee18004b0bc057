import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import type { IconShape } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { spacing } from './tokens';

interface EmptyStateProps {
  icon: IconShape;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Says why an area has no content and what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} diameter={64} color="textSecondary" />
      <Text role="heading" variant="section" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="tonal"
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: spacing.xxl, paddingVertical: 48 },
  title: { marginTop: spacing.lg },
  message: { marginTop: spacing.sm, maxWidth: 340 },
  action: { marginTop: spacing.screen, minWidth: 140 },
});
