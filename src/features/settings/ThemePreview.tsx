import { StyleSheet, View } from 'react-native';
import { useColors } from '../../ui/theme';
import { darkTheme, lightTheme, radii, spacing, type Theme } from '../../ui/tokens';

const THEMES = { system: [lightTheme, darkTheme], light: [lightTheme], dark: [darkTheme] };

function MiniatureScreen({ theme: { colors } }: { theme: Theme }) {
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={[styles.title, { backgroundColor: colors.textPrimary }]} />
      <View style={[styles.line, { backgroundColor: colors.border }]} />
      <View style={[styles.button, { backgroundColor: colors.accent }]} />
    </View>
  );
}

interface ThemePreviewProps {
  themeName: keyof typeof THEMES;
  isSelected: boolean;
}

/** A miniature screen in a theme's colors. The system setting shows both themes. */
export function ThemePreview({ themeName, isSelected }: ThemePreviewProps) {
  const colors = useColors();
  return (
    <View style={[styles.ring, { borderColor: isSelected ? colors.accent : 'transparent' }]}>
      <View style={[styles.frame, { borderColor: colors.border }]}>
        {THEMES[themeName].map((theme, index) => (
          <MiniatureScreen key={index} theme={theme} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderWidth: 2, borderRadius: radii.cover + spacing.xs },
  frame: { flexDirection: 'row', borderWidth: 1, borderRadius: radii.cover, overflow: 'hidden' },
  screen: { flex: 1, padding: spacing.sm, gap: 5 },
  title: { width: '55%', height: 6, borderRadius: radii.round },
  line: { width: '85%', height: 5, borderRadius: radii.round },
  button: { height: 10, marginTop: spacing.sm, borderRadius: radii.round },
});
