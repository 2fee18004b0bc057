import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface LayerProps {
  isActive: boolean;
  /** VoiceOver's escape gesture. Only a view that React Native does not flatten receives it. */
  onEscape?: () => void;
  children: ReactNode;
}

/** Fills its parent. An inactive layer stays mounted but is hidden from touch and accessibility. */
export function Layer({ isActive, onEscape, children }: LayerProps) {
  return (
    <View
      aria-hidden={!isActive}
      collapsable={false}
      onAccessibilityEscape={onEscape}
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
