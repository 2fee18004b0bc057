import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm, useFormState, type Resolver } from 'react-hook-form';
import { useSession } from '../../connection/session-context';
import type { Alarm } from '../../home-assistant/alarm';
import { createAlarmId } from '../../home-assistant/alarm-store';
import { useEntry, useNavigator } from '../../navigation/navigator';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { t } from '../../text/translate';
import { usePlatform } from '../../ui/platform-context';
import { describeHubError } from '../hub';
import {
  createAlarmFormSchema,
  getFormValues,
  type AlarmFormValues,
  type AlarmSettings,
} from './alarm-form';
import { getAlarmService } from './alarm-service';
import { formatAlarmTime } from './format-alarm';

type EditorAction = 'save' | 'test' | 'delete';

export function useAlarmEditor(
  initialAlarm: Alarm | undefined,
  playerEntityIds: Record<string, string>,
) {
  const session = useSession();
  const service = getAlarmService(session);
  const navigator = useNavigator();
  const { haptics } = usePlatform();
  const { close } = useEntry();
  // One id for the life of the form, so that repeating a failed save cannot create a second alarm.
  const [id] = useState(() => initialAlarm?.id ?? createAlarmId());
  const [savedAlarm, setSavedAlarm] = useState(initialAlarm);
  const [runningAction, setRunningAction] = useState<EditorAction | null>(null);
  const [failure, setFailure] = useState<{ message: string; hint: string } | null>(null);

  const form = useForm({
    resolver: valibotResolver(createAlarmFormSchema(playerEntityIds)) as Resolver<
      AlarmFormValues,
      unknown,
      AlarmSettings
    >,
    defaultValues: getFormValues(initialAlarm),
  });
  const { isDirty } = useFormState({ control: form.control });
  useDiscardConfirmation(isDirty);

  function showFailure(action: EditorAction, cause: string) {
    setFailure({ message: t(`alarms.actionFailed.${action}`), hint: cause });
  }

  async function runAction(action: EditorAction, run: () => Promise<void>) {
    setRunningAction(action);
    setFailure(null);
    await run().catch((error: unknown) => showFailure(action, describeHubError(error)));
    setRunningAction(null);
  }

  function confirmReplacement(onConfirm: () => void) {
    const params = {
      title: t('alarms.replace.title'),
      message: t('alarms.replace.message'),
      actionLabel: t('alarms.replace.action'),
      isDestructive: true,
      onConfirm,
    };
    navigator.openSheet({ name: 'confirm', params });
  }

  function submitForm(action: EditorAction, onSaved: (alarm: Alarm) => void | Promise<void>) {
    async function saveSettings(settings: AlarmSettings) {
      const alarm = await service.saveAlarm(id, settings);
      setSavedAlarm(alarm);
      // What the user changed during the save stays in the form.
      form.reset(settings, { keepValues: true });
      await onSaved(alarm);
    }

    void form.handleSubmit((settings) =>
      runAction(action, async () => {
        if (savedAlarm && (await service.isEditedOnHub(id)))
          confirmReplacement(() => void runAction(action, () => saveSettings(settings)));
        else await saveSettings(settings);
      }),
    )();
  }

  function closeAfterSave({ isEnabled, time }: Alarm) {
    haptics.playImpact();
    const title = isEnabled
      ? t('alarms.saved', { time: formatAlarmTime(time) })
      : t('alarms.savedOff');
    session.toasts.showToast({ title });
    close();
  }

  async function startAlarm(alarm: Alarm) {
    const { players, isLive } = session.playback.getState();
    if (isLive && !alarm.roomSets.flat().some(({ playerId }) => players[playerId]?.isAvailable)) {
      showFailure('test', t('alarms.errors.noAvailableRoom'));
      return;
    }
    await service.triggerAlarm(alarm);
    const detail = t('alarms.testingDetail', { name: alarm.media.name });
    session.toasts.showToast({ title: t('alarms.testing'), detail });
  }

  const unchangedAlarm = isDirty ? undefined : savedAlarm;

  return {
    control: form.control,
    runningAction,
    failure,
    isSaved: unchangedAlarm !== undefined,
    saveAlarm: () => submitForm('save', closeAfterSave),
    testAlarm: () => {
      if (unchangedAlarm) void runAction('test', () => startAlarm(unchangedAlarm));
      else submitForm('test', startAlarm);
    },
    deleteAlarm:
      savedAlarm &&
      (() => void runAction('delete', () => service.deleteAlarm(savedAlarm).then(close))),
  };
}
