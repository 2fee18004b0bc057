import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const COLLAPSED_LINE_COUNT = 3;

/** A podcast's or book's description. A press shows all of it. */
export function Description({ text }: { text: string | null | undefined }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!text) return null;
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.description}
    >
      <Text
        variant="secondary"
        color="textSecondary"
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  description: { alignSelf: 'stretch', minHeight: sizes.touchTarget, paddingTop: spacing.md },
});
