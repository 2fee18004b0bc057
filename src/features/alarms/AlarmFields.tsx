import Volume2 from 'lucide-react-native/icons/volume-2';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { t } from '../../text/translate';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/ChipGroup';
import { FieldError } from '../../ui/FieldError';
import { Icon } from '../../ui/Icon';
import { usePlatform } from '../../ui/platform-context';
import { SectionLabel } from '../../ui/SectionLabel';
import { Slider } from '../../ui/Slider';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { RoomChecklist } from '../rooms';
import { MediaField } from '../search';
import type { AlarmFormValues, AlarmSettings } from './alarm-form';
import { describeTimeZone, formatAlarmTime } from './format-alarm';
import { WeekdayPicker } from './WeekdayPicker';

/** A fade-in overrides manual volume changes while it runs, so it is short. */
const FADE_IN_OPTIONS = [
  { value: '0', label: t('alarms.form.noFade') },
  { value: '30', label: t('alarms.form.seconds', { seconds: 30 }) },
  { value: '60', label: t('common.minutes', { minutes: 1 }) },
  { value: '180', label: t('common.minutes', { minutes: 3 }) },
];

interface FieldProps {
  control: Control<AlarmFormValues, unknown, AlarmSettings>;
}

export function TimeField({ control, timeZone }: FieldProps & { timeZone: string }) {
  const { TimePicker } = usePlatform();
  const { isDark } = useTheme();
  const { value, onChange } = useController({ control, name: 'time' }).field;
  const timeZoneNote = describeTimeZone(timeZone);
  return (
    <Card>
      <View style={styles.time}>
        <TimePicker label={t('alarms.form.time')} time={value} onChange={onChange} isDark={isDark}>
          <Text variant="clock" isTabular maxFontSizeMultiplier={1.1} style={styles.clock}>
            {formatAlarmTime(value)}
          </Text>
        </TimePicker>
        {timeZoneNote !== null && (
          <Text variant="secondary" color="textSecondary" isCentered style={styles.timeZone}>
            {timeZoneNote}
          </Text>
        )}
      </View>
    </Card>
  );
}

export function WeekdaysField({ control }: FieldProps) {
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  return (
    <>
      <SectionLabel>{t('alarms.form.repeat')}</SectionLabel>
      <WeekdayPicker weekdays={field.value} onChange={field.onChange} />
      {fieldState.error?.message !== undefined && (
        <FieldError message={fieldState.error.message} style={styles.error} />
      )}
    </>
  );
}

export function MusicField({ control }: FieldProps) {
  const { field, fieldState } = useController({ control, name: 'media' });
  return (
    <>
      <SectionLabel>{t('alarms.form.music')}</SectionLabel>
      <MediaField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
    </>
  );
}

export function RoomsField({
  control,
  playerEntityIds,
}: FieldProps & { playerEntityIds: Record<string, string> }) {
  const { field, fieldState } = useController({ control, name: 'playerIds' });
  return (
    <>
      <SectionLabel>{t('alarms.form.rooms')}</SectionLabel>
      {fieldState.error?.message !== undefined && (
        <FieldError message={fieldState.error.message} style={styles.errorAboveList} />
      )}
      <RoomChecklist
        selectedIds={field.value}
        onChange={field.onChange}
        getRestriction={(id) => (id in playerEntityIds ? undefined : t('alarms.form.notExposed'))}
      />
    </>
  );
}

export function VolumeField({ control }: FieldProps) {
  const { value, onChange } = useController({ control, name: 'volume' }).field;
  return (
    <>
      <SectionLabel>{t('alarms.form.volume')}</SectionLabel>
      <Card>
        <View style={styles.volume}>
          <Icon icon={Volume2} size={20} color="textSecondary" />
          <Slider
            label={t('alarms.form.volume')}
            value={value}
            onChange={onChange}
            style={styles.slider}
          />
          <Text aria-hidden variant="row" color="textSecondary" isTabular style={styles.value}>
            {value}
          </Text>
        </View>
      </Card>
    </>
  );
}

export function FadeInField({ control }: FieldProps) {
  const { value, onChange } = useController({ control, name: 'fadeInSeconds' }).field;
  return (
    <>
      <SectionLabel>{t('alarms.form.fadeIn')}</SectionLabel>
      <View style={styles.chips}>
        <ChipGroup
          label={t('alarms.form.fadeIn')}
          options={FADE_IN_OPTIONS}
          selectedValue={String(value)}
          onSelect={(seconds) => onChange(Number(seconds))}
        />
      </View>
    </>
  );
}

export function EnabledField({ control }: FieldProps) {
  const { value, onChange } = useController({ control, name: 'isEnabled' }).field;
  return (
    <Card>
      <SwitchRow label={t('alarms.form.enabled')} isOn={value} onChange={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: spacing.sm },
  errorAboveList: { marginBottom: spacing.sm },
  time: { alignItems: 'center' },
  clock: { paddingVertical: spacing.screen },
  timeZone: { marginBottom: spacing.lg },
  volume: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  slider: { flex: 1 },
  value: { minWidth: spacing.xxl, textAlign: 'right' },
  chips: { marginHorizontal: -spacing.screen, marginTop: -spacing.xs, marginBottom: spacing.lg },
});
