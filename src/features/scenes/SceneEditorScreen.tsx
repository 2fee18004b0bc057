import { valibotResolver } from '@hookform/resolvers/valibot';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import uuid from 'react-native-uuid';
import type * as v from 'valibot';
import { useStore } from 'zustand';
import { useSession } from '../../connection/session-context';
import { BackButton } from '../../navigation/BackButton';
import { useEntry } from '../../navigation/navigator';
import type { ModalParams } from '../../navigation/routes';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { t } from '../../text/translate';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormLayout } from '../../ui/FormLayout';
import { IconButton } from '../../ui/IconButton';
import { InlineError } from '../../ui/InlineError';
import { Screen } from '../../ui/Screen';
import { SectionLabel } from '../../ui/SectionLabel';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextField } from '../../ui/TextField';
import { MediaField } from '../search';
import {
  getPlaybackFormValues,
  getSceneFormValues,
  sceneFormSchema,
  type SceneFormValues,
} from './scene-form';
import { useSceneService } from './scene-service';
import { SceneRoomsField } from './SceneRoomsField';

type ValidValues = v.InferOutput<typeof sceneFormSchema>;

function SyncSwitch({ isOn, onChange }: { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const hasTarget = useStore(useSceneService().sync.target) !== 'off';
  const onDescription = hasTarget ? t('scenes.editor.syncOn') : t('scenes.editor.syncDisabled');
  return (
    <SwitchRow
      label={t('scenes.editor.sync')}
      description={isOn ? onDescription : t('scenes.editor.syncOff')}
      isOn={isOn}
      onChange={onChange}
    />
  );
}

export function SceneEditorScreen({ sceneId, playingRoomId }: ModalParams['sceneEditor']) {
  const session = useSession();
  const { close } = useEntry();
  const { repository, deleteScene } = useSceneService();
  // A second press of Save during the exit animation then saves the same scene, not a copy.
  const [id] = useState(() => sceneId ?? uuid.v4());
  const [defaultValues] = useState(() =>
    playingRoomId === undefined
      ? getSceneFormValues(session.playback.getState(), repository.store.getState().get(id))
      : getPlaybackFormValues(session.playback.getState(), playingRoomId),
  );
  const { control, handleSubmit, setError } = useForm<SceneFormValues, unknown, ValidValues>({
    resolver: valibotResolver(sceneFormSchema),
    defaultValues,
  });
  const { isDirty, errors, submitCount } = useFormState({ control });
  useDiscardConfirmation(isDirty);

  function saveScene({ syncEnabled, ...scene }: ValidValues) {
    try {
      // Saving an unchanged scene would override an edit that another device made meanwhile.
      if (isDirty || sceneId === undefined) repository.saveScene(id, scene, syncEnabled);
    } catch {
      setError('root', { message: t('scenes.storageFull') });
      return;
    }
    close();
  }

  return (
    <Screen
      title={sceneId === undefined ? t('scenes.add') : t('scenes.editor.editTitle')}
      topBar={
        <>
          <BackButton />
          {sceneId !== undefined && (
            <IconButton
              icon={Trash}
              iconSize={18}
              label={t('scenes.editor.delete')}
              color="danger"
              background="surfaceRaised"
              onPress={() => deleteScene(sceneId) && close()}
            />
          )}
        </>
      }
    >
      <FormLayout
        submitCount={submitCount}
        footer={
          <>
            {errors.root && (
              <InlineError message={t('scenes.saveFailed')} hint={errors.root.message} />
            )}
            <Button
              label={t('scenes.editor.save')}
              onPress={() => void handleSubmit(saveScene)()}
            />
          </>
        }
      >
        <SectionLabel>{t('scenes.editor.name')}</SectionLabel>
        <Controller
          control={control}
          name="name"
          render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
            <TextField
              ref={ref}
              label={t('scenes.editor.name')}
              placeholder={t('scenes.editor.namePlaceholder')}
              value={value}
              error={fieldState.error?.message}
              enterKeyHint="done"
              onChangeText={onChange}
              onBlur={onBlur}
            />
          )}
        />
        <SectionLabel>{t('scenes.editor.music')}</SectionLabel>
        <Controller
          control={control}
          name="media"
          render={({ field, fieldState }) => (
            <MediaField
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <SectionLabel>{t('scenes.editor.rooms')}</SectionLabel>
        <Controller
          control={control}
          name="rooms"
          render={({ field, fieldState }) => (
            <SceneRoomsField
              rooms={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <SectionLabel>{t('scenes.editor.options')}</SectionLabel>
        <Card>
          <Controller
            control={control}
            name="shuffle"
            render={({ field }) => (
              <SwitchRow
                label={t('scenes.editor.shuffle')}
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
          {!session.isDemo && (
            <Controller
              control={control}
              name="syncEnabled"
              render={({ field }) => <SyncSwitch isOn={field.value} onChange={field.onChange} />}
            />
          )}
        </Card>
      </FormLayout>
    </Screen>
  );
}
