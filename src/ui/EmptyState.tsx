import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinSentences, useAnnouncement } from './accessibility';
import { Button } from './Button';
import type { IconShape } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { useHasLargeText } from './text-system';
import { sizes, spacing } from './tokens';
import { useIsShortViewport, useViewport } from './viewport';

/** True where a header takes most of the screen. An empty state then omits its icon. */
export const CompactEmptyStateContext = createContext(false);

const SMALL_PHONE_HEIGHT = 700;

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
  const isShortViewport = useIsShortViewport();
  const isBelowHeader = use(CompactEmptyStateContext);
  const isCompact = isBelowHeader || isShortViewport || hasLargeText;
  const isSpacious = useViewport().height > SMALL_PHONE_HEIGHT && !isCompact;
  return (
    <View
      style={[
        styles.container,
        isSpacious && styles.spacious,
        isBelowHeader && isShortViewport && styles.short,
      ]}
    >
      {!isCompact && (
        <View style={styles.icon}>
          <IconBadge icon={icon} diameter={64} color="textSecondary" />
        </View>
      )}
      <Text role="heading" variant="section" isCentered>
        {title}
      </Text>
      <Text
        color="textSecondary"
        isCentered
        style={[styles.message, isShortViewport && styles.wideMessage]}
      >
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
  container: { alignItems: 'center', padding: spacing.lg },
  spacious: { paddingHorizontal: spacing.xxl, paddingVertical: 48 },
  short: { paddingTop: spacing.xs },
  icon: { marginBottom: spacing.lg },
  message: { marginTop: spacing.sm, maxWidth: 340 },
  wideMessage: { maxWidth: sizes.maximumContentWidth },
  action: { marginTop: spacing.lg, minWidth: 140 },
});
