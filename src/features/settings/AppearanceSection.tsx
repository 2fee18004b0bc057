import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppSettings } from '../../storage/app-settings';
import { t } from '../../text/translate';
import { ChipGroup } from '../../ui/ChipGroup';
import { SectionLabel } from '../../ui/SectionLabel';
import { spacing } from '../../ui/tokens';
import { useSaveSetting } from './use-save-setting';

const THEME_OPTIONS = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: t(`settings.themes.${value}`),
}));

export function AppearanceSection() {
  const { theme } = useAppSettings();
  return (
    <>
      <SectionLabel>{t('settings.theme')}</SectionLabel>
      <View style={styles.chips}>
        <ChipGroup
          label={t('settings.theme')}
          options={THEME_OPTIONS}
          selectedValue={useStore(theme)}
          onSelect={useSaveSetting(theme)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -spacing.screen, marginTop: -spacing.xs },
});
