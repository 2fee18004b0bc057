import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppSettings } from '../../storage/app-settings';
import { t } from '../../text/translate';
import { Card } from '../../ui/Card';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { ThemePreview } from './ThemePreview';
import { useSaveSetting } from './use-save-setting';

const THEME_NAMES = ['system', 'light', 'dark'] as const;

export function AppearanceSection() {
  const { theme } = useAppSettings();
  const selectedName = useStore(theme);
  const saveTheme = useSaveSetting(theme);
  return (
    <>
      <SectionLabel>{t('settings.theme')}</SectionLabel>
      <Card>
        <View role="radiogroup" aria-label={t('settings.theme')} style={styles.options}>
          {THEME_NAMES.map((name) => (
            <Touchable
              key={name}
              role="radio"
              aria-checked={name === selectedName}
              onPress={() => saveTheme(name)}
              style={styles.option}
            >
              <ThemePreview themeName={name} isSelected={name === selectedName} />
              <Text
                variant="label"
                color={name === selectedName ? 'accent' : 'textSecondary'}
                isCentered
                maxFontSizeMultiplier={1.5}
              >
                {t(`settings.themes.${name}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm, paddingVertical: 14 },
  option: { flex: 1, gap: 6 },
});
