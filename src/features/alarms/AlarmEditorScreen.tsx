import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Alarm } from '../../home-assistant/alarm';
import type { AlarmOverview } from '../../home-assistant/alarm-overview';
import { BackButton } from '../../navigation/BackButton';
import type { ModalParams } from '../../navigation/routes';
import { t } from '../../text/translate';
import { Button } from '../../ui/Button';
import { FormLayout } from '../../ui/FormLayout';
import { InlineError } from '../../ui/InlineError';
import { Screen } from '../../ui/Screen';
import { spacing } from '../../ui/tokens';
import { useAlarmOverview } from './alarm-service';
import {
  EnabledField,
  FadeInField,
  MusicField,
  RoomsField,
  TimeField,
  VolumeField,
  WeekdaysField,
} from './AlarmFields';
import { useAlarmEditor } from './use-alarm-editor';

function AlarmForm({ alarm, overview }: { alarm: Alarm | undefined; overview: AlarmOverview }) {
  const { control, runningAction, failure, isSaved, saveAlarm, testAlarm, deleteAlarm } =
    useAlarmEditor(alarm, overview.playerEntityIds);
  const { submitCount } = useFormState({ control });
  const getButtonState = (action: typeof runningAction) => ({
    isBusy: runningAction === action,
    disabled: runningAction !== null && runningAction !== action,
  });

  return (
    <FormLayout
      submitCount={submitCount}
      footer={
        <>
          {failure !== null && <InlineError {...failure} />}
          <Button label={t('alarms.form.save')} onPress={saveAlarm} {...getButtonState('save')} />
        </>
      }
    >
      <TimeField control={control} timeZone={overview.timeZone} />
      <WeekdaysField control={control} />
      <MusicField control={control} />
      <RoomsField control={control} playerEntityIds={overview.playerEntityIds} />
      <VolumeField control={control} />
      <FadeInField control={control} />
      <EnabledField control={control} />
      <View style={styles.actions}>
        <Button
          variant="tonal"
          icon={Play}
          isIconFilled
          label={isSaved ? t('alarms.form.test') : t('alarms.form.saveAndTest')}
          onPress={testAlarm}
          {...getButtonState('test')}
        />
        {deleteAlarm && (
          <Button
            variant="destructive"
            icon={Trash}
            label={t('alarms.form.delete')}
            onPress={deleteAlarm}
            {...getButtonState('delete')}
          />
        )}
      </View>
    </FormLayout>
  );
}

export function AlarmEditorScreen({ alarm }: ModalParams['alarmEditor']) {
  const { data: overview } = useAlarmOverview();
  return (
    <Screen
      title={alarm ? t('alarms.form.editTitle') : t('alarms.form.newTitle')}
      topBar={<BackButton />}
    >
      {overview && <AlarmForm alarm={alarm} overview={overview} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: spacing.lg, gap: 10 } });
