import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';
import { spacing } from './tokens';

/** The rows of a menu sheet, separated from the item in its header. */
export function MenuRows({ children }: { children: ReactNode }) {
  const borderTopColor = useColors().separator;
  return <View style={[styles.rows, { borderTopColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
  rows: { marginTop: spacing.sm, paddingTop: spacing.xs, borderTopWidth: 1 },
});
