import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { spacing } from './tokens';

/** The small heading above a field, a card or a grid. */
export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.lg, marginBottom: spacing.sm, marginHorizontal: 2 },
});
