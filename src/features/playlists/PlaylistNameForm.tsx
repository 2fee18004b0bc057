import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { describeError } from '../../connection/describe-error';
import { useCanSendCommands } from '../../connection/session-context';
import { BackButton } from '../../navigation/BackButton';
import { useDiscardConfirmation } from '../../navigation/use-discard-confirmation';
import { t } from '../../text/translate';
import { Button } from '../../ui/Button';
import { FormLayout } from '../../ui/FormLayout';
import { InlineError } from '../../ui/InlineError';
import { Screen } from '../../ui/Screen';
import { SectionLabel } from '../../ui/SectionLabel';
import { TextField } from '../../ui/TextField';
import { playlistFormSchema, type PlaylistFormValues } from './playlist-form';

interface PlaylistNameFormProps {
  title: string;
  initialName: string;
  submitLabel: string;
  failureTitle: string;
  /** A rejection is shown in the form, which keeps the name. */
  onSubmit: (name: string) => Promise<void>;
  /** Fields below the name. */
  children?: ReactNode;
}

export function PlaylistNameForm({ initialName, onSubmit, ...props }: PlaylistNameFormProps) {
  const canSendCommands = useCanSendCommands();
  const { control, handleSubmit, setError } = useForm<PlaylistFormValues>({
    resolver: valibotResolver(playlistFormSchema),
    defaultValues: { name: initialName },
  });
  const {
    field: { ref, value, onChange, onBlur },
  } = useController({ control, name: 'name' });
  const { isSubmitting, isDirty, errors } = useFormState({ control });
  useDiscardConfirmation(isDirty);

  async function saveName({ name }: PlaylistFormValues) {
    await onSubmit(name).catch((error: unknown) =>
      setError('root', { message: describeError(error) }),
    );
  }

  function submitForm() {
    if (!isSubmitting) void handleSubmit(saveName)();
  }

  return (
    <Screen title={props.title} topBar={<BackButton />}>
      <FormLayout
        footer={
          <>
            {errors.root && <InlineError message={props.failureTitle} hint={errors.root.message} />}
            {!canSendCommands && !errors.root && (
              <InlineError message={t('common.errors.unreachable')} />
            )}
            <Button
              label={props.submitLabel}
              disabled={!canSendCommands}
              isBusy={isSubmitting}
              onPress={submitForm}
            />
          </>
        }
      >
        <SectionLabel>{t('playlists.form.name')}</SectionLabel>
        <TextField
          ref={ref}
          label={t('playlists.form.name')}
          placeholder={t('playlists.form.namePlaceholder')}
          value={value}
          error={errors.name?.message}
          autoFocus
          enterKeyHint="done"
          onChangeText={onChange}
          onBlur={onBlur}
          onSubmitEditing={submitForm}
        />
        {props.children}
      </FormLayout>
    </Screen>
  );
}
