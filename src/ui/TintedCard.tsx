import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ThemeContext } from './theme';
import type { Tint } from './tint';
import { radii } from './tokens';

interface TintedCardProps {
  tint: Tint;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card with an artwork's gradient. Its content takes the tint's theme. */
export function TintedCard({ tint, style, children }: TintedCardProps) {
  const backgroundImage = `linear-gradient(120deg, ${tint.surface}, ${tint.secondarySurface})`;
  return (
    <ThemeContext value={tint.theme}>
      <View style={[styles.card, { backgroundColor: tint.surface, backgroundImage }, style]}>
        {children}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radii.card } });
