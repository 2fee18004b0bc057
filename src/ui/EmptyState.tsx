import { StyleSheet, View } from 'react-native';
import { joinSentences, useAnnouncement } from './accessibility';
import { Button } from './Button';
import type { IconShape } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { useHasLargeText } from './text-system';
import { spacing } from './tokens';
import { useIsShortViewport } from './viewport';

interface EmptyStateProps {
  icon: IconShape;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
  /** For the outcome of a request, which a screen reader would otherwise not mention. */
  isAnnounced?: boolean;
}

/** Says why an area has no content and what to do next. */
export function EmptyState({ icon, title, message, action, isAnnounced }: EmptyStateProps) {
  useAnnouncement(isAnnounced ? joinSentences([title, message]) : null);
  const hasLargeText = useHasLargeText();
  const isCompact = useIsShortViewport() || hasLargeText;
  return (
    <View style={[styles.container, !isCompact && styles.spacious]}>
      {!isCompact && <IconBadge icon={icon} diameter={64} color="textSecondary" />}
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
  container: { alignItems: 'center', paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  spacious: { paddingHorizontal: spacing.xxl, paddingVertical: 48 },
  title: { marginTop: spacing.lg },
  message: { marginTop: spacing.sm, maxWidth: 340 },
  action: { marginTop: spacing.screen, minWidth: 140 },
});
