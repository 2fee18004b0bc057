import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MAXIMUM_DELAY_MS } from '../../sendspin/player-state';
import { useAppSettings } from '../../storage/app-settings';
import { t } from '../../text/translate';
import { IconBadge } from '../../ui/IconBadge';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useSaveSetting } from '../settings';

/** The slider's 100 steps reach 500 ms, which covers Bluetooth. The buttons go further. */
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
        trailing={
          <Text variant="label" style={styles.value}>
            {t('phone.syncDelay.value', { delayMs })}
          </Text>
        }
      />
      <View style={styles.control}>
        <IconButton
          icon={Minus}
          label={t('phone.syncDelay.decrease')}
          background="surfaceRaised"
          disabled={delayMs === 0}
          onPress={() => saveDelay(Math.max(0, delayMs - MILLISECONDS_PER_STEP))}
        />
        <Slider
          label={t('phone.syncDelay.label')}
          value={Math.min(STEP_COUNT, Math.round(delayMs / MILLISECONDS_PER_STEP))}
          step={1}
          color="accent"
          onChange={(stepIndex) => saveDelay(stepIndex * MILLISECONDS_PER_STEP)}
          style={styles.slider}
        />
        <IconButton
          icon={Plus}
          label={t('phone.syncDelay.increase')}
          background="surfaceRaised"
          disabled={delayMs === MAXIMUM_DELAY_MS}
          onPress={() => saveDelay(Math.min(MAXIMUM_DELAY_MS, delayMs + MILLISECONDS_PER_STEP))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.sm },
  control: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1 },
  value: { minWidth: 52, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
