import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent. An inactive layer stays mounted but is hidden from touch and accessibility. */
export function Layer({ isActive, children }: { isActive: boolean; children: ReactNode }) {
  return (
    <View
      aria-hidden={!isActive}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isActive ? styles.active : styles.inactive]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  active: { pointerEvents: 'box-none' },
  inactive: { pointerEvents: 'none' },
});
