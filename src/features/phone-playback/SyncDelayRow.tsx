import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppSettings } from '../../storage/app-settings';
import { t } from '../../text/translate';
import { IconBadge } from '../../ui/IconBadge';
import { Row } from '../../ui/Row';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useSaveSetting } from '../settings';

/** The slider's 100 steps reach 500 ms, which covers Bluetooth. The server can set more. */
const MILLISECONDS_PER_STEP = 5;
const STEP_COUNT = 100;

export function SyncDelayRow() {
  const { phoneSyncDelayMs } = useAppSettings();
  const delayMs = useStore(phoneSyncDelayMs);
  const saveDelay = useSaveSetting(phoneSyncDelayMs);

  return (
    <View style={styles.container}>
      <Row
        leading={<IconBadge icon={Timer} />}
        title={t('phone.syncDelay.label')}
        subtitle={t('phone.syncDelay.help')}
        subtitleLineCount={0}
      />
      <View style={styles.control}>
        <Slider
          label={t('phone.syncDelay.label')}
          value={Math.min(STEP_COUNT, Math.round(delayMs / MILLISECONDS_PER_STEP))}
          step={1}
          color="accent"
          onChange={(stepIndex) => saveDelay(stepIndex * MILLISECONDS_PER_STEP)}
          style={styles.slider}
        />
        <Text variant="label" color="textSecondary" style={styles.value}>
          {t('phone.syncDelay.value', { delayMs })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xs },
  control: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1 },
  value: { minWidth: 56, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
